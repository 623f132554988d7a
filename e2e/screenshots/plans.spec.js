import { randomUUID } from "node:crypto";
import { grantAiConsent } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { getMapFrame } from "../support/map";
import {
  addLisbonStop,
  addNote,
  addPlanItem,
  createEmptyPlan,
  createLisbonPlan,
  FRIDAY_MORNING,
  joinPlan,
  openPlan,
} from "../support/plans";

const TOKYO_ID = 1850147;
const PLAN_READ_PATTERN = /\/v1\/(today|plans)/;
const GUESTS = [
  { displayName: "Jonas", rsvp: "going" },
  { displayName: "Amara", rsvp: "going" },
  { displayName: "Tomás", rsvp: "maybe" },
];

const launchWithTrip = async (app) => {
  await app.launchSignedIn();
  const plan = await createLisbonPlan(app);
  for (const guest of GUESTS) {
    await joinPlan(app.server, plan, guest);
  }
  return plan;
};

const createTokyoPlan = (app) =>
  createEmptyPlan(app, {
    title: "東京 and the mountains with the whole family, at last",
    cityId: TOKYO_ID,
    startDate: "2027-06-18",
    endDate: "2027-07-02",
  });

test.beforeEach(({ server }) => server.setTime(FRIDAY_MORNING));

test("Today and the Plans list", async ({ app, page, captureScreen }) => {
  await app.launchSignedIn();
  await app.openTab("Plans");
  await expect(app.getText("Nothing coming up")).toBeVisible();
  await captureScreen("plans-empty");

  await createTokyoPlan(app);
  await app.openTab("Today");
  await expect(app.getText("35 days to go")).toBeVisible();
  await captureScreen("today-countdown");

  await joinPlan(app.server, await createLisbonPlan(app), GUESTS[0]);
  await expect(app.getText("Table for 4")).toBeVisible();
  await captureScreen("today");

  await app.openTab("Plans");
  await captureScreen("plans");

  await app.openLink("roamlark://places/sample-lisbon-terraco-azul");
  await app.getButton("Add to Plan").click();
  await page.getByLabel("Time (optional)").fill("22:00");
  await captureScreen("plan-add-to-plan");
});

test("Plan detail and guests", async ({ app, page, captureScreen }) => {
  const plan = await launchWithTrip(app);
  await openPlan(app);
  await expect(app.getText("1 maybe")).toBeVisible();
  await captureScreen("plan-detail");

  await app.getButton("Guests").click();
  await captureScreen("plan-guests");
  await app.getButton("Invite someone").click();
  await page.getByLabel("Their name").fill("Inês");
  await app.getButton("Create invitation").click();
  await expect(app.getButton("Send link")).toBeEnabled();
  await captureScreen("plan-invite");
  await joinPlan(app.server, plan, { displayName: "Inês", rsvp: "going" });
  await expect(app.getButton("Send link")).toBeHidden();
  await captureScreen("plan-invite-answered");
  await app.getButton("Done").click();
  await page.getByRole("button", { name: "Tomás" }).click();
  await app.getButton("Remove from Plan").click();
  await captureScreen("plan-remove-guest");
  await app.getButton("Remove").click();
  await app.getButton("Close").click();

  await page.getByRole("button", { name: "Torre de Belém" }).click();
  await captureScreen("plan-item");
  await app.getButton("Close").click();

  await addPlanItem(app, plan, {
    kind: "note",
    note: "Buy stamps, and a tin of sardines for Dad",
  });
  await addLisbonStop(app, plan, { slug: "maat", time: "20:05" });
  await expect(app.getText("Closed at 20:05")).toBeVisible();
  await app.getText("Confirm hours and prices").scrollIntoViewIfNeeded();
  await captureScreen("plan-day-map");
  await app.getButton("Open the map of this day").click();
  await getMapFrame(page.getByRole("dialog")).locator(".selected").waitFor();
  await captureScreen("plan-day-map-sheet");
});

test("Plan forms", async ({ app, page, captureScreen }) => {
  await launchWithTrip(app);
  await openPlan(app);
  await app.getButton("Plan options").click();
  await captureScreen("plan-menu");
  await app.getButton("Edit Plan").click();
  await captureScreen("plan-form");

  await page.getByRole("button", { name: "Dates" }).click();
  await app.getButton("Saturday 15 May 2027").click();
  await app.getButton("Sunday 16 May 2027").click();
  await captureScreen("plan-dates");
  await app.getButton("Use 15–16 May").click();
  await app.getButton("Save changes").click();
  await captureScreen("plan-date-change");
});

test("a booked ride in Today and a Plan", async ({
  app,
  page,
  captureScreen,
}) => {
  await app.launchSignedIn();
  await createLisbonPlan(app);
  await grantAiConsent(app);
  const { reply } = await app.callApi("POST", "/chat/messages", {
    id: randomUUID(),
    text: "A car to the airport today at 1 pm",
    position: { lat: 38.7115, lng: -9.13 },
  });
  await app.callApi("POST", `/rides/${reply.cards[0].ride.id}/booking`, {});
  await expect(app.getText("Ride to")).toBeVisible();
  await captureScreen("today-ride");

  await app.getButton("See plan").click();
  await app.getButton("Add a ride").click();
  await captureScreen("plan-add-ride");
  await page.getByRole("button", { name: "Ride to" }).click();
  await captureScreen("plan-ride");
});

test("queued and refused writes", async ({ app, page, captureScreen }) => {
  const plan = await launchWithTrip(app);
  await openPlan(app);
  // A click would scroll the chip into view, and the scroll event can cancel the press.
  await page.getByRole("radio", { name: "Sunday 16 May" }).press("Enter");
  await captureScreen("plan-free-day");
  await app.goOffline();
  await addNote(app, "Leave the keys in the box");
  await captureScreen("plan-offline");

  await app.callApi("PATCH", `/plans/${plan.id}`, { endDate: "2027-05-15" });
  await app.goOnline();
  await app.getButton("Review").first().click();
  await captureScreen("plan-refused-write");
});

test("a guest's screens and pages", async ({
  app,
  otherApp,
  page,
  captureScreen,
}) => {
  const plan = await launchWithTrip(otherApp);
  await app.launchSignedIn({
    login: { displayName: "Inês" },
    link: plan.shareUrl,
  });
  await expect(app.getText("Maya invited you")).toBeVisible();
  await captureScreen("plan-invitation");
  await app.getButton("I’m going").click();
  await expect(app.getText("Planned by Maya")).toBeVisible();
  await captureScreen("plan-detail-guest");

  await page.goto(plan.shareUrl);
  await captureScreen("plan-guest-page");
  await page.getByRole("link", { name: "Fri 14" }).click();
  await captureScreen("plan-guest-page-day");
  await otherApp.callApi("POST", `/plans/${plan.id}/links`);
  await page.reload();
  await captureScreen("plan-guest-page-revoked");
});

test("a personal invitation, and leaving the Plan", async ({
  app,
  otherApp,
  captureScreen,
}) => {
  await otherApp.launchSignedIn();
  const plan = await createLisbonPlan(otherApp);
  const { guests } = await otherApp.callApi(
    "POST",
    `/plans/${plan.id}/guests`,
    { id: randomUUID(), name: "Inês" },
  );
  const [{ invitationUrl }] = guests;
  await app.launchSignedIn({
    login: { displayName: "Inês" },
    link: invitationUrl,
  });
  await expect(app.getText("Maya invited you")).toBeVisible();
  await captureScreen("plan-invitation-personal");

  await app.getButton("I’m going").click();
  await app.getButton("Plan options").click();
  await app.getButton("Leave Plan").click();
  await captureScreen("plan-leave");
  await app.getButton("Leave").click();
  await expect
    .poll(
      async () => (await otherApp.callApi("GET", `/plans/${plan.id}`)).guests,
    )
    .toEqual([]);

  await app.openLink(invitationUrl);
  await expect(app.getText("This link no longer works")).toBeVisible();
  await app.getText("You’ve left the Plan").waitFor({ state: "hidden" });
  await captureScreen("plan-invitation-revoked");
});

test("Today, Plans and a Plan while they load", async ({
  app,
  page,
  captureScreen,
}) => {
  await page.route(PLAN_READ_PATTERN, () => {});
  await app.launchSignedIn();
  await expect(app.getText("Hi, Maya")).toBeVisible();
  await captureScreen("today-loading");
  await app.openTab("Plans");
  await captureScreen("plans-loading");
  await app.openLink(`roamlark://plans/${randomUUID()}`);
  await captureScreen("plan-loading");
});

test("Today and Plans after a failure, and offline with nothing stored", async ({
  app,
  page,
  captureScreen,
}) => {
  await page.route(PLAN_READ_PATTERN, (route) =>
    route.fulfill({ status: 500 }),
  );
  await app.launchSignedIn();
  await expect(app.getText("Today didn’t load")).toBeVisible();
  await captureScreen("today-error");
  await app.openTab("Plans");
  await expect(app.getText("Your plans didn’t load")).toBeVisible();
  await captureScreen("plans-error");
  await app.goOffline();
  await app.getButton("Try again").click();
  await captureScreen("plans-offline");
});
