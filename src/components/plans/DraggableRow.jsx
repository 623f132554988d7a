import GripVertical from "lucide-react-native/icons/grip-vertical";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { motion, sizes, spacing } from "@assets/tokens";
import Icon from "@components/Icon";
import { getRowShift } from "@utils/plans/dragOrder";

// Less than a scroll view needs to start scrolling, so the handle gets the gesture.
const MIN_DRAG_DISTANCE = 2;

/** A row of `useDragOrder`. `children(handle)` renders its content around the drag handle. */
const DraggableRow = ({ dragOrder, id, index, children }) => {
  const { drag, rowHeights, startDrag, moveDrag, endDrag } = dragOrder;

  const gesture = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    onActivate: () => {
      startDrag(index);
    },
    onUpdate: (event) => {
      moveDrag(index, event);
    },
    onDeactivate: (event) => {
      endDrag(index, event);
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const state = drag.get();
    if (state === null || state.fromIndex === index) {
      return { transform: [{ translateY: state?.offset ?? 0 }] };
    }
    const shift = getRowShift(rowHeights, state, index);
    return {
      transform: [
        { translateY: withTiming(shift, { duration: motion.fadeMs }) },
      ],
    };
  });

  const handle = (
    <GestureDetector gesture={gesture}>
      <View aria-hidden testID="drag-handle" style={styles.handle}>
        <Icon source={GripVertical} color="textSecondary" />
      </View>
    </GestureDetector>
  );

  return (
    <Animated.View
      role="listitem"
      onLayout={(event) =>
        dragOrder.setRowHeight(id, event.nativeEvent.layout.height)
      }
      style={[dragOrder.draggedId === id && styles.dragged, positionStyle]}
    >
      {children(handle)}
    </Animated.View>
  );
};

export default DraggableRow;

const styles = StyleSheet.create({
  dragged: { zIndex: 1 },
  handle: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.control,
    marginRight: -spacing.sm,
  },
});
