/** Returns the index that the row at `fromIndex` takes after it is dragged by `offset` points. */
export const findDropIndex = (rowHeights, fromIndex, offset) => {
  "worklet";
  const step = offset < 0 ? -1 : 1;
  let index = fromIndex;
  let distance = Math.abs(offset);
  while (
    index + step >= 0 &&
    index + step < rowHeights.length &&
    distance > rowHeights[index + step] / 2
  ) {
    index += step;
    distance -= rowHeights[index];
  }
  return index;
};

/** Returns how far the row at `index` moves to make room for the dragged row. */
export const getRowShift = (rowHeights, { fromIndex, offset }, index) => {
  "worklet";
  const dropIndex = findDropIndex(rowHeights, fromIndex, offset);
  if (index > fromIndex && index <= dropIndex) {
    return -rowHeights[fromIndex];
  }
  return index < fromIndex && index >= dropIndex ? rowHeights[fromIndex] : 0;
};

/** Limits `offset` so that the row at `fromIndex` stays inside the list. */
export const clampDragOffset = (rowHeights, fromIndex, offset) => {
  "worklet";
  const sumHeights = (heights) =>
    heights.reduce((total, height) => total + height, 0);
  return Math.min(
    Math.max(offset, -sumHeights(rowHeights.slice(0, fromIndex))),
    sumHeights(rowHeights.slice(fromIndex + 1)),
  );
};
