import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { motion } from "@assets/tokens";
import Badge from "@components/Badge";
import { useAnnouncement } from "@hooks/useAnnouncement";
import Companion from "./Companion";

const REACTION_DURATION_MS = 2500;
const LANDING_SPRING = { ...motion.spring, damping: 9 };

/** On a tap, the companion wakes, hops and says a line. Reanimated skips the hop with Reduce Motion. */
const InteractiveCompanion = ({ companion, isSleepTime }) => {
  const { t } = useTranslation();
  const [tapCount, setTapCount] = useState(0);
  const [reaction, setReaction] = useState(null);
  const isAsleep = isSleepTime && reaction === null;
  const hop = useSharedValue(0);
  const hopStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -18 * hop.get() },
      { rotate: `${4 * hop.get()}deg` },
    ],
  }));

  useAnnouncement(reaction);

  useEffect(() => {
    const timer = setTimeout(() => setReaction(null), REACTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tapCount]);

  const reactToTap = () => {
    const awakeMood = companion.stage === 1 ? "egg" : "bird";
    const lines = t(
      `stars.companion.reactions.${isSleepTime ? "sleepy" : awakeMood}`,
      { returnObjects: true },
    );
    const line = lines[tapCount % lines.length];
    setTapCount(tapCount + 1);
    setReaction(line);
    hop.set(
      withSequence(
        withTiming(1, { duration: motion.fadeMs }),
        withSpring(0, LANDING_SPRING),
      ),
    );
  };

  return (
    <Pressable
      role="button"
      aria-label={t(
        isAsleep ? "stars.companion.wake" : "stars.companion.greet",
        { name: companion.name },
      )}
      onPress={reactToTap}
      style={styles.fill}
    >
      <Animated.View style={[styles.fill, hopStyle]}>
        <Companion stage={companion.stage} isAsleep={isAsleep} />
      </Animated.View>
      {reaction !== null && (
        <Badge label={reaction} tone="onCover" style={styles.reaction} />
      )}
    </Pressable>
  );
};

export default InteractiveCompanion;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  reaction: { position: "absolute", top: "4%", alignSelf: "center" },
});
