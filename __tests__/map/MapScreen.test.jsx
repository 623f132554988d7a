import { screen } from "@testing-library/react-native";
import { pressAndroidBack } from "../support/backButton";
import { httpMock } from "../support/httpMock";
import { renderMap } from "../support/map";
import { buildPlace, LISBON } from "../support/places";
import { advanceTime } from "../support/render";

const LOCATION_BLOCKED = { controls: { locationPermission: "blocked" } };

const getButton = (name) => screen.getByRole("button", { name });

describe("without a position", () => {
  test("choosing a city opens the map there", async () => {
    const { user, page } = await renderMap(LOCATION_BLOCKED);

    await user.press(getButton(/Lisbon/));

    expect(page.commands.setCamera.points).toEqual([
      { lat: LISBON.lat, lng: LISBON.lng },
    ]);
  });

  test("a blocked permission links to Settings", async () => {
    const { user, device } = await renderMap(LOCATION_BLOCKED);

    await user.press(getButton("Turn on location in Settings"));

    expect(device.events).toContainEqual({ type: "openSettings" });
  });

  test("a missing signal is not reported as a denied permission", async () => {
    await renderMap({
      controls: {
        locationPermission: "granted",
        positionSignal: "unavailable",
      },
    });

    expect(getButton("Try my location again")).toBeOnTheScreen();
  });

  test("Open in Map still shows the place", async () => {
    const { page } = await renderMap({
      ...LOCATION_BLOCKED,
      params: { placeId: "place-1" },
    });

    expect(page.commands.setMarkers).toMatchObject([
      { kind: "selected", text: "€€" },
    ]);
  });
});

test("a tap on the map clears the selection", async () => {
  const { page } = await renderMap({ params: { placeId: "place-1" } });
  expect(getButton("Close")).toBeOnTheScreen();

  await page.sendMessage("mapPress");

  expect(screen.queryByLabelText("Close")).not.toBeOnTheScreen();
});

test("Android's back action clears the selection", async () => {
  await renderMap({ params: { placeId: "place-1" } });

  await pressAndroidBack();

  expect(screen.queryByLabelText("Close")).not.toBeOnTheScreen();
});

test("the position marker follows the user", async () => {
  const { device, page } = await renderMap();
  device.setControl({ name: "position" }, "38.715, -9.14");

  await advanceTime(16_000);

  expect(page.commands.setMarkers).toContainEqual({
    kind: "position",
    lat: 38.715,
    lng: -9.14,
  });
});

test("the list is not loaded again while the user walks", async () => {
  const { device } = await renderMap();
  httpMock.resetHistory();
  device.setControl({ name: "position" }, "38.715, -9.14");

  await advanceTime(16_000);

  expect(httpMock.history.get.map(({ url }) => url)).not.toContain("/places");
});

test("sends the chosen filters with the pins request", async () => {
  const { user } = await renderMap();

  await user.press(screen.getByRole("checkbox", { name: "Cafés" }));
  await user.press(screen.getByRole("checkbox", { name: "Open now" }));

  const request = httpMock.history.get.findLast(
    ({ url }) => url === "/places/pins",
  );
  expect(request.params).toMatchObject({ group: "cafes", openNow: true });
});

test("a row of the list opens Place Detail", async () => {
  const { user, getCurrentRoute } = await renderMap();

  await user.press(getButton("List"));
  await user.press(await screen.findByText("Taberna do Arco"));

  expect(getCurrentRoute()).toMatchObject({
    name: "PlaceDetail",
    params: { placeId: "place-1" },
  });
});

describe("search", () => {
  const renderSearch = async () => {
    const result = await renderMap({
      pinsResponse: [200, [buildPlace({ id: "area-place" })]],
    });
    await result.user.type(screen.getByRole("searchbox"), "tab");
    await screen.findByText("Taberna do Arco");
    return result;
  };
  const listPinIds = (page) =>
    page.commands.setMarkers.map(({ id }) => id).filter(Boolean);

  test("a result is selected on the map", async () => {
    const { user } = await renderSearch();

    await user.press(screen.getByText("Taberna do Arco"));

    expect(await screen.findByLabelText("Close")).toBeOnTheScreen();
  });

  test("the text stays after a result is selected", async () => {
    const { user } = await renderSearch();

    await user.press(screen.getByText("Taberna do Arco"));

    expect(screen.getByRole("searchbox")).toHaveDisplayValue("tab");
  });

  test("Show map has the pins of the results only", async () => {
    const { user, page } = await renderSearch();

    await user.press(getButton("Show map"));

    expect(listPinIds(page)).toEqual(["place-1"]);
  });

  test("closing it restores the pins of the area", async () => {
    const { user, page } = await renderSearch();

    await user.press(getButton("Close search"));

    expect(listPinIds(page)).toEqual(["area-place"]);
  });
});

test("an area without places offers covered cities", async () => {
  await renderMap({ pinsResponse: [200, []] });

  expect(screen.getByText("No places here yet")).toBeOnTheScreen();
  expect(
    await screen.findByRole("button", { name: "Lisbon" }),
  ).toBeOnTheScreen();
});

test("a failed pins request offers Retry instead of an empty area", async () => {
  await renderMap({ pinsResponse: [500] });

  expect(getButton("Retry")).toBeOnTheScreen();
  expect(screen.queryByText("No places here yet")).not.toBeOnTheScreen();
});

test("a restarted WebView receives every command again", async () => {
  const { page } = await renderMap();
  const expectedCommands = page.commands;

  await page.terminateProcess();

  expect(page.commands).toEqual(expectedCommands);
});
