import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import CountryFlag from "@components/CountryFlag";
import CoverThumbnail from "@components/CoverThumbnail";
import { getDestinationArtwork } from "@utils/esims/getDestinationArtwork";

const DestinationThumbnail = ({ destination, size }) => (
  <CoverThumbnail {...getDestinationArtwork(destination)} size={size}>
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
