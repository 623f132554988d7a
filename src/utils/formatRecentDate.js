import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import i18n from "@i18n";
import { formatCalendarDate, parseCalendarDate } from "./dates";

/** Formats a date as "today", "yesterday", "9 May" or "9 May 2026". */
export const formatRecentDate = (isoText) => {
  const date = parseCalendarDate(isoText);
  if (isToday(date)) {
    return i18n.t("stars.history.today");
  }
  if (isYesterday(date)) {
    return i18n.t("stars.history.yesterday");
  }
  return formatCalendarDate(isoText, isThisYear(date) ? "d MMM" : "d MMM yyyy");
};
