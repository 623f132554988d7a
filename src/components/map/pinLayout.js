/** Decides how each pin is drawn at a zoom level, so that no two labels overlap. */
export const ZOOM_RANGE = { minZoom: 3, maxZoom: 19 };

const TILE_SIZE = 256;
const MIN_CLUSTER_SIZE = 4;
const MAX_DOTS_PER_PIN = 3;
const PIN_GAP = 8;

// Generous estimates, in points, of the sizes that page/mapPage.css produces.
const METRICS_BY_KIND = {
  pin: { baseWidth: 36, characterWidth: 8, height: 32, rise: 0 },
  selected: { baseWidth: 48, characterWidth: 11, height: 50, rise: 25 },
  // Less than the circle's size: stops may touch, which keeps them near their places.
  stop: { baseWidth: 12, characterWidth: 6, height: 18, rise: 0 },
};

const OFFSET_STEP = 38;
const OFFSET_DIRECTIONS = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
];
const CANDIDATE_OFFSETS = [0.25, 0.5, 0.75, 1, 1.5, 2, 3, 4].flatMap(
  (stepCount) =>
    OFFSET_DIRECTIONS.map(([x, y]) => ({
      x: x * stepCount * OFFSET_STEP,
      y: y * stepCount * OFFSET_STEP,
    })),
);

/** Returns Web Mercator pixel coordinates. */
const projectPoint = ({ lat, lng }, zoom) => {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.atanh(Math.sin((lat * Math.PI) / 180));
  return {
    x: (lng / 360) * worldSize,
    y: (-mercatorY / (2 * Math.PI)) * worldSize,
  };
};

/** Returns the width of `text` in Latin characters. A CJK character counts as two. */
const measureText = (text) => text.replace(/[\u2E80-\uFFEF]/g, "xx").length;

const computeBox = (pin, zoom, offset = { x: 0, y: 0 }) => {
  const { baseWidth, characterWidth, height, rise } = METRICS_BY_KIND[pin.kind];
  const { x, y } = projectPoint(pin, zoom);
  const width = baseWidth + characterWidth * measureText(pin.text);
  return { x: x + offset.x, y: y + offset.y - rise, width, height };
};

const doBoxesOverlap = (first, second) =>
  Math.abs(first.x - second.x) < (first.width + second.width) / 2 + PIN_GAP &&
  Math.abs(first.y - second.y) < (first.height + second.height) / 2 + PIN_GAP;

const findOverlappingGroup = (groups, box) =>
  groups.find((group) => doBoxesOverlap(group.box, box));

const findFreeOffset = (groups, pin, zoom) =>
  CANDIDATE_OFFSETS.find(
    (offset) => !findOverlappingGroup(groups, computeBox(pin, zoom, offset)),
  );

const listGroupMarkers = ({ pin, coveredPins }, hasClusters) => {
  const members = [pin, ...coveredPins];
  if (hasClusters && pin.kind === "pin" && members.length >= MIN_CLUSTER_SIZE) {
    return [{ ...pin, kind: "cluster", text: String(members.length), members }];
  }
  const dots = coveredPins.slice(0, MAX_DOTS_PER_PIN).map((coveredPin) => ({
    ...coveredPin,
    kind: "dot",
    text: "",
    members,
  }));
  return [pin, ...dots];
};

/**
 * Takes `pins` (`{ lat, lng, kind, text }`), most important first, and returns their markers.
 *
 * A pin that an earlier one covers becomes a "dot" and, with `hasClusters`, several become one
 * "cluster"; both list the `members` that zooming in separates. A route's stop, and any pin at the
 * maximum zoom, gets an `offset` instead.
 */
export const layOutPins = (pins, { zoom, hasClusters }) => {
  const groups = [];
  for (const pin of pins) {
    const coveringGroup = findOverlappingGroup(groups, computeBox(pin, zoom));
    const isMovable = pin.kind === "stop" || zoom >= ZOOM_RANGE.maxZoom;
    const offset =
      coveringGroup && isMovable
        ? findFreeOffset(groups, pin, zoom)
        : undefined;
    if (coveringGroup && !offset) {
      coveringGroup.coveredPins.push(pin);
    } else {
      const box = computeBox(pin, zoom, offset);
      groups.push({ pin: { ...pin, offset }, box, coveredPins: [] });
    }
  }
  return groups.flatMap((group) => listGroupMarkers(group, hasClusters));
};
