import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { motion } from "@assets/tokens";

const SPRING = { ...motion.spring, mass: 1, overshootClamping: true };

/** Centres its children on `center`. It starts at `origin` and follows each change with a spring. */
const MovingPiece = ({
  center,
  origin = center,
  size,
  scale = 1,
  children,
}) => {
  const { x, y } = center;
  const placement = useSharedValue({ x: origin.x, y: origin.y, scale: 1 });
  const placementStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: placement.get().x - size / 2 },
      { translateY: placement.get().y - size / 2 },
      { scale: placement.get().scale },
    ],
  }));

  useEffect(() => {
    placement.set(withSpring({ x, y, scale }, SPRING));
  }, [placement, scale, x, y]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.piece, { width: size, height: size }, placementStyle]}
    >
      {children}
    </Animated.View>
  );
};

export default MovingPiece;

const styles = StyleSheet.create({
  piece: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
