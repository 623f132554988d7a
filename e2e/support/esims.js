import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";

export const APPROVED_CARD = "4242424242424242";
export const DECLINED_CARD = "4000000000000002";
export const CHALLENGED_CARD = "4000000000003220";

export const launchStore = (app, controls) =>
  app.launchSignedIn({ link: "roamlark://esims", controls });

export const openCheckout = async (app) => {
  await app.page.getByRole("searchbox").fill("Lisbon");
  await app.page
    .getByRole("button", { name: /Portugal.*Covers Lisbon/ })
    .click();
  await app.getButton("Buy 3 GB for €9.00").click();
};

export const openCardPage = async (app) => {
  await app.page.getByRole("radio", { name: /Credit or debit/ }).click();
  await app.getButton("Pay €9.00").click();
  const cardPage = app.page.frameLocator('iframe[title="Pay by card"]');
  await expect(cardPage.getByLabel("Card number")).toBeVisible();
  await expect(app.page.getByRole("dialog").getByLabel("Loading")).toBeHidden();
  return cardPage;
};

export const submitCard = async (cardPage, cardNumber) => {
  await cardPage.getByLabel("Card number").fill(cardNumber);
  await cardPage.getByLabel("Expiry date").fill("1299");
  await cardPage.getByLabel("Security code").fill("123");
  await cardPage.getByRole("button", { name: "Pay €9.00" }).click();
};

export const payByCard = async (app, cardNumber = APPROVED_CARD) =>
  submitCard(await openCardPage(app), cardNumber);

export const getBankPage = (app) =>
  app.page.frameLocator('iframe[title="Bank check"]');

/** Buys `packageId` through the API. */
export const createOrder = async (app, packageId) => {
  const { offer } = await app.callApi(
    "GET",
    `/esim-packages/${packageId}/checkout`,
  );
  return app.callApi("POST", "/esim-orders", {
    id: randomUUID(),
    packageId,
    priceMinor: offer.price.amountMinor,
    currency: offer.price.currency,
    paymentToken: `approve_${randomUUID()}`,
  });
};

/** Sets the usage that the provisioner reports, and has the server read it. */
export const reportUsage = async (app, usageMode) => {
  await app.server.setControl("esimUsage", usageMode);
  await app.callApi("POST", "/esim-orders/usage-refresh");
};
