import { expect, test } from "../support/fixtures";
import {
  completeOnboarding,
  enterLastCode,
  requestEmailCode,
} from "../support/signIn";

test("e-mail sign-in and Onboarding", async ({ app, page, captureScreen }) => {
  await app.launch();
  await expect(app.getButton("Continue with e-mail")).toBeVisible();
  await captureScreen("sign-in");
  await app.getButton("Continue with e-mail").click();
  await captureScreen("sign-in-email");
  await app.getButton("Back").click();

  await requestEmailCode(app, `maya.${Date.now() % 1000}@example.com`);
  await page.getByLabel("6-digit code").fill("4827");
  await captureScreen("sign-in-code");

  await enterLastCode(app);
  await page.getByLabel("Your name").fill("Maya");
  await captureScreen("onboarding");

  await page.getByRole("button", { name: "Home currency" }).click();
  await captureScreen("onboarding-currency");
  await app.getButton("Close").click();

  await completeOnboarding(app);
  await expect(app.getText("No plans yet")).toBeVisible();
  await captureScreen("today-empty");
});

test("sign-in offline and with mistakes", async ({
  app,
  page,
  captureScreen,
}) => {
  await app.launch();
  await app.getButton("Continue with e-mail").waitFor();
  await app.goOffline();
  await captureScreen("sign-in-offline");
  await app.goOnline();

  await requestEmailCode(app);
  await page.getByLabel("6-digit code").fill("000000");
  await expect(app.getText("tries left")).toBeVisible();
  await captureScreen("sign-in-code-incorrect");
});
