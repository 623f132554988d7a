import StickyNote from "lucide-react-native/icons/sticky-note";
import { StyleSheet, View } from "react-native";
import { selectPalette } from "@assets/illustrations";
import { radii, sizes } from "@assets/tokens";
import CoverThumbnail from "@components/CoverThumbnail";
import Icon from "@components/Icon";
import PlaceThumbnail from "@components/places/PlaceThumbnail";
import { useThemedStyles } from "@hooks/useTheme";

const ItemThumbnail = ({ item, palette, size = sizes.control }) => {
  const styles = useThemedStyles(createStyles);

  if (item.place) {
    return <PlaceThumbnail place={item.place} palette={palette} size={size} />;
  }
  if (item.ride) {
    return (
      <CoverThumbnail
        scene="ride"
        palette={palette ?? selectPalette(item.ride.id)}
        size={size}
      />
    );
  }
  return (
    <View style={[styles.noteTile, { width: size, height: size }]}>
      <Icon source={StickyNote} color="warning" />
    </View>
  );
};

export default ItemThumbnail;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    noteTile: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.sm,
      backgroundColor: colors.warningSubtle,
    },
  });
