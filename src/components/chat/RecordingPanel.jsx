import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import IconButton from "@components/IconButton";
import ThemedText from "@components/ThemedText";
import { useNow } from "@hooks/useNow";
import { formatSeconds } from "@utils/measures";
import LevelBar from "./LevelBar";

const BAR_HEIGHTS = [8, 14, 22, 12, 26, 18, 30, 20, 28, 12, 24, 16, 20, 10];

/** Replaces the composer's text field while the microphone is on. */
const RecordingPanel = ({ level, partialText, onCancel }) => {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [startTime] = useState(now);
  const elapsedSeconds = Math.round((now - startTime) / 1000);

  return (
    <View style={styles.panel}>
      <ThemedText
        color={partialText ? "text" : "textSecondary"}
        style={styles.text}
      >
        {partialText || t("chat.voice.listening")}
      </ThemedText>
      <View style={styles.controls}>
        <IconButton
          label={t("chat.voice.discard")}
          icon={X}
          variant="subtle"
          onPress={onCancel}
        />
        <View aria-hidden style={styles.meter}>
          {BAR_HEIGHTS.map((maxHeight, index) => (
            <LevelBar key={index} level={level} maxHeight={maxHeight} />
          ))}
        </View>
        <ThemedText variant="label" color="textSecondary" style={styles.timer}>
          {formatSeconds(elapsedSeconds)}
        </ThemedText>
      </View>
    </View>
  );
};

export default RecordingPanel;

const styles = StyleSheet.create({
  panel: { flex: 1 },
  text: { paddingTop: spacing.md, paddingLeft: spacing.md },
  controls: { flexDirection: "row", alignItems: "center" },
  meter: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  timer: { paddingRight: spacing.xs, fontVariant: ["tabular-nums"] },
});
