import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { joinFacts } from "@utils/placeText";
import ChangeLine from "./ChangeLine";

/** Lists what a revision did to `day`. */
const TripDayChanges = ({ day }) => {
  const { t } = useTranslation();

  if (day.change !== "changed") {
    return (
      <View style={styles.changes}>
        <ChangeLine
          change={day.change}
          text={t(`trips.dayChange.${day.change}`)}
        />
      </View>
    );
  }
  const addedStops = day.stops.filter((stop) => stop.change === "added");
  const retimedStops = day.stops.filter((stop) => stop.change === "changed");
  return (
    <View style={styles.changes}>
      {Boolean(day.previousNumber) && (
        <ChangeLine
          change="moved"
          text={t("trips.dayChange.moved", { number: day.previousNumber })}
        />
      )}
      {[...day.removedStops, ...addedStops].map((stop, index) => (
        <ChangeLine
          key={index}
          change={stop.change}
          text={stop.place.name}
          detail={joinFacts([stop.place.price?.text, stop.time])}
          label={t(`trips.stopChange.${stop.change}`, {
            name: stop.place.name,
          })}
        />
      ))}
      {retimedStops.length > 0 && (
        <ChangeLine
          change="changed"
          text={t("trips.stopChange.retimed", { count: retimedStops.length })}
        />
      )}
    </View>
  );
};

export default TripDayChanges;

const styles = StyleSheet.create({
  changes: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
