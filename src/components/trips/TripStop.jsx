import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import PlacePrice from "@components/places/PlacePrice";
import ThemedText from "@components/ThemedText";
import Touchable from "@components/Touchable";
import { useOpenPlace } from "@hooks/useOpenPlace";
import i18n from "@i18n";
import { formatDuration } from "@utils/measures";
import { formatIntervals, joinFacts } from "@utils/placeText";
import AccessNote from "./AccessNote";
import TimelineRow from "./TimelineRow";

const describeDayHours = (intervals) => {
  if (intervals === null) {
    return i18n.t("places.hours.unknown.text");
  }
  return intervals.length === 0
    ? formatIntervals(intervals)
    : i18n.t("trips.openHours", { intervals: formatIntervals(intervals) });
};

const TripStop = ({ stop, showsAccess }) => {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const { place, change, previousTime } = stop;
  const { intervals } = place.hours;

  return (
    <Touchable onPress={() => openPlace(place)}>
      <TimelineRow hasMarker time={stop.time}>
        <View style={styles.facts}>
          <ThemedText variant="label" style={styles.text}>
            {place.name}
          </ThemedText>
          {change === "added" && (
            <Badge tone="success" label={t("trips.stopChange.new")} />
          )}
        </View>
        <ThemedText variant="caption" color="textSecondary" style={styles.kind}>
          {joinFacts([
            stop.meal && t(`trips.meal.${stop.meal}`),
            place.kind,
            stop.durationMinutes && formatDuration(stop.durationMinutes),
            change === "changed" &&
              previousTime &&
              t("trips.stopChange.previousTime", { time: previousTime }),
          ])}
        </ThemedText>
        <View style={styles.facts}>
          <PlacePrice place={place} />
          <ThemedText
            variant="captionStrong"
            color={intervals?.length ? "success" : "warning"}
            style={styles.text}
          >
            {describeDayHours(intervals)}
          </ThemedText>
        </View>
        {showsAccess && <AccessNote tags={place.tags} />}
      </TimelineRow>
    </Touchable>
  );
};

export default TripStop;

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  kind: { marginBottom: spacing.xs },
  text: { flexShrink: 1 },
});
