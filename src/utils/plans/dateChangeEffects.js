import { parseCalendarDate, toCalendarDate } from "@utils/dates";
import { includesDate, listItemMoves } from "./planDates";
import { listUnplannedRides } from "./summaries";

const BOOKED_STATUSES = ["requested", "confirmed"];

const getPickupDate = (ride) =>
  toCalendarDate(parseCalendarDate(ride.pickupAt));

/**
 * Returns what the owner must confirm before the dates become `range`, or null if nothing:
 * `displacedMoves` of items whose day is removed, and booked `rides` that stay on their date.
 */
export const findDateChangeEffects = (plan, range, bookedRides) => {
  const moves = listItemMoves(plan, range).filter(
    (move) => move.newDate !== move.oldDate,
  );
  const displacedMoves = moves.filter((move) => move.isDisplaced);
  const plannedRides = moves
    .filter(
      ({ item: { ride }, newDate }) =>
        BOOKED_STATUSES.includes(ride?.status) &&
        getPickupDate(ride) !== newDate,
    )
    .map(({ item }) => item.ride);
  const otherRides = listUnplannedRides([plan], bookedRides).filter(
    (ride) =>
      includesDate(plan, getPickupDate(ride)) &&
      !includesDate(range, getPickupDate(ride)),
  );
  const rides = [...plannedRides, ...otherRides];
  return displacedMoves.length > 0 || rides.length > 0
    ? { displacedMoves, rides }
    : null;
};
