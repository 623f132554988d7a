import { useContext, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { fixedColors } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import Touchable from "@components/Touchable";
import { DragContext } from "@context/DragContext";

// The dragged tile is drawn this far above the finger, which would otherwise hide it.
const DRAG_LIFT = 44;
// Inside a scrolling area, a drag must start in a way that a scroll does not.
const ACTIVATIONS_BY_SCROLL_AXIS = {
  none: { minDistance: 8 },
  horizontal: { activeOffsetY: [-8, 8], failOffsetX: [-16, 16] },
  vertical: { activateAfterLongPress: 200 },
};

const getTilePoint = (event) => {
  "worklet";
  return { x: event.absoluteX, y: event.absoluteY - DRAG_LIFT };
};

/** A tile that can be tapped, or dragged within a `DragArea`. */
const DraggableTile = ({
  tile,
  label,
  isSelected,
  disabled = false,
  scrollAxis,
  onPress,
  style,
  children,
}) => {
  const { draggedTile, position, startDrag, moveDrag, endDrag, releaseTile } =
    useContext(DragContext);
  const isDragged = tile === draggedTile && !disabled;

  // A turn timeout can unmount or disable the dragged tile, whose gesture then never ends.
  useEffect(
    () => (isDragged ? () => releaseTile(tile) : undefined),
    [isDragged, releaseTile, tile],
  );

  const { minDistance, activeOffsetY, failOffsetX, activateAfterLongPress } =
    ACTIVATIONS_BY_SCROLL_AXIS[scrollAxis];

  const dragGesture = usePanGesture({
    minDistance,
    activeOffsetY,
    failOffsetX,
    activateAfterLongPress,
    enabled: !disabled,
    onActivate: (event) => {
      position.set(getTilePoint(event));
      scheduleOnRN(startDrag, tile);
    },
    onUpdate: (event) => {
      position.set(getTilePoint(event));
      scheduleOnRN(moveDrag, getTilePoint(event));
    },
    onDeactivate: (event) => {
      scheduleOnRN(endDrag, getTilePoint(event), event.canceled);
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onPress(tile)}
        style={[styles.cell, style, isDragged && styles.dragged]}
      >
        <View collapsable={false} style={isSelected && styles.raised}>
          {children}
          {isSelected && <View style={styles.outline} />}
        </View>
      </Touchable>
    </GestureDetector>
  );
};

export default DraggableTile;

const styles = StyleSheet.create({
  cell: { alignItems: "center", justifyContent: "center" },
  dragged: { opacity: 0.3 },
  raised: { transform: [{ translateY: -spacing.xs }] },
  outline: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.xs,
    borderWidth: 2.5,
    borderColor: fixedColors.black,
    boxShadow: `0 0 0 2px ${fixedColors.star}`,
  },
});
