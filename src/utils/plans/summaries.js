const DAY_MS = 24 * 60 * 60 * 1000;

export const PLAN_PERIODS = ["upcoming", "past"];

export const listPlanItems = (plan) => plan.days.flatMap((day) => day.items);

/** Converts a `PlanDetail` to a `PlanSummary`, with the counts of its current days and guests. */
export const summarizePlan = (plan) => {
  const { days, guests, ...summary } = plan;
  return {
    ...summary,
    guestNames: guests
      .filter((guest) => guest.rsvp !== "declined")
      .map((guest) => guest.name),
    stopCount: listPlanItems({ days }).filter((item) => item.place).length,
  };
};

export const getPlanPeriod = (plan, nowMs) =>
  Date.parse(plan.endsAt) > nowMs ? "upcoming" : "past";

/** Returns the day number at the destination: 1 on the first day, 0 on the day before it. */
export const getDayNumberAt = (plan, nowMs) =>
  Math.floor((nowMs - Date.parse(plan.startsAt)) / DAY_MS) + 1;

/** Returns the day that is in progress, or else the first one. */
export const selectCurrentDay = (plan, nowMs) =>
  getPlanPeriod(plan, nowMs) === "past"
    ? plan.days[0]
    : plan.days.find((day) => Date.parse(day.endsAt) > nowMs);

/** Returns each Plan once, nearest to the present first, as the server orders them. */
export const sortPlans = (plans, period) => {
  const direction = period === "upcoming" ? 1 : -1;
  const plansById = new Map(plans.map((plan) => [plan.id, plan]));
  return [...plansById.values()].sort(
    (first, second) =>
      direction * first.startDate.localeCompare(second.startDate) ||
      first.id.localeCompare(second.id),
  );
};

/** Returns those of `rides` that are not an item of any of `plans`. */
export const listUnplannedRides = (plans, rides) => {
  const plannedRideIds = new Set(
    plans.flatMap(listPlanItems).map((item) => item.ride?.id),
  );
  return rides.filter((ride) => !plannedRideIds.has(ride.id));
};
