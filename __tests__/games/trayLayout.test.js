import { layOutTray } from "@utils/games/trayLayout";

const RACK_GRID = { rowCount: 2, maxCellWidth: 50 };

test("16 rack tiles fit a phone without scrolling", () => {
  expect(layOutTray(16, 358, RACK_GRID)).toEqual({
    columnCount: 8,
    cellWidth: 44,
    isScrollable: false,
  });
});

test("the first row stays full as tiles are played", () => {
  expect(layOutTray(8, 358, RACK_GRID).columnCount).toBe(6);
});

test("a tray that scrolls ends in half a column", () => {
  const { cellWidth } = layOutTray(20, 312, RACK_GRID);

  expect(312 / cellWidth).toBe(6.5);
});
