import illustrations from "@generated/illustrations.json";
import { hashText } from "@utils/hashText";
import palettes from "./palettes.json";

const PALETTE_NAMES = Object.keys(palettes);
const COLOR_PATTERN = /#[0-9A-F]{6,8}/g;

const paletteKeysByDayColor = new Map(
  Object.entries(palettes.day).map(([key, color]) => [color, key]),
);

/** Returns the SVG named `name`. Source files use the `day` palette. */
export const getIllustrationXml = (name, paletteName = "day") =>
  illustrations[name].replace(
    COLOR_PATTERN,
    (color) => palettes[paletteName][paletteKeysByDayColor.get(color)] ?? color,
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
