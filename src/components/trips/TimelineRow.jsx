import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import ThemedText from "@components/ThemedText";
import { useThemedStyles } from "@hooks/useTheme";

const TIME_WIDTH = 42;
const MARKER_SIZE = 10;
const MAX_TIME_FONT_SCALE = 1.5;

/** One row on the timeline's rail. A row with `hasMarker` is an event; the others connect them. */
const TimelineRow = ({ time, hasMarker = false, children }) => {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const width = TIME_WIDTH * Math.min(fontScale, MAX_TIME_FONT_SCALE);

  return (
    <View style={styles.row}>
      <ThemedText
        variant="label"
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        style={[styles.time, { width }]}
      >
        {time}
      </ThemedText>
      <View style={styles.rail}>
        <View style={styles.line} />
        {hasMarker && <View style={styles.marker} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

export default TimelineRow;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row" },
    time: { paddingTop: spacing.xs },
    rail: { alignItems: "center", width: MARKER_SIZE },
    line: { flex: 1, width: 2, backgroundColor: colors.border },
    marker: {
      position: "absolute",
      top: 9,
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderRadius: radii.full,
      backgroundColor: colors.link,
    },
    content: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
  });
