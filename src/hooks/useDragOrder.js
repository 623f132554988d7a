import { useLayoutEffect, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { findDropIndex } from "@utils/plans/dragOrder";

/** Holds the state that the `DraggableRow`s of `items` share. A drop calls `onMove(item, index)`. */
export const useDragOrder = (items, onMove) => {
  /** `{ fromIndex, offset }` during a drag. */
  const drag = useSharedValue(null);
  const [draggedId, setDraggedId] = useState(null);
  const [heightsById, setHeightsById] = useState({});
  const rowHeights = items.map((item) => heightsById[item.id] ?? 0);
  const orderKey = items.map((item) => item.id).join();

  // A dropped row stays where it was released until the new order renders.
  useLayoutEffect(() => {
    drag.set(null);
  }, [drag, orderKey]);

  const dropRow = (fromIndex, offset) => {
    const index = findDropIndex(rowHeights, fromIndex, offset);
    setDraggedId(null);
    if (index === fromIndex) {
      drag.set(null);
    } else {
      onMove(items[fromIndex], index);
    }
  };

  const setRowHeight = (id, height) =>
    setHeightsById((heights) =>
      heights[id] === height ? heights : { ...heights, [id]: height },
    );

  return {
    drag,
    draggedId,
    rowHeights,
    liftRow: setDraggedId,
    dropRow,
    setRowHeight,
  };
};
