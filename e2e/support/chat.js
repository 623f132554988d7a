import { expect } from "@playwright/test";

/** Gives the AI recipient consent through the API. Call it before the Chat tab is opened. */
export const grantAiConsent = async (app) => {
  const { aiRecipient } = await app.callApi("GET", "/config");
  await app.callApi("POST", "/consents", { recipient: aiRecipient });
};

/** Starts the app on the Chat tab, with consent given and a position in Lisbon. */
export const launchChat = async (app, { login, controls } = {}) => {
  await app.launchSignedIn({
    login,
    controls: { locationPermission: "granted", ...controls },
  });
  await grantAiConsent(app);
  await app.openTab("Chat");
};

export const getComposer = (app) =>
  app.page.getByRole("textbox", { name: "Message" });

/** Runs `startTurn`, and waits until the app shows the outcome of the turn that it starts. */
export const waitForTurn = async (app, startTurn) => {
  const turnResponse = app.page.waitForResponse(
    (response) =>
      response.request().method() === "POST" &&
      response.url().endsWith("/chat/messages"),
  );
  await startTurn();
  await turnResponse;
  await expect(app.page.getByLabel("Writing a reply")).toBeHidden();
};

export const sendChatMessage = async (app, text) => {
  await getComposer(app).fill(text);
  await waitForTurn(app, () => app.getButton("Send").click());
};
