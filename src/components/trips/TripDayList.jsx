import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectRowPalettes } from "@assets/illustrations";
import TextLink from "@components/TextLink";
import TripDay from "./TripDay";

const MAX_UNABRIDGED_DAY_COUNT = 5;
const ABRIDGED_DAY_COUNT = 3;

/** A proposal shows only what it changes. A long draft also shows its first days. */
const selectMainDays = ({ days, removedDays, isProposal }) => {
  const changedDays = days.filter((day) => day.change);
  if (isProposal && changedDays.length + removedDays.length > 0) {
    return changedDays;
  }
  return days.length <= MAX_UNABRIDGED_DAY_COUNT
    ? days
    : days.filter((day) => day.change || day.number <= ABRIDGED_DAY_COUNT);
};

const TripDayList = ({ trip }) => {
  const { t } = useTranslation();
  const [showsAllDays, setShowsAllDays] = useState(false);
  const mainDays = selectMainDays(trip);
  const days = [...(showsAllDays ? trip.days : mainDays), ...trip.removedDays];
  const palettes = selectRowPalettes(
    days.map((day) => day.highlightPlaceId ?? day.date),
  );
  const hasSeveralCities = trip.days.some(
    (day) => day.cityName !== trip.city.name,
  );

  return (
    <View>
      {days.map((day, index) => (
        <TripDay
          key={day.id}
          day={day}
          palette={palettes[index]}
          showsCity={hasSeveralCities}
          showsAccess={trip.needsWheelchairAccess}
        />
      ))}
      {mainDays.length < trip.days.length && (
        <TextLink
          label={
            showsAllDays
              ? t("trips.showFewerDays")
              : t("trips.showAllDays", { count: trip.days.length })
          }
          onPress={() => setShowsAllDays(!showsAllDays)}
          style={styles.toggle}
        />
      )}
    </View>
  );
};

export default TripDayList;

const styles = StyleSheet.create({ toggle: { alignItems: "center" } });
