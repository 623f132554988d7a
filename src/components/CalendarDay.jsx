import { StyleSheet, View } from "react-native";
import { radii, sizes } from "@assets/tokens";
import { useThemedStyles } from "@hooks/useTheme";
import { formatCalendarDate } from "@utils/dates";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const TEXT_COLORS_BY_STATE = { disabled: "borderStrong", today: "link" };

/** One cell of `MonthCalendar`. `marking` is a period marking of react-native-calendars. */
const CalendarDay = ({ date, state, marking, onPress }) => {
  const styles = useThemedStyles(createStyles);
  const isEndpoint = Boolean(marking?.startingDay || marking?.endingDay);

  return (
    <View style={styles.cell}>
      {marking && (
        <View
          style={[
            styles.band,
            marking.startingDay && styles.firstBand,
            marking.endingDay && styles.lastBand,
          ]}
        />
      )}
      <Touchable
        aria-label={formatCalendarDate(date.dateString, "EEEE d MMMM yyyy")}
        aria-selected={Boolean(marking)}
        disabled={state === "disabled"}
        onPress={() => onPress(date)}
        style={[styles.button, isEndpoint && styles.endpoint]}
      >
        <ThemedText
          variant={marking || state === "today" ? "bodyStrong" : "body"}
          color={
            isEndpoint ? "onPrimary" : (TEXT_COLORS_BY_STATE[state] ?? "text")
          }
          maxFontSizeMultiplier={1.4}
        >
          {date.day}
        </ThemedText>
      </Touchable>
    </View>
  );
};

export default CalendarDay;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cell: { alignItems: "center", width: "100%" },
    band: {
      position: "absolute",
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      backgroundColor: colors.accent,
    },
    firstBand: { left: "50%" },
    lastBand: { right: "50%" },
    button: {
      alignItems: "center",
      justifyContent: "center",
      width: sizes.touchTarget,
      maxWidth: "100%",
      height: sizes.touchTarget,
      borderRadius: radii.full,
    },
    endpoint: { backgroundColor: colors.primary },
  });
