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
});

test("a trip through two cities", async ({ app, page, captureScreen }) => {
  await sendChatMessage(app, "2 days in Paris then 5 days in Rome");
  await captureScreen("trip-long");

  const transferDay = page.getByRole("button", { name: /Day 3 · Rome/ });
  await transferDay.click();
  await scrollToTop(transferDay);
  await captureScreen("trip-transfer");
});
