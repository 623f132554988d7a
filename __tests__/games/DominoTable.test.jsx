import { screen } from "@testing-library/react-native";
import { listAnnouncements } from "../support/announcements";
import { advanceTime } from "../support/render";
import {
  buildDominoes,
  buildEvent,
  buildLobby,
  buildSeat,
  getButton,
  getLastMessage,
  getTile,
  receiveMessage,
  renderRoom,
  replyToRequest,
} from "./roomFixtures";

const ROUND_END = {
  currentSeat: null,
  legalMoves: [],
  revealed: { hands: [[], ["5-3"]], drawOrder: [{ tile: "5-3", seat: 1 }] },
  pipCounts: [0, 8],
  outcome: { isBlocked: false, winnerSeat: 0, award: 8 },
};
const TURN_TIMER = { turnRemainingMs: 20_000, turnDurationMs: 30_000 };
const ROUND_PAUSE = { turnRemainingMs: 8_000, turnDurationMs: 8_000 };
const NEXT_TURN = buildDominoes(
  { currentSeat: 1 },
  {
    version: 2,
    turnIndex: 2,
    events: [buildEvent({ seat: 0, playedTiles: ["4-2"] })],
  },
);
const MATCH_END = buildDominoes(
  { ...ROUND_END, winnerSeats: [0] },
  { status: "finished" },
);
const REMATCH_LOBBY = buildLobby({
  version: 2,
  seats: [buildSeat("Maya", { isReady: false }), buildSeat("Jonas")],
});

test("only tiles with a legal move can be chosen", async () => {
  await renderRoom(buildDominoes());

  expect(getTile("Domino 4–2")).toBeEnabled();
  expect(getTile("Domino 3–3")).toBeDisabled();
});

test("tapping a tile and then an end plays it", async () => {
  const { user } = await renderRoom(buildDominoes());

  await user.press(getTile("Domino 4–2"));
  await user.press(getButton("Play on the 4 at the right end"));

  expect(getLastMessage("action")).toMatchObject({
    turnIndex: 1,
    action: { type: "play_domino", tile: "4-2", end: "right" },
  });
});

test("a hint shows the tile and then the whole move", async () => {
  const { user } = await renderRoom(buildDominoes());

  await user.press(getButton("Hint"));
  await replyToRequest("request_hint", {
    type: "hint",
    action: { tile: "6-1", end: "left" },
  });
  expect(screen.getByText("Try the 6–1")).toBeOnTheScreen();

  await user.press(getButton("Show the move"));
  expect(screen.getByText("Play the 6–1 on the 6")).toBeOnTheScreen();
});

test("the phone vibrates once when the user's turn starts", async () => {
  const { device } = await renderRoom(buildDominoes({ currentSeat: 1 }));

  await receiveMessage(buildDominoes({}, { version: 2, turnIndex: 2 }));
  await receiveMessage(buildDominoes({}, { version: 3, turnIndex: 2 }));

  expect(
    device.events.filter(({ type }) => type === "signalTurn"),
  ).toHaveLength(1);
});

test("a screen reader hears the last moves and what to do next", async () => {
  const events = [
    buildEvent({ playedTiles: ["6-4"] }),
    buildEvent({ kind: "draw", seat: 0, drawnCount: 2 }),
  ];

  await renderRoom(buildDominoes({}, { events }));

  expect(listAnnouncements().at(-1)).toBe(
    "Jonas played 6–4. You drew 2 tiles. Your turn. Match a 4 or 6",
  );
});

test("the turn timer counts down", async () => {
  await renderRoom(buildDominoes({}, TURN_TIMER));

  await advanceTime(3_000);

  expect(
    screen.getByRole("timer", { name: "17 seconds left" }),
  ).toBeOnTheScreen();
});

test("a turn that times out says so", async () => {
  await renderRoom(buildDominoes({}, TURN_TIMER));

  await receiveMessage(NEXT_TURN);

  expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
});

test("a turn that the user plays does not report a timeout", async () => {
  const { user } = await renderRoom(buildDominoes({}, TURN_TIMER));
  await user.press(getTile("Domino 4–2"));
  await user.press(getButton("Play tile"));

  await receiveMessage(NEXT_TURN);

  expect(screen.queryByText(/^Time ran out/)).toBeNull();
});

test("the screen stays awake until the match ends", async () => {
  const { device } = await renderRoom(buildDominoes({ currentSeat: 1 }));

  await receiveMessage(MATCH_END);

  expect(
    device.events.map(({ type }) => type).filter((type) => /Sleep/.test(type)),
  ).toEqual(["preventSleep", "allowSleep"]);
});

test("a solo player can deal the next round early", async () => {
  const { user } = await renderRoom(
    buildDominoes(ROUND_END, { ...ROUND_PAUSE, code: null }),
  );
  await advanceTime(1_000);

  await user.press(getButton("Deal now"));

  expect(getLastMessage("skip_round_pause")).toBeDefined();
});

test("a round's result reveals the hands and the draw order", async () => {
  const { user } = await renderRoom(buildDominoes(ROUND_END, ROUND_PAUSE));
  await advanceTime(1_000);

  await user.press(getButton("Show the draw order"));

  expect(
    screen.getByLabelText("Jonas, 30 points, 8 pips left, 5–3"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("5–3, drawn by Jonas")).toBeOnTheScreen();
});

test("the match result stays open when someone else requests a rematch", async () => {
  await renderRoom(MATCH_END);
  await advanceTime(1_000);

  await receiveMessage(REMATCH_LOBBY);

  expect(screen.getByText("You won!")).toBeOnTheScreen();
  expect(screen.getByText("Jonas wants a rematch")).toBeOnTheScreen();
});

test("the table shows a rematch request while the result is closed", async () => {
  await renderRoom(MATCH_END);

  await receiveMessage(REMATCH_LOBBY);

  expect(screen.getByText("Jonas wants a rematch")).toBeOnTheScreen();
});
