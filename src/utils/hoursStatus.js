const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const CLOSING_SOON_MINUTES = 60;
const MAX_CLOCK_SKEW_MINUTES = 5;

/** Returns the calendar date at `nowMs`, in the UTC offset that `isoDateTime` carries. */
export const getLocalDate = (isoDateTime, nowMs) => {
  const offsetMs =
    Date.parse(`${isoDateTime.slice(0, 19)}Z`) - Date.parse(isoDateTime);
  const roundedOffsetMs = Math.round(offsetMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  return new Date(nowMs + roundedOffsetMs).toISOString().slice(0, 10);
};

const getOpenStatus = (hours, elapsedMinutes) => {
  const minutesLeft = (hours.minutesToClose ?? Infinity) - elapsedMinutes;
  if (minutesLeft <= 0) {
    return null;
  }
  if (minutesLeft <= CLOSING_SOON_MINUTES) {
    return { name: "closingSoon", tone: "warning", minutesLeft };
  }
  const name = minutesLeft > MINUTES_PER_DAY ? "alwaysOpen" : "open";
  return { name, tone: "success" };
};

const getClosedStatus = (hours, elapsedMinutes, today) => {
  if (!hours.opensOn) {
    return hours.date === today ? { name: "closed", tone: "danger" } : null;
  }
  if (hours.minutesToOpen <= elapsedMinutes) {
    return null;
  }
  return hours.opensOn === today
    ? { name: "opensLater", tone: "warning" }
    : { name: "closedUntil", tone: "danger" };
};

/**
 * Returns `{ name, tone }` for a place's hours at `nowMs`.
 *
 * The server evaluates hours for one instant. If that instant is in the future, or its state has
 * since ended, the status describes the evaluated date and makes no claim about the present.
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

  const isOpen = hours.state === "open";
  const datedName = isOpen || hours.intervals?.length ? "dated" : "datedClosed";
  const elapsedMinutes = Math.trunc(
    (nowMs - Date.parse(hours.evaluatedAt)) / MS_PER_MINUTE,
  );
  if (elapsedMinutes < -MAX_CLOCK_SKEW_MINUTES) {
    return { name: datedName, tone: isOpen ? "success" : "danger" };
  }
  const today = getLocalDate(hours.evaluatedAt, nowMs);
  const currentStatus = isOpen
    ? getOpenStatus(hours, elapsedMinutes)
    : getClosedStatus(hours, elapsedMinutes, today);
  return currentStatus ?? { name: datedName, tone: "muted" };
};
