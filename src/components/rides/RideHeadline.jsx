import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useThemedStyles } from "@hooks/useTheme";
import { formatCalendarDate, formatClockTime } from "@utils/dates";
import { joinFacts } from "@utils/placeText";

const describeEstimate = (t, { estimate, durationMinutes, providerName }) => {
  if (!estimate) {
    return t(`rides.fare.${durationMinutes ? "askDriver" : "notLocated"}`);
  }
  return joinFacts([
    t(`rides.fare.${estimate.isSample ? "sampleEstimate" : "estimate"}`),
    estimate.vehicleCount > 1 && t("rides.fare.vehicles", estimate),
    providerName,
  ]);
};

/** The fare, then the pickup time. */
const RideHeadline = ({ ride }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { hasLargeText } = useBreakpoint();
  const timeAlignment = hasLargeText ? "left" : "right";

  return (
    <View style={[styles.headline, !hasLargeText && styles.row]}>
      <View accessible style={!hasLargeText && styles.fare}>
        <ThemedText variant="title2">
          {ride.estimate?.text ?? t("rides.fare.none")}
        </ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary">
          {describeEstimate(t, ride)}
        </ThemedText>
      </View>
      <View accessible>
        <ThemedText variant="title2" align={timeAlignment}>
          {formatClockTime(ride.pickupAt)}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color="textSecondary"
          align={timeAlignment}
        >
          {formatCalendarDate(ride.pickupAt)}
        </ThemedText>
      </View>
    </View>
  );
};

export default RideHeadline;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    headline: {
      gap: spacing.md,
      paddingBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    row: { flexDirection: "row" },
    fare: { flex: 1 },
  });
