import { parseTime } from "@utils/parseTime";

test.each([
  ["9", "09:00"],
  ["930", "09:30"],
  ["1930", "19:30"],
  [" 19.30 ", "19:30"],
  ["19h30", "19:30"],
  ["7:30 PM", "19:30"],
  ["7p.m.", "19:00"],
  ["12am", "00:00"],
  ["12pm", "12:00"],
  ["Noon", "12:00"],
  ["１９：３０", "19:30"],
])("parses %j as %s", (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

test.each(["", "25:00", "9:60", "9:5", "13pm", "soon"])(
  "rejects %j",
  (text) => {
    expect(parseTime(text)).toBeNull();
  },
);
