import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { iconSizes, radii, spacing } from "@assets/tokens";
import LogoMark from "@components/LogoMark";
import { useThemedStyles } from "@hooks/useTheme";

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE = {
  animationName: { from: { opacity: 0.3 }, to: { opacity: 1 } },
  animationDuration: 480,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

const ReplyIndicator = () => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("chat.message.replying")}
      style={styles.row}
    >
      <LogoMark size={iconSizes.lg} />
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !isMotionReduced && { ...PULSE, animationDelay }]}
        />
      ))}
    </View>
  );
};

export default ReplyIndicator;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.tight },
    dot: {
      width: spacing.sm,
      height: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colors.borderStrong,
    },
  });
