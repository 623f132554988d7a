import { grantAiConsent } from "../support/chat";
import { expect, test } from "../support/fixtures";

test("phone sign-in", async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.getButton("Continue with phone").click();
  await page.getByLabel("Mobile number").fill("0740");
  await app.getButton("Send code").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("sign-in-phone-invalid");

  await page.getByRole("button", { name: "Country" }).click();
  await captureScreen("sign-in-countries");
});

test("Profile and the paywall", async ({ app, page, captureScreen }) => {
  await app.launchSignedIn({
    link: "roamlark://profile",
    login: { email: "maya@example.com", displayName: "Maya Lindqvist" },
    controls: { billing: "fail" },
  });
  await expect(app.getText("messages left today")).toBeVisible();
  await captureScreen("profile");

  await app.getButton("Upgrade").click();
  await captureScreen("paywall");
  await app.getButton("Get Plus for €4.99 a month").click();
  await page.getByRole("alert").scrollIntoViewIfNeeded();
  await captureScreen("paywall-failed");
  await app.getButton("Close").click();

  await app.getButton("Delete account").scrollIntoViewIfNeeded();
  await captureScreen("profile-settings");
  await app.getButton("Delete account").click();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await captureScreen("profile-deletion");
  await app.getButton("Keep my account").click();

  await app.getButton("Data credits").click();
  await captureScreen("profile-credits");
});

test("Profile with a long name, a failed request and offline", async ({
  app,
  page,
  captureScreen,
}) => {
  await page.route("**/v1/consents", (route) => route.fulfill({ status: 500 }));
  await app.launchSignedIn({
    link: "roamlark://profile",
    login: { displayName: "Александра 山田-Featherstonehaugh", tier: "plus" },
  });
  await app.getButton("Retry").waitFor();
  await captureScreen("profile-error");

  await grantAiConsent(app);
  await page.unroute("**/v1/consents");
  await page.reload();
  await app.getButton(/^Revoke/).waitFor();
  await app.goOffline();
  await captureScreen("profile-offline");
});
