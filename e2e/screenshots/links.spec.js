import { test } from "../support/fixtures";

const PATHS_BY_NAME = {
  place: "places/sample-lisbon-sushi-andorinha",
  "place-not-listed": "places/sample-tokyo-shokudo-fumi",
  room: "rooms/ABC234",
  referral: "referrals/MAYA7Q22",
  screen: "today",
  unknown: "places/missing",
};

test("link pages for people without the app", async ({
  page,
  server,
  captureScreen,
}) => {
  const { publicUrl } = await server.sendRequest("GET", "/v1/config");
  for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
    await page.goto(`${publicUrl}/${path}`);
    await captureScreen(`link-${name}`);
  }
});
