import { launchChat, sendChatMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";

test("a ride in each state", async ({ app, page, server, captureScreen }) => {
  const captureWhenShown = async (text, name) => {
    await expect(app.getText(text).first()).toBeVisible();
    await captureScreen(name);
  };
  await server.setTime("2027-05-14T08:41:00Z");
  await server.setControl("ride", "none");
  await launchChat(app);
  await sendChatMessage(app, "Car to the airport on Sunday at 4 pm");
  await captureScreen("ride-draft");

  await app.getButton("Call a driver").click();
  await captureWhenShown("Confirm the time and the fare", "ride-drivers");
  await app.getButton("Close").click();

  await app.getButton("Book").click();
  await captureWhenShown("Waiting for Tejo Cars", "ride-requested");
  await server.setControl("ride", "decline");
  await captureWhenShown("can’t take this ride", "ride-declined");

  await app.getButton("Change and book again").click();
  await captureScreen("ride-change");
  await page.getByRole("button", { name: /^Pickup:/ }).click();
  await page.getByRole("searchbox").fill("Hotel");
  await captureWhenShown("Hotel Miradouro", "ride-location");
  await page.getByRole("button", { name: /Hotel Miradouro/ }).click();
  await app.getButton("Update ride").click();

  await server.setControl("ride", "confirm");
  await app.getButton("Book").click();
  await captureWhenShown("Confirmed by Tejo Cars", "ride-confirmed");
  await app.getButton("Cancel ride").click();
  await captureScreen("ride-cancel");
  await app.getButton("Mark as cancelled").click();
  await captureWhenShown("Change and book again", "ride-cancelled");

  await sendChatMessage(app, "A taxi to 12 Rua das Gaivotas at 11 am");
  await server.setTime("2027-05-14T12:00:00Z");
  await app.launch({ link: "roamlark://chat" });
  await captureWhenShown("This pickup time has passed", "ride-past");
});

test("a ride without drivers or a connection", async ({
  app,
  page,
  server,
  captureScreen,
}) => {
  await server.setTime("2027-05-14T08:41:00Z");
  await launchChat(app);
  await sendChatMessage(app, "Taxi for 7 to the airport at 11 pm");

  await page.route("**/drivers", (route) =>
    route.fulfill({ status: 503, json: { code: "unavailable" } }),
  );
  await app.getButton("Call a driver").click();
  await expect(app.getButton("Try again")).toBeVisible();
  await captureScreen("ride-drivers-error");

  await page.route("**/drivers", (route) => route.fulfill({ json: [] }));
  await app.getButton("Try again").click();
  await captureScreen("ride-drivers-empty");
  await app.getButton("Close").click();

  await app.goOffline();
  await captureScreen("ride-offline");
});
