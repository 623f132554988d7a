import { sizes } from "@assets/tokens";

export const SET_BORDER_WIDTH = 2;
export const SET_COLUMN_GAP = 10;
export const ERROR_TAG_OVERHANG = 6;

const MIN_SET_CELL_COUNT = 3;
const CELL_ASPECT_RATIO = 0.78;

const createCell = (width, spacing) => ({
  width,
  height: Math.round(width / CELL_ASPECT_RATIO),
  ...spacing,
});

const WIDE_SPACING = { setPadding: 3, rowGap: 8 };
const TIGHT_SPACING = { setPadding: 0, rowGap: 4 };
export const SMALLEST_TOUCH_CELL = {
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  ...TIGHT_SPACING,
};
const TABLET_CELLS = [60, 52].map((width) => createCell(width, WIDE_SPACING));
const TOUCH_CELLS = [
  createCell(sizes.touchTarget, WIDE_SPACING),
  createCell(sizes.touchTarget, TIGHT_SPACING),
  { ...SMALLEST_TOUCH_CELL, height: 50 },
  SMALLEST_TOUCH_CELL,
];
// With its border, a set of these cells is a full touch target.
const OVERVIEW_CELLS = [36, 33, 30, 28, 26, 24, 22].map((width) => ({
  width,
  height: sizes.touchTarget - 2 * SET_BORDER_WIDTH,
  isOverview: true,
  ...TIGHT_SPACING,
}));

const getSetInset = (cell) => 2 * (cell.setPadding + SET_BORDER_WIDTH);

/** Returns a set's width in cells. A set wider than the table wraps into rows of similar length. */
export const countSetColumns = (tiles, cell, tableWidth) => {
  const cellCount = Math.max(tiles.length, MIN_SET_CELL_COUNT);
  const maxColumnCount = Math.floor(
    (tableWidth - getSetInset(cell)) / cell.width,
  );
  return Math.ceil(cellCount / Math.ceil(cellCount / maxColumnCount));
};

/** Returns the height of `sets` when they wrap in rows. */
const computeTableHeight = (sets, cell, tableWidth) => {
  const inset = getSetInset(cell);
  let height = -cell.rowGap;
  let rowHeight = 0;
  let freeWidth = 0;
  for (const tiles of sets) {
    const columnCount = countSetColumns(tiles, cell, tableWidth);
    const rowCount = Math.max(1, Math.ceil(tiles.length / columnCount));
    const width = columnCount * cell.width + inset;
    if (width > freeWidth) {
      height += rowHeight + cell.rowGap;
      rowHeight = 0;
      freeWidth = tableWidth;
    }
    rowHeight = Math.max(rowHeight, rowCount * cell.height + inset);
    freeWidth -= width + SET_COLUMN_GAP;
  }
  return height + rowHeight;
};

const doSetsFit = (sets, cell, size) =>
  computeTableHeight(sets, cell, size.width) <= size.height;

/** Returns whether `sets` overflow `size` when each tile is a touch target. */
export const isTableCrowded = (sets, size) =>
  !doSetsFit(sets, SMALLEST_TOUCH_CELL, size);

/** Returns the largest cell at which `sets` fit `size`, but no less than a touch target. */
export const chooseTouchCell = (sets, size, { isTablet }) =>
  [...(isTablet ? TABLET_CELLS : []), ...TOUCH_CELLS].find((cell) =>
    doSetsFit(sets, cell, size),
  ) ?? SMALLEST_TOUCH_CELL;

/**
 * Returns the largest overview cell at which `sets` fit `size`. It also fits `initialSets`, the
 * table before the draft, with a spare set, so that it rarely changes during a turn.
 */
export const chooseOverviewCell = (sets, size, { initialSets }) =>
  OVERVIEW_CELLS.find(
    (cell) =>
      doSetsFit(sets, cell, size) &&
      doSetsFit([...initialSets, []], cell, size),
  ) ?? OVERVIEW_CELLS.at(-1);
