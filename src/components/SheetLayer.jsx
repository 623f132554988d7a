import { useCallback, useEffect, useRef } from "react";
import { AccessibilityInfo, View } from "react-native";
import { RecordPressContext } from "@context/SheetContext";

/**
 * The app or one sheet, in `SheetHost`. Screen readers skip a covered layer, and return to its
 * last pressed control when it is uncovered.
 */
const SheetLayer = ({ isCovered, style, children }) => {
  const pressedControlRef = useRef(null);
  const recordPress = useCallback((controlRef) => {
    pressedControlRef.current = controlRef;
  }, []);

  useEffect(() => {
    const mountedControl = pressedControlRef.current?.current;
    if (!isCovered && mountedControl) {
      AccessibilityInfo.sendAccessibilityEvent(mountedControl, "focus");
    }
  }, [isCovered]);

  return (
    <View
      // A flattened view would reparent its native children when its accessibility changes.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={style}
    >
      <RecordPressContext value={recordPress}>{children}</RecordPressContext>
    </View>
  );
};

export default SheetLayer;
