import { StyleSheet, View } from "react-native";
import { sizes } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useThemedStyles } from "@hooks/useTheme";

/** Shows `children` alone, or as a list pane beside `detail` in a wide window. */
const SplitView = ({ detail, children }) => {
  const styles = useThemedStyles(createStyles);
  const isSplit = useBreakpoint().hasTwoPanes && Boolean(detail);

  return (
    <View style={styles.row}>
      <View style={isSplit ? styles.listPane : styles.fill}>{children}</View>
      {isSplit && <View style={styles.fill}>{detail}</View>}
    </View>
  );
};

export default SplitView;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flex: 1, flexDirection: "row" },
    fill: { flex: 1 },
    listPane: {
      width: sizes.listPaneWidth,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
  });
