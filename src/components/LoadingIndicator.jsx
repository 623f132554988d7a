import { useEffect } from "react";
import { useTranslation } from "react-i18next";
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
import { motion, spacing } from "@assets/tokens";

const APPEARANCE_DELAY_MS = 200;
const PULSE_DURATION_MS = 800;

/** Pulses its `Skeleton` children. The delay keeps a fast response from flashing them. */
const LoadingIndicator = ({ style, children }) => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(isMotionReduced ? 1 : 0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const fadeIn = withTiming(1, { duration: motion.fadeMs });
    const pulse = withRepeat(
      withTiming(0.5, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
    opacity.set(withDelay(APPEARANCE_DELAY_MS, withSequence(fadeIn, pulse)));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.container, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
};

export default LoadingIndicator;

const styles = StyleSheet.create({ container: { gap: spacing.md } });
