import { StyleSheet } from "react-native";
import { radii, sizes } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";
import { BUTTON_VARIANTS } from "./buttonVariants";
import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({
  label,
  icon,
  variant = "muted",
  disabled = false,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon source={icon} color={foreground} />
    </Touchable>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.4 },
});
