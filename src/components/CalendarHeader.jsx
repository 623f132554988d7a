import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Heading from "./Heading";
import IconButton from "./IconButton";
import ThemedText from "./ThemedText";

const WEEKDAY_NAMES = Array.from({ length: 7 }, (_, index) =>
  format(addDays(startOfISOWeek(new Date()), index), "EEE"),
);

/** The month name, its buttons and the weekday names. `month` is an `XDate`. */
const CalendarHeader = ({ month, addMonth }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          label={t("plans.calendar.previousMonth")}
          icon={ChevronLeft}
          variant="text"
          onPress={() => addMonth(-1)}
        />
        <Heading variant="title3" align="center" style={styles.cell}>
          {month.toString("MMMM yyyy")}
        </Heading>
        <IconButton
          label={t("plans.calendar.nextMonth")}
          icon={ChevronRight}
          variant="text"
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map((name) => (
          <ThemedText
            key={name}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.cell}
          >
            {name}
          </ThemedText>
        ))}
      </View>
    </View>
  );
};

export default CalendarHeader;

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  row: { flexDirection: "row", alignItems: "center" },
  cell: { flex: 1 },
});
