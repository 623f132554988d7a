import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import Cover from "@components/Cover";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRideState } from "@hooks/useRideState";
import { formatClockTime } from "@utils/dates";
import RideDetails from "./RideDetails";
import { hasStateBanner } from "./RideStateBanner";
import RideStatusBadge from "./RideStatusBadge";

const PALETTE_START_TIMES = [
  ["00:00", "night"],
  ["05:00", "dawn"],
  ["08:00", "day"],
  ["18:00", "dusk"],
  ["21:00", "night"],
];

const selectPaletteForTime = (isoDateTime) =>
  PALETTE_START_TIMES.findLast(
    ([startTime]) => startTime <= formatClockTime(isoDateTime),
  )[1];

const RideCard = ({ ride }) => {
  const { isShort } = useBreakpoint();
  const state = useRideState(ride);
  // With both a cover and a banner, the buttons would be off a phone's screen.
  const hasCover = !isShort && !hasStateBanner(state);

  return (
    <Card elevation="raised">
      {hasCover && (
        <Cover
          scene="ride"
          palette={selectPaletteForTime(ride.pickupAt)}
          style={styles.cover}
        >
          <RideStatusBadge isOnCover ride={ride} style={styles.coverBadge} />
        </Cover>
      )}
      <View style={styles.details}>
        <RideDetails ride={ride} hasBadge={!hasCover} />
      </View>
    </Card>
  );
};

export default RideCard;

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 2.4 },
  coverBadge: { position: "absolute", top: spacing.md, left: spacing.md },
  details: { gap: spacing.md, padding: spacing.lg },
});
