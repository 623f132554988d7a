import i18n from "@i18n";
import { formatCalendarDate } from "@utils/dates";
import { formatDuration } from "@utils/measures";
import { formatIntervals, joinFacts } from "@utils/placeText";

export const getItemTitle = ({ place, ride, note }) => {
  if (place) {
    return place.name;
  }
  if (ride) {
    return ride.dropoffName
      ? i18n.t("plans.item.rideTo", { name: ride.dropoffName })
      : i18n.t("plans.item.ride");
  }
  return note ?? i18n.t("plans.item.note");
};

const describeVisitHours = ({ hours }, time) => {
  if (hours.isAlwaysOpen) {
    return i18n.t("plans.item.alwaysOpen");
  }
  if (time && hours.state === "open") {
    return i18n.t("plans.item.openUntil", { time: hours.closesAt });
  }
  if (!hours.intervals) {
    return i18n.t("plans.item.hoursUnknown");
  }
  return hours.intervals.length > 0
    ? i18n.t("plans.item.openHours", {
        hours: formatIntervals(hours.intervals),
      })
    : null;
};

/** Describes a stop on `date` as "€€ · Open until 18:00", or a ride by its pickup. */
export const getItemSubtitle = ({ place, ride, time, isPending }, date) => {
  if (place) {
    // Until the server answers a queued write, `hours` can describe another date or time.
    const hasVisitHours = !isPending && place.hours.date === date;
    const hoursText = hasVisitHours && describeVisitHours(place, time);
    return joinFacts([place.price?.text, hoursText || place.kind]);
  }
  return ride?.pickupName
    ? i18n.t("plans.item.rideFrom", { name: ride.pickupName })
    : "";
};

export const listItemWarnings = ({ warning, lateMinutes, time, startsAt }) =>
  [
    warning &&
      i18n.t(`plans.warnings.${warning}`, {
        time,
        date: startsAt && formatCalendarDate(startsAt),
      }),
    lateMinutes > 0 &&
      i18n.t("plans.warnings.late", { duration: formatDuration(lateMinutes) }),
  ].filter(Boolean);
