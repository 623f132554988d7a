import Geolocation from "@react-native-community/geolocation";
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from "react-native-permissions";
import { location } from "@services/location";

jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock"),
);
jest.mock("@react-native-community/geolocation", () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const mockPosition = (fields) =>
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({
      coords: { latitude: 38.7, longitude: -9.1, accuracy: 12 },
      ...fields,
    }),
  );

test("the geolocation library shows no permission prompt of its own", () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test.each([
  ["granted", "granted"],
  ["denied", "requestable"],
  ["blocked", "blocked"],
  ["unavailable", "blocked"],
])("permission result %s is reported as %s", async (result, expectedStatus) => {
  checkMultiple.mockResolvedValue({
    [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: result,
  });

  await expect(location.checkPermission()).resolves.toBe(expectedStatus);
});

test("approximate location counts as granted", async () => {
  requestMultiple.mockResolvedValue({
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: "denied",
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: "granted",
  });

  await expect(location.requestPermission()).resolves.toBe("granted");
});

test("a position has coordinates and accuracy", async () => {
  mockPosition();

  await expect(location.getPosition({ isPrecise: false })).resolves.toEqual({
    lat: 38.7,
    lng: -9.1,
    accuracyMeters: 12,
    isMocked: false,
  });
});

test("a simulated position is marked", async () => {
  mockPosition({ mocked: true });

  await expect(
    location.getPosition({ isPrecise: true }),
  ).resolves.toMatchObject({ isMocked: true });
});

test("a precise position is never a cached one", async () => {
  mockPosition();

  await location.getPosition({ isPrecise: true });

  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject({ enableHighAccuracy: true, maximumAge: 0 });
});

test.each([
  ["PERMISSION_DENIED", 1],
  ["POSITION_UNAVAILABLE", 2],
  ["TIMEOUT", 3],
])("%s rejects the position", async (message, code) => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ code, message }),
  );

  await expect(location.getPosition({ isPrecise: true })).rejects.toMatchObject(
    { code },
  );
});
