import {
  buildAgenda,
  findDeparture,
  formatEntryTime,
} from "@utils/plans/agenda";
import { formatPlanStatus } from "@utils/plans/planText";
import {
  AIRPORT_RIDE,
  buildLeg,
  buildNote,
  buildPlan,
  buildRideItem,
  buildStop,
  parseMayTime,
} from "../support/plans";

const PLAN = buildPlan([
  [
    buildStop("Tower", "09:30"),
    buildNote("Stamps"),
    buildStop("Café", "11:15", {
      leg: buildLeg("Tower", 15),
      durationMinutes: 45,
    }),
    buildStop("Dinner", "20:00"),
  ],
  [],
  [buildStop("Market", "10:00")],
]);

const getAgenda = (dayAndTime, sources) =>
  buildAgenda({
    plans: [PLAN],
    rides: [],
    nowMs: parseMayTime(dayAndTime),
    ...sources,
  });

const listIds = ({ mainEntry, nextEntries }) => [
  mainEntry?.item.id,
  nextEntries.map((entry) => entry.item.id),
];

test.each([
  ["13T23:59", undefined, ["Tower", "Stamps", "Café"]],
  ["14T07:00", "Tower", ["Stamps", "Café", "Dinner"]],
  ["14T10:00", "Tower", ["Stamps", "Café", "Dinner"]],
  ["14T11:20", "Café", ["Dinner", "Market"]],
  ["15T12:00", undefined, ["Market"]],
  ["16T10:30", "Market", []],
  ["17T00:00", undefined, []],
])(
  "at %s the main item is %s, followed by %j",
  (dayAndTime, mainId, nextIds) => {
    expect(listIds(getAgenda(dayAndTime))).toEqual([mainId, nextIds]);
  },
);

test("a stop without a duration lasts until it is time to leave", () => {
  const { mainEntry } = getAgenda("14T10:00");

  expect(formatEntryTime(mainEntry, mainEntry.endMs)).toBe("11:00");
});

test("own Plans, joined Plans and booked rides merge by time", () => {
  const joinedPlan = buildPlan([[buildStop("Boat", "16:00")]], {
    id: "plan-2",
    rsvp: "going",
  });

  const agenda = getAgenda("14T11:20", {
    plans: [PLAN, joinedPlan],
    rides: [AIRPORT_RIDE],
  });

  expect(listIds(agenda)).toEqual([
    "Café",
    ["Boat", AIRPORT_RIDE.id, "Dinner"],
  ]);
});

test("a booked ride that is in a Plan appears once", () => {
  const sources = {
    plans: [buildPlan([[buildRideItem()]])],
    rides: [AIRPORT_RIDE],
  };

  expect(listIds(getAgenda("14T17:00", sources))).toEqual(["Ride", []]);
});

test.each([
  ["a cancelled ride", buildPlan([[buildRideItem({ status: "cancelled" })]])],
  ["a declined Plan", { ...PLAN, rsvp: "declined" }],
])("%s is omitted", (_, plan) => {
  expect(listIds(getAgenda("14T10:00", { plans: [plan] }))).toEqual([
    undefined,
    [],
  ]);
});

test.each([
  ["the previous stop without a position", null, "11:00"],
  ["the user's position", { durationMinutes: 40 }, "10:35"],
  [
    "the previous stop if the user is far away",
    { durationMinutes: 900 },
    "11:00",
  ],
])("the time to leave counts from %s", (_, positionTravel, expectedTime) => {
  const { departureEntry } = getAgenda("14T10:00");

  const departure = findDeparture(
    departureEntry,
    positionTravel,
    parseMayTime("14T10:00"),
  );

  expect(departure.time).toBe(expectedTime);
});

test.each([
  ["02T12:00", "In 12 days"],
  ["13T23:59", "Tomorrow"],
  ["15T00:00", "Day\u00a02\u00a0of\u00a03"],
  ["17T00:00", "May 2027"],
])("at %s the Plan's status is %j", (dayAndTime, expectedText) => {
  expect(formatPlanStatus(PLAN, parseMayTime(dayAndTime))).toBe(expectedText);
});
