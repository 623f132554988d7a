import { Linking, Platform } from "react-native";

const INSTALL_HOSTS = {
  ios: "esimsetup.apple.com",
  android: "esimsetup.android.com",
};
const MIN_IOS_VERSION = { major: 17, minor: 4 };
const MIN_ANDROID_API_LEVEL = 29;

const hasInstallLink = () => {
  if (Platform.OS === "android") {
    return Platform.Version >= MIN_ANDROID_API_LEVEL;
  }
  const [major, minor = 0] = Platform.Version.split(".").map(Number);
  return major === MIN_IOS_VERSION.major
    ? minor >= MIN_IOS_VERSION.minor
    : major > MIN_IOS_VERSION.major;
};

export const esimInstaller = {
  /** `support` is "supported", "unsupported" or "unknown". */
  getCapabilities: async () => ({
    support: "unknown",
    canOpenInstaller: hasInstallLink(),
  }),

  /** Opens the system installer, which reports no result. */
  openInstaller: (activationCode) =>
    Linking.openURL(
      `https://${INSTALL_HOSTS[Platform.OS]}/esim_qrcode_provisioning?carddata=${activationCode}`,
    ),
};
