import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import i18n from "@i18n";

const MB_PER_GB = 1024;
const STATES_BY_SUMMARY = {
  activeCount: ["active", "low"],
  readyCount: ["paid", "installed"],
};

/** Formats an amount of data as "3 GB", "2.1 GB" or "370 MB". */
export const formatData = (gigabytes) =>
  gigabytes < 1
    ? i18n.t("esims.megabytes", { value: Math.round(gigabytes * MB_PER_GB) })
    : i18n.t("esims.gigabytes", {
        value: gigabytes.toLocaleString(i18n.language, {
          maximumFractionDigits: 1,
        }),
      });

export const formatEsimTitle = (destination) =>
  i18n.t("esims.esimTitle", { name: destination.name });

/** Formats a package or an order as "3 GB · 7 days". */
export const formatAllowance = ({ dataGb, days }) =>
  i18n.t("esims.allowance", { data: formatData(dataGb), count: days });

/** Formats the time until `expiresAt` as "ends in 5 days" or "ends in 3 hours". */
export const formatTimeLeft = (expiresAt, nowMs) => {
  if (!expiresAt) {
    return i18n.t("esims.usage.endUnknown");
  }
  const remainingMs = Date.parse(expiresAt) - nowMs;
  return remainingMs < millisecondsInDay
    ? i18n.t("esims.usage.hoursLeft", {
        count: Math.ceil(remainingMs / millisecondsInHour),
      })
    : i18n.t("esims.usage.daysLeft", {
        count: Math.round(remainingMs / millisecondsInDay),
      });
};

/** Returns the sentence that explains `order.state`. */
export const describeOrder = (order) =>
  i18n.t(`esims.states.${order.state}.message`, { price: order.price.text });

/** Returns "1 active", else "2 ready", or null if none of `orders` is usable. */
export const summarizeOrders = (orders) => {
  for (const [summary, states] of Object.entries(STATES_BY_SUMMARY)) {
    const count = orders.filter(({ state }) => states.includes(state)).length;
    if (count > 0) {
      return i18n.t(`esims.mine.${summary}`, { count });
    }
  }
  return null;
};
