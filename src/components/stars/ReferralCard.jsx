import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Button from "@components/Button";
import Card from "@components/Card";
import IconButton from "@components/IconButton";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useCopyText } from "@hooks/useCopyText";
import { useServices } from "@hooks/useServices";

const ReferralCard = ({ code, url, points }) => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { isNarrow, hasLargeText } = useBreakpoint();
  const copyText = useCopyText();

  return (
    <Card fill="warningSubtle" style={styles.card}>
      <View style={hasLargeText ? styles.fullWidth : styles.fill}>
        <ThemedText
          variant={isNarrow ? "caption" : "bodySmall"}
          color="warning"
        >
          {t("stars.referral.invite", { points })}
        </ThemedText>
        <ThemedText selectable variant="title3" style={styles.code}>
          {code}
        </ThemedText>
      </View>
      <View style={styles.actions}>
        <IconButton
          label={t("stars.referral.copy")}
          icon={Copy}
          variant="surface"
          onPress={() => copyText(code)}
        />
        <Button
          isCompact
          label={t("common.share")}
          onPress={() =>
            sharing.shareLink({
              message: t("stars.referral.shareMessage", { code }),
              url,
            })
          }
        />
      </View>
    </Card>
  );
};

export default ReferralCard;

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  fill: { flex: 1 },
  fullWidth: { width: "100%" },
  code: { letterSpacing: 2 },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
