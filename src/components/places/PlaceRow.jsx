import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Touchable from "@components/Touchable";
import { useBreakpoint } from "@hooks/useBreakpoint";
import PlaceOverview from "./PlaceOverview";
import PlaceThumbnail from "./PlaceThumbnail";

const PlaceRow = ({ place, palette, onPress }) => {
  const { hasLargeText, isNarrow } = useBreakpoint();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <PlaceThumbnail
        place={place}
        palette={palette}
        size={hasLargeText || isNarrow ? 52 : 72}
      />
      <PlaceOverview
        place={place}
        nameVariant="bodyStrong"
        style={styles.text}
      />
    </Touchable>
  );
};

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
