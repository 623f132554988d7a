import { StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useTheme } from "@hooks/useTheme";
import FirstLineIcon from "./FirstLineIcon";
import TextLink from "./TextLink";
import ThemedText from "./ThemedText";
import { TONE_ICONS } from "./toneIcons";

/** `action` is an optional `{ label, onPress }`. */
const Banner = ({
  title,
  message,
  tone = "info",
  icon = TONE_ICONS[tone],
  action,
  style,
}) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const { hasLargeText, isNarrow } = useBreakpoint();
  const isStacked = hasLargeText || isNarrow;
  const isInfo = tone === "info";
  const actionLink = action && <TextLink color={foreground} {...action} />;

  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <View style={styles.content}>
        <FirstLineIcon source={icon} color={foreground} />
        <View style={styles.text}>
          {Boolean(title) && (
            <ThemedText variant="label" color={isInfo ? "text" : foreground}>
              {title}
            </ThemedText>
          )}
          {Boolean(message) && (
            <ThemedText
              variant="bodySmall"
              color={isInfo ? "textOnAccent" : foreground}
            >
              {message}
            </ThemedText>
          )}
          {isStacked && actionLink}
        </View>
      </View>
      {!isStacked && actionLink}
    </View>
  );
};

export default Banner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
