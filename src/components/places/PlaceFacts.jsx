import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import ThemedText from "@components/ThemedText";
import { useProfile } from "@hooks/useProfile";
import { formatDistance } from "@utils/measures";
import PlaceHours from "./PlaceHours";
import PlacePrice from "./PlacePrice";

// From further away, every place in a city would show the same distance.
const MAX_DISTANCE_METERS = 500_000;

/** Price, then hours, then distance. */
const PlaceFacts = ({ place, hasSchedule }) => {
  const { distanceUnit } = useProfile();

  return (
    <View style={styles.row}>
      <PlacePrice place={place} />
      <PlaceHours place={place} hasSchedule={hasSchedule} />
      {(place.distanceMeters ?? Infinity) <= MAX_DISTANCE_METERS && (
        <ThemedText variant="bodySmall" color="textSecondary">
          {formatDistance(place.distanceMeters, distanceUnit)}
        </ThemedText>
      )}
    </View>
  );
};

export default PlaceFacts;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    marginTop: spacing.tight,
  },
});
