import { randomUUID } from "node:crypto";
import {
  getComposer,
  launchChat,
  sendChatMessage,
  waitForTurn,
} from "./support/chat";
import { expect, test } from "./support/fixtures";

const CONFIRM_NOTE = "Confirm hours and prices with the business.";

const listUserTexts = async (app) => {
  const { items } = await app.callApi("GET", "/chat/messages?limit=100");
  return items.filter(({ role }) => role === "user").map(({ text }) => text);
};

test.beforeEach(({ server }) => server.setTime("2027-05-14T12:00:00Z"));

test("the first message asks for consent, and Cancel leaves it unsent", async ({
  app,
}) => {
  await app.launchSignedIn({
    link: "roamlark://chat?text=Dinner%20in%20Lisbon",
  });
  const { aiRecipient } = await app.callApi("GET", "/config");

  await app.getButton("Send").click();
  await expect(app.getText(`Send this to ${aiRecipient}?`)).toBeVisible();
  await app.getButton("Cancel").click();

  await expect(getComposer(app)).toHaveValue("Dinner in Lisbon");
  expect(await listUserTexts(app)).toEqual([]);
});

test("phone and card numbers are masked in the preview, the thread and the database", async ({
  app,
  page,
}) => {
  const maskedText = "call me at [phone], card [card]";
  await app.launchSignedIn({ link: "roamlark://chat" });

  await getComposer(app).fill(
    "call me at 555 123 4567, card 4111 1111 1111 1111",
  );
  await app.getButton("Send").click();
  await expect(page.getByRole("dialog")).toContainText(maskedText);
  await waitForTurn(app, () => app.getButton("Allow").click());

  await expect(app.getText(maskedText)).toBeVisible();
  expect(await listUserTexts(app)).toEqual([maskedText]);
});

test("a place card is added to the chosen day of a Plan", async ({
  app,
  page,
}) => {
  await launchChat(app);
  const [{ id: cityId }] = await app.callApi("GET", "/cities?query=Lisbon");
  const plan = await app.callApi("POST", "/plans", {
    id: randomUUID(),
    title: "Lisbon with friends",
    cityId,
    startDate: "2027-05-14",
    endDate: "2027-05-16",
  });
  await sendChatMessage(app, "Museums in Lisbon");
  const { items } = await app.callApi("GET", "/chat/messages");
  const [place] = items[0].cards[0].places;

  await app.getButton("Add to Plan").first().click();
  await page.getByRole("dialog").getByText("Sat 15").click();
  await app.getButton("Add to Saturday").click();

  const listPlaceIdsByDay = async () => {
    const { days } = await app.callApi("GET", `/plans/${plan.id}`);
    return days.map((day) => day.items.map((item) => item.place.id));
  };
  await expect.poll(listPlaceIdsByDay).toEqual([[], [place.id], []]);
});

test("the 21st message opens the paywall and is not sent", async ({ app }) => {
  await launchChat(app);
  await Promise.all(
    Array.from({ length: 20 }, () =>
      app.callApi("POST", "/chat/messages", {
        id: randomUUID(),
        text: "Hello",
      }),
    ),
  );
  await expect(app.getText("No messages left today")).toBeVisible();

  await getComposer(app).fill("One more table");
  await app.getButton("Send").click();
  await expect(app.getText("Keep the ideas coming")).toBeVisible();
  await app.getButton("Close").click();

  await expect(getComposer(app)).toHaveValue("One more table");
  expect(await listUserTexts(app)).not.toContain("One more table");
});

test("a failed message is retried after a restart, without a duplicate", async ({
  app,
  page,
  server,
}) => {
  await launchChat(app);
  await server.setControl("ai", "failing");
  await sendChatMessage(app, "Museums in Lisbon");
  await expect(app.getText("Not sent")).toBeVisible();

  await server.setControl("ai", "normal");
  await page.reload();
  await app.openTab("Chat");
  await app.getButton("Retry").click();

  await expect(app.getText(CONFIRM_NOTE).first()).toBeVisible();
  expect(await listUserTexts(app)).toEqual(["Museums in Lisbon"]);
});

test("speech becomes text that waits in the composer", async ({
  app,
  page,
}) => {
  await launchChat(app, {
    controls: { microphonePermission: "granted", utterance: "Sushi for two" },
  });
  await app.getButton("Speak your request").click();
  await expect(app.getText("Send your voice to Apple?")).toBeVisible();
  await app.getButton("Allow").click();
  await app.getButton("Discard recording").click();

  await app.getButton("Speak your request").hover();
  await page.mouse.down();
  await expect(app.getText("Sushi for")).toBeVisible();
  await page.mouse.up();

  await expect(getComposer(app)).toHaveValue("Sushi for two");
  expect(await listUserTexts(app)).toEqual([]);
});

const EXPECTED_TEXTS_BY_STARTER = {
  "Find a table": CONFIRM_NOTE,
  "Get a ride": "Not booked yet",
  "Plan a trip": "Save to Plans",
  // The fourth suggestion depends on whether the server has an eSIM store.
  "Stay connected|Take a break": /\d GB|Confirm hours/,
};

for (const [title, expectedText] of Object.entries(EXPECTED_TEXTS_BY_STARTER)) {
  test(`the first-run suggestion “${title}” gives a card`, async ({
    app,
    page,
  }) => {
    await launchChat(app);

    await page.getByRole("button", { name: new RegExp(title) }).click();

    await expect(app.getText(expectedText).first()).toBeVisible();
  });
}
