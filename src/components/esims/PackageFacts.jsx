import CalendarClock from "lucide-react-native/icons/calendar-clock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconTile from "@components/IconTile";
import ListItem from "@components/ListItem";
import SectionHeader from "@components/SectionHeader";

const ICONS_BY_FACT = {
  validity: CalendarClock,
  number: MessageCircle,
  payment: ShieldCheck,
};

const PackageFacts = () => {
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeader title={t("esims.facts.title")} />
      {Object.entries(ICONS_BY_FACT).map(([name, icon]) => (
        <ListItem
          key={name}
          title={t(`esims.facts.${name}.title`)}
          subtitle={t(`esims.facts.${name}.message`)}
          leading={<IconTile icon={icon} />}
        />
      ))}
    </View>
  );
};

export default PackageFacts;
