import { chooseTableCell } from "@utils/games/rummyLayout";

const PHONE_TABLE = { width: 374, height: 350 };
const LATE_QUICK_SET_SIZES = [3, 4, 3, 3, 5, 3, 4, 3, 3, 4, 3, 4];
const LATE_CLASSIC_SET_SIZES = [
  ...LATE_QUICK_SET_SIZES,
  ...LATE_QUICK_SET_SIZES,
];

test("a late Quick table fits a phone with full touch targets", () => {
  const { cell, canZoomOut } = chooseTableCell(
    LATE_QUICK_SET_SIZES,
    PHONE_TABLE,
    {},
  );

  expect(canZoomOut).toBe(false);
  expect(Math.min(cell.width, cell.height)).toBe(44);
});

test("a crowded table keeps its touch targets", () => {
  const { cell } = chooseTableCell(LATE_CLASSIC_SET_SIZES, PHONE_TABLE, {});

  expect(cell).toMatchObject({ width: 44, height: 44 });
});

test("zooming out shrinks the tiles of a crowded table", () => {
  const { cell } = chooseTableCell(LATE_CLASSIC_SET_SIZES, PHONE_TABLE, {
    isZoomedOut: true,
  });

  expect(cell.width).toBeLessThan(44);
});
