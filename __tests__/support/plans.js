import { addCalendarDays } from "@utils/plans/planDates";
import { summarizePlan } from "@utils/plans/summaries";
import { httpMock } from "./httpMock";
import { buildPlace, LISBON } from "./places";

/** Returns the epoch milliseconds of "14T09:30" in May 2027 in Lisbon. */
export const parseMayTime = (dayAndTime) =>
  Date.parse(`2027-05-${dayAndTime}:00+01:00`);

/** Returns a note whose id is its text. */
export const buildNote = (text, time = null, fields = {}) => ({
  id: text,
  kind: "note",
  note: text,
  time,
  durationMinutes: null,
  place: null,
  ride: null,
  leg: null,
  warning: null,
  lateMinutes: 0,
  ...fields,
});

export const buildStop = (name, time, fields) =>
  buildNote(name, time, {
    kind: "place",
    note: null,
    place: buildPlace({ id: name, name }),
    ...fields,
  });

export const buildLeg = (fromItemId, durationMinutes) => ({
  fromItemId,
  durationMinutes,
  mode: "walk",
  distanceMeters: 450,
});

export const AIRPORT_RIDE = {
  id: "ride-1",
  status: "confirmed",
  pickupAt: "2027-05-14T18:00:00+01:00",
  pickupName: "Hotel",
  dropoffName: "Airport",
};

export const buildRideItem = (fields) =>
  buildNote("Ride", "18:00", {
    kind: "ride",
    note: null,
    ride: { ...AIRPORT_RIDE, ...fields },
  });

/** Returns a `PlanDetail` in Lisbon from Friday 14 May 2027, with one list of items per day. */
export const buildPlan = (itemsByDay, fields) => {
  const days = itemsByDay.map((items, index) => {
    const date = addCalendarDays("2027-05-14", index);
    return {
      day: index + 1,
      date,
      title: null,
      city: LISBON,
      startsAt: `${date}T00:00:00+01:00`,
      endsAt: `${addCalendarDays(date, 1)}T00:00:00+01:00`,
      items: items.map((item) => ({
        ...item,
        startsAt: item.time && `${date}T${item.time}:00+01:00`,
      })),
    };
  });
  return {
    id: "plan-1",
    title: "Lisbon with friends",
    city: LISBON,
    startDate: days[0].date,
    endDate: days.at(-1).date,
    startsAt: days[0].startsAt,
    endsAt: days.at(-1).endsAt,
    updatedAt: "2027-05-01T12:00:00Z",
    ownerName: "Maya",
    isOwner: true,
    rsvp: null,
    shareUrl: "https://roamlark.example/invitations/token-1",
    guests: [],
    days,
    ...fields,
  };
};

export const listIdsByDay = (plan) =>
  plan.days.map((day) => day.items.map((item) => item.id));

/** Answers the requests for Today, the Plans list and each of `plans`. */
export const mockPlans = (plans, rides = []) => {
  const summaries = plans.map(summarizePlan);
  httpMock.onGet("/today").reply(200, { plans: summaries, rides });
  httpMock.onGet("/plans").reply(200, { items: summaries, nextOffset: null });
  plans.forEach((plan) => httpMock.onGet(`/plans/${plan.id}`).reply(200, plan));
};
