import {
  CHALLENGED_CARD,
  createOrder,
  DECLINED_CARD,
  getBankPage,
  launchStore,
  openCheckout,
  payByCard,
  reportUsage,
} from "./support/esims";
import { expect, test } from "./support/fixtures";
import { waitUntilStored } from "./support/plans";

const listStatuses = async (app) =>
  (await app.callApi("GET", "/esim-orders")).map((order) => order.status);

test("a package bought by card is paid, installed and listed", async ({
  app,
}) => {
  await launchStore(app);
  await openCheckout(app);

  await payByCard(app);
  await expect(app.getText(/^Paid$/)).toBeVisible();
  await app.getButton("Install on this device").click();
  await app.getButton("Continue").click();
  await app.getButton("I’ve installed it").click();
  await expect(app.getText("Your eSIM is installed")).toBeVisible();
  await app.getButton("My eSIMs").click();

  await expect(
    app.page.getByRole("button", {
      name: /Portugal.*3 GB · 7 days.*Installed/,
    }),
  ).toBeVisible();
});

test("a provisioning error shows failed, then refunded", async ({
  app,
  server,
}) => {
  await server.setControl("esim", "error");
  await launchStore(app);
  await openCheckout(app);
  await server.setControl("refund", "fail");

  await payByCard(app);
  await expect(app.getText(/^Failed$/)).toBeVisible();
  await server.setControl("refund", "instant");

  await expect(app.getText(/^Refunded$/)).toBeVisible();
  await expect(
    app.getText("€9.00 is on its way back to your card"),
  ).toBeVisible();
});

test("a declined card can be replaced by another", async ({ app, page }) => {
  await launchStore(app);
  await openCheckout(app);

  await payByCard(app, DECLINED_CARD);
  await expect(page.getByRole("alert")).toContainText("declined");
  await payByCard(app);

  await expect(app.getText("Your eSIM is ready")).toBeVisible();
});

test("a charge timeout stays pending across a restart, then completes", async ({
  app,
  page,
  server,
}) => {
  await server.setControl("payment", "outage");
  await launchStore(app);
  await openCheckout(app);
  await payByCard(app);
  await expect(app.getText("Confirming your payment")).toBeVisible();

  await page.reload();
  await page.getByRole("radio", { name: "My eSIMs" }).click();
  await expect(app.getText(/^Pending$/)).toBeVisible();
  await server.setControl("payment", "approve");

  await expect(app.getButton("Install")).toBeVisible();
  expect(await listStatuses(app)).toEqual(["paid"]);
});

test("a double tap on Pay creates one order", async ({ app, page }) => {
  await launchStore(app);
  await openCheckout(app);
  await expect(page.getByRole("radio", { name: /Apple Pay/ })).toBeChecked();

  await app.getButton("Pay €9.00").evaluate((button) => {
    button.click();
    button.click();
  });
  await app.getButton("Pay").click();

  await expect(app.getText("Your eSIM is ready")).toBeVisible();
  expect(await app.listEvents("completeWalletPayment")).toEqual([true]);
  expect(await listStatuses(app)).toEqual(["paid"]);
});

test("a payment completes after the bank's check", async ({ app }) => {
  await launchStore(app);
  await openCheckout(app);

  await payByCard(app, CHALLENGED_CARD);
  await getBankPage(app).getByRole("button", { name: "Approve" }).click();

  await expect(app.getText("Your eSIM is ready")).toBeVisible();
});

test("a device without eSIM gets only the QR and manual codes", async ({
  app,
  page,
}) => {
  await launchStore(app, { esimSupport: "unsupported" });
  await openCheckout(app);

  await payByCard(app);

  await expect(page.getByRole("img", { name: "eSIM QR code" })).toBeVisible();
  await expect(app.getButton("Copy Activation code")).toBeVisible();
  await expect(app.getButton("Install on this device")).toBeHidden();
});

test("Today's data bar leads to the codes after an offline restart", async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await createOrder(app, "pt-3gb-7d");
  await reportUsage(app, "in use");
  const [{ activation, expiresAt }] = await app.callApi("GET", "/esim-orders");
  await page.reload();
  await waitUntilStored(app, expiresAt);

  await app.goOffline();
  await page.reload();
  await page.getByRole("button", { name: /2\.1 GB left/ }).click();
  await page.getByRole("button", { name: /Portugal.*Active/ }).click();

  await expect(app.getText(activation.code)).toBeVisible();
});
