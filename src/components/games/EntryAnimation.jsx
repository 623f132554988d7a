import { useEffect, useState } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { motion } from "@assets/tokens";

/** Fades its children in once, after `delayMs`, as they travel from `offsetY`. */
const EntryAnimation = ({
  delayMs = 0,
  offsetY,
  isEnabled = true,
  style,
  children,
}) => {
  const [initialDelayMs] = useState(delayMs);
  const progress = useSharedValue(isEnabled ? 0 : 1);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.set(
      withDelay(
        initialDelayMs,
        withTiming(1, { duration: motion.enterMs, easing }),
      ),
    );
  }, [initialDelayMs, progress]);

  return <Animated.View style={[style, entryStyle]}>{children}</Animated.View>;
};

export default EntryAnimation;
