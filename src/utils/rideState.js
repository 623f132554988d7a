const MS_PER_MINUTE = 60_000;

/** Refines a ride's `status` into the state that its card shows at `nowMs`. */
export const getRideState = (ride, nowMs) => {
  const isPast = Date.parse(ride.pickupAt) + MS_PER_MINUTE <= nowMs;
  if (ride.status === "draft" && isPast) {
    return "past";
  }
  if (ride.status === "requested" && ride.driverPhone) {
    return "called";
  }
  if (ride.status === "requested" && isPast) {
    return "unanswered";
  }
  return ride.isDeclined ? "declined" : ride.status;
};
