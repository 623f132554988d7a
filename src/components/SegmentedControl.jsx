import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useThemedStyles } from "@hooks/useTheme";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/** `options` is a list of `{ value, label }`. */
const SegmentedControl = ({ label, options, value, onChange, style }) => {
  const styles = useThemedStyles(createStyles);
  const { hasLargeText } = useBreakpoint();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !hasLargeText && styles.equalWidth]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <ThemedText
                variant="label"
                color={isSelected ? "text" : "textSecondary"}
                align="center"
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      borderRadius: radii.xl,
      backgroundColor: colors.surfaceMuted,
    },
    segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
    equalWidth: { flexBasis: 0 },
    pill: {
      flexGrow: 1,
      justifyContent: "center",
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
    },
    selectedPill: { backgroundColor: colors.accent },
  });
