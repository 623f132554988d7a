import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { spacing } from "@assets/tokens";
import Chip from "@components/Chip";
import { formatCalendarDate } from "@utils/dates";
import { listDates } from "@utils/plans/planDates";

// Keeps part of the previous chip in view, which shows that the row scrolls.
const SCROLL_MARGIN = 120;

/** Selects a day number of `plan`. The row extends over its parent's gutter. */
const DayChips = ({ plan, value, onChange }) => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [offsetsByDay, setOffsetsByDay] = useState({});
  const selectedOffset = offsetsByDay[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedOffset]);

  const storeOffset = (day, { x }) =>
    setOffsetsByDay((offsets) => ({ ...offsets, [day]: x }));

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t("plans.day.label")}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {listDates(plan).map((date, index) => (
        <Chip
          key={date}
          role="radio"
          aria-label={formatCalendarDate(date, "EEEE d MMMM")}
          label={formatCalendarDate(date, "EEE d")}
          isSelected={index + 1 === value}
          onPress={() => onChange(index + 1)}
          onLayout={(event) => storeOffset(index + 1, event.nativeEvent.layout)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
};

export default DayChips;

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: { flexGrow: 1, maxWidth: 160 },
});
