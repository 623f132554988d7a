import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Heading from "@components/Heading";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import StarIcon from "./StarIcon";

const BalanceHeader = ({ stars: { balance, companion, rules } }) => {
  const { t, i18n } = useTranslation();
  const { hasLargeText } = useBreakpoint();
  const { name, stage } = companion;
  const nextThreshold = rules.stageThresholds[stage] ?? balance;

  return (
    <View style={hasLargeText ? styles.stack : styles.row}>
      <View style={!hasLargeText && styles.titles}>
        <Heading variant="title2">
          {t(`stars.stages.${stage}.title`, { name })}
        </Heading>
        <ThemedText variant="bodySmall" color="textSecondary">
          {t(`stars.stages.${stage}.progress`, {
            name,
            points: nextThreshold - balance,
          })}
        </ThemedText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t("stars.balance", { points: balance })}
        style={styles.balance}
      >
        <StarIcon size="lg" />
        <ThemedText variant="display" maxFontSizeMultiplier={1.2}>
          {balance.toLocaleString(i18n.language)}
        </ThemedText>
      </View>
    </View>
  );
};

export default BalanceHeader;

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  balance: { flexDirection: "row", alignItems: "center", gap: spacing.tight },
});
