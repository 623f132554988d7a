import { StyleSheet, View } from "react-native";
import { sizes } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useThemedStyles } from "@hooks/useTheme";

/**
 * Shows `children` as a list pane beside `detail` in a wide window. A narrow window shows `children`
 * or, with `isDetailOpen` from `useDetailPane`, `detail`, which keeps its state.
 */
const SplitView = ({ detail, isDetailOpen = false, children }) => {
  const styles = useThemedStyles(createStyles);
  const { hasTwoPanes } = useBreakpoint();
  const hasDetail = Boolean(detail) && (hasTwoPanes || isDetailOpen);
  const listPaneStyle = hasTwoPanes ? styles.listPane : styles.hidden;

  return (
    <View style={styles.row}>
      <View style={hasDetail ? listPaneStyle : styles.fill}>{children}</View>
      {hasDetail && <View style={styles.fill}>{detail}</View>}
    </View>
  );
};

export default SplitView;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flex: 1, flexDirection: "row" },
    fill: { flex: 1 },
    hidden: { display: "none" },
    listPane: {
      width: sizes.listPaneWidth,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
  });
