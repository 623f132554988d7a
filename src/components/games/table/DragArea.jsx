import { useCallback, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { DragContext, HoveredTargetContext } from "@context/DragContext";
import { useRoom } from "@hooks/useRoom";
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
  const { turnIndex } = useRoom().snapshot;
  const [draggedTile, setDraggedTile] = useState(null);
  const [hoveredTarget, setHoveredTarget] = useState(null);
  const position = useSharedValue({ x: 0, y: 0 });
  const previewStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x },
      { translateY: position.get().y },
    ],
  }));

  // Targets can appear when a drag or a turn starts, so they are measured after that render.
  useEffect(() => {
    if (draggedTile) {
      dropTargets.measureTargets();
    }
  }, [draggedTile, dropTargets, turnIndex]);

  const releaseTile = useCallback(
    (tile) => setDraggedTile((current) => (current === tile ? null : current)),
    [],
  );

  const drag = useMemo(
    () => ({
      dropTargets,
      draggedTile,
      position,
      releaseTile,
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
    [draggedTile, dropTargets, haptics, onDragStart, position, releaseTile],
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
