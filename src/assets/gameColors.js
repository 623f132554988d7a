/** Colours of the game pieces and artwork, the same in both themes. */
export const gameColors = {
  tableGlow: "#FFFFFF08",
  idleTarget: "#6F9AB5",
  targetFill: "#FFC74526",
  hoveredTargetFill: "#FFC74573",
  invalidSet: "#FF9A90",
  highlightedTileFace: "#FFE9AE",
  mutedTileFace: "#E8EDF1",
  mutedTileEdge: "#B9C5CE",
  mutedPip: "#5C7080",
  coverGlow: "#FFFFFF38",
};

export const coverColorsByGame = { dominoes: "#8CC8EA", tiles: "#FFC745" };

export const pipColorsByNumber = {
  1: "#121212",
  2: "#17714F",
  3: "#B92D26",
  4: "#17628F",
  5: "#855400",
  6: "#1B3148",
};

export const suitColors = {
  red: "#B92D26",
  blue: "#17628F",
  green: "#17714F",
  black: "#121212",
};

export const confettiColors = ["#FFC745", "#EE6C4D", "#5FAF8B", "#7FB8DC"];
