import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fixedColors } from "@assets/colors";
import { spacing } from "@assets/tokens";
import FocusedStatusBar from "@components/FocusedStatusBar";
import { useBreakpoint } from "@hooks/useBreakpoint";
import DropZone from "./DropZone";
import OtherSeats from "./OtherSeats";
import TableNotices from "./TableNotices";

const SIDE_COLUMN_WIDTH = 340;

/** Puts the table (`children`) between `header` and `panel` or, on a landscape phone, beside them. */
const TableLayout = ({ header, panel, children }) => {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { isLandscapePhone } = useBreakpoint();

  const table = (
    <>
      <TableNotices />
      <DropZone style={styles.fill}>{children}</DropZone>
    </>
  );

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <FocusedStatusBar hasDarkBackground />
      {isLandscapePhone ? (
        <View style={styles.row}>
          <View style={[styles.tableColumn, { paddingBottom: insets.bottom }]}>
            {table}
          </View>
          <View style={styles.sideColumn}>
            {header}
            <OtherSeats width={SIDE_COLUMN_WIDTH} />
            {panel}
          </View>
        </View>
      ) : (
        <>
          {header}
          <OtherSeats width={width} />
          {table}
          {panel}
        </>
      )}
    </View>
  );
};

export default TableLayout;

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: fixedColors.gameTable,
  },
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: "row" },
  tableColumn: { flex: 1, paddingTop: spacing.tight },
  sideColumn: { justifyContent: "space-between", width: SIDE_COLUMN_WIDTH },
});
