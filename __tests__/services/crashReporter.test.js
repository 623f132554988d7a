import { getApps } from "@react-native-firebase/app";
import * as crashlytics from "@react-native-firebase/crashlytics";
import { crashReporter } from "@services/crashReporter";

jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn() }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  deleteUnsentReports: jest.fn(async () => {}),
  getCrashlytics: jest.fn(() => "instance"),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(async () => null),
}));

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{ name: "[DEFAULT]" }]);
});

test.each([true, false])(
  "setEnabled(%s) sets collection",
  async (isEnabled) => {
    await crashReporter.setEnabled(isEnabled);

    expect(crashlytics.setCrashlyticsCollectionEnabled).toHaveBeenCalledWith(
      "instance",
      isEnabled,
    );
  },
);

test("disabling deletes unsent reports", async () => {
  await crashReporter.setEnabled(false);

  expect(crashlytics.deleteUnsentReports).toHaveBeenCalled();
});

test("an error is recorded", () => {
  const error = new Error("render failed");

  crashReporter.recordError(error);

  expect(crashlytics.recordError).toHaveBeenCalledWith("instance", error);
});

test("a build without Firebase configuration never calls Crashlytics", async () => {
  getApps.mockReturnValue([]);

  await crashReporter.setEnabled(true);
  crashReporter.recordError(new Error("render failed"));

  expect(crashlytics.getCrashlytics).not.toHaveBeenCalled();
});
