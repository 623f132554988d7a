import { screen } from "@testing-library/react-native";
import PlaceRewardTiles from "@components/stars/PlaceRewardTiles";
import { listAnnouncements } from "../support/announcements";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { advanceTime, renderWithProviders } from "../support/render";
import { mockStars } from "../support/stars";

const PLACE = {
  id: "arch",
  name: "Arco da Rua Augusta",
  lat: 38.70842,
  lng: -9.1368,
};
const POSITION_AT_151_METERS = "38.709778, -9.1368";
const RECEIPT_PATH_PATTERN = /\/places\/arch\/receipts\//;

const mockRewards = (fields) =>
  httpMock.onGet("/places/arch/rewards").reply(200, {
    nextCheckInAt: null,
    latestReceipt: null,
    canReportPrice: false,
    ownPriceLevel: null,
    priceSymbol: "€",
    ...fields,
  });

const renderRewards = async ({ controls, rewards } = {}) => {
  mockStars();
  mockRewards(rewards);
  const view = await renderWithProviders(<PlaceRewardTiles place={PLACE} />, {
    controls: { locationPermission: "granted", ...controls },
  });
  const pressButton = async (name) => {
    await view.user.press(await screen.findByRole("button", { name }));
    await advanceTime(10);
  };
  return { ...view, pressButton };
};

const sendReceipt = async ({ pressButton }) => {
  await pressButton(/^Upload receipt/);
  await pressButton("Take a photo");
  await pressButton("Send receipt");
};

describe("Check in", () => {
  test.each([
    [{ position: POSITION_AT_151_METERS }, /You’re 160 m away/],
    [{ positionSignal: "imprecise" }, /Turn on precise location/],
    [{ positionSignal: "mocked" }, /simulating its location/],
    [{ positionSignal: "unavailable" }, /We couldn’t find you/],
  ])("explains a refusal with %j", async (controls, expectedText) => {
    const { pressButton } = await renderRewards({ controls });

    await pressButton(/^Check in/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("explains a second check-in on one day", async () => {
    const { pressButton } = await renderRewards({
      rewards: { nextCheckInAt: "2099-01-01T00:00:00Z" },
    });

    await pressButton(/^Checked in/);

    expect(await screen.findByText(/already checked in/)).toBeOnTheScreen();
  });

  test("announces a refusal to a screen reader", async () => {
    const { pressButton } = await renderRewards({
      controls: { position: POSITION_AT_151_METERS },
    });

    await pressButton(/^Check in/);

    await screen.findByText(/You’re 160 m away/);
    expect(listAnnouncements().at(-1)).toMatch("You’re 160 m away");
  });

  test("links to the Map instead of requesting permission", async () => {
    const { pressButton, device, getCurrentRoute } = await renderRewards({
      controls: { locationPermission: "requestable" },
    });

    await pressButton("Check in, Needs your location");
    await pressButton("Open Map");

    expect(getCurrentRoute().params.screen).toBe("Map");
    expect(device.values.get("locationPermission")).toBe("requestable");
  });

  test("sends the position taken at the tap", async () => {
    const { pressButton, device } = await renderRewards({
      controls: { position: POSITION_AT_151_METERS },
    });
    await screen.findByText("Too far: 160 m away");
    device.values.set("position", "38.7085, -9.1368");

    await pressButton(/^Check in/);

    expect(listRequestBodies("post", "/check-ins")).toMatchObject([
      { position: { lat: 38.7085 } },
    ]);
  });

  test("shows the server's refusal", async () => {
    httpMock.onPost("/check-ins").reply(422, { code: "check_in_too_fast" });
    const { pressButton } = await renderRewards();

    await pressButton(/^Check in/);

    expect(
      await screen.findByText(/too far away to be here already/),
    ).toBeOnTheScreen();
  });

  test("is queued while offline", async () => {
    const { pressButton, setOnline } = await renderRewards();
    await screen.findByText("You’re close enough");
    await setOnline(false);

    await pressButton(/^Check in/);

    expect(
      await screen.findByText("Saves when you’re back online"),
    ).toBeOnTheScreen();
  });

  test("is offered again after the place's midnight", async () => {
    await renderRewards({
      rewards: { nextCheckInAt: new Date(Date.now() + 20_000).toISOString() },
    });
    await screen.findByText("Checked in");

    await advanceTime(30_000);

    expect(screen.getByText("You’re close enough")).toBeOnTheScreen();
  });
});

describe("Upload receipt", () => {
  test("shows progress during the upload", async () => {
    httpMock.onPut(RECEIPT_PATH_PATTERN).reply(({ onUploadProgress }) => {
      onUploadProgress({ progress: 0.4 });
      return new Promise(() => {});
    });

    await sendReceipt(await renderRewards());

    expect(
      await screen.findByRole("progressbar", { value: { now: 40 } }),
    ).toBeOnTheScreen();
  });

  test("sends the same photo again on Retry", async () => {
    httpMock.onPut(RECEIPT_PATH_PATTERN).replyOnce(500);
    httpMock.onPut(RECEIPT_PATH_PATTERN).replyOnce(200, { status: "pending" });
    const view = await renderRewards();
    await sendReceipt(view);

    await view.pressButton("Retry");

    expect(await screen.findByText("Receipt sent")).toBeOnTheScreen();
  });

  test("keeps the stored photo after a lost connection", async () => {
    httpMock.onPut(RECEIPT_PATH_PATTERN).networkError();
    const view = await renderRewards();

    await sendReceipt(view);

    expect(await screen.findByText(/hasn’t uploaded yet/)).toBeOnTheScreen();
    expect(view.device.events.map(({ type }) => type)).not.toContain(
      "deletePhoto",
    );
  });

  test("deletes the stored photo after the upload", async () => {
    httpMock.onPut(RECEIPT_PATH_PATTERN).reply(200, { status: "pending" });
    const view = await renderRewards();

    await sendReceipt(view);

    expect(view.device.events.map(({ type }) => type)).toContain("deletePhoto");
  });

  test("offers Settings when the camera is denied", async () => {
    const { pressButton } = await renderRewards({
      controls: { camera: "denied" },
    });

    await pressButton(/^Upload receipt/);
    await pressButton("Take a photo");

    expect(
      await screen.findByRole("button", { name: "Open Settings" }),
    ).toBeOnTheScreen();
  });

  test("gives the reason for a rejection", async () => {
    await renderRewards({
      rewards: {
        latestReceipt: { status: "rejected", rejectionReason: "duplicate" },
      },
    });

    expect(await screen.findByText("Already sent")).toBeOnTheScreen();
  });
});

test("a visitor reports the price level with one tap", async () => {
  httpMock.onPut("/places/arch/price-report").reply(204);
  const { user } = await renderRewards({ rewards: { canReportPrice: true } });

  await user.press(await screen.findByRole("radio", { name: "Moderate" }));
  await advanceTime(10);

  expect(listRequestBodies("put", "/places/arch/price-report")).toEqual([
    { priceLevel: 2 },
  ]);
});
