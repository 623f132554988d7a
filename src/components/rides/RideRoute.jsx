import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import ThemedText from "@components/ThemedText";
import { useThemedStyles } from "@hooks/useTheme";
import { formatDuration } from "@utils/measures";
import { joinFacts } from "@utils/placeText";

const MARKER_SIZE = 10;
// Aligns a marker with the name, below the caption.
const MARKER_OFFSET = 22;

const RideRoute = ({ ride }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const passengers = t("rides.passengers", { count: ride.passengerCount });
  const duration =
    ride.durationMinutes &&
    t("rides.duration", { duration: formatDuration(ride.durationMinutes) });

  const renderLocation = (field, fact) => (
    <View style={styles.location}>
      <ThemedText variant="caption" color="textSecondary">
        {joinFacts([t(`rides.${field}`), fact])}
      </ThemedText>
      <ThemedText variant="bodyStrong">{ride[field].name}</ThemedText>
      {ride[field].address && (
        <ThemedText variant="bodySmall" color="textSecondary">
          {ride[field].address}
        </ThemedText>
      )}
    </View>
  );

  return (
    <View style={styles.route}>
      <View accessible style={styles.stop}>
        <View style={styles.connector} />
        <View style={[styles.marker, styles.pickupMarker]} />
        {renderLocation("pickup", passengers)}
      </View>
      <View accessible style={styles.stop}>
        <View style={styles.marker} />
        {renderLocation("dropoff", duration)}
      </View>
    </View>
  );
};

export default RideRoute;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    route: { gap: spacing.md },
    stop: { flexDirection: "row", gap: spacing.md },
    location: { flex: 1 },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginTop: MARKER_OFFSET,
      borderRadius: spacing.xxs,
      backgroundColor: colors.text,
    },
    pickupMarker: {
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.text,
      backgroundColor: colors.surface,
    },
    connector: {
      position: "absolute",
      top: MARKER_OFFSET + MARKER_SIZE + spacing.xs,
      bottom: -(spacing.md + MARKER_OFFSET - spacing.xs),
      left: MARKER_SIZE / 2 - 1,
      width: 2,
      backgroundColor: colors.border,
    },
  });
