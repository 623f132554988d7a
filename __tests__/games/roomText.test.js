import { getSeatName } from "@utils/games/roomText";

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
