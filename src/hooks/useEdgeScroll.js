import { useWindowDimensions } from "react-native";
import {
  Extrapolation,
  interpolate,
  scrollTo,
  useScrollOffset,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const EDGE_HEIGHT = 120;
const MAX_POINTS_PER_MS = 0.7;

/**
 * Returns worklets that scroll the view of the animated `scrollRef` during a drag, and the
 * `distance` that it has scrolled since `resetDistance`.
 */
export const useEdgeScroll = (scrollRef) => {
  const insets = useSafeAreaInsets();
  const top = insets.top;
  const bottom = useWindowDimensions().height - insets.bottom;
  // Scroll events are throttled, so `scrollOffset` is read only when a drag starts.
  const scrollOffset = useScrollOffset(scrollRef);
  const startOffset = useSharedValue(0);
  const distance = useSharedValue(0);

  const resetDistance = () => {
    "worklet";
    startOffset.set(scrollOffset.get());
    distance.set(0);
  };

  /** Returns points per millisecond: 0 away from the window's edges, and negative at the top. */
  const getVelocity = (pointerY) => {
    "worklet";
    return interpolate(
      pointerY,
      [top, top + EDGE_HEIGHT, bottom - EDGE_HEIGHT, bottom],
      [-MAX_POINTS_PER_MS, 0, 0, MAX_POINTS_PER_MS],
      Extrapolation.CLAMP,
    );
  };

  const scrollBy = (step) => {
    "worklet";
    distance.set(distance.get() + step);
    scrollTo(scrollRef, 0, startOffset.get() + distance.get(), false);
  };

  return { distance, resetDistance, getVelocity, scrollBy };
};
