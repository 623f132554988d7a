import { StyleSheet } from "react-native";
import { Calendar } from "react-native-calendars";
import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { listDates } from "@utils/plans/planDates";
import CalendarDay from "./CalendarDay";
import CalendarHeader from "./CalendarHeader";

const MONDAY_INDEX = 1;
const SIX_WEEK_HEIGHT = 360;
const CALENDAR_THEME = {
  calendarBackground: "transparent",
  weekVerticalMargin: spacing.xxs,
};

const markPeriod = (range) =>
  Object.fromEntries(
    listDates(range).map((date) => [
      date,
      {
        startingDay: date === range.startDate,
        endingDay: date === range.endDate,
      },
    ]),
  );

/** Shows one month at a time, with `range` (`{ startDate, endDate }` or null) marked. */
const MonthCalendar = ({ range, minDate, onSelectDate }) => {
  const { isNarrow } = useBreakpoint();

  return (
    <Calendar
      current={range?.startDate ?? minDate}
      minDate={minDate}
      firstDay={MONDAY_INDEX}
      hideExtraDays
      markingType="period"
      markedDates={range ? markPeriod(range) : {}}
      customHeader={CalendarHeader}
      dayComponent={CalendarDay}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
      theme={CALENDAR_THEME}
      style={[styles.calendar, isNarrow && styles.narrow]}
    />
  );
};

export default MonthCalendar;

const styles = StyleSheet.create({
  // A fixed height keeps the month buttons still between months of five and six weeks.
  calendar: { minHeight: SIX_WEEK_HEIGHT, paddingLeft: 0, paddingRight: 0 },
  // Extends into the gutters, so that seven 44 pt days fit a 320 pt window.
  narrow: { marginHorizontal: -spacing.lg },
});
