import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { selectRowPalettes } from "@assets/illustrations";
import SectionHeader from "@components/SectionHeader";
import TextLink from "@components/TextLink";
import { useOpenPlan } from "@hooks/useOpenPlan";
import NextEntryRow from "./NextEntryRow";

const UpNext = ({ entries, onOpen }) => {
  const { t } = useTranslation();
  const openPlan = useOpenPlan();
  const palettes = selectRowPalettes(
    entries.map(({ item }) => (item.place ?? item).id),
  );
  const planEntry = entries.find((entry) => entry.plan);

  const planLink = planEntry && (
    <TextLink
      label={t("today.seePlan")}
      onPress={() => openPlan(planEntry.plan.id, planEntry.day)}
    />
  );

  return (
    <View>
      <SectionHeader title={t("today.upNext")} trailing={planLink} />
      {entries.map((entry, index) => (
        <NextEntryRow
          key={entry.item.id}
          entry={entry}
          palette={palettes[index]}
          onPress={() => onOpen(entry, palettes[index])}
        />
      ))}
    </View>
  );
};

export default UpNext;
