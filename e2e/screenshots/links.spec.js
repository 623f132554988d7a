import { test } from "../support/fixtures";
import { NEARBY_PLACE } from "../support/stars";

const PATHS_BY_NAME = {
  place: `places/${NEARBY_PLACE.id}`,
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
