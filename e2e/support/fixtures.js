import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";
import { DevServer } from "./DevServer";
import { findLayoutProblems } from "./findLayoutProblems";
import { trackTileRequests } from "./map";

const ANIMATION_DURATION_MS = 600;

export { expect };

export const test = baseTest.extend({
  safeAreaInsets: [null, { option: true }],
  defaultControls: [{}, { option: true }],

  server: async ({ request }, provide) => {
    const server = new DevServer(request);
    await server.reset();
    await provide(server);
  },

  /** The main device. An uncaught exception in the app fails the test. */
  app: async ({ page, server, safeAreaInsets, defaultControls }, provide) => {
    const exceptions = [];
    page.on("pageerror", (error) => exceptions.push(error.stack));
    if (safeAreaInsets) {
      const session = await page.context().newCDPSession(page);
      await session.send("Emulation.setSafeAreaInsetsOverride", {
        insets: safeAreaInsets,
      });
    }
    await provide(new AppDriver(page, server, defaultControls));
    expect(exceptions).toEqual([]);
  },

  /** A second device, with its own storage. */
  otherApp: async ({ browser, server }, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage(), server));
    await context.close();
  },

  /** Saves the screen as `screenshots/<device>/<name>.png`, and prints its layout problems. */
  captureScreen: async ({ page }, provide, { project }) => {
    const { deviceName } = project.metadata;
    const pendingTileRequests = trackTileRequests(page);
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (pendingTileRequests.size > 0) {
        await expect.poll(() => pendingTileRequests.size).toBe(0);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      }
      await page.screenshot({ path: `screenshots/${deviceName}/${name}.png` });
      for (const problem of await page.evaluate(findLayoutProblems)) {
        console.warn(`Layout problem in ${deviceName}/${name}: ${problem}`);
      }
    });
  },
});
