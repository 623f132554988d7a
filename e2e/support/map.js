export const ARCH_LINK = "roamlark://places/sample-lisbon-arco-da-rua-augusta";
export const LOCATION_GRANTED = { locationPermission: "granted" };

export const getMapFrame = (page) => page.frameLocator('iframe[title="Map"]');

export const getPins = (page) => getMapFrame(page).locator(".pin");
