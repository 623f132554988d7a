import { expect, test } from "../support/fixtures";
import { ARCH_LINK, getPins, LOCATION_GRANTED } from "../support/map";

const SAMPLE_LINK_PREFIX = "roamlark://places/sample-";
const LONG_NAMES = {
  name: "Cathedral of the Intercession of the Most Holy Theotokos on the Moat",
  localName: "Собор Покрова Пресвятой Богородицы, что на Рву",
};

test.beforeEach(({ server }) => server.setTime("2027-05-14T17:22:00+01:00"));

test("Map", async ({ app, page, captureScreen }) => {
  await app.launchSignedIn({ controls: LOCATION_GRANTED });
  await app.openTab("Map");
  await expect(getPins(page).first()).toBeVisible();
  await captureScreen("map");
  await app.getButton(/^Sample map/).click();
  await captureScreen("map-sources");
  await app.getButton("Close").click();

  await page.getByRole("searchbox").click();
  await captureScreen("map-search-cities");
  await page.getByRole("searchbox").fill("arco");
  await expect(app.getText("Taberna do Arco Torto")).toBeVisible();
  await captureScreen("map-search");
  await app.getButton("Show map").click();
  await captureScreen("map-search-pins");
  await page.getByRole("searchbox").click();
  await app.getText("Taberna do Arco Torto").click();
  await expect(app.getButton("Close")).toBeVisible();
  await captureScreen("map-selection");

  await app.getButton("Close").click();
  await app.getButton("Close search").click();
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
  await expect(app.getText("Lisbon")).toBeVisible();
  await captureScreen("map-location-off");

  await app.getText("Lisbon").click();
  await expect(getPins(page).first()).toBeVisible();
  await captureScreen("map-tiles-failed");

  await page.getByRole("searchbox").fill("qqqq");
  await expect(app.getText("“qqqq”")).toBeVisible();
  await captureScreen("map-search-empty");
  await page.route("**/v1/places?*", (route) => route.fulfill({ status: 500 }));
  await page.getByRole("searchbox").fill("sushi");
  await expect(app.getButton("Try again")).toBeVisible();
  await captureScreen("map-search-error");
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

test("Place Detail with photos, and while it loads", async ({
  app,
  page,
  captureScreen,
}) => {
  await page.route("**/v1/places/sample-*", async (route) => {
    const place = await (await route.fetch()).json();
    const { publicUrl } = await app.callApi("GET", "/config");
    const photos = ["dusk/sanctuary", "day/park"].map((name) => ({
      url: `${publicUrl}/page-assets/${name}.svg`,
      blurhash: "LEHV6nWB2yk8pyo0adR*.7kCMdnj",
      credit: "Ana Lima, CC BY-SA 4.0, via Wikimedia Commons",
    }));
    await route.fulfill({
      json: { ...place, ...LONG_NAMES, photo: photos[0], photos },
    });
  });
  await app.launchSignedIn({ link: ARCH_LINK });
  await expect(app.getText("1 of 2")).toBeVisible();
  await captureScreen("place-photos");

  await page.route("**/v1/places/slow*", () => {});
  await app.openLink("roamlark://places/slow");
  await captureScreen("place-loading");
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
