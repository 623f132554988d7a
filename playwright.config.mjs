import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const PHONE = { width: 390, height: 844 };
const PHONE_INSETS = { top: 47, bottom: 34 };
const SCREENSHOT_DEVICES = {
  phone: { viewport: PHONE, safeAreaInsets: PHONE_INSETS },
  dark: { viewport: PHONE, safeAreaInsets: PHONE_INSETS, colorScheme: "dark" },
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } },
  "large-text": {
    viewport: PHONE,
    safeAreaInsets: PHONE_INSETS,
    defaultControls: { textSize: "200%" },
  },
  landscape: {
    viewport: { width: PHONE.height, height: PHONE.width },
    safeAreaInsets: { left: 47, right: 47, bottom: 21 },
  },
  // Half of the tablet's width, beside another app.
  "split-view": {
    viewport: { width: 592, height: 834 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
  "tablet-portrait": {
    viewport: { width: 744, height: 1133 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
  tablet: {
    viewport: { width: 1194, height: 834 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
};

// The headless shell is the fastest.
const CHROMIUM_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];
// This list replaces Playwright's own.
const DISABLED_CHROMIUM_FEATURES = [
  // These contact Google's servers.
  "AimEnabled",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  // These load two hidden pages for every test, which takes about 2 s of CPU time.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
];

const findFreePort = async () => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  server.close();
  return port;
};

const findChromium = () => {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      CHROMIUM_NAMES.map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH.",
    );
  }
  return executablePath;
};

// Worker processes load this file again, and inherit the ports through the environment.
process.env.E2E_API_PORT ??= await findFreePort();
process.env.E2E_PREVIEW_PORT ??= await findFreePort();
const { E2E_API_PORT: apiPort, E2E_PREVIEW_PORT: previewPort } = process.env;
const vite = "npx vite --config dev/vite.config.mjs";

export default defineConfig({
  outputDir: "build/e2e",
  // Tests set the server's clock and its fakes' modes, which all requests share.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: PHONE,
    locale: "en-GB",
    timezoneId: "Europe/Lisbon",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        "--disable-gpu",
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
      ],
    },
  },
  projects: [
    {
      name: "e2e",
      testDir: "e2e",
      testIgnore: "screenshots/**",
      // Drawing animations without a GPU is slow. stars.spec.js and the screenshots keep them.
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
    ...Object.entries(SCREENSHOT_DEVICES).map(([deviceName, options]) => ({
      name: `screenshots-${deviceName}`,
      testDir: "e2e/screenshots",
      metadata: { deviceName },
      use: options,
    })),
  ],
  webServer: [
    {
      cwd: "server",
      command: `mkdir -p ../build && exec .venv/bin/python -m dev serve-e2e ${apiPort} 2> ../build/e2e-server.log`,
      url: `http://127.0.0.1:${apiPort}/v1/readiness`,
      timeout: 300_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
    },
    {
      command: `${vite} build --logLevel error && ${vite} preview --logLevel silent --port ${previewPort}`,
      env: { API_PORT: apiPort },
      url: `http://127.0.0.1:${previewPort}`,
      timeout: 300_000,
    },
  ],
});
