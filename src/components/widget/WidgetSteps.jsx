import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import SectionHeader from "@components/SectionHeader";
import ThemedText from "@components/ThemedText";

const WidgetSteps = ({ platform }) => {
  const { t } = useTranslation();
  const steps = t(`stars.widget.${platform}.steps`, { returnObjects: true });

  return (
    <View>
      <SectionHeader title={t(`stars.widget.${platform}.stepsTitle`)} />
      {steps.map((step, index) => (
        <View accessible key={step} style={styles.step}>
          <Badge label={String(index + 1)} tone="info" />
          <ThemedText style={styles.text}>{step}</ThemedText>
        </View>
      ))}
    </View>
  );
};

export default WidgetSteps;

const styles = StyleSheet.create({
  step: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.tight,
  },
  text: { flex: 1 },
});
