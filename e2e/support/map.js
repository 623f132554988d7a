export const ARCH_LINK = "roamlark://places/sample-lisbon-arco-da-rua-augusta";
export const LOCATION_GRANTED = { locationPermission: "granted" };

export const getMapFrame = (page) => page.frameLocator('iframe[title="Map"]');

export const getPins = (page) => getMapFrame(page).locator(".pin");

/** Returns a set that holds the map tile requests of `page` while they are in flight. */
export const trackTileRequests = (page) => {
  const requests = new Set();
  page.on("request", (request) => {
    if (request.url().includes("/dev/tiles/")) {
      requests.add(request);
    }
  });
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));
  page.on("framedetached", () => requests.clear());
  return requests;
};
