import { expect, test } from "../support/fixtures";
import { createLisbonPlan, FRIDAY_MORNING } from "../support/plans";
import { createLoginWithVisits, GROWTH_DURATION_MS } from "../support/stars";

const WIDGET_LINK = "Put Pip on your Home Screen";

test("the widget with a next stop, on iOS", async ({
  app,
  server,
  captureScreen,
}) => {
  await server.setTime(new Date(FRIDAY_MORNING));
  await app.launchSignedIn({
    login: { email: "platinum@example.com" },
    link: "roamlark://stars",
  });
  await createLisbonPlan(app);
  await app.getButton(WIDGET_LINK).scrollIntoViewIfNeeded();
  await captureScreen("widget-link");

  await app.getButton(WIDGET_LINK).click();
  await expect(
    app.page.getByRole("img", { name: /Widget preview.*\d:\d\d/ }),
  ).toBeVisible();
  await captureScreen("widget-ios");
});

test("the widget after hatching, on Android", async ({
  app,
  server,
  captureScreen,
}) => {
  await app.launchSignedIn({
    login: await createLoginWithVisits(server, 10),
    controls: { homeScreen: "android" },
  });
  await expect(app.getText("Pip has hatched!")).toBeVisible();
  await app.page.waitForTimeout(GROWTH_DURATION_MS);
  await captureScreen("widget-celebration");

  await app.getButton(WIDGET_LINK).click();
  await expect(app.getButton("Add to Home Screen")).toBeVisible();
  await captureScreen("widget-android");
});
