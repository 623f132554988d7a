import { StyleSheet } from "react-native";
import { tones } from "@assets/colors";
import ThemedText from "@components/ThemedText";
import { useHoursDescription } from "@hooks/useHoursDescription";

/** `hasSchedule` shows the whole day's intervals in place of the next opening or closing time. */
const PlaceHours = ({ place, hasSchedule = false }) => {
  const { tone, text, schedule } = useHoursDescription(place);

  return (
    <ThemedText
      variant={tone === "muted" ? "bodySmall" : "label"}
      color={tones[tone].foreground}
      style={styles.text}
    >
      {hasSchedule ? schedule : text}
    </ThemedText>
  );
};

export default PlaceHours;

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
