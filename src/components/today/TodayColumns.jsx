import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";

/** Puts `main` above `children`, or beside them in a wide window. */
const TodayColumns = ({ main, children }) => {
  const { hasTwoPanes, isLandscapePhone } = useBreakpoint();
  const hasTwoColumns = hasTwoPanes || isLandscapePhone;
  const columnStyle = [styles.column, hasTwoColumns && styles.half];

  return (
    <View style={hasTwoColumns ? styles.row : styles.column}>
      <View style={columnStyle}>{main}</View>
      <View style={columnStyle}>{children}</View>
    </View>
  );
};

export default TodayColumns;

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xl },
  column: { gap: spacing.md },
  half: { flex: 1 },
});
