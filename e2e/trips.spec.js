import { launchChat, sendChatMessage, waitForTurn } from "./support/chat";
import { expect, test } from "./support/fixtures";

test("a trip goes from request through revision to a saved Plan", async ({
  app,
  page,
  server,
}) => {
  await server.setTime("2027-05-13T09:00:00Z");
  await launchChat(app);

  await test.step("request", async () => {
    await sendChatMessage(app, "Plan 2 days in Lisbon from tomorrow");
    await expect(app.getText("Two days in Lisbon")).toBeVisible();
  });

  await test.step("revise", async () => {
    await waitForTurn(app, () => app.getButton("Add a day").click());
    await expect(app.getText("New day")).toBeVisible();
    await page.getByRole("button", { name: /Day 3 · Sun/ }).click();
    await expect(app.getText(/^Dinner · /)).toBeVisible();
  });

  await test.step("save", async () => {
    await app.getButton("Save to Plans").click();
    await app.getButton("Open Plan").click();
    await expect(app.getText("Three days in Lisbon").first()).toBeVisible();
    await app.getButton("Back").click();
  });

  await test.step("change the saved Plan", async () => {
    await sendChatMessage(app, "it's raining, change tomorrow");
    await expect(page.getByLabel(/^Removed: /).first()).toBeVisible();
    await app.getButton("Apply").click();
    await expect(app.getText("Change applied").first()).toBeVisible();
  });
});
