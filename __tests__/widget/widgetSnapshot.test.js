import { buildAgenda } from "@utils/plans/agenda";
import { buildWidgetSnapshot } from "@utils/widgetSnapshot";
import {
  AIRPORT_RIDE,
  buildPlan,
  buildStop,
  parseMayTime,
} from "../support/plans";

const STARS = { balance: 1520, companion: { name: "Pip", stage: 5 } };

/** Builds the snapshot at noon on Thursday 13 May, the day before the Plans start. */
const buildSnapshot = (plans, rides = []) => {
  const nowMs = parseMayTime("13T12:00");
  const agenda = { plans, ...buildAgenda({ plans, rides, nowMs }) };
  return buildWidgetSnapshot({ stars: STARS, agenda, nowMs });
};

/** Applies the native widgets' rule. */
const findItem = ({ periods, fallbackItem }, dayAndTime) =>
  periods.find(({ endMs }) => endMs > parseMayTime(dayAndTime))?.item ??
  fallbackItem;

const PLAN = buildPlan([
  [
    buildStop("Tower", "09:30"),
    buildStop("Market", null),
    buildStop("Café", "11:15"),
    buildStop("Museum", "13:00"),
    buildStop("Taberna", "20:00"),
    buildStop("Night walk", null),
  ],
  [buildStop("Beach", "10:00")],
]);

test("the companion has its stage and a formatted balance", () => {
  expect(buildSnapshot([]).companion).toEqual({
    stage: 5,
    name: "Pip",
    balanceText: "1,520",
    balanceLabel: "1,520 Stars",
  });
});

test.each([
  ["13T18:00", "Fri 14 May · 09:30", "Tower"],
  ["14T00:00", "09:30", "Tower"],
  ["14T11:15", "13:00", "Museum"],
  ["14T19:59", "20:00", "Taberna"],
  ["14T20:00", "Any time", "Night walk"],
  ["15T00:00", "10:00", "Beach"],
  ["15T10:00", "Free time", "Lisbon with friends"],
  ["16T00:00", "Where to?", "No plans yet"],
])("one snapshot shows at %s: %s, %s", (dayAndTime, summary, title) => {
  expect(findItem(buildSnapshot([PLAN]), dayAndTime)).toMatchObject({
    summary,
    title,
  });
});

test("an untimed stop does not hide the next timed one", () => {
  expect(findItem(buildSnapshot([PLAN]), "14T10:00").title).toBe("Café");
});

test("a ride outside any Plan is shown", () => {
  expect(findItem(buildSnapshot([], [AIRPORT_RIDE]), "14T17:00")).toMatchObject(
    { label: "Up next", headline: "18:00" },
  );
});

test("period ends strictly increase, as a WidgetKit timeline requires", () => {
  const endTimes = buildSnapshot([PLAN]).periods.map(({ endMs }) => endMs);

  expect(endTimes).toEqual(
    [...new Set(endTimes)].sort((first, second) => first - second),
  );
});
