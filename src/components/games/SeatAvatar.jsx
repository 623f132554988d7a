import Bot from "lucide-react-native/icons/bot";
import { StyleSheet, View } from "react-native";
import { gameColors } from "@assets/gameColors";
import { radii, sizes } from "@assets/tokens";
import Avatar from "@components/Avatar";
import Icon from "@components/Icon";

/** `name` is null for the computer. */
const SeatAvatar = ({ name, size = sizes.touchTarget }) => {
  if (name !== null) {
    return <Avatar name={name} size={size} />;
  }
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Icon source={Bot} color="black" />
    </View>
  );
};

export default SeatAvatar;

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: gameColors.mutedTileFace,
  },
});
