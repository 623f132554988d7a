import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Button from "@components/Button";
import Card from "@components/Card";
import ProgressBar from "@components/ProgressBar";
import ThemedText from "@components/ThemedText";
import { useHasSubscriptions } from "@hooks/useBilling";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useChatUsage } from "@hooks/useChatUsage";
import { useOpenUrl } from "@hooks/useOpenUrl";
import { useProfile } from "@hooks/useProfile";
import { ROUTE_NAMES } from "@navigation/routeNames";

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === "android"
    ? "https://play.google.com/store/account/subscriptions"
    : "https://apps.apple.com/account/subscriptions";

const SubscriptionCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useBreakpoint();
  const openUrl = useOpenUrl();
  const hasSubscriptions = useHasSubscriptions();
  const { tier } = useProfile();
  const { data: usage } = useChatUsage();
  const usageText =
    usage &&
    t(
      usage.limit ? "profile.usage.remaining" : "profile.usage.unlimited",
      usage,
    );

  return (
    <Card fill="accent" isPadded style={styles.card}>
      <View style={styles.row}>
        <View style={hasLargeText ? styles.fullWidth : styles.fill}>
          <ThemedText variant="title3">
            {t(`subscriptions.tiers.${tier}`)}
          </ThemedText>
          <ThemedText variant="bodySmall" color="textOnAccent">
            {usageText ?? t(`subscriptions.benefits.${tier}`)}
          </ThemedText>
        </View>
        {hasSubscriptions && tier !== "platinum" && (
          <Button
            label={t("profile.usage.upgrade")}
            isCompact
            onPress={() => navigation.navigate(ROUTE_NAMES.PAYWALL)}
          />
        )}
      </View>
      {Boolean(usage?.limit) && (
        <ProgressBar
          label={usageText}
          fraction={usage.remaining / usage.limit}
          color="primary"
          trackColor="surface"
        />
      )}
      {tier !== "free" && (
        <Button
          label={t("profile.usage.manage")}
          variant="surface"
          isCompact
          onPress={() => openUrl(STORE_SUBSCRIPTIONS_URL)}
        />
      )}
    </Card>
  );
};

export default SubscriptionCard;

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fill: { flex: 1 },
  fullWidth: { width: "100%" },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
