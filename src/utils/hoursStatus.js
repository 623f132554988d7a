const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const CLOSING_SOON_MINUTES = 60;
const MAX_CLOCK_SKEW_MS = 5 * MS_PER_MINUTE;

/** Returns the calendar date at `nowMs` in a zone that is `utcOffsetMinutes` ahead of UTC. */
export const getDateAtOffset = (nowMs, utcOffsetMinutes) =>
  new Date(nowMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 10);

export const getUtcOffsetMinutes = (isoDateTime) =>
  (Date.parse(`${isoDateTime.slice(0, 19)}Z`) - Date.parse(isoDateTime)) /
  MS_PER_MINUTE;

/** Returns the instant that the server evaluated `hours` for, such as the time of a dinner. */
const getEvaluationTime = ({ upcoming, minutesToClose, minutesToOpen }) =>
  minutesToClose
    ? Date.parse(upcoming[0].end) - minutesToClose * MS_PER_MINUTE
    : Date.parse(upcoming[0].start) - minutesToOpen * MS_PER_MINUTE;

const getPeriodStatus = (period, nowMs, today) => {
  if (Date.parse(period.start) > nowMs) {
    return period.start.startsWith(today)
      ? { name: "opensLater", tone: "warning", period }
      : { name: "closedUntil", tone: "danger", period };
  }
  const minutesLeft = Math.ceil(
    (Date.parse(period.end) - nowMs) / MS_PER_MINUTE,
  );
  if (minutesLeft <= CLOSING_SOON_MINUTES) {
    return { name: "closingSoon", tone: "warning", minutesLeft };
  }
  const name = minutesLeft > MINUTES_PER_DAY ? "alwaysOpen" : "open";
  return { name, tone: "success", period };
};

/**
 * Returns the `name` and `tone` of a place's status at `nowMs`.
 *
 * Hours that were evaluated for a future time, or whose periods have all ended, get a "dated"
 * status: it describes `hours.date` and makes no claim about the present.
 */
export const getHoursStatus = ({ hours, isPermanentlyClosed }, nowMs) => {
  if (isPermanentlyClosed) {
    return { name: "permanentlyClosed", tone: "danger" };
  }
  if (hours.state === "unknown") {
    return { name: "unknown", tone: "muted" };
  }
  if (hours.isAlwaysOpen) {
    return { name: "alwaysOpen", tone: "success" };
  }
  if (hours.upcoming.length === 0) {
    return { name: "closed", tone: "danger" };
  }

  const utcOffsetMinutes = getUtcOffsetMinutes(hours.upcoming[0].start);
  const today = getDateAtOffset(nowMs, utcOffsetMinutes);
  const isOpen = hours.state === "open";
  const datedStatus = {
    name: isOpen || hours.intervals?.length ? "dated" : "datedClosed",
    isToday: hours.date === today,
  };
  if (getEvaluationTime(hours) > nowMs + MAX_CLOCK_SKEW_MS) {
    return { ...datedStatus, tone: isOpen ? "success" : "danger" };
  }
  const period = hours.upcoming.find(({ end }) => Date.parse(end) > nowMs);
  return period
    ? getPeriodStatus(period, nowMs, today)
    : { ...datedStatus, tone: "muted" };
};
