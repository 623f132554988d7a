import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { confettiColors } from "@assets/gameColors";
import { motion, radii } from "@assets/tokens";

const MIN_DISTANCE = 76;
const DISTANCE_RANGE = 72;

/** Returns evenly scattered values in [0, 1) for consecutive indexes. */
const scatterIndex = (index, step) => (index * step) % 1;

/** One piece that flies from the centre of its parent to a position that `index` determines. */
const ConfettiPiece = ({ index, areaHeight }) => {
  const side = index % 2 === 0 ? 1 : -1;
  const x =
    side * (MIN_DISTANCE + DISTANCE_RANGE * scatterIndex(index, Math.SQRT2));
  const y = (scatterIndex(index, Math.E) - 0.5) * areaHeight * 0.9;
  const degrees = 360 * scatterIndex(index, Math.PI);
  const backgroundColor =
    confettiColors[Math.floor(index / 2) % confettiColors.length];

  const progress = useSharedValue(0);
  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${degrees * progress.get()}deg` },
    ],
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: motion.celebrationMs,
        easing: Easing.out(Easing.exp),
      }),
    );
  }, [progress]);

  return (
    <Animated.View style={[styles.piece, { backgroundColor }, flightStyle]} />
  );
};

export default ConfettiPiece;

const styles = StyleSheet.create({
  piece: {
    position: "absolute",
    width: 11,
    height: 5,
    borderRadius: radii.full,
  },
});
