import { Linking, NativeModules, Platform } from "react-native";

const INSTALL_HOSTS = {
  ios: "esimsetup.apple.com",
  android: "esimsetup.android.com",
};
const MIN_IOS_VERSION = { major: 17, minor: 4 };
const MIN_ANDROID_API_LEVEL = 29;

const getIosCapabilities = async () => {
  const [major, minor = 0] = Platform.Version.split(".").map(Number);
  return {
    // iOS reports eSIM hardware only to apps with a carrier entitlement.
    support: "unknown",
    canOpenInstaller:
      major === MIN_IOS_VERSION.major
        ? minor >= MIN_IOS_VERSION.minor
        : major > MIN_IOS_VERSION.major,
  };
};

const getAndroidCapabilities = async () => {
  const isSupported = await NativeModules.EsimSupport.isSupported();
  return {
    support: isSupported ? "supported" : "unsupported",
    canOpenInstaller: isSupported && Platform.Version >= MIN_ANDROID_API_LEVEL,
  };
};

export const esimInstaller = {
  getCapabilities: () =>
    Platform.OS === "ios" ? getIosCapabilities() : getAndroidCapabilities(),

  /** Opens the system installer, which reports no result. */
  openInstaller: (activationCode) =>
    Linking.openURL(
      `https://${INSTALL_HOSTS[Platform.OS]}/esim_qrcode_provisioning?carddata=${activationCode}`,
    ),
};
