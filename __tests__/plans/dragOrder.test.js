import {
  clampDragOffset,
  findDropIndex,
  getRowShift,
} from "@utils/plans/dragOrder";

const ROW_HEIGHTS = [60, 100, 80];

test.each([
  [50, 0],
  [51, 1],
  [141, 2],
  [999, 2],
])("the first row dragged by %d drops at index %d", (offset, expectedIndex) => {
  expect(findDropIndex(ROW_HEIGHTS, 0, offset)).toBe(expectedIndex);
});

test("only the rows that the dragged row has passed make room for it", () => {
  const drag = { fromIndex: 2, offset: -60 };

  const shifts = [0, 1].map((index) => getRowShift(ROW_HEIGHTS, drag, index));

  expect(shifts).toEqual([0, 80]);
});

test.each([
  [-999, -60],
  [20, 20],
  [999, 80],
])("the middle row's offset %d is limited to %d", (offset, expectedOffset) => {
  expect(clampDragOffset(ROW_HEIGHTS, 1, offset)).toBe(expectedOffset);
});
