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
