import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";

/** The buttons of a `BottomSheet`, below its content or, with `isAtSide`, in a column beside it. */
const SheetFooter = ({ isAtSide, children }) => (
  <ScrollView
    alwaysBounceVertical={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.footer, isAtSide && styles.sideColumn]}
    contentContainerStyle={[styles.buttons, isAtSide && styles.sideButtons]}
  >
    {children}
  </ScrollView>
);

export default SheetFooter;

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0 },
  buttons: {
    gap: spacing.sm,
    paddingTop: spacing.gutter,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter,
  },
  sideColumn: { width: "40%" },
  sideButtons: {
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingTop: 0,
    paddingLeft: 0,
  },
});
