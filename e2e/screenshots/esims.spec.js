import { launchChat, sendChatMessage } from "../support/chat";
import {
  CHALLENGED_CARD,
  createOrder,
  DECLINED_CARD,
  getBankPage,
  launchStore,
  openCardPage,
  openCheckout,
  payByCard,
  reportUsage,
  submitCard,
} from "../support/esims";
import { expect, test } from "../support/fixtures";

test("eSIM store", async ({ app, page, captureScreen }) => {
  await app.launchSignedIn({
    link: "roamlark://esims",
    login: { email: "platinum@example.com" },
  });
  await expect(app.getText("For your plans")).toBeVisible();
  await captureScreen("esims-store");

  await page.getByRole("radio", { name: "My eSIMs" }).click();
  await captureScreen("esims-empty");

  await page.getByRole("radio", { name: "Store" }).click();
  await page.getByRole("searchbox").fill("Holland");
  const europeRow = page.getByRole("button", { name: /Europe.*Covers/ });
  await expect(europeRow).toBeVisible();
  await captureScreen("esims-search");

  await europeRow.click();
  await expect(app.getText("Europe eSIM")).toBeVisible();
  await captureScreen("esims-packages");
  await page.getByRole("button", { name: /countries covered/ }).click();
  await captureScreen("esims-coverage");
});

test("eSIM store loading, failed and offline", async ({
  app,
  page,
  captureScreen,
}) => {
  await page.route("**/v1/esim-store", () => {});
  await launchStore(app);
  const searchField = page.getByRole("searchbox");
  await searchField.waitFor();
  await captureScreen("esims-loading");

  await searchField.fill("Middle-earth");
  await expect(app.getText("No eSIM for")).toBeVisible();
  await captureScreen("esims-no-results");

  await page.route("**/v1/esim-destinations?*", (route) =>
    route.fulfill({ status: 500 }),
  );
  await searchField.fill("Japan");
  await expect(app.getText("The store didn’t load")).toBeVisible();
  await captureScreen("esims-error");

  await app.goOffline();
  await searchField.fill("Peru");
  await expect(app.getText("Reconnect to buy data")).toBeVisible();
  await captureScreen("esims-offline");
});

test("eSIM checkout and installation", async ({ app, page, captureScreen }) => {
  await launchStore(app);
  await openCheckout(app);
  await expect(app.getButton("Pay €9.00")).toBeVisible();
  await captureScreen("esims-checkout");

  const cardPage = await openCardPage(app);
  await captureScreen("esims-card-page");
  await submitCard(cardPage, DECLINED_CARD);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("esims-declined");

  await payByCard(app, CHALLENGED_CARD);
  const approveButton = getBankPage(app).getByRole("button", {
    name: "Approve",
  });
  await expect(approveButton).toBeVisible();
  await captureScreen("esims-bank-check");
  await approveButton.click();

  await expect(app.getButton("Install on this device")).toBeVisible();
  await captureScreen("esims-install");
  await app.getText("Order details").scrollIntoViewIfNeeded();
  await captureScreen("esims-install-steps");
});

test("My eSIMs", async ({ app, page, server, captureScreen }) => {
  await app.launchSignedIn();
  await expect(app.getText("No plans yet")).toBeVisible();
  await captureScreen("esims-today-entry");

  await createOrder(app, "pt-3gb-7d");
  await reportUsage(app, "in use");
  await server.setControl("esimUsage", "unused");
  await createOrder(app, "gr-3gb-7d");
  await server.setControl("esim", "error");
  await server.setControl("refund", "instant");
  await createOrder(app, "ch-1gb-7d");
  const dataBar = page.getByRole("button", { name: /2\.1 GB left/ });
  await dataBar.scrollIntoViewIfNeeded();
  await captureScreen("esims-today-data");

  await dataBar.click();
  await expect(app.getText(/^Refunded$/)).toBeVisible();
  await captureScreen("esims-mine");
  await page.getByRole("button", { name: /Switzerland/ }).click();
  await captureScreen("esims-refunded");
});

test("a pending order, low data and long names", async ({
  app,
  page,
  server,
  captureScreen,
}) => {
  await launchStore(app);
  await createOrder(app, "vc-10gb-30d");
  await reportUsage(app, "low");
  await server.setControl("payment", "outage");
  await createOrder(app, "cf-3gb-7d");
  await page.getByRole("radio", { name: "My eSIMs" }).click();
  await expect(app.getText(/^Pending$/)).toBeVisible();
  await captureScreen("esims-low");

  await page.getByRole("button", { name: /Central African/ }).click();
  await captureScreen("esims-pending");
});

test("eSIM card in Chat", async ({ app, captureScreen }) => {
  await launchChat(app);
  await sendChatMessage(app, "I need data in Greece for a week");
  await expect(app.getButton("Buy 3 GB for €9.00")).toBeVisible();
  await captureScreen("esims-chat");
});
