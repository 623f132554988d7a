import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import Icon from "@components/Icon";
import IconTile from "@components/IconTile";
import ListItem from "@components/ListItem";
import ThemedText from "@components/ThemedText";
import { useNow } from "@hooks/useNow";
import { formatCalendarDate } from "@utils/dates";
import { getDateAtOffset } from "@utils/hoursStatus";
import { formatIntervals, joinFacts, summarizeWeek } from "@utils/placeText";

const DATE_UPDATE_INTERVAL_MS = 60_000;

/** Today's hours, which expand to the week's. A stored place omits the days that have passed. */
const WeekHours = ({ place }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const today = getDateAtOffset(
    useNow(DATE_UPDATE_INTERVAL_MS),
    place.utcOffsetMinutes,
  );
  const days = place.week?.filter(({ date }) => date >= today) ?? [];

  const formatDay = (date) =>
    date === today ? t("places.today") : formatCalendarDate(date, "EEEE");

  if (days.length === 0) {
    return (
      <ListItem
        leading={<IconTile icon={Clock} tone="muted" />}
        title={t(
          place.hoursText
            ? "places.week.asListed"
            : "places.hours.unknown.text",
        )}
        subtitle={place.hoursText ?? t("places.week.checkFirst")}
      />
    );
  }

  const renderDay = ({ date, intervals }) => {
    const variant = date === today ? "label" : "bodySmall";
    return (
      <View key={date} accessible style={styles.day}>
        <ThemedText variant={variant}>{formatDay(date)}</ThemedText>
        <ThemedText
          variant={variant}
          color={intervals?.length ? "text" : "textSecondary"}
          align="right"
          style={styles.intervals}
        >
          {formatIntervals(intervals)}
        </ThemedText>
      </View>
    );
  };

  return (
    <>
      <ListItem
        aria-expanded={isExpanded}
        leading={<IconTile icon={Clock} />}
        title={joinFacts([
          formatDay(days[0].date),
          formatIntervals(days[0].intervals),
        ])}
        subtitle={summarizeWeek(place.week)}
        trailing={
          <Icon
            source={isExpanded ? ChevronUp : ChevronDown}
            color="textSecondary"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Card fill="surfaceMuted" isPadded style={styles.week}>
          {days.map(renderDay)}
          <ThemedText variant="caption" color="textSecondary">
            {t("places.week.localTime")}
          </ThemedText>
        </Card>
      )}
    </>
  );
};

export default WeekHours;

const styles = StyleSheet.create({
  week: { gap: spacing.sm, marginVertical: spacing.tight },
  day: { flexDirection: "row", gap: spacing.md },
  intervals: { flex: 1 },
});
