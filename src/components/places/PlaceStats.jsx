import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useHoursDescription } from "@hooks/useHoursDescription";
import { useProfile } from "@hooks/useProfile";
import { useThemedStyles } from "@hooks/useTheme";
import { formatDistance } from "@utils/measures";
import { describePrice, formatTravel } from "@utils/placeText";

// Beyond this distance, a driving time is no longer a useful estimate.
const MAX_TRAVEL_TIME_METERS = 300_000;

/** Price, hours and, with a position, distance. */
const PlaceStats = ({ place }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { hasLargeText } = useBreakpoint();
  const { distanceUnit } = useProfile();
  const stats = [describePrice(place), useHoursDescription(place)];

  if (place.travel) {
    stats.push({
      headline: formatDistance(place.distanceMeters, distanceUnit),
      detail:
        place.distanceMeters > MAX_TRAVEL_TIME_METERS
          ? t("places.travel.far")
          : formatTravel(place.travel),
    });
  }

  return (
    <Card style={[styles.card, !hasLargeText && styles.row]}>
      {stats.map(({ headline, detail, tone }, index) => (
        <View
          key={index}
          accessible
          style={
            !hasLargeText && [styles.column, index > 0 && styles.dividedColumn]
          }
        >
          <ThemedText
            variant="title3"
            color={tones[tone]?.foreground}
            align="center"
          >
            {headline}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary" align="center">
            {detail}
          </ThemedText>
        </View>
      ))}
    </Card>
  );
};

export default PlaceStats;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { rowGap: spacing.md, paddingVertical: spacing.md },
    row: { flexDirection: "row" },
    column: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: "28%",
      paddingHorizontal: spacing.xs,
    },
    dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  });
