import { sizes } from "@assets/tokens";

export const SET_BORDER_WIDTH = 2;
export const SET_COLUMN_GAP = 10;
export const MIN_SET_CELL_COUNT = 3;

const CELL_ASPECT_RATIO = 0.78;

const createCell = (width, spacing) => ({
  width,
  height: Math.round(width / CELL_ASPECT_RATIO),
  ...spacing,
});

const WIDE_SPACING = { setPadding: 3, rowGap: 8 };
const TIGHT_SPACING = { setPadding: 0, rowGap: 4 };
const SMALLEST_TOUCH_CELL = {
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
const ZOOMED_OUT_CELLS = [36, 33, 30, 28, 26, 24, 22, 20].map((width) =>
  createCell(width, TIGHT_SPACING),
);

/** Returns the height of the sets when they wrap in rows. A set wider than the table wraps too. */
const computeTableHeight = (setSizes, cell, tableWidth) => {
  const inset = 2 * (cell.setPadding + SET_BORDER_WIDTH);
  const maxColumnCount = Math.floor((tableWidth - inset) / cell.width);
  let height = -cell.rowGap;
  let freeWidth = 0;
  for (const setSize of setSizes) {
    const width = Math.max(setSize, MIN_SET_CELL_COUNT) * cell.width + inset;
    if (width > freeWidth) {
      height +=
        Math.ceil(setSize / maxColumnCount) * cell.height + inset + cell.rowGap;
      freeWidth = tableWidth;
    }
    freeWidth -= width + SET_COLUMN_GAP;
  }
  return height;
};

/**
 * Returns the largest `cell` at which the sets fit `size`. A cell is a full touch target unless
 * `isZoomedOut`; `canZoomOut` says that such cells do not fit.
 */
export const chooseTableCell = (setSizes, size, { isTablet, isZoomedOut }) => {
  const findFittingCell = (cells) =>
    cells.find(
      (cell) => computeTableHeight(setSizes, cell, size.width) <= size.height,
    );

  const touchCell = findFittingCell([
    ...(isTablet ? TABLET_CELLS : []),
    ...TOUCH_CELLS,
  ]);
  if (touchCell) {
    return { cell: touchCell, canZoomOut: false };
  }
  const zoomedOutCell =
    findFittingCell(ZOOMED_OUT_CELLS) ?? ZOOMED_OUT_CELLS.at(-1);
  return {
    cell: isZoomedOut ? zoomedOutCell : SMALLEST_TOUCH_CELL,
    canZoomOut: true,
  };
};
