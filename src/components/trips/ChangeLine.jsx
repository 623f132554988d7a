import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Clock from "lucide-react-native/icons/clock";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import Icon from "@components/Icon";
import ThemedText from "@components/ThemedText";
import { useTheme } from "@hooks/useTheme";
import { joinFacts } from "@utils/placeText";

const APPEARANCES = {
  added: { icon: Plus, tone: "success" },
  changed: { icon: Clock, tone: "info" },
  moved: { icon: ArrowUpDown, tone: "info" },
  removed: { icon: Minus, tone: "muted" },
};

/** `label` replaces `text` for screen readers, which cannot see the icon. */
const ChangeLine = ({ change, text, detail, label = text }) => {
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCES[change];
  const { foreground, background } = tones[tone];

  return (
    <View
      accessible
      aria-label={joinFacts([label, detail])}
      style={[styles.line, { backgroundColor: colors[background] }]}
    >
      <Icon source={icon} size="sm" color={foreground} />
      <View style={styles.text}>
        <ThemedText variant="label" color={foreground} style={styles.name}>
          {text}
        </ThemedText>
        {Boolean(detail) && (
          <ThemedText variant="caption" color={foreground}>
            {detail}
          </ThemedText>
        )}
      </View>
    </View>
  );
};

export default ChangeLine;

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.tight,
    borderRadius: radii.sm,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
