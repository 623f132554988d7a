import { expect, test } from "./support/fixtures";
import {
  advanceRoomTime,
  createRoom,
  DOMINOES,
  dragTile,
  getEndTargets,
  getOwnTiles,
  openGamesTab,
  playMatch,
  setPosition,
  TILE_RUMMY,
} from "./support/games";

const getResultHeading = (app) =>
  app.page.getByRole("heading", { name: / won!?$/ });

for (const game of [DOMINOES, TILE_RUMMY]) {
  test.describe(game.name, () => {
    // Playwright waits for each animated tile to stop before it taps.
    test.use({ contextOptions: { reducedMotion: "reduce" } });

    test("a solo game is saved, resumed and played to its end", async ({
      app,
      page,
    }) => {
      test.slow();
      await openGamesTab(app);
      await app.getButton(`Play solo: ${game.name}`).click();
      await app.getButton("Leave the table").click();
      await app.getButton("Save for later").click();
      await page.getByRole("button", { name: /Against the computer/ }).click();

      await playMatch([app], game);

      await expect(getResultHeading(app)).toBeVisible();
      await app.getButton("Back to Games").click();
      await expect(page.getByLabel("Played: 1")).toBeVisible();
    });

    test("two friends finish after one is replaced and returns", async ({
      app,
      otherApp,
    }) => {
      test.slow();
      await openGamesTab(app);
      const link = await createRoom(app, game, ["Hints"]);
      await otherApp.launchSignedIn({ login: { displayName: "Jonas" }, link });
      await expect(
        otherApp.getButton("Waiting for the host to start"),
      ).toBeVisible();
      await app.getButton("Start with 2 players").click();
      await expect(getOwnTiles(otherApp).first()).toBeVisible();

      await otherApp.goOffline();
      await expect(
        otherApp.getText(/^You’re offline. After a minute/),
      ).toBeVisible();
      await expect(app.getText(/Jonas is away/)).toBeVisible();
      await advanceRoomTime([app], 60);
      await expect(app.getText("Computer is playing for Jonas")).toBeVisible();
      await setPosition(app, { isNearEnd: true });
      await otherApp.goOnline();
      await expect(app.getText("Computer is playing for Jonas")).toBeHidden();

      await playMatch([app, otherApp], game);

      await expect(getResultHeading(app)).toBeVisible();
      await otherApp.getButton("Play again").click();
      await expect(
        app.page.getByRole("dialog").getByText("Jonas wants a rematch"),
      ).toBeVisible();
      await app.getButton("Play again").click();
      await expect(getOwnTiles(otherApp).first()).toBeVisible();
    });
  });
}

test("a domino is played by dragging it to an open end", async ({
  app,
  page,
}) => {
  await openGamesTab(app);
  await app.getButton("Play solo: Dominoes").click();
  const tile = DOMINOES.getTurnControl(app);
  const tileName = (await tile.getAttribute("aria-label")).replace(
    "Domino ",
    "",
  );

  await dragTile(app, tile, getEndTargets(app).first());
  await page.mouse.up();

  await expect(
    page.getByRole("img", { name: new RegExp(`Played: .*${tileName}`) }),
  ).toBeVisible();
});

test("a rack tile is dragged to a new set and back", async ({ app, page }) => {
  await openGamesTab(app);
  await app.getButton("Play solo: Tile Rummy").click();
  await TILE_RUMMY.getTurnControl(app).waitFor();
  const tileName = await getOwnTiles(app).first().getAttribute("aria-label");

  await dragTile(app, getOwnTiles(app).first(), app.getButton("New set"));
  await page.mouse.up();
  await expect(app.getText("Needs 3").first()).toBeVisible();
  await expect(getOwnTiles(app)).toHaveCount(9);

  const tableTile = page
    .getByRole("checkbox", { name: `${tileName}, set` })
    .last();
  await dragTile(app, tableTile, getOwnTiles(app).nth(2));
  await page.mouse.up();
  await expect(getOwnTiles(app)).toHaveCount(10);
});
