import { useEffect, useLayoutEffect, useState } from "react";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampDragOffset, findDropIndex } from "@utils/plans/dragOrder";
import { useEdgeScroll } from "./useEdgeScroll";
import { useServices } from "./useServices";

/**
 * Holds the state that the `DraggableRow`s of `items` share. A row held near the window's edge
 * scrolls the view of the animated `scrollRef`. A drop calls `onMove(item, index)`.
 */
export const useDragOrder = ({ items, scrollRef, onMove }) => {
  const { haptics } = useServices();
  const { distance, resetDistance, getVelocity, scrollBy } =
    useEdgeScroll(scrollRef);
  /** `{ fromIndex, offset }` during a drag. */
  const drag = useSharedValue(null);
  const scrollVelocity = useSharedValue(0);
  const [draggedId, setDraggedId] = useState(null);
  const [heightsById, setHeightsById] = useState({});
  const rowHeights = items.map((item) => heightsById[item.id] ?? 0);
  const orderKey = items.map((item) => item.id).join();

  // A dropped row stays where it was released until the new order renders.
  useLayoutEffect(() => {
    drag.set(null);
  }, [drag, orderKey]);

  const { setActive: setScrollActive } = useFrameCallback((frame) => {
    if (drag.get() === null || scrollVelocity.get() === 0) {
      return;
    }
    const { fromIndex, offset } = drag.get();
    const maxStep = scrollVelocity.get() * (frame.timeSincePreviousFrame ?? 0);
    const step =
      clampDragOffset(rowHeights, fromIndex, offset + maxStep) - offset;
    if (Math.sign(step) === Math.sign(maxStep)) {
      scrollBy(step);
      drag.set({ fromIndex, offset: offset + step });
    }
  }, false);

  useEffect(() => {
    setScrollActive(draggedId !== null);
  }, [draggedId, setScrollActive]);

  const handleDragStart = (index) => {
    setDraggedId(items[index].id);
    haptics.signalDragStart();
  };

  const handleDrop = (fromIndex, offset) => {
    const index = findDropIndex(rowHeights, fromIndex, offset);
    setDraggedId(null);
    if (index === fromIndex) {
      drag.set(null);
    } else {
      onMove(items[fromIndex], index);
    }
  };

  const startDrag = (fromIndex) => {
    "worklet";
    resetDistance();
    scheduleOnRN(handleDragStart, fromIndex);
  };

  const moveDrag = (fromIndex, { translationY, absoluteY }) => {
    "worklet";
    const velocity = getVelocity(absoluteY);
    // A drag that starts near an edge does not scroll while it moves away from that edge.
    const isTowardsEdge = Math.sign(velocity) === Math.sign(translationY);
    scrollVelocity.set(isTowardsEdge ? velocity : 0);
    drag.set({ fromIndex, offset: translationY + distance.get() });
  };

  const endDrag = (fromIndex, { translationY, canceled }) => {
    "worklet";
    scrollVelocity.set(0);
    scheduleOnRN(
      handleDrop,
      fromIndex,
      canceled ? 0 : translationY + distance.get(),
    );
  };

  const setRowHeight = (id, height) =>
    setHeightsById((heights) =>
      heights[id] === height ? heights : { ...heights, [id]: height },
    );

  return {
    drag,
    draggedId,
    rowHeights,
    startDrag,
    moveDrag,
    endDrag,
    setRowHeight,
  };
};
