import { StyleSheet } from "react-native";
import { sizes } from "@assets/tokens";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const TextLink = ({
  label,
  color = "link",
  disabled = false,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    style={[styles.link, style]}
    {...touchableProps}
  >
    <ThemedText variant="label" color={disabled ? "textSecondary" : color}>
      {label}
    </ThemedText>
  </Touchable>
);

export default TextLink;

const styles = StyleSheet.create({
  link: {
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
