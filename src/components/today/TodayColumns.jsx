import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";

/** Puts `main` above `children`, or beside them in a window with two panes. */
const TodayColumns = ({ main, children }) => {
  const { hasTwoPanes } = useBreakpoint();
  const columnStyle = [styles.column, hasTwoPanes && styles.half];

  return (
    <View style={hasTwoPanes ? styles.row : styles.stack}>
      <View style={columnStyle}>{main}</View>
      <View style={columnStyle}>{children}</View>
    </View>
  );
};

export default TodayColumns;

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.xl },
  column: { gap: spacing.md },
  half: { flex: 1 },
});
