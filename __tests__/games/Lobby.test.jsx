import { screen } from "@testing-library/react-native";
import { listAnnouncements } from "../support/announcements";
import {
  buildLobby,
  buildSeat,
  getButton,
  getLastMessage,
  OPTIONS,
  receiveMessage,
  renderRoom,
} from "./roomFixtures";

test("shares the room's link", async () => {
  const { user, device } = await renderRoom(buildLobby());

  await user.press(getButton("Share"));

  expect(device.events.at(-1).detail.url).toBe(
    "https://roamlark.example/rooms/K7PM4X",
  );
});

test("a guest can neither start nor change the room", async () => {
  await renderRoom(buildLobby({ ownSeatIndex: 1 }));

  expect(getButton("Waiting for the host to start")).toBeDisabled();
  expect(
    screen.queryByRole("button", { name: /Add computer|Change seat/ }),
  ).toBeNull();
});

test("partners wait for four players", async () => {
  await renderRoom(
    buildLobby({
      options: { ...OPTIONS, variant: "block", hasPartners: true },
    }),
  );

  expect(getButton("Waiting for 2 more players")).toBeDisabled();
});

test("a second rule change keeps the unconfirmed first one", async () => {
  const { user } = await renderRoom(buildLobby());
  await user.press(screen.getByText("Quick · Draw"));

  await user.press(screen.getByRole("radio", { name: "Block" }));
  await user.press(screen.getByRole("radio", { name: "Classic" }));

  expect(getLastMessage("configure_room").change.options).toMatchObject({
    variant: "block",
    mode: "classic",
  });
});

test.each([
  ["Move up a seat", { type: "move_seat", index: 0 }],
  ["Remove from the room", { type: "remove_seat" }],
])("the host can choose %p", async (label, expectedChange) => {
  const { user } = await renderRoom(buildLobby());
  await user.press(getButton("Change seat: Jonas"));

  await user.press(getButton(label));

  expect(getLastMessage("configure_room").change).toEqual({
    seatId: "seat-Jonas",
    ...expectedChange,
  });
});

test("a rematch lobby shows the tally", async () => {
  const seats = [
    buildSeat("Maya"),
    buildSeat("Jonas", { winCount: 2, isReady: false }),
  ];

  await renderRoom(buildLobby({ seats }));

  expect(screen.getByText(/^Guest · 2 wins/)).toBeOnTheScreen();
});

test("a screen reader hears who has joined", async () => {
  await renderRoom(buildLobby({ seats: [buildSeat("Maya")] }));

  await receiveMessage(buildLobby({ version: 2 }));

  expect(listAnnouncements().at(-1)).toBe("At the table: Maya and Jonas");
});
