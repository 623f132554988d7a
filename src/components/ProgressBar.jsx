import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";

const ProgressBar = ({
  label,
  fraction,
  color = "link",
  trackColor = "accent",
}) => {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
};

export default ProgressBar;

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.full },
});
