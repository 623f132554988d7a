import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";

/** Gives its children equal widths, or stacks them on a narrow phone or with large text. */
const ButtonRow = ({ children, style }) => {
  const { hasLargeText, isNarrow } = useBreakpoint();
  const isStacked = hasLargeText || isNarrow;

  return (
    <View style={[styles.container, !isStacked && styles.row, style]}>
      {Children.map(
        children,
        (child) =>
          child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
};

export default ButtonRow;

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: "row" },
  cell: { flex: 1 },
});
