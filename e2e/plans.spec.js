import { grantAiConsent, sendChatMessage } from "./support/chat";
import { expect, test } from "./support/fixtures";
import {
  addLisbonStop,
  addNote,
  addPlanItem,
  createEmptyPlan,
  createLisbonPlan,
  FRIDAY_MORNING,
  openPlan,
  waitUntilStored,
} from "./support/plans";
import { completeOnboarding, signInByEmail } from "./support/signIn";

const NEW_YORK_ID = 5128581;

const listFridayNotes = async (app, plan) => {
  const { days } = await app.callApi("GET", `/plans/${plan.id}`);
  return days[1].items.map((item) => item.note);
};

test.beforeEach(async ({ app, server }) => {
  await server.setTime(FRIDAY_MORNING);
  await app.launchSignedIn();
  await expect(app.getText("No plans yet")).toBeVisible();
});

test("the owner sees the answer of a guest who signs up from the shared link", async ({
  app,
  otherApp,
}) => {
  await createLisbonPlan(app);
  await openPlan(app);
  await app.getButton("Share link").click();
  const [{ url }] = await app.listEvents("shareLink");
  await app.getButton("Guests").click();

  await otherApp.page.goto(url);
  await expect(otherApp.getText("Torre de Belém")).toBeVisible();
  const appLink = otherApp.page.getByRole("link", { name: "Open in Roamlark" });
  await otherApp.launch({ link: await appLink.getAttribute("href") });
  await signInByEmail(otherApp);
  await completeOnboarding(otherApp, "Jonas");
  await otherApp.getButton("I’m going").click();

  await expect(
    app.page.getByRole("button", { name: /Jonas.*Going/ }),
  ).toBeVisible();
});

test("an offline cold start shows Today, and a Plan and place that were never opened", async ({
  app,
  page,
}) => {
  await createLisbonPlan(app);
  await expect(app.getText("Table for 4")).toBeVisible();
  await waitUntilStored(app, "Table for 4");
  await waitUntilStored(app, "planPlaces");
  await app.goOffline();

  await page.reload();

  await expect(app.getText("Now · until 11:00")).toBeVisible();
  await page.getByRole("button", { name: "Torre de Belém" }).click();
  await expect(app.getButton("Add to Plan")).toBeVisible();
  await app.getButton("Back").click();
  await openPlan(app);
  await expect(app.getText("Taberna do Arco Torto")).toBeVisible();
});

test("an offline cold start shows past chat", async ({ app, page }) => {
  await grantAiConsent(app);
  await app.openTab("Chat");
  await sendChatMessage(app, "Hello from the runway");
  await waitUntilStored(app, "Hello from the runway");
  await app.goOffline();

  await page.reload();
  await app.openTab("Chat");

  await expect(app.getText("Hello from the runway")).toBeVisible();
});

test("a Plan and note made offline survive a restart and are saved once", async ({
  app,
  page,
}) => {
  await waitUntilStored(app, "nextOffset");
  await app.goOffline();
  await app.getButton("New Plan").click();
  await page.getByLabel("Title").fill("Porto by train");
  await page.getByRole("button", { name: "Dates" }).click();
  await app.getButton("Friday 21 May 2027").click();
  await app.getButton("Use 21 May").click();
  await app.getButton("Create Plan").click();
  await addNote(app, "Window seats");
  await expect(app.getText("Saves when you’re back online")).toBeVisible();

  await page.reload();
  await openPlan(app, "Porto by train");
  await expect(app.getText("Window seats")).toBeVisible();
  const noteResponse = page.waitForResponse("**/items");
  await app.goOnline();

  const { id, days } = await (await noteResponse).json();
  expect(days[0].items).toMatchObject([{ note: "Window seats" }]);
  expect((await app.callApi("GET", "/plans")).items).toMatchObject([{ id }]);
});

test("a write that reached the server before the app was killed is not repeated", async ({
  app,
  page,
}) => {
  const plan = await createEmptyPlan(app);
  await openPlan(app);
  // The server receives the request, and the app never receives the response.
  await page.route("**/items", (route) => route.fetch(), { times: 1 });
  await addNote(app, "Tram tickets");
  await expect.poll(() => listFridayNotes(app, plan)).toEqual(["Tram tickets"]);

  const replayResponse = page.waitForResponse("**/items");
  await page.reload();
  await replayResponse;

  expect(await listFridayNotes(app, plan)).toEqual(["Tram tickets"]);
});

test("dragging an item reorders the day", async ({ app, page }) => {
  const plan = await createEmptyPlan(app);
  for (const note of ["First", "Second", "Third"]) {
    await addPlanItem(app, plan, { kind: "note", note });
  }
  await openPlan(app);
  const handles = page.getByTestId("drag-handle");
  await expect(handles).toHaveCount(3);
  const target = await handles.last().boundingBox();

  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(target.x, target.y + target.height, { steps: 10 });
  await page.mouse.up();

  await expect
    .poll(() => listFridayNotes(app, plan))
    .toEqual(["Second", "Third", "First"]);
});

test("an item held at the bottom edge scrolls a long day to its end", async ({
  app,
  page,
}) => {
  const plan = await createEmptyPlan(app);
  for (const note of "ABCDEFGHIJKL") {
    await addPlanItem(app, plan, { kind: "note", note });
  }
  await openPlan(app);
  const handles = page.getByTestId("drag-handle");
  await expect(handles).toHaveCount(12);
  const { width, height } = page.viewportSize();

  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(width / 2, height - 60, { steps: 10 });
  await expect(app.getButton("Add a note")).toBeInViewport();
  await page.mouse.up();

  await expect
    .poll(() => listFridayNotes(app, plan))
    .toEqual([..."BCDEFGHIJKLA"]);
});

test("Tidy this day moves a stop into its opening hours, and can be undone", async ({
  app,
}) => {
  const plan = await createLisbonPlan(app);
  await addLisbonStop(app, plan, { slug: "maat", time: "22:30" });
  await openPlan(app);
  const warning = app.getText("Closed at 22:30");
  await expect(warning).toBeVisible();

  await app.getButton("Tidy this day").click();

  await expect(warning).toBeHidden();

  await app.getButton("Undo").click();

  await expect(warning).toBeVisible();
});

for (const timezoneId of [
  "Pacific/Pago_Pago",
  "Pacific/Kiritimati",
  "Asia/Tokyo",
]) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a New York Plan keeps its dates and its 21:00 item", async ({
      app,
      page,
    }) => {
      const plan = await createEmptyPlan(app, {
        title: "New York",
        cityId: NEW_YORK_ID,
      });
      await addPlanItem(app, plan, {
        kind: "note",
        note: "Jazz",
        time: "21:00",
      });

      await openPlan(app, "New York");

      await expect(app.getText("13–16 May")).toBeVisible();
      await expect(
        page.getByRole("radio", { name: "Friday 14 May" }),
      ).toBeChecked();
      await expect(
        page.getByRole("button", { name: "21:00 Jazz" }),
      ).toBeVisible();
    });
  });
}
