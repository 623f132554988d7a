import { getComposer, launchChat, sendChatMessage } from "./support/chat";
import { expect, test } from "./support/fixtures";
import {
  completeOnboarding,
  enterLastCode,
  signInByEmail,
} from "./support/signIn";

const revokeConsent = async (app, recipient) => {
  await app.openLink("roamlark://profile");
  await app.getButton(`Revoke ${recipient}`).click();
  await expect(app.getText(`Nothing more goes to ${recipient}`)).toBeVisible();
  await app.getButton("Back").click();
};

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

test("revoking the AI consent pauses Chat, Retry included, until it is given again", async ({
  app,
  server,
}) => {
  await launchChat(app);
  const { aiRecipient } = await app.callApi("GET", "/config");
  await server.setControl("ai", "failing");
  await sendChatMessage(app, "Coffee open now");

  await revokeConsent(app, aiRecipient);

  await getComposer(app).fill("Museums");
  await expect(app.getButton("Send")).toBeDisabled();
  await expect(app.getButton("Retry")).toBeDisabled();

  await app.getButton("Review").click();
  await app.getButton("Allow").click();

  await expect(app.getButton("Retry")).toBeEnabled();
});

test("revoking the speech consent turns voice off until it is given again", async ({
  app,
}) => {
  await launchChat(app, { controls: { microphonePermission: "granted" } });
  await app.getButton("Speak your request").click();
  await app.getButton("Allow").click();
  await app.getButton("Discard recording").click();

  await revokeConsent(app, "Apple");

  await app.getButton("Voice is off. Turn it on").click();
  await app.getButton("Allow").click();
  await expect(app.getButton("Finish speaking")).toBeVisible();
});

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
