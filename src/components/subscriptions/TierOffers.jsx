import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import LegalLinks from "@components/legal/LegalLinks";
import Note from "@components/Note";
import OfflineBanner from "@components/OfflineBanner";
import OptionRow from "@components/OptionRow";
import TextLink from "@components/TextLink";
import ThemedText from "@components/ThemedText";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useEntitlementMutation } from "@hooks/useBilling";
import { useIsOnline } from "@hooks/useIsOnline";
import { useProfile } from "@hooks/useProfile";
import { useServices } from "@hooks/useServices";
import { displayToast } from "@utils/displayToast";

/** Whether the store holds the subscription and only the server's answer is missing. */
const isActivationFailure = (error) =>
  error.code !== "store_failed" && (error.isTransient || error.status >= 500);

const TierOffers = ({ prices, onActivated }) => {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const currentTier = useProfile().tier;
  const [selectedTier, setSelectedTier] = useState(
    currentTier === "free" ? "plus" : "platinum",
  );
  const purchase = useEntitlementMutation(billing.purchase);
  const restoration = useEntitlementMutation(billing.restore);
  const isBusy = purchase.isPending || restoration.isPending;
  const error = purchase.error ?? restoration.error;
  const isUnactivated = error !== null && isActivationFailure(error);
  const isOwned = selectedTier === currentTier;

  const getTierName = (tier) => t(`subscriptions.tiers.${tier}`);

  useAnnouncement(isUnactivated && t("subscriptions.unactivated"));

  const confirmActivation = (profile) => {
    displayToast(
      t("subscriptions.activated", { tier: getTierName(profile.tier) }),
    );
    onActivated();
  };

  const buySelectedTier = () => {
    restoration.reset();
    purchase.mutate(selectedTier, {
      onSuccess: (profile) => profile && confirmActivation(profile),
    });
  };

  const restorePurchases = () => {
    purchase.reset();
    restoration.mutate(undefined, {
      onSuccess: (profile) =>
        profile
          ? confirmActivation(profile)
          : displayToast(t("subscriptions.nothingToRestore"), { tone: "info" }),
    });
  };

  return (
    <>
      <View role="radiogroup" style={styles.options}>
        {prices.map(({ tier, priceText }) => (
          <OptionRow
            key={tier}
            title={getTierName(tier)}
            subtitle={t(`subscriptions.benefits.${tier}`)}
            isSelected={tier === selectedTier}
            onPress={() => setSelectedTier(tier)}
            trailing={
              <View>
                <ThemedText variant="title3" align="right">
                  {priceText}
                </ThemedText>
                <ThemedText
                  variant="bodySmall"
                  color="textSecondary"
                  align="right"
                >
                  {t("subscriptions.period")}
                </ThemedText>
              </View>
            }
          />
        ))}
      </View>
      <Note
        tone="success"
        text={t("subscriptions.currentTier", {
          tier: getTierName(currentTier),
        })}
      />
      <View style={styles.actions}>
        <OfflineBanner message={t("subscriptions.offline")} />
        {isUnactivated ? (
          <Banner
            tone="warning"
            message={t("subscriptions.unactivated")}
            action={{ label: t("common.retry"), onPress: restorePurchases }}
          />
        ) : (
          <ErrorBanner error={error} />
        )}
        <Button
          label={t(isOwned ? "subscriptions.owned" : "subscriptions.buy", {
            tier: getTierName(selectedTier),
            price: prices.find(({ tier }) => tier === selectedTier).priceText,
          })}
          disabled={isOwned || isUnactivated || !isOnline}
          isLoading={isBusy}
          onPress={buySelectedTier}
        />
        <View>
          <ThemedText variant="caption" color="textSecondary" align="center">
            {t("subscriptions.renewal")}
          </ThemedText>
          <LegalLinks>
            <TextLink
              label={t("subscriptions.restore")}
              disabled={isBusy || !isOnline}
              onPress={restorePurchases}
            />
          </LegalLinks>
        </View>
      </View>
    </>
  );
};

export default TierOffers;

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  actions: { gap: spacing.md, marginTop: "auto" },
});
