import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import ListItem from "@components/ListItem";
import Note from "@components/Note";
import SectionHeader from "@components/SectionHeader";

const STEPS_AFTER_INSTALL = ["enable", "selectData", "roam"];

const ConnectionSteps = ({ isInstalled = false }) => {
  const { t } = useTranslation();
  const steps = isInstalled
    ? STEPS_AFTER_INSTALL
    : ["install", ...STEPS_AFTER_INSTALL];

  return (
    <View>
      <SectionHeader title={t("esims.steps.title")} />
      {steps.map((step, index) => (
        <ListItem
          key={step}
          title={t(`esims.steps.${step}.title`)}
          subtitle={t(`esims.steps.${step}.message`)}
          leading={<Badge label={index + 1} />}
          style={styles.step}
        />
      ))}
      <Note text={t("esims.steps.singleUse")} style={styles.note} />
    </View>
  );
};

export default ConnectionSteps;

const styles = StyleSheet.create({
  step: { alignItems: "flex-start" },
  note: { marginTop: spacing.sm },
});
