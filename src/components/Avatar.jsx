import { StyleSheet, View } from "react-native";
import { avatarColors } from "@assets/colors";
import { radii, sizes } from "@assets/tokens";
import { hashText } from "@utils/hashText";
import ThemedText from "./ThemedText";

const Avatar = ({ name, size = sizes.touchTarget, style }) => {
  const [initial = ""] = name.toUpperCase();
  const backgroundColor = avatarColors[hashText(name) % avatarColors.length];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor },
        style,
      ]}
    >
      <ThemedText
        variant="title3"
        color="black"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initial}
      </ThemedText>
    </View>
  );
};

export default Avatar;

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
