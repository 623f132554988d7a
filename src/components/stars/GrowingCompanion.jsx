import { useEffect } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";
import { animations } from "@assets/animations";
import { motion, sizes } from "@assets/tokens";
import Companion from "./Companion";
import LottieEffect from "./LottieEffect";

const GROWTH_SPRING = { ...motion.spring, damping: 11, stiffness: 140 };

/** Turns the previous stage into `stage`. With Reduce Motion, Reanimated jumps to the end. */
const GrowingCompanion = ({ stage }) => {
  const { width } = useWindowDimensions();
  const growth = useSharedValue(0);
  const previousStageStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - 2 * growth.get()),
    transform: [{ scale: 0.8 }],
  }));
  const currentStageStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * growth.get()),
    transform: [{ scale: 0.6 + 0.4 * growth.get() }],
  }));

  useEffect(() => {
    growth.set(withDelay(motion.celebrationMs, withSpring(1, GROWTH_SPRING)));
  }, [growth]);

  return (
    <>
      <LottieEffect
        source={animations.stageGrowth}
        size={Math.min(width, sizes.maxContentWidth)}
      />
      <Animated.View style={[styles.layer, previousStageStyle]}>
        <Companion stage={stage - 1} />
      </Animated.View>
      <Animated.View style={[styles.layer, currentStageStyle]}>
        <Companion stage={stage} />
      </Animated.View>
    </>
  );
};

export default GrowingCompanion;

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, transformOrigin: "bottom" },
});
