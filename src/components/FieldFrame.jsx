import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import { useThemedStyles } from "@hooks/useTheme";

/** The outline of a text field or a picker. */
const FieldFrame = ({ isFocused, hasError, disabled, style, children }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[
        styles.frame,
        style,
        isFocused && styles.focused,
        hasError && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
};

export default FieldFrame;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    focused: {
      paddingLeft: spacing.lg - 1,
      paddingRight: spacing.xs - 1,
      borderWidth: 2,
      borderColor: colors.text,
    },
    invalid: { borderColor: colors.danger },
    disabled: {
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surfaceMuted,
    },
  });
