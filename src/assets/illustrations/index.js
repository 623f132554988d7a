import illustrations from "@generated/illustrations.json";
import { hashText } from "@utils/hashText";
import palettes from "./palettes.json";
import { recolorSvg } from "./recolorSvg";

const PALETTE_NAMES = Object.keys(palettes);
const LIGHT_BACKDROP = { backdrop: "#EAF5FB" };
const DIMMED_BACKDROP = { backdrop: "#35607D" };

/**
 * Returns the SVG named `name`. Source files use the "day" palette. "dimmed" is for empty states
 * in the dark theme, and changes only the pale shape behind the subject.
 */
export const getIllustrationXml = (name, paletteName = "day") =>
  paletteName === "dimmed"
    ? recolorSvg(illustrations[name], LIGHT_BACKDROP, DIMMED_BACKDROP)
    : recolorSvg(illustrations[name], palettes.day, palettes[paletteName]);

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
