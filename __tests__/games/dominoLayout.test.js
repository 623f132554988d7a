import {
  createPlacement,
  fitFrames,
  layOutLine,
} from "@utils/games/dominoLayout";
import { isDouble, parseDomino } from "@utils/games/tiles";

// Each look-up of a global is slow inside Jest's sandbox.
const { abs } = Math;

const NUMBERS = [0, 1, 2, 3, 4, 5, 6];
const ALL_TILES = NUMBERS.flatMap((high) =>
  NUMBERS.slice(0, high + 1).map((low) => `${high}-${low}`),
);
const ASPECT_RATIOS = [0.7, 1.05, 1.8, 3];
const LINE_COUNT = 48;

/** Returns a function that picks an item, using a Lehmer generator. */
const createPicker = (seed) => {
  let state = seed;
  return (items) => {
    state = (state * 48271) % 2147483647;
    return items[state % items.length];
  };
};

const isSpinnerCovered = (line) => {
  const index = line.findIndex((placement) => placement.isSpinner);
  const sides = index === 0 ? ["left", "right"] : [line[index]?.end];
  return sides.every((side) =>
    line.slice(index + 1).some(({ end }) => end === side),
  );
};

/** Plays random tiles of the whole set until none fits. Every third seed prefers one arm. */
const createRandomLine = (seed, hasSpinner) => {
  const pickItem = createPicker(seed);
  const line = [];
  let openEnds = {};
  let moves = ALL_TILES.map((tile) => ({ tile, end: "lead" }));
  while (moves.length > 0) {
    const preferredMoves = moves.filter(
      ({ end }) => seed % 3 === 0 && end === "right",
    );
    const move = pickItem(preferredMoves.length > 0 ? preferredMoves : moves);
    const spinner = line.find((placement) => placement.isSpinner);
    const placement = createPlacement(move, openEnds);
    line.push({
      ...placement,
      isSpinner: hasSpinner && !spinner && isDouble(move.tile),
    });
    openEnds =
      move.end === "lead"
        ? { left: placement.innerNumber, right: placement.outerNumber }
        : { ...openEnds, [move.end]: placement.outerNumber };
    if (spinner && isSpinnerCovered(line)) {
      openEnds = {
        top: spinner.outerNumber,
        bottom: spinner.outerNumber,
        ...openEnds,
      };
    }
    moves = listMoves(line, openEnds);
  }
  return line;
};

const listMoves = (line, openEnds) =>
  ALL_TILES.filter(
    (tile) => !line.some((placement) => placement.tile === tile),
  ).flatMap((tile) =>
    Object.keys(openEnds)
      .filter((end) => parseDomino(tile).includes(openEnds[end]))
      .map((end) => ({ tile, end })),
  );

const createLines = (hasSpinner) =>
  Array.from({ length: LINE_COUNT }, (_, index) =>
    createRandomLine(index + 1, hasSpinner),
  );

const getGaps = (first, second) => [
  abs(first.x - second.x) - (first.width + second.width) / 2,
  abs(first.y - second.y) - (first.height + second.height) / 2,
];

const doOverlap = (first, second) =>
  getGaps(first, second).every((gap) => gap < 0);

const doShareEdge = (first, second) => {
  const gaps = getGaps(first, second);
  return Math.max(...gaps) === 0 && Math.min(...gaps) < 0;
};

const splitIntoHalves = ({ frame, numbers }) =>
  numbers.map((number, index) => ({
    number,
    x: frame.x + (frame.width - 1) * (index - 0.5),
    y: frame.y + (frame.height - 1) * (index - 0.5),
    width: 1,
    height: 1,
  }));

describe.each([
  ["two ends", createLines(false)],
  ["a spinner", createLines(true)],
])("a line with %s", (name, lines) => {
  const layouts = lines.map((line, index) =>
    layOutLine(line, ASPECT_RATIOS[index % ASPECT_RATIOS.length]),
  );

  test("is sampled with all 28 tiles", () => {
    expect(Math.max(...lines.map((line) => line.length))).toBe(28);
  });

  test("has no overlap among its tiles and open ends", () => {
    const overlaps = layouts.flatMap(({ tiles, ends }) => {
      const frames = [
        ...tiles.map(({ frame }) => frame),
        ends.left.nextFrame,
        ends.right.nextFrame,
      ];
      return frames.filter((frame, index) =>
        frames.slice(0, index).some((other) => doOverlap(frame, other)),
      );
    });

    expect(overlaps).toEqual([]);
  });

  test("joins each tile to the same number of an earlier tile", () => {
    const isJoined = (tile, earlierTiles) =>
      splitIntoHalves(tile).some((half) =>
        earlierTiles
          .flatMap(splitIntoHalves)
          .some(
            (other) => other.number === half.number && doShareEdge(half, other),
          ),
      );

    const detachedTiles = layouts.flatMap(({ tiles }) =>
      tiles.filter(
        (tile, index) => index > 0 && !isJoined(tile, tiles.slice(0, index)),
      ),
    );

    expect(detachedTiles).toEqual([]);
  });

  test("keeps each tile's frame as later tiles are played", () => {
    for (const line of lines) {
      const tileCount = Math.max(
        3,
        line.findIndex((placement) => placement.isSpinner) + 1,
      );

      const earlierTiles = layOutLine(line.slice(0, tileCount), 1).tiles;

      expect(layOutLine(line, 1).tiles.slice(0, tileCount)).toEqual(
        earlierTiles,
      );
    }
  });
});

test("a double lies crosswise", () => {
  const line = [
    createPlacement({ tile: "6-4", end: "lead" }, {}),
    createPlacement({ tile: "4-4", end: "right" }, { right: 4 }),
  ];

  expect(layOutLine(line, 1).tiles[1].frame).toMatchObject({
    x: 1.5,
    y: 0,
    width: 1,
    height: 2,
  });
});

test("the zoom fits the frames to the table", () => {
  const frames = [0, 8].map((x) => ({ x, y: 0, width: 2, height: 1 }));

  const { unit, projectPoint } = fitFrames(
    frames,
    { width: 200, height: 100 },
    40,
  );

  expect(unit).toBe(20);
  expect(projectPoint(frames[1])).toEqual({ x: 180, y: 50 });
});
