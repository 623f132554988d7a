import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import SheetFooter from "./SheetFooter";
import SheetHeader from "./SheetHeader";
import SheetOverlay from "./SheetOverlay";
import SheetPanel from "./SheetPanel";
import SheetPortal from "./SheetPortal";
import SheetScrollView from "./SheetScrollView";

/**
 * A modal sheet, shown while it is mounted; on a tablet, a centred dialog.
 *
 * `title` adds a header with a close button; a sheet without one passes `label`. `children` scroll
 * above `footer`, unless `isFullHeight` gives them a fixed area for a list of their own.
 */
const BottomSheet = ({
  title,
  subtitle,
  leading,
  label = title,
  footer,
  isFullHeight = false,
  onClose,
  children,
}) => {
  const { isTablet, isLandscapePhone } = useBreakpoint();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // A phone in landscape has no room for a header above the keyboard, nor for a footer below.
  const hasHeader = Boolean(title) && !(isLandscapePhone && isKeyboardVisible);
  const hasSideFooter = isLandscapePhone && Boolean(footer);

  return (
    <SheetPortal>
      <SheetOverlay label={label} isCentered={isTablet} onClose={onClose}>
        <SheetPanel
          isDialog={isTablet}
          isFullHeight={isFullHeight}
          isWide={hasSideFooter}
          onClose={onClose}
        >
          {hasHeader && (
            <SheetHeader
              title={title}
              subtitle={subtitle}
              leading={leading}
              onClose={onClose}
            />
          )}
          <View style={[styles.body, hasSideFooter && styles.row]}>
            {isFullHeight ? (
              <View style={[styles.fill, styles.content]}>{children}</View>
            ) : (
              <SheetScrollView>
                <View style={styles.content}>{children}</View>
              </SheetScrollView>
            )}
            {footer && (
              <SheetFooter isAtSide={hasSideFooter}>{footer}</SheetFooter>
            )}
          </View>
        </SheetPanel>
      </SheetOverlay>
    </SheetPortal>
  );
};

export default BottomSheet;

const styles = StyleSheet.create({
  body: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: "row" },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
