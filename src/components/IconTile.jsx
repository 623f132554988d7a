import { StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { radii, sizes } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";
import Icon from "./Icon";

const IconTile = ({ icon, tone = "info" }) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon source={icon} color={foreground} />
    </View>
  );
};

export default IconTile;

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.sm,
  },
});
