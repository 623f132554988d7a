import { readCodeDigits } from "@utils/readCodeDigits";

test.each([
  ["a typed digit is appended", "482", "48", "482"],
  ["a pasted code replaces typed digits", "48731905", "48", "731905"],
  [
    "numbers after a pasted code are ignored",
    "731905, for 10 minutes",
    "",
    "731905",
  ],
  ["Arabic-Indic digits are converted", "٤٨٢٧١٩", "", "482719"],
])("%s", (_, text, previousCode, expectedCode) => {
  expect(readCodeDigits(text, previousCode, 6)).toBe(expectedCode);
});
