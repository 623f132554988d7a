import { screen } from "@testing-library/react-native";
import { PERSISTENCE_KEYS } from "@config/persistenceKeys";
import ReceiptsScreen from "@screens/Main/ReceiptsScreen";
import StarHistoryScreen from "@screens/Main/StarHistoryScreen";
import StarsScreen from "@screens/Main/StarsScreen";
import { createMemoryStorage } from "../support/createMemoryStorage";
import { httpMock } from "../support/httpMock";
import { PROFILE, renderScreen } from "../support/render";
import { mockStars } from "../support/stars";

const EVENT = {
  id: 2,
  kind: "visit",
  points: 10,
  subjectName: "River Tower",
  createdAt: "2027-05-14T12:00:00+01:00",
};

test("shows the Stars that remain until the next stage", async () => {
  mockStars();

  await renderScreen(StarsScreen);

  expect(
    await screen.findByText("280 Stars until Pip becomes a lark"),
  ).toBeOnTheScreen();
});

test("fills the progress bar at the last stage", async () => {
  mockStars({ balance: 1500, companion: { stage: 5 } });

  await renderScreen(StarsScreen);

  expect(
    await screen.findByRole("progressbar", { value: { now: 100 } }),
  ).toBeOnTheScreen();
});

test("the lark sleeps at night and wakes on a tap", async () => {
  jest.setSystemTime(new Date(2027, 4, 14, 22, 0));
  mockStars();
  const { user } = await renderScreen(StarsScreen);

  await user.press(await screen.findByRole("button", { name: "Wake Pip" }));

  expect(screen.getByText("Five more minutes")).toBeOnTheScreen();
});

test("a new name shows at once while offline", async () => {
  mockStars();
  const { user, setOnline } = await renderScreen(StarsScreen);
  await user.press(
    await screen.findByRole("button", { name: "Rename your lark" }),
  );
  await setOnline(false);

  await user.paste(screen.getByLabelText("Name"), "Wren");
  await user.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("Wren the fledgling")).toBeOnTheScreen();
});

test("copies the referral code", async () => {
  mockStars();
  const { user, device } = await renderScreen(StarsScreen);

  await user.press(
    await screen.findByRole("button", { name: "Copy invite code" }),
  );

  expect(device.events).toContainEqual({
    type: "copyText",
    detail: "MAYA7Q22",
  });
});

test("offers Try again when loading fails", async () => {
  httpMock.onGet("/stars").reply(500);

  await renderScreen(StarsScreen);

  expect(
    await screen.findByRole("button", { name: "Try again" }),
  ).toBeOnTheScreen();
});

test("history loads the next page at the end of the list", async () => {
  const referral = { ...EVENT, id: 1, kind: "referral", subjectName: null };
  httpMock
    .onGet("/stars/events")
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [referral], nextCursor: null }
        : { items: [EVENT], nextCursor: 2 },
    ]);

  await renderScreen(StarHistoryScreen);

  expect(await screen.findByText("A friend joined")).toBeOnTheScreen();
});

test("empty history offers the Map", async () => {
  httpMock.onGet("/stars/events").reply(200, { items: [], nextCursor: null });

  await renderScreen(StarHistoryScreen);

  expect(
    await screen.findByRole("button", { name: "Open Map" }),
  ).toBeOnTheScreen();
});

test("the receipt list includes an upload that is still queued", async () => {
  const storage = createMemoryStorage();
  const payload = {
    id: "receipt-1",
    placeId: "tower",
    placeName: "River Tower",
  };
  await storage.setItem(
    PERSISTENCE_KEYS.writeQueue(PROFILE.id),
    JSON.stringify([{ id: "entry-1", kind: "uploadReceipt", payload }]),
  );
  const photos = { getUploadPart: () => new Promise(() => {}) };

  await renderScreen(ReceiptsScreen, { services: { storage, photos } });

  expect(await screen.findByText("River Tower")).toBeOnTheScreen();
});
