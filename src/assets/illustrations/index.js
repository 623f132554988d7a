import illustrations from "@generated/illustrations.json";
import { hashText } from "@utils/hashText";
import palettes from "./palettes.json";

const PALETTE_NAMES = Object.keys(palettes);
const COLOR_PATTERN = /#[0-9A-F]{6,8}/g;

const mapDayColorsTo = (palette) =>
  Object.fromEntries(
    Object.entries(palettes.day).map(([key, dayColor]) => [
      dayColor,
      palette[key],
    ]),
  );

const COLOR_REPLACEMENTS = {
  dawn: mapDayColorsTo(palettes.dawn),
  day: {},
  dusk: mapDayColorsTo(palettes.dusk),
  night: mapDayColorsTo(palettes.night),
  // For empty states in the dark theme. Only the pale shape behind the subject changes.
  dimmed: { "#EAF5FB": "#35607D" },
};

/** Returns the SVG named `name`. Source files use the `day` palette. */
export const getIllustrationXml = (name, paletteName = "day") =>
  illustrations[name].replace(
    COLOR_PATTERN,
    (color) => COLOR_REPLACEMENTS[paletteName][color] ?? color,
  );

/** Returns a stable palette name for `id` that differs from `previousPalette`. */
export const selectPalette = (id, previousPalette) => {
  const index = hashText(id) % PALETTE_NAMES.length;
  const offset = PALETTE_NAMES[index] === previousPalette ? 1 : 0;
  return PALETTE_NAMES[(index + offset) % PALETTE_NAMES.length];
};

/** Returns one palette name per list row. Adjacent rows never share one. */
export const selectRowPalettes = (ids) => {
  const rowPalettes = [];
  for (const id of ids) {
    rowPalettes.push(selectPalette(id, rowPalettes.at(-1)));
  }
  return rowPalettes;
};
