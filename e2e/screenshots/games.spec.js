import { expect, test } from "../support/fixtures";
import {
  advanceRoomTime,
  chooseOptions,
  createRoom,
  DOMINOES,
  dragTile,
  getDrawButton,
  getEndTargets,
  getOwnTiles,
  openGamesTab,
  startSoloGame,
  TILE_RUMMY,
} from "../support/games";

test.slow();
// A new position changes every set, and they would otherwise still be appearing one by one.
test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Moves the open room to a seeded position. See `PositionRequest` in server/dev. */
const setPosition = async (app, data) => {
  await app.getButton("Leave the table").waitFor();
  const { rooms } = await app.callApi("GET", "/games");
  await app.server.sendRequest(
    "PUT",
    `/dev/games/rooms/${rooms[0].id}/position`,
    { data },
  );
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
  await expect(app.getText("Carry on playing")).toBeVisible();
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
    .toHaveLength(1);
  await app.goOnline();
  await expect(app.getText("This room has closed")).toBeVisible();
  await captureScreen("games-expired");
});

test("room with friends", async ({ app, otherApp, page, captureScreen }) => {
  await openGamesTab(app);
  const link = await createRoom(app, DOMINOES, ["Hints"]);
  await otherApp.launchSignedIn({ login: { displayName: "Jonas" }, link });
  await expect(
    otherApp.getButton("Waiting for the host to start"),
  ).toBeVisible();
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

  await otherApp.goOffline();
  await expect(app.getText(/Jonas is away/)).toBeVisible();
  await captureScreen("games-player-away");
  await advanceRoomTime([app], 60);
  await setPosition(app, { minPlayedCount: 10 });
  await captureScreen("games-computer-playing");
  await app.goOffline();
  await captureScreen("games-table-offline");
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
  const tableTiles = page.getByRole("checkbox", { name: /, set \d+/ });
  await tableTiles.nth(29).waitFor();
  await app.getButton("Hint").click();
  await app.getButton("Show the move").waitFor();
  await captureScreen("games-rummy-selection");
  await app.getButton("New set").click();
  await tableTiles.nth(2).click();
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

  // A tablet shows the whole table without zooming.
  const zoomButton = app.getButton("Show the whole table");
  if (await zoomButton.isVisible()) {
    await zoomButton.click();
    await captureScreen("games-rummy-zoomed-out");
  }
});
