import {
  chooseOverviewCell,
  chooseTouchCell,
  countSetColumns,
  isTableCrowded,
  SMALLEST_TOUCH_CELL,
} from "@utils/games/rummyLayout";

const PHONE_TABLE = { width: 374, height: 350 };
const LATE_QUICK_SETS = [3, 4, 3, 3, 5, 3, 4, 3, 3, 4, 3, 4].map((size) =>
  Array(size).fill("joker-1"),
);
const LATE_CLASSIC_SETS = [...LATE_QUICK_SETS, ...LATE_QUICK_SETS];

test("a late Quick table fits a phone with full touch targets", () => {
  expect(isTableCrowded(LATE_QUICK_SETS, PHONE_TABLE)).toBe(false);
});

test("a late Classic table is crowded on a phone", () => {
  expect(isTableCrowded(LATE_CLASSIC_SETS, PHONE_TABLE)).toBe(true);
});

test("a tile that is a control never shrinks below a touch target", () => {
  const cell = chooseTouchCell(LATE_CLASSIC_SETS, PHONE_TABLE, {});

  expect(cell).toMatchObject({ width: 44, height: 44 });
});

test("the overview shrinks to fit a draft with more sets", () => {
  const options = { initialSets: LATE_QUICK_SETS };

  const initialCell = chooseOverviewCell(LATE_QUICK_SETS, PHONE_TABLE, options);
  const draftCell = chooseOverviewCell(LATE_CLASSIC_SETS, PHONE_TABLE, options);

  expect(draftCell.width).toBeLessThan(initialCell.width);
});

test("the overview does not grow for a draft with fewer sets", () => {
  const options = { initialSets: LATE_CLASSIC_SETS };

  const initialCell = chooseOverviewCell(
    LATE_CLASSIC_SETS,
    PHONE_TABLE,
    options,
  );
  const draftCell = chooseOverviewCell(LATE_QUICK_SETS, PHONE_TABLE, options);

  expect(draftCell).toBe(initialCell);
});

test("a run wider than the table wraps into rows of similar length", () => {
  const tiles = Array(9).fill("joker-1");

  expect(countSetColumns(tiles, SMALLEST_TOUCH_CELL, PHONE_TABLE.width)).toBe(
    5,
  );
});
