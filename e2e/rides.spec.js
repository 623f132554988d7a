import { launchChat, sendChatMessage } from "./support/chat";
import { expect, test } from "./support/fixtures";

test("a ride is changed, requested, and confirmed by the provider's reply", async ({
  app,
  page,
  server,
}) => {
  await server.setTime("2027-05-14T12:00:00Z");
  await server.setControl("ride", "none");
  await launchChat(app);
  await sendChatMessage(app, "A car to the airport on Sunday at 4 pm");
  await expect(app.getText("Not booked yet").last()).toBeVisible();

  await app.getButton("Change").click();
  await page.getByLabel("Local time").fill("16:30");
  await app.getButton("Update ride").click();
  await app.getButton("Book").click();

  await expect(app.getText("Waiting for Tejo Cars")).toBeVisible();
  const [link] = await app.listEvents("openUrl");
  expect(new URL(link).searchParams.get("time")).toBe(
    "2027-05-16T16:30:00+01:00",
  );

  await server.setControl("ride", "confirm");
  await expect(app.getText("Confirmed by Tejo Cars")).toBeVisible();
});
