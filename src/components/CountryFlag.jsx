import * as flagsByCountryCode from "country-flag-icons/string/3x2";
import Globe from "lucide-react-native/icons/globe";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { useThemedStyles } from "@hooks/useTheme";
import Icon from "./Icon";

/** Draws the flag of `countryCode`, or a globe if it has none. */
const CountryFlag = ({ countryCode, width = 36 }) => {
  const styles = useThemedStyles(createStyles);
  const xml = flagsByCountryCode[countryCode];
  const height = width / 1.5;

  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height, borderRadius: width / 8 }]}
    >
      {xml ? (
        <SvgXml xml={xml} width={width} height={height} style={styles.flag} />
      ) : (
        <Icon source={Globe} color="link" />
      )}
    </View>
  );
};

export default CountryFlag;

const createStyles = ({ colors, elevation }) =>
  StyleSheet.create({
    frame: {
      ...elevation.flat,
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      backgroundColor: colors.accentSubtle,
    },
    flag: { flexShrink: 0 },
  });
