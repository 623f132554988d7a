import { expect, test } from "./support/fixtures";
import {
  completeOnboarding,
  enterLastCode,
  signInByEmail,
} from "./support/signIn";

test("a user signs in by phone with a chosen country", async ({
  app,
  page,
}) => {
  await app.launch();

  await app.getButton("Continue with phone").click();
  await page.getByRole("button", { name: "Country" }).click();
  await page.getByRole("searchbox").fill("portu");
  await page.getByRole("radio", { name: "Portugal" }).click();
  await page.getByLabel("Mobile number").fill("912 345 678");
  await app.getButton("Send code").click();
  await expect(app.getText("+351 912 345 678")).toBeVisible();
  await enterLastCode(app);

  await expect(app.getButton("Start exploring")).toBeVisible();
});

for (const providerName of ["Apple", "Google"]) {
  test(`a user signs in with ${providerName}`, async ({ app, page }) => {
    await app.launch({
      controls: { platformSignIn: providerName.toLowerCase() },
    });

    await app.getButton(`Continue with ${providerName}`).click();
    await app.getButton("Sign In").click();

    await expect(page.getByLabel("Your name")).toHaveValue("Amara");
  });
}

test("signing in after deleting the account starts an empty app", async ({
  app,
  page,
}) => {
  await app.launchSignedIn({ link: "roamlark://profile" });

  await app.getButton("Delete account").click();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete account" })
    .click();
  await signInByEmail(app, app.profile.contact);
  await completeOnboarding(app);

  await expect(app.getText("No plans yet")).toBeVisible();
});
