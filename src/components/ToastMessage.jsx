import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import { useThemedStyles } from "@hooks/useTheme";
import Icon from "./Icon";
import TextLink from "./TextLink";
import ThemedText from "./ThemedText";
import { TONE_ICONS } from "./toneIcons";

const ToastMessage = ({ message, tone, action, onHide }) => {
  const styles = useThemedStyles(createStyles);

  const runAction = () => {
    onHide();
    action.onPress();
  };

  return (
    <View role="status" style={[styles.toast, !action && styles.passive]}>
      <Icon source={TONE_ICONS[tone]} color="onPrimary" />
      <ThemedText variant="bodySmall" color="onPrimary" style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <TextLink
          label={action.label}
          color="onPrimary"
          // The toast's swipe gesture would otherwise take over a touch that moves 2 points.
          cancelable={false}
          onPress={runAction}
        />
      )}
    </View>
  );
};

export default ToastMessage;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    toast: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      width: "90%",
      maxWidth: sizes.dialogWidth,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.md,
      // Separates the toast from a primary button behind it, which has the same colour.
      borderWidth: 2,
      borderColor: colors.background,
      backgroundColor: colors.primary,
    },
    passive: { pointerEvents: "none" },
    message: { flex: 1, paddingVertical: spacing.lg },
  });
