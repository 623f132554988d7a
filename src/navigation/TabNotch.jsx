import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withSpring,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { motion } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";

const SIZE = 48;

/** The notch and dot that mark the active tab. `center` is its offset along the bar or rail. */
const TabNotch = ({ center, isVertical = false }) => {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => {
    const offset = withSpring(center - SIZE / 2, motion.spring);
    return {
      transform: isVertical
        ? [{ translateY: offset }, { rotate: "90deg" }]
        : [{ translateX: offset }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.notch,
        isVertical ? styles.onRail : styles.onBar,
        positionStyle,
      ]}
    >
      <Svg width={SIZE} height={SIZE}>
        <Path
          d="M0 0V1C12 1 13 13 24 13S36 1 48 1V0Z"
          fill={colors.background}
        />
        <Circle cx={24} cy={4} r={3.5} fill={colors.primary} />
      </Svg>
    </Animated.View>
  );
};

export default TabNotch;

const styles = StyleSheet.create({
  notch: {
    position: "absolute",
    width: SIZE,
    height: SIZE,
    pointerEvents: "none",
  },
  onBar: { top: -1, left: 0 },
  onRail: { top: 0, right: -1 },
});
