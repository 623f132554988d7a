import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { COMPANION_ARTWORK_BY_STAGE, companionColors } from "@assets/companion";

const BLINK_INTERVAL_MS = 3600;
const BLINK_DURATION_MS = 120;
const EGG_OPEN_DURATION_MS = 1100;
const INSTANT = { duration: 1 };

const renderClosedEyes = (faceTransform) => (
  <G transform={faceTransform}>
    <Ellipse cx={-21} rx={8.6} ry={10.2} fill={companionColors.face} />
    <Ellipse cx={21} rx={8.6} ry={10.2} fill={companionColors.face} />
    <Path
      d="M-29 0q8 9 16 0M13 0q8 9 16 0"
      fill="none"
      stroke={companionColors.eye}
      strokeWidth={3.6}
      strokeLinecap="round"
    />
  </G>
);

const renderOpenEggEyes = () =>
  [102, 138].map((x) => (
    <G key={x} transform={`translate(${x} 138)`}>
      <Path
        d="M-8 0q8 9 16 0"
        fill="none"
        stroke={companionColors.shell}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      <Ellipse rx={6} ry={7.4} fill={companionColors.eye} />
      <Circle cx={2} cy={-2.6} r={2.4} fill={companionColors.highlight} />
    </G>
  ));

/** Covers the eyes of a stage's artwork at intervals. The egg is drawn asleep, so its eyes open. */
const CompanionEyes = ({ stage, isAsleep }) => {
  const { faceTransform } = COMPANION_ARTWORK_BY_STAGE[stage];
  const isEgg = faceTransform === null;
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(isAsleep && !isEgg ? 1 : 0);
    if (!isAsleep && !isMotionReduced) {
      const blink = withSequence(
        withDelay(BLINK_INTERVAL_MS, withTiming(1, INSTANT)),
        withDelay(
          isEgg ? EGG_OPEN_DURATION_MS : BLINK_DURATION_MS,
          withTiming(0, INSTANT),
        ),
      );
      opacity.set(withRepeat(blink, -1));
    }
  }, [isAsleep, isEgg, isMotionReduced, opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 240 240">
        {isEgg ? renderOpenEggEyes() : renderClosedEyes(faceTransform)}
      </Svg>
    </Animated.View>
  );
};

export default CompanionEyes;
