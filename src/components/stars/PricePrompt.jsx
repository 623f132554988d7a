import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import Card from "@components/Card";
import ErrorBanner from "@components/ErrorBanner";
import ThemedText from "@components/ThemedText";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { usePlaceRewards } from "@hooks/usePlaceRewards";
import { useQueuedWrite } from "@hooks/useWriteQueue";

const PRICE_LEVELS = [1, 2, 3, 4];

/** Asks a visitor for the price level. It stays after the answer, so that it can be changed. */
const PricePrompt = ({ place }) => {
  const { t } = useTranslation();
  const { canReportPrice, ownPriceLevel, priceSymbol } = usePlaceRewards(
    place.id,
  );
  const report = useQueuedWrite("savePriceReport");

  const wasAnsweredEarlier = Boolean(ownPriceLevel) && report.isIdle;
  useAnnouncement(report.isSuccess && t("stars.price.thanks"));

  if (!canReportPrice || wasAnsweredEarlier || place.price?.isFree) {
    return null;
  }

  const renderLevel = (priceLevel) => {
    const isSelected = priceLevel === ownPriceLevel;
    return (
      <Card
        key={priceLevel}
        role="radio"
        aria-label={t(`places.price.levels.${priceLevel}`)}
        aria-checked={isSelected}
        fill={isSelected ? "primary" : "surfaceMuted"}
        onPress={() =>
          report.mutate({
            placeId: place.id,
            placeName: place.name,
            priceLevel,
          })
        }
        style={styles.level}
      >
        <ThemedText
          variant="bodyStrong"
          color={isSelected ? "onPrimary" : "text"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {priceSymbol.repeat(priceLevel)}
        </ThemedText>
      </Card>
    );
  };

  return (
    <Card style={styles.card}>
      <View>
        <ThemedText variant="bodyStrong">
          {t("stars.price.question")}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color={ownPriceLevel ? "success" : "textSecondary"}
        >
          {t(ownPriceLevel ? "stars.price.thanks" : "stars.price.hint")}
        </ThemedText>
      </View>
      <View
        role="radiogroup"
        aria-label={t("stars.price.question")}
        style={styles.levels}
      >
        {PRICE_LEVELS.map(renderLevel)}
      </View>
      <View aria-hidden style={styles.scaleLabels}>
        {[PRICE_LEVELS[0], PRICE_LEVELS.at(-1)].map((priceLevel) => (
          <ThemedText key={priceLevel} variant="caption" color="textSecondary">
            {t(`places.price.levels.${priceLevel}`)}
          </ThemedText>
        ))}
      </View>
      <ErrorBanner error={report.error} />
    </Card>
  );
};

export default PricePrompt;

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  levels: { flexDirection: "row", gap: spacing.tight },
  scaleLabels: { flexDirection: "row", justifyContent: "space-between" },
  level: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
  },
});
