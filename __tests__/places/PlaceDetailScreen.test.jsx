import { fireEvent, screen } from "@testing-library/react-native";
import { Image, Platform } from "react-native";
import PlaceDetailScreen from "@screens/Main/PlaceDetailScreen";
import { httpMock } from "../support/httpMock";
import { buildPlace, FRIDAY_LUNCHTIME, UNKNOWN_HOURS } from "../support/places";
import { advanceTime, renderScreen } from "../support/render";

const PLACE_PATH = "/places/place-1";
const WALK = { mode: "walk", distanceMeters: 450, durationMinutes: 6 };
const PHOTO = {
  url: "https://photos.example/1.jpg",
  blurhash: null,
  credit: "Ana Lima",
};

const openDetail = async () => {
  const result = await renderScreen(PlaceDetailScreen, {
    params: { placeId: "place-1" },
  });
  await advanceTime(1);
  return result;
};

const renderPlace = (fields) => {
  httpMock.onGet(PLACE_PATH).reply(200, buildPlace(fields));
  return openDetail();
};

beforeEach(() => jest.setSystemTime(FRIDAY_LUNCHTIME));
afterEach(() => jest.replaceProperty(Platform, "OS", "ios"));

test("expands today's hours to the week", async () => {
  const { user } = await renderPlace();

  await user.press(screen.getByText("Closed on Saturday"));

  expect(screen.getByText("Sunday")).toBeOnTheScreen();
});

test("shows the current date's hours from an older response", async () => {
  jest.setSystemTime(Date.parse("2027-05-15T10:00:00+01:00"));

  await renderPlace();

  expect(screen.getByText("Today · Closed")).toBeOnTheScreen();
});

test("shows hours that the server could not parse as they are listed", async () => {
  await renderPlace({
    hours: UNKNOWN_HOURS,
    week: null,
    hoursText: "until the fish runs out",
  });

  expect(screen.getByText("until the fish runs out")).toBeOnTheScreen();
});

test("shows the server's travel estimate", async () => {
  await renderPlace({ travel: WALK });

  expect(screen.getByText("6 min walk")).toBeOnTheScreen();
});

test.each([
  ["ios", "maps://?daddr=38.7115,-9.13&dirflg=w"],
  ["android", "geo:0,0?q=38.7115,-9.13(Taberna%20do%20Arco)"],
])("Directions opens the maps app on %s", async (platform, expectedUrl) => {
  const { user, device } = await renderPlace({ travel: WALK });
  jest.replaceProperty(Platform, "OS", platform);

  await user.press(screen.getByRole("button", { name: "Directions" }));

  expect(device.events).toContainEqual({
    type: "openUrl",
    detail: expectedUrl,
  });
});

test("shares the place's public link", async () => {
  const { user, device } = await renderPlace();

  await user.press(screen.getByRole("button", { name: "Share" }));

  expect(device.events.at(-1).detail.url).toBe(
    "https://roamlark.example/places/place-1",
  );
});

test("credits the data source", async () => {
  await renderPlace();

  expect(screen.getByText("© OpenStreetMap contributors")).toBeOnTheScreen();
});

test("credits a photo only while it is shown", async () => {
  await renderPlace({ photo: PHOTO, photos: [PHOTO] });
  expect(screen.getByText(PHOTO.credit)).toBeOnTheScreen();

  fireEvent(screen.UNSAFE_getByType(Image), "error");

  expect(screen.queryByText(PHOTO.credit)).not.toBeOnTheScreen();
});

test("a permanently closed place cannot be added to a Plan", async () => {
  await renderPlace({ isPermanentlyClosed: true });

  expect(screen.getByRole("button", { name: "Add to Plan" })).toBeDisabled();
});

test("explains an unknown place id", async () => {
  httpMock.onGet(PLACE_PATH).reply(404, { code: "not_found" });

  await openDetail();

  expect(screen.getByText("We can’t find that place")).toBeOnTheScreen();
});

test("Try again loads the place after a failure", async () => {
  httpMock.onGet(PLACE_PATH).replyOnce(500);
  const { user } = await renderPlace();

  await user.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Taberna do Arco")).toBeOnTheScreen();
});
