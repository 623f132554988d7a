/** Builds items in the shape of `PlanItemRead`, so that a queued one can be shown. */
import { createId } from "@utils/createId";
import { formatClockTime } from "@utils/dates";

const buildItem = (fields) => ({
  id: createId(),
  time: null,
  durationMinutes: null,
  note: null,
  place: null,
  ride: null,
  leg: null,
  ...fields,
});

export const buildNoteItem = () => buildItem({ kind: "note" });

export const buildPlaceItem = (place) => buildItem({ kind: "place", place });

/** @param {import("@api/schema").PlanRideRead} ride */
export const buildRideItem = (ride) =>
  buildItem({ kind: "ride", ride, time: formatClockTime(ride.pickupAt) });

/** Converts a `RideRead` to a `PlanRideRead`. */
export const summarizeRide = ({ id, status, pickupAt, pickup, dropoff }) => ({
  id,
  status,
  pickupAt,
  pickupName: pickup.name,
  dropoffName: dropoff.name,
});
