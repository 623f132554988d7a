import { expect, test } from "../support/fixtures";
import { signInByEmail } from "../support/signIn";
import {
  createLoginWithVisits,
  GROWTH_DURATION_MS,
  launchAtNearbyPlace,
  NEARBY_PLACE,
  photographReceipt,
} from "../support/stars";

const setTimeOfDay = (server, utcHour) =>
  server.setTime(new Date(new Date().setUTCHours(utcHour)));

const scrollToCenter = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: "center" }));

test("Stars with history", async ({ app, server, captureScreen }) => {
  await setTimeOfDay(server, 12);
  await app.launchSignedIn({
    login: { email: "platinum@example.com" },
    link: "roamlark://stars",
  });
  await expect(app.getText("Pip the fledgling")).toBeVisible();
  await captureScreen("stars");

  await app.getButton("Say hello to Pip").click();
  await app.getButton("Rename your lark").click();
  await captureScreen("stars-rename");
  await app.getButton("Close").click();

  await scrollToCenter(app.getText("Passport"));
  await captureScreen("stars-passport");

  await app.getButton("See all history").click();
  await captureScreen("stars-history");
  await app.getButton("Back").click();

  await app.getButton("See all receipts").click();
  await captureScreen("stars-receipts");
});

test("Stars of a new account", async ({ app, server, captureScreen }) => {
  await setTimeOfDay(server, 12);
  await app.launchSignedIn({ link: "roamlark://stars" });
  await expect(app.getText("Pip the egg")).toBeVisible();
  await captureScreen("stars-empty");
});

test("Stars loading, failed, and offline with a long name", async ({
  app,
  page,
  captureScreen,
}) => {
  await page.route("**/v1/stars", () => {});
  await app.launchSignedIn({ link: "roamlark://stars" });
  await app.getButton("Back").waitFor();
  await captureScreen("stars-loading");

  await page.route("**/v1/stars", (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await app.getButton("Try again").waitFor();
  await captureScreen("stars-error");

  await page.unroute("**/v1/stars");
  await app.callApi("PATCH", "/companion", {
    name: "Жаворонок ひばり Featherstonehaugh",
  });
  await app.getButton("Rename your lark").waitFor();
  await app.goOffline();
  await captureScreen("stars-offline");
});

test("a stage earned while the app was closed, at night", async ({
  app,
  server,
  captureScreen,
}) => {
  await setTimeOfDay(server, 2);
  await app.launchSignedIn({ login: await createLoginWithVisits(server, 10) });
  await expect(app.getText("Pip has hatched!")).toBeVisible();
  await app.page.waitForTimeout(GROWTH_DURATION_MS);
  await captureScreen("stars-growth");

  await app.getButton("Keep exploring").click();
  await app.openLink("roamlark://stars");
  await captureScreen("stars-asleep");
});

test("Stars just earned", async ({ app, page, captureScreen }) => {
  await page.clock.install();
  await launchAtNearbyPlace(app);
  await app.getButton("Check in, You’re close enough").waitFor();
  // A paused clock keeps the award on screen for as long as the screenshot takes.
  await page.clock.pauseAt(Date.now() + 10_000);

  await app.getButton(/^Check in/).click();
  await expect(async () => {
    await page.clock.runFor(50);
    expect(await app.getText("+10 Stars").count()).toBe(1);
  }).toPass();
  await page.clock.runFor(600);
  await captureScreen("stars-award");
});

test("check-in and receipt", async ({ app, page, captureScreen }) => {
  await launchAtNearbyPlace(app);
  await scrollToCenter(app.getButton(/^Check in/));
  await captureScreen("stars-tiles");

  await app.getButton(/^Check in/).click();
  await app.getText("+10 Stars").waitFor();
  await app.getText("+10 Stars").waitFor({ state: "hidden" });
  await scrollToCenter(app.getText("How were the prices?"));
  await page.getByRole("radio", { name: "Moderate" }).click();
  await captureScreen("stars-price-prompt");

  await app.getButton(/^Upload receipt/).click();
  await captureScreen("stars-receipt-sources");
  await app.getButton("Take a photo").click();
  await captureScreen("stars-receipt-preview");
});

test("no location permission, and a blank receipt", async ({
  app,
  captureScreen,
}) => {
  await app.launchSignedIn({
    controls: { camera: "blank" },
    link: `roamlark://places/${NEARBY_PLACE.id}`,
  });
  await app.getButton(/^Check in/).click();
  await photographReceipt(app);
  await app.getButton("Send receipt").click();
  await scrollToCenter(app.getText("Blank photo"));
  await captureScreen("stars-refusals");
});

test("an unknown invite code", async ({ app, captureScreen }) => {
  await app.launch({ link: "roamlark://referrals/MAYA7Q00" });
  await signInByEmail(app);
  await scrollToCenter(app.getText("We don’t know that code"));
  await captureScreen("onboarding-unknown-code");
});
