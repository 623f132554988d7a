import { Linking, NativeModules, Platform } from "react-native";
import { esimInstaller } from "@services/esimInstaller";

const mockPlatform = (os, version) => {
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ["16.7.2", false],
  ["17.3", false],
  ["17.4", true],
  ["18", true],
])("iOS %s has canOpenInstaller=%s", async (version, canOpenInstaller) => {
  mockPlatform("ios", version);

  expect(await esimInstaller.getCapabilities()).toEqual({
    support: "unknown",
    canOpenInstaller,
  });
});

test.each([
  [34, true, { support: "supported", canOpenInstaller: true }],
  [28, true, { support: "supported", canOpenInstaller: false }],
  [34, false, { support: "unsupported", canOpenInstaller: false }],
])(
  "Android API %d with isSupported=%s has %j",
  async (apiLevel, isSupported, expected) => {
    mockPlatform("android", apiLevel);
    NativeModules.EsimSupport = { isSupported: async () => isSupported };

    expect(await esimInstaller.getCapabilities()).toEqual(expected);
  },
);

test.each([
  ["ios", "esimsetup.apple.com"],
  ["android", "esimsetup.android.com"],
])("opens the %s install link", async (os, host) => {
  mockPlatform(os);

  await esimInstaller.openInstaller("LPA:1$rsp.example$K4T9");

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `https://${host}/esim_qrcode_provisioning?carddata=LPA:1$rsp.example$K4T9`,
  );
});
