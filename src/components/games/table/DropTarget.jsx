import { useContext, useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { gameColors } from "@assets/gameColors";
import {
  DragContext,
  DropZoneContext,
  HoveredTargetContext,
} from "@context/DragContext";

/**
 * A view that receives a tile dropped within `snapDistance` of it, unless another is nearer.
 * `viewportRef` is the scrolling area that clips it, if any.
 */
const DropTarget = ({
  snapDistance = Infinity,
  viewportRef,
  disabled = false,
  onDrop,
  style,
  children,
}) => {
  const { dropTargets } = useContext(DragContext);
  const hoveredTarget = useContext(HoveredTargetContext);
  const zoneRef = useContext(DropZoneContext);
  const viewRef = useRef(null);
  const handleDrop = useEffectEvent(() => onDrop());

  useEffect(() => {
    if (disabled) {
      return undefined;
    }
    return dropTargets.addTarget({
      viewRef,
      zoneRef,
      viewportRef,
      snapDistance,
      receiveDrop: () => handleDrop(),
    });
  }, [disabled, dropTargets, snapDistance, viewportRef, zoneRef]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[style, hoveredTarget?.viewRef === viewRef && styles.hovered]}
    >
      {children}
    </View>
  );
};

export default DropTarget;

const styles = StyleSheet.create({
  hovered: {
    backgroundColor: gameColors.hoveredTargetFill,
    boxShadow: `0 0 0 2px ${fixedColors.star}`,
  },
});
