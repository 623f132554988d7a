/**
 * Lays out one arm of the domino line. A unit is the side of half a tile.
 *
 * The arm has its own axes: x points away from the centre of the table and y is 90 degrees
 * clockwise from x. It snakes in rows between `minX` and `maxX`, each row at a higher y.
 */

const OUTWARD = { x: 1, y: 0 };
const TO_NEXT_ROW = { x: 0, y: 1 };

const movePoint = (point, heading, distance) => ({
  x: point.x + heading.x * distance,
  y: point.y + heading.y * distance,
});

const turnClockwise = (heading) => ({ x: -heading.y, y: heading.x });

/** Returns the heading along the current or next row, unless a tile does not fit there. */
const chooseHeading = (cursor, { minX, maxX }) => {
  const heading =
    cursor.heading === TO_NEXT_ROW
      ? { x: -cursor.rowHeading.x, y: 0 }
      : cursor.heading;
  const { x } = movePoint(cursor.point, heading, 2);
  const isPastEdge = heading.x > 0 ? x > maxX : x < minX;
  return isPastEdge ? TO_NEXT_ROW : heading;
};

const findInnerPoint = (cursor, heading, { hasWideTurns }) => {
  if (cursor.isCrosswise) {
    return movePoint(
      cursor.point,
      heading,
      heading === cursor.heading ? 1 : 1.5,
    );
  }
  // Starting a row past the end of the previous tile keeps the doubles of two rows apart.
  const startsPastEnd = hasWideTurns && cursor.heading === TO_NEXT_ROW;
  return movePoint(cursor.point, startsPastEnd ? TO_NEXT_ROW : heading, 1);
};

/** Returns the centres of the next tile's inner and outer halves, and the cursor after it. */
const placeTile = (cursor, isDouble, limits) => {
  if (isDouble) {
    const point = movePoint(cursor.point, cursor.heading, 1);
    const across = turnClockwise(cursor.heading);
    return {
      halves: [movePoint(point, across, -0.5), movePoint(point, across, 0.5)],
      cursor: { ...cursor, point, isCrosswise: true },
    };
  }
  const heading = chooseHeading(cursor, limits);
  const innerPoint = findInnerPoint(cursor, heading, limits);
  const point = movePoint(innerPoint, heading, 1);
  const rowHeading = heading === TO_NEXT_ROW ? cursor.rowHeading : heading;
  return {
    halves: [innerPoint, point],
    cursor: { point, heading, rowHeading, isCrosswise: false },
  };
};

const convertToFrame = (halves, direction) => {
  const [inner, outer] = halves.map(({ x, y }) => ({
    x: x * direction.x - y * direction.y,
    y: x * direction.y + y * direction.x,
  }));
  const isVertical = inner.x === outer.x;
  return {
    x: (inner.x + outer.x) / 2,
    y: (inner.y + outer.y) / 2,
    width: isVertical ? 1 : 2,
    height: isVertical ? 2 : 1,
    isReversed: inner.x > outer.x || inner.y > outer.y,
  };
};

/**
 * Returns frames in table coordinates: one per placement, and the two that the arm's next tile can
 * take. `direction` is the arm's x axis; `startX` is the centre of the half that it joins.
 */
export const layOutArm = (placements, { direction, startX, ...limits }) => {
  let cursor = {
    point: { x: startX, y: 0 },
    heading: OUTWARD,
    rowHeading: OUTWARD,
    isCrosswise: false,
  };
  const tiles = [];
  for (const { tile, innerNumber, outerNumber } of placements) {
    const placed = placeTile(cursor, innerNumber === outerNumber, limits);
    const frame = convertToFrame(placed.halves, direction);
    const numbers = frame.isReversed
      ? [outerNumber, innerNumber]
      : [innerNumber, outerNumber];
    tiles.push({ tile, numbers, frame });
    cursor = placed.cursor;
  }
  return {
    tiles,
    nextFrame: convertToFrame(
      placeTile(cursor, false, limits).halves,
      direction,
    ),
    nextDoubleFrame: convertToFrame(
      placeTile(cursor, true, limits).halves,
      direction,
    ),
  };
};
