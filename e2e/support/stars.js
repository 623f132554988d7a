import { randomUUID } from "node:crypto";

const SECONDS_PER_DAY = 24 * 60 * 60;

/** How long the companion takes to change into its next stage. */
export const GROWTH_DURATION_MS = 1500;

/** The fake device's default position is 100 m from this place. */
export const NEARBY_PLACE = {
  id: "sample-lisbon-arco-da-rua-augusta",
  lat: 38.70842,
  lng: -9.1368,
};

export const launchAtNearbyPlace = (app, login) =>
  app.launchSignedIn({
    login,
    controls: { locationPermission: "granted" },
    link: `roamlark://places/${NEARBY_PLACE.id}`,
  });

export const checkInThroughApi = async (server, token) =>
  server.sendRequest("POST", "/v1/check-ins", {
    headers: { Authorization: `Bearer ${token}` },
    data: {
      id: randomUUID(),
      placeId: NEARBY_PLACE.id,
      occurredAt: await server.getTime(),
      position: {
        lat: NEARBY_PLACE.lat,
        lng: NEARBY_PLACE.lng,
        accuracyMeters: 5,
        isMocked: false,
      },
    },
  });

/** Returns the login of a new account that has checked in on each of the last `visitCount` days. */
export const createLoginWithVisits = async (server, visitCount) => {
  const login = { email: `${randomUUID()}@example.com` };
  const { token } = await server.createSession(login);
  for (let visitIndex = 0; visitIndex < visitCount; visitIndex += 1) {
    await checkInThroughApi(server, token);
    await server.advanceTime(SECONDS_PER_DAY);
  }
  return login;
};

export const photographReceipt = async (app) => {
  await app.getButton(/^Upload receipt/).click();
  await app.getButton("Take a photo").click();
};
