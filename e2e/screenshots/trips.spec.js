import { launchChat, sendChatMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";

const scrollToTop = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: "start" }));

test.beforeEach(async ({ app, server }) => {
  await server.setTime("2027-05-13T09:00:00Z");
  await launchChat(app);
});

test("a trip draft", async ({ app, page, captureScreen }) => {
  await sendChatMessage(app, "Three slow days in Lisbon from tomorrow");
  await captureScreen("trip-draft");

  const firstDay = page.getByRole("button", { name: /Day 1 · / });
  await firstDay.click();
  await scrollToTop(firstDay);
  await captureScreen("trip-day-expanded");

  await sendChatMessage(app, "swap dinner on day 2");
  await captureScreen("trip-revised");

  await scrollToTop(page.getByRole("button", { name: /Earlier version/ }));
  await captureScreen("trip-superseded");

  await app.goOffline();
  await app.getText(/back online\.$/).scrollIntoViewIfNeeded();
  await captureScreen("trip-offline");
  await app.goOnline();

  await page.route("**/save", (route) => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await app.getButton("Save to Plans").click();
  await page.getByRole("alert").last().scrollIntoViewIfNeeded();
  await captureScreen("trip-save-failed");

  await page.route("**/save", async (route) => {
    await captureScreen("trip-saving");
    await route.continue();
  });
  await app.getButton("Save to Plans").click();
  await expect(app.getButton("Open Plan")).toBeVisible();
  await captureScreen("trip-saved");

  await sendChatMessage(app, "it's raining, change tomorrow");
  await app.getButton("Apply").scrollIntoViewIfNeeded();
  await captureScreen("trip-proposal");

  await app.getButton("Apply").click();
  await expect(app.getButton("Apply")).toBeHidden();
  await captureScreen("trip-applied");
});

test("a trip through three cities", async ({ app, page, captureScreen }) => {
  await sendChatMessage(
    app,
    "2 days in New York then 3 days in Paris then 2 days in Rome, wheelchair friendly",
  );
  await captureScreen("trip-long");

  await page.getByRole("button", { name: /Day 2 · / }).click();
  await page.getByRole("button", { name: /Day 3 · / }).click();
  await scrollToTop(app.getText("Fly overnight to Paris"));
  await captureScreen("trip-overnight-flight");

  await app.getText("Show all 7 days").click();
  const transferDay = page.getByRole("button", { name: /Day 6 · / });
  await transferDay.click();
  await scrollToTop(transferDay);
  await captureScreen("trip-transfer");

  await sendChatMessage(app, "swap days 4 and 5");
  await app.getText("Was day 4").scrollIntoViewIfNeeded();
  await captureScreen("trip-days-swapped");
});
