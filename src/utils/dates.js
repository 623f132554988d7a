/**
 * The API writes each time with the UTC offset of its destination, so the text before the offset
 * is the destination's wall-clock time. These functions never convert to the phone's time zone.
 */
import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";
import { parseISO } from "date-fns/parseISO";

/** Parses the date of "2027-05-14" or "2027-05-14T20:00:00+01:00" as a local `Date`. */
export const parseCalendarDate = (isoText) => parseISO(isoText.slice(0, 10));

export const toCalendarDate = (date) => format(date, "yyyy-MM-dd");

/** Formats "2027-05-14T20:00:00+01:00" as "20:00". */
export const formatClockTime = (isoDateTime) => isoDateTime.slice(11, 16);

/** Formats "2027-05-14" as "Fri 14 May", or by another date-fns `pattern`. */
export const formatCalendarDate = (isoText, pattern = "EEE d MMM") =>
  format(parseCalendarDate(isoText), pattern);

/** Formats two dates as "13–16 May" or "30 May – 2 Jun". */
export const formatDateRange = (startDate, endDate) => {
  if (startDate === endDate) {
    return formatCalendarDate(startDate, "d MMMM");
  }
  if (isSameMonth(parseCalendarDate(startDate), parseCalendarDate(endDate))) {
    return `${formatCalendarDate(startDate, "d")}–${formatCalendarDate(endDate, "d MMMM")}`;
  }
  return `${formatCalendarDate(startDate, "d MMM")} – ${formatCalendarDate(endDate, "d MMM")}`;
};
