import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { DragContext, HoveredTargetContext } from "@context/DragContext";
import { useTurnState } from "@hooks/useRoom";
import { useServices } from "@hooks/useServices";
import { createDropTargets } from "@utils/games/dropTargets";

const PREVIEW_SIZE = 400;

/**
 * The full-screen area in which a `DraggableTile` can be dropped on the nearest `DropTarget`.
 * `renderPreview` draws the tile that follows the finger.
 */
const DragArea = ({ renderPreview, onDragStart, children }) => {
  const { haptics } = useServices();
  const [dropTargets] = useState(createDropTargets);
  // A timeout can remove the dragged tile, whose gesture then never ends.
  const [draggedTile, setDraggedTile] = useTurnState(null);
  const [hoveredTarget, setHoveredTarget] = useState(null);
  const position = useSharedValue({ x: 0, y: 0 });
  const previewStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x },
      { translateY: position.get().y },
    ],
  }));

  // Targets can appear when a drag starts, so they are measured after that render.
  useEffect(() => {
    if (draggedTile) {
      dropTargets.measureTargets();
    }
  }, [draggedTile, dropTargets]);

  const drag = useMemo(
    () => ({
      dropTargets,
      draggedTile,
      position,
      startDrag: (tile) => {
        setDraggedTile(tile);
        onDragStart(tile);
        haptics.signalDragStart();
      },
      moveDrag: (point) =>
        setHoveredTarget(dropTargets.findNearestTarget(point)),
      endDrag: (point, isCanceled) => {
        setDraggedTile(null);
        setHoveredTarget(null);
        if (!isCanceled) {
          dropTargets.findNearestTarget(point)?.receiveDrop();
        }
        dropTargets.clearMeasurements();
      },
    }),
    [draggedTile, dropTargets, haptics, onDragStart, position, setDraggedTile],
  );

  return (
    <DragContext value={drag}>
      <HoveredTargetContext value={draggedTile && hoveredTarget}>
        {children}
      </HoveredTargetContext>
      <View style={styles.overlay}>
        <Animated.View style={[styles.preview, previewStyle]}>
          {draggedTile && renderPreview(draggedTile)}
        </Animated.View>
      </View>
    </DragContext>
  );
};

export default DragArea;

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  preview: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    margin: -PREVIEW_SIZE / 2,
  },
});
