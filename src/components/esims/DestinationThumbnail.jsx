import { StyleSheet, View } from "react-native";
import { selectPalette } from "@assets/illustrations";
import { spacing } from "@assets/tokens";
import CountryFlag from "@components/CountryFlag";
import CoverThumbnail from "@components/CoverThumbnail";
import { getDestinationScene } from "@utils/scenes";

const DestinationThumbnail = ({ destination, size }) => (
  <CoverThumbnail
    scene={getDestinationScene(destination.mainCity)}
    palette={selectPalette(destination.id)}
    size={size}
  >
    {destination.countryCode && (
      <View style={styles.flag}>
        <CountryFlag countryCode={destination.countryCode} width={21} />
      </View>
    )}
  </CoverThumbnail>
);

export default DestinationThumbnail;

const styles = StyleSheet.create({
  flag: { position: "absolute", right: spacing.xs, bottom: spacing.xs },
});
