import { expect, test } from "./support/fixtures";
import {
  ARCH_LINK,
  getMapFrame,
  getPins,
  LOCATION_GRANTED,
} from "./support/map";

const countOverlappingPairs = (elements) => {
  const boxes = elements.map((element) => element.getBoundingClientRect());
  return boxes.flatMap((first, index) =>
    boxes
      .slice(index + 1)
      .filter(
        (second) =>
          first.left < second.right &&
          second.left < first.right &&
          first.top < second.bottom &&
          second.top < first.bottom,
      ),
  ).length;
};

test("only the Map tab asks for location, and a denial shows city search", async ({
  app,
  page,
}) => {
  const prompt = page.getByRole("alertdialog", { name: "use your location" });
  await app.launchSignedIn();
  await app.openTab("Chat");
  await expect(page.getByRole("heading", { name: "Chat" })).toBeVisible();
  await expect(prompt).toBeHidden();

  await app.openTab("Map");
  await prompt.getByRole("button", { name: "Don’t Allow" }).click();
  await page
    .getByRole("searchbox", { name: "Search for a city" })
    .fill("Lisboa");
  await page.getByRole("button", { name: "Lisbon Portugal" }).click();

  await expect(getPins(page).first()).toBeVisible();
});

test("pins are legible and open Place Detail while tiles fail", async ({
  app,
  page,
}) => {
  await page.route("**/dev/tiles/**", (route) => route.abort());
  await app.launchSignedIn({ controls: LOCATION_GRANTED });
  await app.openTab("Map");
  const pin = getMapFrame(page).getByLabel("Praça do Comércio, Free");
  await expect(pin).toBeVisible();
  await expect(app.getText("The streets didn’t load")).toBeVisible();
  expect(await getPins(page).evaluateAll(countOverlappingPairs)).toBe(0);

  await pin.click();

  await expect(
    page.getByRole("heading", { name: "Praça do Comércio" }),
  ).toBeVisible();
});

test("Open in Map selects the place and shows its card", async ({
  app,
  page,
}) => {
  await app.launchSignedIn({ controls: LOCATION_GRANTED, link: ARCH_LINK });

  await app.getButton("Open in Map").click();

  await expect(getMapFrame(page).locator(".selected")).toHaveText("€4.50");
  await expect(app.getButton("Details")).toBeVisible();
});

test("catalogue text in a pin is not parsed as markup", async ({
  app,
  page,
}) => {
  const pin = {
    id: "1",
    name: '"><b>Bar</b></script>',
    category: "bar",
    lat: 38.71,
    lng: -9.137,
    priceText: "<i>€",
  };
  await page.route("**/v1/places/pins?*", (route) =>
    route.fulfill({ json: [pin] }),
  );

  await app.launchSignedIn({ controls: LOCATION_GRANTED });
  await app.openTab("Map");

  await expect(getMapFrame(page).getByLabel(pin.name)).toHaveText(
    pin.priceText,
  );
});
