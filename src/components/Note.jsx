import { StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { spacing } from "@assets/tokens";
import FirstLineIcon from "./FirstLineIcon";
import ThemedText from "./ThemedText";
import { TONE_ICONS } from "./toneIcons";

/** One line of small print with an icon. */
const Note = ({
  text,
  tone = "muted",
  icon = TONE_ICONS[tone],
  style,
  ...viewProps
}) => (
  <View style={[styles.note, style]} {...viewProps}>
    <FirstLineIcon source={icon} size="sm" color={tones[tone].foreground} />
    <ThemedText
      variant="caption"
      color={tones[tone].foreground}
      style={styles.text}
    >
      {text}
    </ThemedText>
  </View>
);

export default Note;

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: spacing.tight },
  text: { flexShrink: 1 },
});
