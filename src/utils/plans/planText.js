import i18n from "@i18n";
import { formatCalendarDate, formatDateRange } from "@utils/dates";
import { joinFacts } from "@utils/placeText";
import { clampDay, countDays } from "./planDates";
import { getDayNumberAt, getPlanPeriod } from "./summaries";

const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30.4;

const formatCountdown = (dayCount) => {
  if (dayCount < 2 * DAYS_PER_WEEK) {
    return i18n.t("plans.status.inDays", { count: dayCount });
  }
  return dayCount < 2 * DAYS_PER_MONTH
    ? i18n.t("plans.status.inWeeks", {
        count: Math.round(dayCount / DAYS_PER_WEEK),
      })
    : i18n.t("plans.status.inMonths", {
        count: Math.round(dayCount / DAYS_PER_MONTH),
      });
};

export const formatDayOfTrip = (plan, day) =>
  i18n.t("plans.status.dayOfTrip", { day, count: countDays(plan) });

/** Returns "In 5 weeks", "Day 2 of 4" or, for a past Plan, "May 2027". */
export const formatPlanStatus = (plan, nowMs) => {
  if (getPlanPeriod(plan, nowMs) === "past") {
    return formatCalendarDate(plan.startDate, "MMMM yyyy");
  }
  const day = getDayNumberAt(plan, nowMs);
  return day < 1
    ? formatCountdown(1 - day)
    : formatDayOfTrip(plan, clampDay(day, countDays(plan)));
};

/** Formats a `PlanSummary` as "13–16 May · 14 stops". */
export const formatPlanFacts = ({ startDate, endDate, stopCount }) =>
  joinFacts([
    formatDateRange(startDate, endDate),
    i18n.t("plans.stopCount", { count: stopCount }),
  ]);

/** Says how `guest` came to be in the Plan, or that a change to them is queued. */
export const formatGuestOrigin = (plan, guest) => {
  if (guest.isPending) {
    return i18n.t("common.queued");
  }
  if (!guest.isInvitedByName) {
    return i18n.t("plans.guests.joinedByLink");
  }
  return plan.isOwner
    ? i18n.t("plans.guests.invitedByYou")
    : i18n.t("plans.guests.invitedByOwner", { name: plan.ownerName });
};
