import {
  getComposer,
  launchChat,
  sendChatMessage,
  waitForTurn,
} from "../support/chat";
import { expect, test } from "../support/fixtures";
import { createLisbonPlan } from "../support/plans";

test.beforeEach(({ server }) => server.setTime("2027-05-14T16:20:00Z"));

test("first run, consent and answers", async ({ app, captureScreen }) => {
  await app.launchSignedIn({
    link: "roamlark://chat",
    controls: { locationPermission: "granted" },
  });
  await expect(app.getText("Find a table")).toBeVisible();
  await captureScreen("chat-first-run");

  await getComposer(app).fill(
    "Table for four tonight. Call me on 555 123 4567 or write to maya@example.com.",
  );
  await captureScreen("chat-typing");
  await app.getButton("Send").click();
  await expect(app.getText("[phone]")).toBeVisible();
  await captureScreen("chat-consent");

  await waitForTurn(app, () => app.getButton("Allow").click());
  await captureScreen("chat-tables");

  await sendChatMessage(app, "Museums in Paris");
  await captureScreen("chat-places");

  await sendChatMessage(app, "A taxi to the airport in London");
  await captureScreen("chat-question");
});

test("sending, failed, offline and paused", async ({
  app,
  server,
  captureScreen,
}) => {
  await launchChat(app);
  await server.setControl("ai", "slow");
  await getComposer(app).fill("Coffee open now");
  await waitForTurn(app, async () => {
    await app.getButton("Send").click();
    await captureScreen("chat-sending");
  });

  await server.setControl("ai", "failing");
  await sendChatMessage(app, "And a car from the port?");
  await captureScreen("chat-failed");

  await app.goOffline();
  await captureScreen("chat-offline");
  await app.goOnline();

  const [consent] = await app.callApi("GET", "/consents");
  await app.callApi("DELETE", `/consents/${consent.id}`);
  await expect(app.getText("Chat is paused")).toBeVisible();
  await captureScreen("chat-paused");
});

test("voice", async ({ app, captureScreen }) => {
  await launchChat(app, { controls: { microphonePermission: "granted" } });
  await app.getButton("Speak your request").click();
  await captureScreen("chat-voice-consent");

  await app.getButton("Allow").click();
  await expect(app.getText("Dinner for two")).toBeVisible();
  await captureScreen("chat-voice-recording");

  await app.getButton("Discard recording").click();
  await app.setControl("microphonePermission", "blocked");
  await app.getButton("Speak your request").click();
  await captureScreen("chat-voice-denied");
});

test("loading, error and a long name", async ({ app, page, captureScreen }) => {
  const heldRequest = new Promise((resolve) =>
    page.route("**/v1/chat/messages", resolve),
  );
  await launchChat(app, {
    login: { displayName: "Александра 山田-Featherstonehaugh" },
  });
  await expect(page.getByRole("progressbar").first()).not.toHaveCSS(
    "opacity",
    "0",
  );
  await captureScreen("chat-loading");

  await (
    await heldRequest
  ).fulfill({ status: 503, json: { code: "unavailable" } });
  await captureScreen("chat-error");

  await page.unrouteAll();
  await app.getButton("Try again").click();
  await expect(app.getText("Find a table")).toBeVisible();
  await captureScreen("chat-long-name");

  await app.openLink("roamlark://profile");
  await captureScreen("profile-long-name");
});

test("places with long names and no hours or price", async ({
  app,
  page,
  captureScreen,
}) => {
  await launchChat(app);
  await sendChatMessage(app, "Table for two tonight");
  const thread = await app.callApi("GET", "/chat/messages");
  const [firstPlace, secondPlace] = thread.items[0].cards[0].places;
  Object.assign(firstPlace, {
    name: "Ресторан «Старый Лиссабон» и винный погреб на набережной",
    price: null,
    hours: {
      date: firstPlace.hours.date,
      state: "unknown",
      intervals: null,
      upcoming: [],
    },
  });
  secondPlace.name = "京料理 たん熊北店 本店";
  await page.route("**/v1/chat/messages", (route) =>
    route.fulfill({ json: thread }),
  );

  await app.launch({ link: "roamlark://chat" });
  await app.getText("Hours not listed").first().scrollIntoViewIfNeeded();
  await captureScreen("chat-unlisted-facts");
});

test("answers about a Plan, an eSIM and a draft", async ({
  app,
  captureScreen,
}) => {
  await launchChat(app);
  await createLisbonPlan(app);
  await sendChatMessage(app, "What’s on today?");
  await captureScreen("chat-plan-items");

  await sendChatMessage(app, "I need data in Greece for a week");
  await captureScreen("chat-esim");

  await sendChatMessage(app, "Two days in Rome in June for five of us");
  await sendChatMessage(app, "What’s on day 2?");
  await captureScreen("chat-trip-day");
});
