import { StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";
import Icon from "./Icon";
import ThemedText from "./ThemedText";

const Badge = ({ label, icon, tone = "info", style }) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon source={icon} size="sm" color={foreground} />}
      <ThemedText
        variant="captionStrong"
        color={foreground}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
};

export default Badge;

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
