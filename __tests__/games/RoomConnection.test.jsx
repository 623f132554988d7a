import { screen } from "@testing-library/react-native";
import { listAnnouncements } from "../support/announcements";
import { pressAndroidBack } from "../support/backButton";
import { advanceTime } from "../support/render";
import {
  buildDominoes,
  buildSeat,
  closeSocket,
  getButton,
  getLastMessage,
  getTile,
  receiveMessage,
  renderRoom,
} from "./roomFixtures";

const playSixOne = async (user) => {
  await user.press(getTile("Domino 6–1"));
  await user.press(getButton("Play tile"));
  return getLastMessage("action");
};

test("shows that it is connecting until the first snapshot", async () => {
  await renderRoom();

  expect(screen.getByText("Finding your seat…")).toBeOnTheScreen();
});

test("keeps the table but takes no move while it reconnects", async () => {
  await renderRoom(buildDominoes());

  await closeSocket(1006);

  expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
  expect(getTile("Domino 6–1")).toBeDisabled();
});

test.each([
  ["a solo game is saved", null, /Your game is saved/],
  ["the computer will take the seat", "K7PM4X", /the computer plays/],
])("offline, says that %s", async (name, code, expectedText) => {
  const { setOnline } = await renderRoom(buildDominoes({}, { code }));

  await setOnline(false);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [4403, "You’re no longer in this room"],
  [4404, "This room has closed"],
  [4409, "You’re playing on another device"],
])("explains close code %d", async (closeCode, expectedTitle) => {
  await renderRoom(buildDominoes());

  await closeSocket(closeCode);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("takes the seat back from another device on request", async () => {
  const { user } = await renderRoom(buildDominoes());
  await closeSocket(4409);

  await user.press(getButton("Play here instead"));
  await receiveMessage(buildDominoes());

  expect(screen.getByText("Your turn")).toBeOnTheScreen();
});

test("discards an older snapshot", async () => {
  await renderRoom(buildDominoes({}, { version: 5 }));

  await receiveMessage(buildDominoes({ currentSeat: 1 }, { version: 4 }));

  expect(screen.getByText("Your turn")).toBeOnTheScreen();
});

test("requests a snapshot when a pong has a newer version", async () => {
  await renderRoom(buildDominoes());

  await receiveMessage({ type: "pong", version: 2 });

  expect(getLastMessage("request_snapshot")).toBeDefined();
});

test("resends an unacknowledged move after reconnecting", async () => {
  const { user } = await renderRoom(buildDominoes());
  const sentMove = await playSixOne(user);

  await closeSocket(1006);
  await advanceTime(500);
  await receiveMessage(buildDominoes());

  expect(getLastMessage("action")).toEqual(sentMove);
});

test("returns a refused tile to the hand", async () => {
  const { user } = await renderRoom(buildDominoes());
  const { actionId } = await playSixOne(user);

  await receiveMessage({
    type: "error",
    actionId,
    code: "stale_turn",
    version: 1,
  });

  expect(screen.getByText("That turn had already ended.")).toBeOnTheScreen();
  expect(getTile("Domino 6–1")).toBeOnTheScreen();
});

test("counts down to an absent player's replacement", async () => {
  const absentSeat = buildSeat("Jonas", {
    isConnected: false,
    replacementRemainingMs: 42_000,
  });
  await renderRoom(
    buildDominoes({}, { seats: [buildSeat("Maya"), absentSeat] }),
  );

  await advanceTime(2_000);

  expect(
    screen.getByText("Jonas is away. The computer takes over in 40 s"),
  ).toBeOnTheScreen();
});

test("reclaims a seat that the computer plays", async () => {
  const seats = [
    buildSeat("Maya", { replacementReason: "idle" }),
    buildSeat("Jonas"),
  ];
  const { user } = await renderRoom(buildDominoes({}, { seats }));

  await user.press(getButton("I’m back"));

  expect(getLastMessage("reclaim_seat")).toBeDefined();
});

test("returns to the Games tab after giving up the seat", async () => {
  const { user, getCurrentRoute } = await renderRoom(buildDominoes());
  await user.press(getButton("Leave the table"));

  await user.press(getButton("Give up my seat"));
  await closeSocket(4403);

  expect(getCurrentRoute().params.screen).toBe("Games");
});

test("a screen reader hears that the connection is down", async () => {
  await renderRoom(buildDominoes());

  await closeSocket(1006);

  expect(listAnnouncements()).toContain("Reconnecting…");
});

test("Android back asks before leaving the table", async () => {
  await renderRoom(buildDominoes());

  pressAndroidBack();

  expect(screen.getByText("Leave the table?")).toBeOnTheScreen();
});
