import { expect, test } from "../support/fixtures";
import { ARCH_LINK, getPins, LOCATION_GRANTED } from "../support/map";

const SAMPLE_LINK_PREFIX = "roamlark://places/sample-";

test.beforeEach(({ server }) => server.setTime("2027-05-14T17:22:00+01:00"));

test("Map", async ({ app, page, captureScreen }) => {
  await app.launchSignedIn({ controls: LOCATION_GRANTED });
  await app.openTab("Map");
  await expect(getPins(page).first()).toBeVisible();
  await captureScreen("map");

  await page.getByRole("searchbox").click();
  await captureScreen("map-search-cities");
  await page.getByRole("searchbox").fill("arco");
  await expect(app.getText("Taberna do Arco Torto")).toBeVisible();
  await captureScreen("map-search");
  await app.getText("Taberna do Arco Torto").click();
  await expect(app.getButton("Close")).toBeVisible();
  await captureScreen("map-selection");

  await app.getButton("Close").click();
  await page.getByRole("checkbox", { name: "Food" }).click();
  if (await app.getButton("List").isVisible()) {
    await app.getButton("List").click();
    await captureScreen("map-list");
    await app.getButton("Show map").click();
  }

  await page.getByRole("searchbox").fill("Lucerne");
  await app.getText("Switzerland").click();
  await expect(app.getButton("Clear filters").first()).toBeVisible();
  await app.getButton("Clear filters").first().click();
  await captureScreen("map-empty");

  await app.goOffline();
  await captureScreen("map-offline");
});

test("Map without location or tiles", async ({ app, page, captureScreen }) => {
  await page.route("**/dev/tiles/**", (route) => route.abort());
  await app.launchSignedIn({ controls: { locationPermission: "blocked" } });
  await app.openTab("Map");
  await expect(app.getText("Portugal")).toBeVisible();
  await captureScreen("map-location-off");

  await app.getText("Portugal").click();
  await expect(getPins(page).first()).toBeVisible();
  await captureScreen("map-tiles-failed");
});

test("Place Detail", async ({ app, page, captureScreen }) => {
  await app.launchSignedIn({ controls: LOCATION_GRANTED, link: ARCH_LINK });
  await expect(app.getText("min walk")).toBeVisible();
  await captureScreen("place-sight");

  await app.openLink(`${SAMPLE_LINK_PREFIX}lisbon-sushi-andorinha`);
  await app.getText("Closed on Monday").click();
  await page.getByText("Model-written sample data").scrollIntoViewIfNeeded();
  await captureScreen("place-week");

  await app.openLink(`${SAMPLE_LINK_PREFIX}tokyo-shokudo-fumi`);
  await expect(app.getText("Hours not listed")).toBeVisible();
  await captureScreen("place-not-listed");

  await app.openLink(`${SAMPLE_LINK_PREFIX}missing`);
  await expect(app.getButton("Open the Map")).toBeVisible();
  await captureScreen("place-not-found");
});

test("Map of places without prices", async ({ app, page, captureScreen }) => {
  await page.route(/\/v1\/.*pins/, async (route) => {
    const pins = await (await route.fetch()).json();
    await route.fulfill({
      json: pins.map((pin) => ({ ...pin, priceText: null })),
    });
  });
  await app.launchSignedIn({
    controls: LOCATION_GRANTED,
    link: "roamlark://map",
  });
  await expect(getPins(page).first()).toBeVisible();
  await captureScreen("map-named-pins");
});
