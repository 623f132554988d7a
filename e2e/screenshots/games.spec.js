import { expect, test } from "../support/fixtures";
import {
  advanceRoomTime,
  chooseOptions,
  createRoom,
  DOMINOES,
  dragTile,
  getDrawButton,
  getEndTargets,
  getOpenRoom,
  getOwnTiles,
  openGamesTab,
  setPosition,
  startSoloGame,
  TILE_RUMMY,
} from "../support/games";

test.slow();
// A new position changes every set, and they would otherwise still be appearing one by one.
test.use({ contextOptions: { reducedMotion: "reduce" } });

const LONG_NAMES = [
  "Maximiliana Featherstonehaugh-Smythe",
  "山田 さくら",
  "Александра Константинопольская",
];

/** Seats a friend who has a socket but no app. Returns a function that disconnects them. */
const seatFriend = async (app, displayName) => {
  const { id, code } = await getOpenRoom(app);
  const { token } = await app.server.createSession({ displayName });
  await app.server.sendRequest("POST", "/v1/games/rooms/join", {
    data: { code },
    headers: { Authorization: `Bearer ${token}` },
  });
  const socketHandle = await app.page.evaluateHandle(
    ([path, authentication]) => {
      const socket = new WebSocket(`ws://${window.location.host}${path}`);
      const sendMessage = (message) => socket.send(JSON.stringify(message));
      socket.onopen = () => {
        sendMessage(authentication);
        const timer = setInterval(() => sendMessage({ type: "ping" }), 5_000);
        socket.onclose = () => clearInterval(timer);
      };
      return socket;
    },
    [`/v1/games/rooms/${id}/socket`, { type: "authenticate", token }],
  );
  return () => socketHandle.evaluate((socket) => socket.close());
};

/** Selects a table tile, after opening its set if the table is an overview. */
const selectTableTile = async ({ page }, { setNumber, tileIndex }) => {
  const closedSet = page.getByLabel(`Open set ${setNumber}:`);
  if (await closedSet.isVisible()) {
    await closedSet.click();
  }
  await page
    .getByLabel(new RegExp(`, set ${setNumber}\\b`))
    .nth(tileIndex)
    .click();
};

test("Games tab and joining", async ({ app, page, server, captureScreen }) => {
  await openGamesTab(app);
  await expect(app.getButton("Play solo: Dominoes")).toBeVisible();
  await captureScreen("games");

  await page.getByRole("button", { name: /Join a friend’s room/ }).click();
  await page.getByLabel("Room code").fill("k7p m4i");
  await expect(app.getText(/No room has that code/)).toBeVisible();
  await captureScreen("games-join-wrong-code");
  await app.getButton("Back").click();

  await app.getButton("Solo options: Dominoes").click();
  await captureScreen("games-solo-options");
  await app.getButton("Play solo").click();
  await app.getButton("How to play").click();
  await captureScreen("games-dominoes-guide");
  await app.getButton("Close").click();
  await app.getButton("Leave the table").click();
  await captureScreen("games-leave");
  await app.getButton("Save for later").click();
  await startSoloGame(app, TILE_RUMMY, ["Hard", "Classic"]);
  await app.getButton("Leave the table").click();
  await app.getButton("Save for later").click();
  await expect(app.getText("Tile Rummy · Classic")).toBeVisible();
  await app.getText("Carry on playing").scrollIntoViewIfNeeded();
  await captureScreen("games-saved");
  await app.goOffline();
  await captureScreen("games-offline");
  await app.goOnline();

  await app.getButton("Create room: Tile Rummy").click();
  await app.getButton("How to play").click();
  await captureScreen("games-rummy-guide");
  await app.goOffline();
  await server.advanceTime(31 * 60);
  await expect
    .poll(async () => (await app.callApi("GET", "/games")).rooms)
    .toHaveLength(2);
  await app.goOnline();
  await expect(app.getText("This room has closed")).toBeVisible();
  await captureScreen("games-expired");
});

test("room with friends", async ({ app, page, captureScreen }) => {
  await openGamesTab(app);
  await createRoom(app, DOMINOES, ["Hints"]);
  const disconnectFriend = await seatFriend(app, "Jonas");
  await app.getButton("Add computer").click();
  await expect(app.getButton("Start with 3 players")).toBeVisible();
  await app.getText("Friends join with this code").scrollIntoViewIfNeeded();
  await captureScreen("games-lobby");
  await app.getButton("Change seat: Computer").click();
  await chooseOptions(app, ["Hard"]);
  await captureScreen("games-lobby-seat");
  await app.getButton("Close").click();

  await app.getButton("Start with 3 players").click();
  await setPosition(app, { minPlayedCount: 8, minHandSize: 5 });
  await page.getByRole("img", { name: /^([89]|1\d) tiles/ }).waitFor();
  await DOMINOES.getTurnControl(app).click();
  await captureScreen("games-dominoes");
  await dragTile(app, DOMINOES.getTurnControl(app), getEndTargets(app).first());
  await captureScreen("games-dominoes-drag");
  await page.mouse.up();

  await disconnectFriend();
  await expect(app.getText(/Jonas is away/)).toBeVisible();
  await captureScreen("games-player-away");
  await advanceRoomTime([app], 60);
  await setPosition(app, { minPlayedCount: 10 });
  await captureScreen("games-computer-playing");
  await app.goOffline();
  await captureScreen("games-table-offline");
});

test("four friends with long names", async ({ app, captureScreen }) => {
  await openGamesTab(app);
  await createRoom(app, TILE_RUMMY, []);
  const disconnectFriend = await seatFriend(app, LONG_NAMES[0]);
  await seatFriend(app, LONG_NAMES[1]);
  await seatFriend(app, LONG_NAMES[2]);
  await app.getButton("Leave room").scrollIntoViewIfNeeded();
  await captureScreen("games-lobby-long-names");

  await app.getButton("Start with 4 players").click();
  await setPosition(app, { minPlayedCount: 20, minHandSize: 6 });
  await getDrawButton(app).click();
  await disconnectFriend();
  await expect(app.getText(/is away/)).toBeVisible();
  await captureScreen("games-rummy-long-names");

  await setPosition(app, { phase: "lost" });
  await expect(app.getButton("Play again")).toBeVisible();
  await captureScreen("games-rummy-lost");
});

test("failed connections", async ({ app, page, captureScreen }) => {
  const sockets = [];
  await page.routeWebSocket(/\/socket$/, (socket) => sockets.push(socket));
  await page.route("**/v1/games", (route) => route.fulfill({ status: 503 }));
  await openGamesTab(app);
  await expect(app.getButton("Retry")).toBeVisible();
  await captureScreen("games-error");

  await app.getButton("Play solo: Dominoes").click();
  await expect(app.getText("Finding your seat…")).toBeVisible();
  await captureScreen("games-connecting");
  await sockets.at(-1).close();
  await expect(app.getText("We can’t reach the table")).toBeVisible();
  await captureScreen("games-unreachable");
});

test("All Fives with partners", async ({ app, page, captureScreen }) => {
  await openGamesTab(app);
  await startSoloGame(app, DOMINOES, ["All Fives", "Partners"]);
  await setPosition(app, { minPlayedCount: 23 });
  await captureScreen("games-dominoes-spinner");

  await setPosition(app, { phase: "lost" });
  await expect(app.getButton("Play again")).toBeVisible();
  await captureScreen("games-dominoes-lost");
  await app.getButton("Back to Games").click();
  await page.getByLabel("Played: 1").scrollIntoViewIfNeeded();
  await captureScreen("games-record");
});

test("long Draw round", async ({ app, captureScreen }) => {
  await openGamesTab(app);
  await app.getButton("Play solo: Dominoes").click();
  await setPosition(app, { minHandSize: 12 });
  await captureScreen("games-dominoes-full-hand");
  await setPosition(app, { minPlayedCount: 24 });
  await captureScreen("games-dominoes-long-line");

  await setPosition(app, { phase: "round_end" });
  await app.getButton("Show the draw order").click();
  await captureScreen("games-dominoes-round");
  await setPosition(app, { phase: "won" });
  await expect(app.getButton("Play again")).toBeVisible();
  await captureScreen("games-dominoes-won");
});

test("Quick Tile Rummy", async ({ app, page, captureScreen }) => {
  await openGamesTab(app);
  await startSoloGame(app, TILE_RUMMY, ["Easy"]);
  await getDrawButton(app).waitFor();
  await captureScreen("games-rummy-opening");

  await setPosition(app, { minPlayedCount: 30, minHandSize: 8 });
  await page.getByLabel(/set 5/).first().waitFor();
  await app.getButton("Hint").click();
  await app.getButton("Show the move").waitFor();
  await captureScreen("games-rummy-selection");
  await app.getButton("New set").click();
  await selectTableTile(app, { setNumber: 1, tileIndex: 2 });
  await captureScreen("games-rummy-invalid-set");
  await app.getButton("Show the move").click();
  await expect(app.getButton("Done")).toBeEnabled();
  await captureScreen("games-rummy-draft");

  await setPosition(app, { phase: "won" });
  await expect(app.getButton("Play again")).toBeVisible();
  await captureScreen("games-rummy-won");
});

test("crowded Classic Tile Rummy", async ({ app, captureScreen }) => {
  await openGamesTab(app);
  await startSoloGame(app, TILE_RUMMY, ["Classic"]);
  await setPosition(app, { minPlayedCount: 50, minHandSize: 18 });
  await getOwnTiles(app).nth(17).waitFor();
  await captureScreen("games-rummy-crowded");

  await selectTableTile(app, { setNumber: 5, tileIndex: 1 });
  await captureScreen("games-rummy-open-set");
});
