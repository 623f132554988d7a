const LOW_DATA_FRACTION = 0.2;
const UNCHARGED_FAILURES = ["payment_declined", "payment_cancelled"];
const METERED_STATES = ["low", "active", "usedUp"];
const CURRENT_STATES = [
  "verifying",
  "pending",
  "issuing",
  "low",
  "active",
  "paid",
  "installed",
  "usedUp",
];
const STATES_BY_PRIORITY = [
  ...CURRENT_STATES,
  "failed",
  "unpaid",
  "refunded",
  "expired",
];

export const isUncharged = (order) =>
  UNCHARGED_FAILURES.includes(order.failure);

export const isMeteredState = (state) => METERED_STATES.includes(state);

/** Whether the eSIM is on its way, ready or in use. */
export const isCurrentState = (state) => CURRENT_STATES.includes(state);

export const getRemainingFraction = (order) => order.remainingGb / order.dataGb;

const getUsageState = (order) => {
  if (order.remainingGb === 0) {
    return "usedUp";
  }
  return getRemainingFraction(order) < LOW_DATA_FRACTION ? "low" : "active";
};

/** Refines `order.status` for display. A cached order expires on time without the server. */
export const getOrderState = (order, nowMs) => {
  if (order.expiresAt && Date.parse(order.expiresAt) <= nowMs) {
    return "expired";
  }
  if (isUncharged(order)) {
    return "unpaid";
  }
  if (order.actionUrl) {
    return "verifying";
  }
  if (order.status === "paid" && order.step) {
    return "issuing";
  }
  return order.status === "active" ? getUsageState(order) : order.status;
};

/** Returns `orders` with their `state`, the most relevant first. */
export const prioritizeOrders = (orders, nowMs) =>
  orders
    .map((order) => ({ ...order, state: getOrderState(order, nowMs) }))
    .sort(
      (first, second) =>
        STATES_BY_PRIORITY.indexOf(first.state) -
        STATES_BY_PRIORITY.indexOf(second.state),
    );
