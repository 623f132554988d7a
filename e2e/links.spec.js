import { expect, test } from "./support/fixtures";
import { completeOnboarding, signInByEmail } from "./support/signIn";
import { NEARBY_PLACE } from "./support/stars";

test("an assistant request waits through sign-in and lands in the composer", async ({
  app,
  page,
}) => {
  await app.launch({ link: "roamlark://chat?text=Sushi%20for%202%2B2" });

  await signInByEmail(app);
  await completeOnboarding(app);

  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(
    "Sushi for 2+2",
  );
});

test("a place's https link shows the same place in a browser and in the app", async ({
  app,
  otherApp,
}) => {
  await app.launchSignedIn();
  await app.getText("Hi, Maya").waitFor();
  const { publicUrl } = await app.callApi("GET", "/config");
  const url = `${publicUrl}/places/${NEARBY_PLACE.id}`;

  await otherApp.page.goto(url);
  await app.openLink(url);

  const name = await otherApp.page.getByRole("heading").textContent();
  await expect(app.page.getByRole("heading", { name })).toBeVisible();
});
