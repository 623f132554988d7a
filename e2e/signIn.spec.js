import { expect, test } from "./support/fixtures";
import { completeOnboarding, signInByEmail } from "./support/signIn";

test("a new user signs in by e-mail, completes Onboarding and sees an empty Today", async ({
  app,
}) => {
  await app.launch();

  await signInByEmail(app);
  await completeOnboarding(app, "Ana");

  await expect(app.getText("Hi, Ana")).toBeVisible();
  await expect(app.getText("No plans yet")).toBeVisible();
});

test("a returning user skips Onboarding", async ({ app }) => {
  await app.launch();

  await signInByEmail(app, "Free@Example.com ");

  await expect(app.getText("Hi, Jonas")).toBeVisible();
});

test("a revoked session returns to Sign-in", async ({ app }) => {
  await app.launchSignedIn();
  await expect(app.getText("Hi, Maya")).toBeVisible();

  await app.callApi("DELETE", "/auth/sessions/current");

  await expect(app.getButton("Continue with e-mail")).toBeVisible();
});

test("a link opened while signed out survives sign-in and Onboarding", async ({
  app,
  page,
}) => {
  await app.launch({ link: "roamlark://games" });

  await signInByEmail(app);
  await completeOnboarding(app);

  await expect(
    page.getByRole("tab", { name: "Games", selected: true }),
  ).toBeVisible();
});
