import {
  formatCalendarDate,
  formatClockTime,
  formatDateRange,
} from "@utils/dates";
import { formatDistance, formatDuration } from "@utils/measures";

test("a time keeps the date and clock time of its own UTC offset", () => {
  const time = "2027-05-14T23:30:00-11:00";

  expect([formatCalendarDate(time), formatClockTime(time)]).toEqual([
    "Fri 14 May",
    "23:30",
  ]);
});

test.each([
  ["2027-05-13", "2027-05-13", "13 May"],
  ["2027-05-13", "2027-05-16", "13–16 May"],
  ["2027-05-30", "2027-06-02", "30 May – 2 Jun"],
])("formatDateRange(%s, %s) is %s", (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  [347, "metric", "350 m"],
  [998, "metric", "1 km"],
  [1540, "metric", "1.5 km"],
  [12_400, "metric", "12 km"],
  [100, "imperial", "330 ft"],
  [2400, "imperial", "1.5 mi"],
])("formatDistance(%d, %s) is %s", (meters, distanceUnit, expected) => {
  expect(formatDistance(meters, distanceUnit)).toBe(expected);
});

test.each([
  [40, "40 min"],
  [120, "2 h"],
  [75, "1 h 15 min"],
])("formatDuration(%d) is %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
