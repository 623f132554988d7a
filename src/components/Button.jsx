import { ActivityIndicator, StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";
import { BUTTON_VARIANTS } from "./buttonVariants";
import Icon from "./Icon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const Button = ({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const {
    background,
    foreground,
    border = "transparent",
  } = BUTTON_VARIANTS[disabled ? "disabled" : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && (
          <Icon
            source={icon}
            size={isCompact ? "sm" : "md"}
            color={foreground}
          />
        )}
        <ThemedText
          variant={isCompact ? "label" : "bodyStrong"}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </ThemedText>
      </View>
      {isLoading && (
        <ActivityIndicator
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tight,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
