/** Selects what Today shows from stored Plans and the phone's clock, so it advances offline. */
import { formatClockTime } from "@utils/dates";
import { getPlanPeriod, listUnplannedRides } from "./summaries";

const MINUTE_MS = 60_000;
const NEXT_ENTRY_COUNT = 3;
const DEFAULT_MINUTES_BY_KIND = { place: 120, ride: 30, note: 30 };
// A ride outside any Plan has no day, so it counts as today's from this long before its pickup.
const RIDE_LEAD_MS = 6 * 60 * MINUTE_MS;
// From further away, the user has not arrived yet and will not be setting off from there.
const MAX_POSITION_TRAVEL_MINUTES = 120;

const getStartMs = (item) => Date.parse(item.startsAt);

/** Without a duration, an item lasts its kind's default or until it is time to leave. */
const getEndMs = (item, nextItem) => {
  const startMs = getStartMs(item);
  if (item.durationMinutes) {
    return startMs + item.durationMinutes * MINUTE_MS;
  }
  const defaultEndMs = startMs + DEFAULT_MINUTES_BY_KIND[item.kind] * MINUTE_MS;
  const departureMs = nextItem
    ? getStartMs(nextItem) - (nextItem.leg?.durationMinutes ?? 0) * MINUTE_MS
    : Infinity;
  return departureMs > startMs
    ? Math.min(defaultEndMs, departureMs)
    : defaultEndMs;
};

/** An untimed item spans the gap between its timed neighbours, or the rest of the day. */
const getSpan = (day, items, index) => {
  const item = items[index];
  const nextItem = items.slice(index + 1).find((other) => other.startsAt);
  if (item.startsAt) {
    return { startMs: getStartMs(item), endMs: getEndMs(item, nextItem) };
  }
  const previousItem = items
    .slice(0, index)
    .findLast((other) => other.startsAt);
  return {
    startMs: getStartMs(previousItem ?? day),
    endMs: nextItem ? getStartMs(nextItem) : Date.parse(day.endsAt),
  };
};

const listPlanEntries = (plan) =>
  plan.days.flatMap((day) => {
    const items = day.items.filter((item) => item.ride?.status !== "cancelled");
    return items.map((item, index) => ({
      item,
      plan,
      day: day.day,
      date: item.startsAt ?? day.date,
      dayStartMs: getStartMs(day),
      ...getSpan(day, items, index),
    }));
  });

const buildRideEntry = (ride) => {
  const item = {
    id: ride.id,
    kind: "ride",
    ride,
    startsAt: ride.pickupAt,
    time: formatClockTime(ride.pickupAt),
  };
  return {
    item,
    date: ride.pickupAt,
    dayStartMs: getStartMs(item) - RIDE_LEAD_MS,
    startMs: getStartMs(item),
    endMs: getEndMs(item),
  };
};

const listEntries = (plans, rides) => {
  const planEntries = plans.flatMap(listPlanEntries);
  const rideEntries = listUnplannedRides(plans, rides).map(buildRideEntry);
  return [...planEntries, ...rideEntries].sort(
    (first, second) => first.startMs - second.startMs,
  );
};

/** Returns the Plans that have not ended and that the user has not declined. */
export const listAttendedPlans = (plans, nowMs) =>
  plans.filter(
    (plan) =>
      plan.rsvp !== "declined" && getPlanPeriod(plan, nowMs) === "upcoming",
  );

/**
 * Returns the `entries` that have not ended, `mainEntry` (the item in progress, else today's next),
 * the three `nextEntries`, and `departureEntry`, today's next timed place unless a ride comes first.
 * An entry is `{ item, plan?, day?, date, startMs, endMs, isToday, isInProgress }`.
 */
export const buildAgenda = ({ plans, rides, nowMs }) => {
  const entries = listEntries(listAttendedPlans(plans, nowMs), rides)
    .filter((entry) => entry.endMs > nowMs)
    .map((entry) => ({
      ...entry,
      isToday: entry.dayStartMs <= nowMs,
      isInProgress: Boolean(entry.item.startsAt) && entry.startMs <= nowMs,
    }));
  const mainEntry =
    entries.findLast((entry) => entry.isInProgress) ??
    entries.find((entry) => entry.isToday);
  const nextEntries = entries.filter(
    (entry) => entry !== mainEntry && !entry.isInProgress,
  );
  const nextTravelEntry = entries.find(
    ({ item, isToday, isInProgress }) =>
      isToday && !isInProgress && item.time && item.kind !== "note",
  );
  return {
    entries,
    mainEntry,
    nextEntries: nextEntries.slice(0, NEXT_ENTRY_COUNT),
    departureEntry: nextTravelEntry?.item.place ? nextTravelEntry : undefined,
  };
};

/** Formats the instant `timeMs` as "HH:mm" on the clock of a timed `entry`'s destination. */
export const formatEntryTime = (entry, timeMs) => {
  const wallClockMs =
    Date.parse(`1970-01-02T${entry.item.time}:00Z`) + timeMs - entry.startMs;
  return formatClockTime(new Date(wallClockMs).toISOString());
};

/**
 * Returns when to leave for `entry`, as `{ travel, time, minutesLeft }`, or null without an
 * estimate. It prefers `positionTravel`, from the user's position, to the leg from the last stop.
 */
export const findDeparture = (entry, positionTravel, nowMs) => {
  const isNearby =
    positionTravel?.durationMinutes <= MAX_POSITION_TRAVEL_MINUTES;
  const travel = isNearby ? positionTravel : entry.item.leg;
  if (!travel) {
    return null;
  }
  const departureMs = entry.startMs - travel.durationMinutes * MINUTE_MS;
  return {
    travel,
    time: formatEntryTime(entry, departureMs),
    minutesLeft: Math.ceil((departureMs - nowMs) / MINUTE_MS),
  };
};
