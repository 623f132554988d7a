import { avatarColors, darkColors, lightColors, tones } from "@assets/colors";
import { BUTTON_VARIANTS } from "@components/buttonVariants";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;
const SURFACES = ["background", "surface", "surfaceMuted", "accentSubtle"];
const GAME_SURFACES = ["gameTable", "gameTableInset", "gameTableControl"];

const listPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );

const TEXT_PAIRS = [
  ...Object.values(tones),
  ...Object.values(BUTTON_VARIANTS).filter(
    ({ background }) => background !== "transparent",
  ),
  ...listPairs(["text", "textSecondary", "textOnAccent", "link"], SURFACES),
  ...listPairs(["success", "warning", "danger"], SURFACES),
  ...listPairs(["text", "textOnAccent"], ["accent", "warningSubtle"]),
  ...listPairs(["white", "textOnGameTable"], GAME_SURFACES),
];
const OUTLINE_PAIRS = listPairs(["borderStrong"], SURFACES);

/** Returns the WCAG relative luminance of a colour such as "#17628F". */
const computeLuminance = (color) => {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...colors) => {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (themeName, colors) => {
  const listPairsBelow = (minContrast, pairs) =>
    pairs.filter(
      ({ foreground, background }) =>
        computeContrast(colors[foreground], colors[background]) < minContrast,
    );

  test("text has AA contrast", () => {
    expect(listPairsBelow(MIN_TEXT_CONTRAST, TEXT_PAIRS)).toEqual([]);
  });

  test("control outlines have AA contrast", () => {
    expect(listPairsBelow(MIN_OUTLINE_CONTRAST, OUTLINE_PAIRS)).toEqual([]);
  });
});

test.each(avatarColors)("an initial on %s has AA contrast", (color) => {
  expect(computeContrast(lightColors.black, color)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
