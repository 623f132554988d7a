/** The server's rules for a Plan's dates, applied on the phone until it answers. */
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseCalendarDate, toCalendarDate } from "@utils/dates";

const UTC_OFFSET_INDEX = "2027-05-14T00:00:00".length;

export const addCalendarDays = (date, dayCount) =>
  toCalendarDate(addDays(parseCalendarDate(date), dayCount));

/** Returns the day number of `date` in a Plan that starts on `startDate`. */
export const getDayNumber = (startDate, date) =>
  differenceInCalendarDays(
    parseCalendarDate(date),
    parseCalendarDate(startDate),
  ) + 1;

export const countDays = ({ startDate, endDate }) =>
  getDayNumber(startDate, endDate);

export const includesDate = ({ startDate, endDate }, date) =>
  startDate <= date && date <= endDate;

export const listDates = (range) =>
  Array.from({ length: countDays(range) }, (_, index) =>
    addCalendarDays(range.startDate, index),
  );

export const clampDay = (day, dayCount) => Math.min(Math.max(day, 1), dayCount);

/** Joins `date` and `time` with the UTC offset of `day`. An unsaved Plan has the phone's zone. */
const buildDateTime = (day, date, time) =>
  `${date}T${time}:00${day.endsAt.slice(UTC_OFFSET_INDEX)}`;

/** Returns `item` on `day`, without the warnings that described its previous date and time. */
export const rescheduleItem = (item, day) => ({
  ...item,
  startsAt:
    item.ride?.pickupAt ??
    (item.time ? buildDateTime(day, day.date, item.time) : null),
  warning: null,
  lateMinutes: 0,
});

/** Items keep their dates if only the first day changes, and their day numbers otherwise. */
const getDayShift = (plan, range) =>
  range.endDate === plan.endDate
    ? getDayNumber(range.startDate, plan.startDate) - 1
    : 0;

/** Returns where each item of `plan` goes if the dates become `range`. */
export const listItemMoves = (plan, range) =>
  plan.days.flatMap(({ day, date, items }) => {
    const shiftedDay = day + getDayShift(plan, range);
    const newDay = clampDay(shiftedDay, countDays(range));
    return items.map((item) => ({
      item,
      oldDate: date,
      newDate: addCalendarDays(range.startDate, newDay - 1),
      isDisplaced: newDay !== shiftedDay,
    }));
  });

const listMovedItems = (moves, date) => {
  const dayMoves = moves.filter((move) => move.newDate === date);
  return [
    ...dayMoves.filter((move) => !move.isDisplaced).map(({ item }) => item),
    ...dayMoves
      .filter((move) => move.isDisplaced)
      .map(({ item }) => (item.ride ? item : { ...item, time: null })),
  ];
};

export const changeDates = (plan, range) => {
  if (range.startDate === plan.startDate && range.endDate === plan.endDate) {
    return plan;
  }
  const moves = listItemMoves(plan, range);
  const days = listDates(range).map((date, index) => {
    const oldDay = index + 1 - getDayShift(plan, range);
    const source = plan.days[clampDay(oldDay, plan.days.length) - 1];
    const day = {
      day: index + 1,
      date,
      title: source.day === oldDay ? source.title : null,
      city: source.city,
      startsAt: buildDateTime(source, date, "00:00"),
      endsAt: buildDateTime(source, addCalendarDays(date, 1), "00:00"),
    };
    const items = listMovedItems(moves, date);
    return { ...day, items: items.map((item) => rescheduleItem(item, day)) };
  });
  return replaceDays(plan, days);
};

/** Returns `plan` with `days` and the fields that follow from them. */
export const replaceDays = (plan, days) => ({
  ...plan,
  days,
  city: days[0].city,
  startDate: days[0].date,
  startsAt: days[0].startsAt,
  endDate: days.at(-1).date,
  endsAt: days.at(-1).endsAt,
});
