/** Lays out the domino line. A frame is a centre and a size, in units of half a tile. */

import { layOutArm } from "./dominoArm";
import { isDouble, parseDomino } from "./tiles";

const DIRECTIONS_BY_END = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
};
const LENGTHWISE_FRAME = { x: 0, y: 0, width: 2, height: 1 };
const CROSSWISE_FRAME = { x: 0, y: 0, width: 1, height: 2 };

// The table's area when it is zoomed out for a long round, in square units.
const TABLE_AREA = 180;
// A double at the end of a row extends this far past the point where the row would turn.
const ROW_OVERHANG = 1.5;
const MIN_ROW_REACH = 4.5;
// Keeps a spinner arm clear of the doubles of the next arm.
const QUADRANT_MIN_X = 3;

const reversePlacement = (placement) => ({
  ...placement,
  innerNumber: placement.outerNumber,
  outerNumber: placement.innerNumber,
});

/** Returns the central tile, which is the spinner or else the lead, and the arms that leave it. */
const splitIntoArms = (line) => {
  const arms = { left: [], right: [], top: [], bottom: [] };
  const [lead, ...laterPlacements] = line;
  laterPlacements.forEach((placement) => arms[placement.end].push(placement));

  const spinner = laterPlacements.find((placement) => placement.isSpinner);
  if (!spinner) {
    return { center: lead, arms };
  }
  const spinnerArm = arms[spinner.end];
  const spinnerIndex = spinnerArm.indexOf(spinner);
  const oppositeEnd = spinner.end === "left" ? "right" : "left";
  arms[spinner.end] = spinnerArm.slice(spinnerIndex + 1);
  arms[oppositeEnd] = [
    ...spinnerArm.slice(0, spinnerIndex).map(reversePlacement).reverse(),
    oppositeEnd === "right" ? lead : reversePlacement(lead),
    ...arms[oppositeEnd],
  ];
  return { center: spinner, arms };
};

const computeRowLimits = (direction, aspectRatio, hasSpinner) => {
  const lengthRatio = direction.x === 0 ? 1 / aspectRatio : aspectRatio;
  const reach = Math.sqrt(TABLE_AREA * lengthRatio) / 2;
  if (hasSpinner) {
    return { minX: QUADRANT_MIN_X, maxX: Math.max(MIN_ROW_REACH, reach) };
  }
  const maxX = Math.max(MIN_ROW_REACH, reach - ROW_OVERHANG);
  return { minX: -maxX, maxX, hasWideTurns: true };
};

/**
 * Returns `tiles` in play order, with their numbers from left to right or top to bottom, and
 * `ends`, the frames of the next tile by end. `aspectRatio` is the table's width over its height.
 */
export const layOutLine = (line, aspectRatio) => {
  if (line.length === 0) {
    const lead = {
      nextFrame: LENGTHWISE_FRAME,
      nextDoubleFrame: CROSSWISE_FRAME,
    };
    return { tiles: [], ends: { lead } };
  }
  const { center, arms } = splitIntoArms(line);
  const isCrosswise = isDouble(center.tile);
  const tiles = [
    {
      tile: center.tile,
      numbers: [center.innerNumber, center.outerNumber],
      frame: isCrosswise ? CROSSWISE_FRAME : LENGTHWISE_FRAME,
    },
  ];
  const ends = {};
  for (const [end, direction] of Object.entries(DIRECTIONS_BY_END)) {
    const { tiles: armTiles, ...nextFrames } = layOutArm(arms[end], {
      direction,
      startX: isCrosswise && direction.y === 0 ? 0 : 0.5,
      ...computeRowLimits(direction, aspectRatio, center.isSpinner),
    });
    tiles.push(...armTiles);
    ends[end] = nextFrames;
  }
  return {
    tiles: line.map(({ tile }) => tiles.find((item) => item.tile === tile)),
    ends,
  };
};

/** Returns the zoom, in points per unit, that shows all `frames`, and a converter to points. */
export const fitFrames = (frames, size, maxUnit) => {
  const left = Math.min(...frames.map(({ x, width }) => x - width / 2));
  const right = Math.max(...frames.map(({ x, width }) => x + width / 2));
  const top = Math.min(...frames.map(({ y, height }) => y - height / 2));
  const bottom = Math.max(...frames.map(({ y, height }) => y + height / 2));
  const unit = Math.min(
    maxUnit,
    size.width / (right - left),
    size.height / (bottom - top),
  );
  return {
    unit,
    projectPoint: ({ x, y }) => ({
      x: size.width / 2 + (x - (left + right) / 2) * unit,
      y: size.height / 2 + (y - (top + bottom) / 2) * unit,
    }),
  };
};

/** Returns the placement of a move that the server has not confirmed yet. */
export const createPlacement = ({ tile, end }, openEnds) => {
  const [high, low] = parseDomino(tile);
  const innerNumber = openEnds[end] ?? high;
  return {
    tile,
    end,
    innerNumber,
    outerNumber: high + low - innerNumber,
    isSpinner: false,
  };
};
