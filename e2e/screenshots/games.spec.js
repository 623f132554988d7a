import { expect, test } from "../support/fixtures";
import {
  advanceRoomTime,
  applyHint,
  chooseOptions,
  createRoom,
  DOMINOES,
  dragTile,
  getDrawButton,
  getEndTargets,
  getOwnTiles,
  openGamesTab,
  playMatch,
  startSoloGame,
  TILE_RUMMY,
} from "../support/games";

test.slow();

const getTableTiles = ({ page }) =>
  page.getByRole("checkbox", { name: /, set \d+/ });

const countPlayedDominoes = async ({ page }) => {
  const line = page.getByRole("img", { name: /table/ });
  return parseInt(await line.getAttribute("aria-label"), 10) || 0;
};

/** Plays solo matches until `isReached` holds at the start of a turn. */
const playUntil = async (app, game, isReached) => {
  while (!(await playMatch([app], game, isReached))) {
    await app.getButton("Play again").click();
    await expect(app.getButton("Show result")).toBeHidden();
  }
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
  await app.getButton("Share").scrollIntoViewIfNeeded();
  await captureScreen("games-lobby");
  await app.getButton("Change seat: Computer").click();
  await chooseOptions(app, ["Hard"]);
  await captureScreen("games-lobby-seat");
  await app.getButton("Close").click();

  await app.getButton("Start with 3 players").click();
  await playMatch(
    [app, otherApp],
    DOMINOES,
    async () => (await countPlayedDominoes(app)) >= 6,
  );
  await DOMINOES.getTurnControl(app).click();
  await captureScreen("games-dominoes");
  await dragTile(app, DOMINOES.getTurnControl(app), getEndTargets(app).first());
  await captureScreen("games-dominoes-drag");
  await page.mouse.up();

  await otherApp.goOffline();
  await expect(app.getText(/Jonas is away/)).toBeVisible();
  await captureScreen("games-player-away");
  await advanceRoomTime([app], 60);
  await captureScreen("games-computer-playing");
  await app.goOffline();
  await captureScreen("games-table-offline");
});

test("All Fives with partners", async ({ app, page, captureScreen }) => {
  await openGamesTab(app);
  await startSoloGame(app, DOMINOES, ["Easy", "All Fives", "Partners"]);
  await playUntil(
    app,
    DOMINOES,
    async () => (await countPlayedDominoes(app)) >= 20,
  );
  await captureScreen("games-dominoes-spinner");

  const resultSheet = page.getByRole("dialog");
  const turnControl = DOMINOES.getTurnControl(app);
  while (await turnControl.isVisible()) {
    await DOMINOES.playTurn(app);
    await turnControl.or(resultSheet).waitFor();
  }
  await captureScreen("games-dominoes-round");

  await playMatch([app], DOMINOES);
  await expect(app.getButton("Play again")).toBeVisible();
  await captureScreen("games-dominoes-result");
  await app.getButton("Back to Games").click();
  await page.getByLabel("Played: 1").scrollIntoViewIfNeeded();
  await captureScreen("games-record");
});

test("long Draw round", async ({ app, captureScreen }) => {
  await openGamesTab(app);
  await app.getButton("Play solo: Dominoes").click();
  await playUntil(
    app,
    DOMINOES,
    async () => (await getOwnTiles(app).count()) >= 9,
  );
  await captureScreen("games-dominoes-full-hand");
  await playUntil(
    app,
    DOMINOES,
    async () => (await countPlayedDominoes(app)) >= 17,
  );
  await captureScreen("games-dominoes-long-line");
});

test("Quick Tile Rummy", async ({ app, captureScreen }) => {
  await openGamesTab(app);
  await startSoloGame(app, TILE_RUMMY, ["Easy"]);
  await getDrawButton(app).waitFor();
  await captureScreen("games-rummy-opening");

  await playUntil(
    app,
    TILE_RUMMY,
    async () => (await getTableTiles(app).count()) >= 20 && applyHint(app),
  );
  await captureScreen("games-rummy-draft");
  await app.getButton("Undo").click();
  await getOwnTiles(app).first().click();
  await captureScreen("games-rummy-selection");
  await app.getButton("New set").click();
  await getTableTiles(app).nth(2).click();
  await captureScreen("games-rummy-invalid-set");
  await app.getButton("Show the move").click();
  await app.getButton("Done").click();

  await playMatch([app], TILE_RUMMY);
  await expect(app.getButton("Play again")).toBeVisible();
  await captureScreen("games-rummy-result");
  await app.getButton("Show the draw order").click();
  await app.getText(/Shuffled once/).scrollIntoViewIfNeeded();
  await captureScreen("games-rummy-draw-order");
});

test("crowded Classic Tile Rummy", async ({ app, captureScreen }) => {
  await openGamesTab(app);
  await startSoloGame(app, TILE_RUMMY, ["3", "Classic"]);
  const drawEveryTurn = {
    ...TILE_RUMMY,
    playTurn: () => getDrawButton(app).click(),
  };
  await playUntil(
    app,
    drawEveryTurn,
    async () => (await getTableTiles(app).count()) >= 54,
  );
  await captureScreen("games-rummy-crowded");

  const zoomButton = app.getButton("Show the whole table");
  if (await zoomButton.isVisible()) {
    await zoomButton.click();
    await captureScreen("games-rummy-zoomed-out");
  }
});
