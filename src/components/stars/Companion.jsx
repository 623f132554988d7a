import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { COMPANION_ARTWORK_BY_STAGE, companionColors } from "@assets/companion";
import Illustration from "@components/Illustration";
import CompanionEyes from "./CompanionEyes";

const AWAKE_BREATH_MS = 3000;
const ASLEEP_BREATH_MS = 5000;
const SLEEP_SYMBOL_PATH =
  "M38 78h10l-10 11h10M22 54h13l-13 14h13M40 26h16l-16 17h16";

/** The breathing, blinking lark. It fills its parent, which must be square. */
const Companion = ({ stage, isAsleep = false }) => {
  const isMotionReduced = useReducedMotion();
  const breath = useSharedValue(0);
  const breathStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: 1 + 0.012 * breath.get() },
      { scaleY: 1 + 0.03 * breath.get() },
    ],
  }));

  useEffect(() => {
    if (!isMotionReduced) {
      const duration = (isAsleep ? ASLEEP_BREATH_MS : AWAKE_BREATH_MS) / 2;
      breath.set(0);
      breath.set(withRepeat(withTiming(1, { duration }), -1, true));
    }
  }, [breath, isAsleep, isMotionReduced]);

  return (
    <Animated.View aria-hidden style={[styles.body, breathStyle]}>
      <Illustration
        name={COMPANION_ARTWORK_BY_STAGE[stage].illustration}
        width="100%"
      />
      <CompanionEyes stage={stage} isAsleep={isAsleep} />
      {isAsleep && (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 240 240"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={SLEEP_SYMBOL_PATH}
            fill="none"
            stroke={companionColors.shell}
            strokeWidth={3.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </Animated.View>
  );
};

export default Companion;

const styles = StyleSheet.create({
  body: { position: "absolute", inset: 0, transformOrigin: "50% 92%" },
});
