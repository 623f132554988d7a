import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { animations } from "@assets/animations";
import { motion, radii, sizes, spacing } from "@assets/tokens";
import Card from "@components/Card";
import ThemedText from "@components/ThemedText";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useServices } from "@hooks/useServices";
import { AWARD_DURATION_MS } from "@hooks/useStarAward";
import LottieEffect from "./LottieEffect";
import StageThumbnail from "./StageThumbnail";
import StarIcon from "./StarIcon";

const BURST_SIZE = 280;
const HEADER_CLEARANCE = 72;
const ENTRY_SPRING = { ...motion.spring, damping: 10 };
// A fade is allowed with Reduce Motion. Skipping it would hide the award at once.
const FADE = { duration: motion.fadeMs, reduceMotion: ReduceMotion.Never };
const VISIBLE_DURATION_MS = AWARD_DURATION_MS - 2 * motion.fadeMs;

/** Shows one award above the current screen. Touches pass through it. */
const AwardOverlay = ({ award, stage }) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const title = t("stars.award.title", { points: award.points });
  const opacity = useSharedValue(0);
  const scale = useSharedValue(0.5);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    const fadeOut = withDelay(
      VISIBLE_DURATION_MS,
      withTiming(0, FADE),
      ReduceMotion.Never,
    );
    opacity.set(withSequence(ReduceMotion.Never, withTiming(1, FADE), fadeOut));
    scale.set(withSpring(1, ENTRY_SPRING));
    haptics.signalAward();
  }, [haptics, opacity, scale]);

  useAnnouncement(title);

  return (
    <View style={[styles.overlay, { top: insets.top + HEADER_CLEARANCE }]}>
      <LottieEffect source={animations.starBurst} size={BURST_SIZE} />
      <Animated.View style={animatedStyle}>
        <Card elevation="floating" style={styles.pill}>
          <StageThumbnail stage={stage} size={sizes.control} />
          <View>
            <ThemedText variant="title3" maxFontSizeMultiplier={1.3}>
              {title}
            </ThemedText>
            <ThemedText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
            >
              {t("stars.award.total", { points: award.balance })}
            </ThemedText>
          </View>
          <StarIcon size="lg" />
        </Card>
      </Animated.View>
    </View>
  );
};

export default AwardOverlay;

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "none",
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.tight,
    paddingRight: spacing.gutter,
    borderRadius: radii.full,
  },
});
