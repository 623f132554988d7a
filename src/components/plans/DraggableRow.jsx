import GripVertical from "lucide-react-native/icons/grip-vertical";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { motion, sizes, spacing } from "@assets/tokens";
import Icon from "@components/Icon";
import { getRowShift } from "@utils/plans/dragOrder";

// Less than a scroll view needs to start scrolling, so the handle gets the gesture.
const MIN_DRAG_DISTANCE = 2;

/** A row of `useDragOrder`. `children(handle)` renders its content around the drag handle. */
const DraggableRow = ({ dragOrder, id, index, children }) => {
  const { drag, draggedId, rowHeights, liftRow, dropRow, setRowHeight } =
    dragOrder;

  const gesture = usePanGesture({
    testID: `drag-${id}`,
    minDistance: MIN_DRAG_DISTANCE,
    onActivate: () => {
      scheduleOnRN(liftRow, id);
    },
    onUpdate: (event) => {
      drag.set({ fromIndex: index, offset: event.translationY });
    },
    onDeactivate: (event) => {
      scheduleOnRN(dropRow, index, event.canceled ? 0 : event.translationY);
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
      onLayout={(event) => setRowHeight(id, event.nativeEvent.layout.height)}
      style={[draggedId === id && styles.lifted, positionStyle]}
    >
      {children(handle)}
    </Animated.View>
  );
};

export default DraggableRow;

const styles = StyleSheet.create({
  lifted: { zIndex: 1 },
  handle: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.control,
    marginRight: -spacing.sm,
  },
});
