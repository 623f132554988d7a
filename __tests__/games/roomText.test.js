import { getSeatName } from "@utils/games/roomText";
import { describeProgress } from "@utils/games/summaryText";

test("a seat has its user's first name", () => {
  const seats = [
    { name: "Maya Silva" },
    { name: "Jonas Berg" },
    { name: null },
  ];

  expect(getSeatName(seats, 0)).toBe("Maya");
});

test("users who share a first name keep their full names", () => {
  const seats = [{ name: "Maya Silva" }, { name: "Maya Berg" }];

  expect(getSeatName(seats, 0)).toBe("Maya Silva");
});

test("a saved game shows its score, tile count and local time", () => {
  const room = {
    progress: { scores: [18, 7], ownTileCount: 4 },
    updatedAt: new Date(2020, 4, 9, 14, 5).toISOString(),
  };

  expect(describeProgress(room)).toBe("18–7 · 4 tiles · 9 May 2020 14:05");
});
