import { expect, test } from "./support/fixtures";
import { addPlanItem, createEmptyPlan } from "./support/plans";
import { completeOnboarding, signInByEmail } from "./support/signIn";
import {
  checkInThroughApi,
  createLoginWithVisits,
  launchAtNearbyPlace,
  NEARBY_PLACE,
  photographReceipt,
} from "./support/stars";

const getBalance = (app, points) =>
  app.page.getByRole("img", { name: `${points} Stars`, exact: true });

test.use({ contextOptions: { reducedMotion: "no-preference" } });
test.beforeEach(({ server }) => server.setTime("2027-05-14T12:00:00Z"));

test("checking in twice on one day, 100 m from a place, adds only 10 Stars", async ({
  app,
  server,
}) => {
  await launchAtNearbyPlace(app);

  await app.getButton("Check in, You’re close enough").click();
  await expect(app.getText("+10 Stars")).toBeVisible();
  await app.getButton("Checked in, More Stars tomorrow").click();
  await checkInThroughApi(server, app.token);

  await app.openLink("roamlark://stars");
  await expect(getBalance(app, 10)).toBeVisible();
  expect((await app.callApi("GET", "/stars/events")).items).toHaveLength(1);
});

test("checking in on Today adds to its Stars total", async ({ app }) => {
  await app.launchSignedIn({ controls: { locationPermission: "granted" } });
  await expect(app.getText("No plans yet")).toBeVisible();
  await addPlanItem(app, await createEmptyPlan(app), {
    kind: "place",
    placeId: NEARBY_PLACE.id,
    time: "12:30",
  });

  await app.getButton("Check in, You’re close enough").click();

  await expect(app.getButton("10 Stars")).toBeVisible();
});

test("an uploaded receipt is approved and adds 20 Stars live", async ({
  app,
}) => {
  await launchAtNearbyPlace(app);

  await photographReceipt(app);
  await app.getButton("Send receipt").click();

  await expect(app.getText("+20 Stars")).toBeVisible();
  await expect(app.getText("Last one approved")).toBeVisible();
  await expect(app.getText("How were the prices?")).toBeVisible();
});

test("a check-in and a receipt made offline are sent after a restart", async ({
  app,
}) => {
  await launchAtNearbyPlace(app);
  await app.getButton("Check in, You’re close enough").waitFor();
  await app.goOffline();
  await app.getButton("Check in, You’re close enough").click();
  await photographReceipt(app);
  await app.getButton("Send receipt").click();
  await expect(app.getText("Receipt saved")).toBeVisible();

  await app.launch({ link: "roamlark://stars" });
  await app.goOnline();

  await expect(getBalance(app, 30)).toBeVisible();
});

test("a friend who signs up through the link adds 50 Stars for the referrer", async ({
  app,
  otherApp,
}) => {
  await app.launchSignedIn({ link: "roamlark://stars" });
  await app.getButton("Share").click();
  const [{ url }] = await app.listEvents("shareLink");

  await otherApp.launch({ link: url });
  await signInByEmail(otherApp);
  await expect(otherApp.page.getByLabel("Invite code")).toHaveValue(
    url.split("/").at(-1),
  );
  await completeOnboarding(otherApp, "Jonas");

  await expect(otherApp.getText("No plans yet")).toBeVisible();
  await expect(app.getText("Jonas joined")).toBeVisible();
  await expect(getBalance(app, 50)).toBeVisible();
});

test("the check-in that reaches 100 Stars plays the celebration once", async ({
  app,
  page,
  server,
}) => {
  await launchAtNearbyPlace(app, await createLoginWithVisits(server, 9));

  await app.getButton("Check in, You’re close enough").click();
  await expect(app.getText("Pip has hatched!")).toBeVisible();
  await app.getButton("Keep exploring").click();

  await Promise.all([
    page.waitForResponse("**/v1/stars"),
    app.launch({ link: "roamlark://stars" }),
  ]);
  await app.getButton("Say hello to Pip").click();
  await expect(app.getText("Pip the hatchling")).toBeVisible();
  await expect(app.getText("Pip has hatched!")).toBeHidden();
});
