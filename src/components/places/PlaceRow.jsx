import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Touchable from "@components/Touchable";
import PlaceOverview from "./PlaceOverview";
import PlaceThumbnail from "./PlaceThumbnail";

const PlaceRow = ({ place, palette, trailing, onPress }) => (
  <Touchable onPress={onPress} style={styles.row}>
    <PlaceThumbnail place={place} palette={palette} size={72} />
    <PlaceOverview place={place} nameVariant="bodyStrong" style={styles.text} />
    {trailing}
  </Touchable>
);

export default PlaceRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
