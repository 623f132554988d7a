import { describeHours } from "@utils/placeText";
import {
  buildPlace,
  FRIDAY_LUNCHTIME,
  OPEN_HOURS,
  UNKNOWN_HOURS,
} from "../support/places";

test.each([
  ["an open period", "2027-05-14T13:00", "Open until 15:00", "success"],
  ["the last hour", "2027-05-14T14:20", "Closes in 40 min", "warning"],
  ["the gap of a split shift", "2027-05-14T16:00", "Opens at 19:00", "warning"],
  ["a period past midnight", "2027-05-15T00:30", "Open until 02:00", "success"],
  ["a closed day", "2027-05-15T10:00", "Closed until Sun 12:00", "danger"],
  ["the place's new date", "2027-05-16T00:30", "Opens at 12:00", "warning"],
  [
    "a request for later today",
    "2027-05-14T09:00",
    "Today 12:00–15:00, 19:00–02:00",
    "success",
  ],
  [
    "a request for another day",
    "2027-05-12T09:00",
    "Fri 14 May 12:00–15:00, 19:00–02:00",
    "success",
  ],
  [
    "expired data",
    "2027-05-20T13:00",
    "Fri 14 May 12:00–15:00, 19:00–02:00",
    "muted",
  ],
])("describes %s", (caseName, localTime, text, tone) => {
  const nowMs = Date.parse(`${localTime}:00+01:00`);

  expect(describeHours(buildPlace(), nowMs)).toMatchObject({ text, tone });
});

test.each([
  ["Hours not listed", { hours: UNKNOWN_HOURS }],
  ["Open 24 hours", { hours: { ...OPEN_HOURS, isAlwaysOpen: true } }],
  ["Closed", { hours: { ...UNKNOWN_HOURS, state: "closed", intervals: [] } }],
  ["Permanently closed", { isPermanentlyClosed: true }],
])("reads %s", (text, fields) => {
  expect(describeHours(buildPlace(fields), FRIDAY_LUNCHTIME).text).toBe(text);
});
