import { sizes, spacing } from "@assets/tokens";

/** Returns the columns in which a tray of `width` shows `tileCount` tiles. */
export const layOutTray = (tileCount, width, { rowCount, maxCellWidth }) => {
  const paddedWidth = width - 2 * spacing.sm;
  // The first row fills first, so that playing a tile moves few others to another row.
  const firstRowLength = Math.min(
    tileCount,
    Math.floor(paddedWidth / maxCellWidth),
  );
  const columnCount = Math.max(
    1,
    firstRowLength,
    Math.ceil(tileCount / rowCount),
  );

  if (columnCount * sizes.touchTarget > width) {
    // Half a column at the edge shows that the tray scrolls.
    const visibleColumnCount =
      Math.floor(width / sizes.touchTarget - 0.5) + 0.5;
    const cellWidth = Math.floor(width / visibleColumnCount);
    return { columnCount, cellWidth, isScrollable: true };
  }
  const cellWidth = Math.max(
    sizes.touchTarget,
    Math.min(maxCellWidth, Math.floor(paddedWidth / columnCount)),
  );
  return { columnCount, cellWidth, isScrollable: false };
};
