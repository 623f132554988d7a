import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import Cover from "@components/Cover";
import { formatClockTime } from "@utils/dates";
import RideDetails from "./RideDetails";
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

const RideCard = ({ ride }) => (
  <Card elevation="raised">
    <Cover
      scene="ride"
      palette={selectPaletteForTime(ride.pickupAt)}
      style={styles.cover}
    >
      <RideStatusBadge isOnCover ride={ride} style={styles.badge} />
    </Cover>
    <View style={styles.details}>
      <RideDetails ride={ride} />
    </View>
  </Card>
);

export default RideCard;

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 2.4 },
  badge: { position: "absolute", top: spacing.md, left: spacing.md },
  details: { gap: spacing.md, padding: spacing.lg },
});
