const COLOR_PATTERN = /#[0-9A-F]{6,8}/g;

/** Replaces each colour of `sourcePalette` with the one of the same key in `targetPalette`. */
export const recolorSvg = (xml, sourcePalette, targetPalette) => {
  const replacements = new Map(
    Object.entries(sourcePalette).map(([key, color]) => [
      color,
      targetPalette[key],
    ]),
  );
  return xml.replace(
    COLOR_PATTERN,
    (color) => replacements.get(color) ?? color,
  );
};
