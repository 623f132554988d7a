import { expect } from "./fixtures";

const POLL_OPTIONS = { intervals: [20, 50] };
const ROUND_PAUSE_SECONDS = 8;
// Below the 15 s of silence after which a room pauses, with time left for the test's own steps.
const CLOCK_STEP_SECONDS = 9;

const getEnabledButton = (app, name) =>
  app.page.getByRole("button", { name, disabled: false });

export const getOwnTiles = (app, options) =>
  app.page
    .getByRole("group", { name: "Your tiles" })
    .getByRole("checkbox", options);

export const getEndTargets = (app) => getEnabledButton(app, /^Play on/);

export const getDrawButton = (app) =>
  getEnabledButton(app, /^(Draw a tile|Draw|Pass)$/);

/** Puts the hinted Tile Rummy move on the table, and returns whether there is one. */
const applyHint = async (app) => {
  await app.getButton("Hint").click();
  await app.getButton("Show the move").waitFor();
  const hasPlay = (await getOwnTiles(app, { checked: true }).count()) > 0;
  if (hasPlay) {
    await app.getButton("Show the move").click();
  }
  return hasPlay;
};

export const DOMINOES = {
  name: "Dominoes",
  getTurnControl: (app) => getOwnTiles(app, { disabled: false }).first(),
  playTurn: async (app) => {
    if ((await getEndTargets(app).count()) === 0) {
      await DOMINOES.getTurnControl(app).click();
    }
    await getEndTargets(app).last().click();
  },
};

export const TILE_RUMMY = {
  name: "Tile Rummy",
  getTurnControl: getDrawButton,
  playTurn: async (app) => {
    const hasPlay = await applyHint(app);
    await (hasPlay ? app.getButton("Done") : getDrawButton(app)).click();
  },
};

export const openGamesTab = (app, displayName = "Maya") =>
  app.launchSignedIn({ login: { displayName }, link: "roamlark://games" });

export const chooseOptions = async (app, names) => {
  for (const name of names) {
    const choice = app.page.getByRole("radio", { name, exact: true });
    await choice.or(app.page.getByRole("switch", { name })).click();
  }
};

export const startSoloGame = async (app, game, optionNames) => {
  await app.getButton(`Solo options: ${game.name}`).click();
  await chooseOptions(app, optionNames);
  await app.getButton("Play solo").click();
};

/** Creates a room with `optionNames` chosen, and returns its shared link. */
export const createRoom = async (app, game, optionNames) => {
  await app.getButton(`Create room: ${game.name}`).click();
  await app.page.getByRole("button", { name: /Hints off/ }).click();
  await chooseOptions(app, optionNames);
  await app.getButton("Done").click();
  await app.getButton("Share").click();
  return (await app.listEvents("shareLink")).at(-1).url;
};

export const getOpenRoom = async (app) =>
  (await app.callApi("GET", "/games")).rooms[0];

/** Moves the open room to a seeded position. See `PositionRequest` in server/dev. */
export const setPosition = async (app, data) => {
  await app.getButton("Leave the table").waitFor();
  const { id } = await getOpenRoom(app);
  await app.server.sendRequest("PUT", `/dev/games/rooms/${id}/position`, {
    data,
  });
};

/** Makes the app contact its room now. Returning to the foreground reconnects at once. */
const refreshPresence = async ({ page }) => {
  const connection = page.waitForEvent("websocket", (socket) =>
    socket.url().endsWith("/socket"),
  );
  const firstMessage = connection.then((socket) =>
    socket.waitForEvent("framereceived"),
  );
  await page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
  await firstMessage;
};

/** Advances the server's clock while `apps` stay present in their room. */
export const advanceRoomTime = async (apps, seconds) => {
  for (
    let remaining = seconds;
    remaining > 0;
    remaining -= CLOCK_STEP_SECONDS
  ) {
    await Promise.all(apps.map(refreshPresence));
    await apps[0].server.advanceTime(Math.min(remaining, CLOCK_STEP_SECONDS));
  }
  await Promise.all(apps.map(refreshPresence));
};

const skipRoundPause = async ({ page, server }) => {
  await server.advanceTime(ROUND_PAUSE_SECONDS);
  await expect(page.getByRole("heading", { name: "Round over" })).toBeHidden();
};

const waitForStep = async (steps) => {
  let step;
  const findVisibleStep = async () => {
    const visibilities = await Promise.all(
      steps.map(({ locator }) => locator.isVisible()),
    );
    step = steps[visibilities.indexOf(true)];
    return step !== undefined;
  };
  await expect.poll(findVisibleStep, POLL_OPTIONS).toBe(true);
  return step;
};

/** Plays every turn of `apps` through the interface, until the match ends. */
export const playMatch = async (apps, game) => {
  const [firstApp] = apps;
  const gameOver = {
    locator: firstApp.page.getByRole("heading", { name: "Game over" }),
  };
  const roundOver = {
    locator: firstApp.page.getByRole("heading", { name: "Round over" }),
  };
  const turns = apps.map((app) => ({ locator: game.getTurnControl(app), app }));

  for (;;) {
    const step = await waitForStep([gameOver, roundOver, ...turns]);
    if (step === gameOver) {
      return;
    }
    await (step === roundOver
      ? skipRoundPause(firstApp)
      : game.playTurn(step.app));
  }
};

/** Drags `tile` until it is over `target`, and leaves the pointer down. */
export const dragTile = async ({ page }, tile, target) => {
  const tileBox = await tile.boundingBox();
  await tile.hover();
  await page.mouse.down();
  await page.mouse.move(tileBox.x + tileBox.width / 2, tileBox.y - 20, {
    steps: 5,
  });
  const { x, y, width, height } = await target.boundingBox();
  // The tile is drawn 44 points above the pointer.
  await page.mouse.move(x + width / 2, y + height / 2 + 44, { steps: 3 });
};
