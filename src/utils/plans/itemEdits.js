/** The server's rules for the order of items, applied on the phone until it answers. */
import { rescheduleItem } from "./planDates";

/** Returns the index of the first item after `time`. An untimed item goes last. */
const findInsertionIndex = (items, time) => {
  const index = items.findIndex(
    (item) => time && item.time && item.time > time,
  );
  return index === -1 ? items.length : index;
};

const isInTimeOrder = (items, index, time) =>
  !time ||
  (items.slice(0, index).every((item) => !item.time || item.time <= time) &&
    items.slice(index + 1).every((item) => !item.time || item.time >= time));

/** Removes each travel leg that no longer starts at the previous stop. */
const removeStaleLegs = (items) =>
  items.map((item, index) => {
    const previousStop = items
      .slice(0, index)
      .findLast((other) => other.kind !== "note");
    return item.leg && item.leg.fromItemId !== previousStop?.id
      ? { ...item, leg: null, lateMinutes: 0 }
      : item;
  });

const updateDayItems = (plan, dayNumber, update) => ({
  ...plan,
  days: plan.days.map((day) =>
    day.day === dayNumber
      ? { ...day, items: removeStaleLegs(update(day)) }
      : day,
  ),
});

const insertItem = (plan, item, dayNumber, index) =>
  updateDayItems(plan, dayNumber, (day) => {
    const otherItems = day.items.filter((other) => other.id !== item.id);
    return otherItems.toSpliced(
      index ?? findInsertionIndex(otherItems, item.time),
      0,
      { ...rescheduleItem(item, day), isPending: true },
    );
  });

/** Returns `{ item, day, index }`, or undefined if the Plan has no such item. */
export const locateItem = (plan, itemId) =>
  plan.days
    .flatMap(({ day, items }) =>
      items.map((item, index) => ({ item, day, index })),
    )
    .find(({ item }) => item.id === itemId);

export const addItem = (plan, { item, day, index }) =>
  locateItem(plan, item.id) ? plan : insertItem(plan, item, day, index);

export const deleteItem = (plan, { itemId }) =>
  updateDayItems(plan, locateItem(plan, itemId)?.day, (day) =>
    day.items.filter((item) => item.id !== itemId),
  );

/** The item moves only if asked to, or if its new time contradicts its position. */
export const updateItem = (plan, { itemId, changes }) => {
  const location = locateItem(plan, itemId);
  if (!location || changes.day > plan.days.length) {
    return plan;
  }
  const { day = location.day, index, ...fields } = changes;
  const item = { ...location.item, ...fields };
  if (day !== location.day) {
    return insertItem(deleteItem(plan, { itemId }), item, day, index);
  }
  const canKeepIndex =
    item.time === location.item.time ||
    isInTimeOrder(plan.days[day - 1].items, location.index, item.time);
  return insertItem(
    plan,
    item,
    day,
    index ?? (canKeepIndex ? location.index : null),
  );
};
