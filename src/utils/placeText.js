import i18n from "@i18n";
import { formatCalendarDate, formatClockTime } from "./dates";
import { getHoursStatus } from "./hoursStatus";
import { formatDuration } from "./measures";

// Beyond six days, a weekday alone would be ambiguous.
const MAX_WEEKDAY_DISTANCE_MS = 6 * 24 * 3_600_000;

export const joinFacts = (facts) => facts.filter(Boolean).join(" · ");

export const formatPrice = (place) =>
  place.price?.text ?? i18n.t("places.price.unknown");

const getPriceDetailKey = ({ text, isReported, isFree, admission, level }) => {
  if (isReported) {
    return "places.price.reported";
  }
  if (isFree || /\d/.test(text)) {
    return "places.price.admission";
  }
  return admission || !level
    ? "places.price.unknownAmount"
    : `places.price.levels.${level}`;
};

/** Returns a place's price as a `headline` and a `detail`: "€€", "Moderate". */
export const describePrice = ({ price }) =>
  price
    ? { headline: price.text, detail: i18n.t(getPriceDetailKey(price)) }
    : {
        headline: i18n.t("places.price.unknownHeadline"),
        detail: i18n.t("places.price.unknownDetail"),
        tone: "muted",
      };

/** Formats a place's kind and area as "Portuguese · Alfama". */
export const formatPlaceSubtitle = (place) =>
  joinFacts([place.kind, place.district ?? place.cityName]);

/** Formats a travel estimate as "6 min walk" or "18 min by car". */
export const formatTravel = ({ mode, durationMinutes }) =>
  i18n.t(`places.travel.${mode}`, {
    duration: formatDuration(durationMinutes),
  });

/** Formats one day's intervals as "12:00–15:00, 19:00–23:00". `null` means unknown. */
export const formatIntervals = (intervals) => {
  if (!intervals) {
    return i18n.t("places.notListed");
  }
  if (intervals.length === 0) {
    return i18n.t("places.hours.closed.text");
  }
  return intervals
    .map(({ start, end }) =>
      start === "00:00" && end === "24:00"
        ? i18n.t("places.hours.allDay")
        : `${start}–${end}`,
    )
    .join(", ");
};

/** Summarises seven days of hours as "Closed on Monday" or "Open every day". */
export const summarizeWeek = (week) => {
  const closedDays = week.filter(({ intervals }) => intervals?.length === 0);
  if (closedDays.length === week.length) {
    return i18n.t("places.week.closedAllWeek");
  }
  if (closedDays.length > 0) {
    const pattern = closedDays.length > 2 ? "EEE" : "EEEE";
    const days = closedDays.map(({ date }) =>
      formatCalendarDate(date, pattern),
    );
    return i18n.t("places.week.closedOn", { days: days.join(", ") });
  }
  return week.every(({ intervals }) => intervals)
    ? i18n.t("places.week.everyDay")
    : i18n.t("places.week.partlyListed");
};

// After midnight, a place can be open on an interval that started the day before.
const formatEvaluatedIntervals = ({ state, intervals, closesAt }) =>
  state === "open" && !intervals?.length
    ? i18n.t("places.hours.open.detail", { closesAt })
    : formatIntervals(intervals);

const formatPeriod = ({ start, end }, nowMs) => {
  const isThisWeek = Date.parse(start) - nowMs < MAX_WEEKDAY_DISTANCE_MS;
  return {
    opensOn: formatCalendarDate(start, isThisWeek ? "EEE" : "d MMM"),
    opensAt: formatClockTime(start),
    closesAt: formatClockTime(end).replace("00:00", "24:00"),
  };
};

/**
 * Returns the `tone` and wordings of a place's hours at `nowMs`: `text` ("Open until 23:00"),
 * `schedule` ("Open 12:00–23:00"), and `headline` with `detail` ("Open", "until 23:00").
 */
export const describeHours = (place, nowMs) => {
  const { hours } = place;
  const { name, tone, period, minutesLeft, isToday } = getHoursStatus(
    place,
    nowMs,
  );
  const values = {
    ...(period && formatPeriod(period, nowMs)),
    minutesLeft,
    day: isToday ? i18n.t("places.today") : formatCalendarDate(hours.date),
    intervals: formatEvaluatedIntervals(hours),
  };
  const translateWording = (wording) =>
    i18n.t(
      [`places.hours.${name}.${wording}`, `places.hours.${name}.text`],
      values,
    );

  return {
    tone,
    text: translateWording("text"),
    schedule: translateWording("schedule"),
    headline: translateWording("headline"),
    detail: translateWording("detail"),
  };
};
