import Geolocation from "@react-native-community/geolocation";
import { Platform } from "react-native";
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from "react-native-permissions";

const LOCATION_PERMISSIONS = Platform.select({
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  android: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
});
const POSITION_TIMEOUT_MS = 12_000;
const MAX_POSITION_AGE_MS = 60_000;

// Without this option, reading a position would show the permission prompt outside the Map tab.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: "whenInUse",
});

const summarizeResults = (resultsByPermission) => {
  const results = Object.values(resultsByPermission);
  if (results.includes(RESULTS.GRANTED)) {
    return "granted";
  }
  return results.includes(RESULTS.DENIED) ? "requestable" : "blocked";
};

export const location = {
  checkPermission: async () =>
    summarizeResults(await checkMultiple(LOCATION_PERMISSIONS)),
  requestPermission: async () =>
    summarizeResults(await requestMultiple(LOCATION_PERMISSIONS)),

  /** With `isPrecise`, takes a new high-accuracy fix. Rejects if there is none in time. */
  getPosition: async ({ isPrecise }) => {
    const { coords, mocked } = await new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(resolve, reject, {
        enableHighAccuracy: isPrecise,
        maximumAge: isPrecise ? 0 : MAX_POSITION_AGE_MS,
        timeout: POSITION_TIMEOUT_MS,
      }),
    );
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMeters: coords.accuracy,
      isMocked: mocked === true,
    };
  },
};
