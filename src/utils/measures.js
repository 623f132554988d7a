import i18n from "@i18n";

const DISTANCE_SCALES = {
  metric: {
    smallUnit: "meters",
    metersPerSmallUnit: 1,
    largeUnit: "kilometers",
    metersPerLargeUnit: 1000,
  },
  imperial: {
    smallUnit: "feet",
    metersPerSmallUnit: 0.3048,
    largeUnit: "miles",
    metersPerLargeUnit: 1609.344,
  },
};

/** Formats a distance as "350 m", "1.5 km" or "12 km", in the profile's `distanceUnit`. */
export const formatDistance = (meters, distanceUnit) => {
  const scale = DISTANCE_SCALES[distanceUnit];
  const smallValue = Math.round(meters / scale.metersPerSmallUnit / 10) * 10;
  if (smallValue < 1000) {
    return i18n.t(`common.units.${scale.smallUnit}`, { value: smallValue });
  }
  const largeValue = meters / scale.metersPerLargeUnit;
  const value = largeValue.toLocaleString(i18n.language, {
    maximumFractionDigits: largeValue < 10 ? 1 : 0,
  });
  return i18n.t(`common.units.${scale.largeUnit}`, { value });
};

/** Formats a duration as "40 min", "2 h" or "1 h 15 min". */
export const formatDuration = (totalMinutes) => {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t("common.units.minutes", { minutes });
  }
  return i18n.t(
    minutes === 0 ? "common.units.hours" : "common.units.hoursAndMinutes",
    { hours, minutes },
  );
};

/** Formats a timer's value as "0:07". */
export const formatSeconds = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
