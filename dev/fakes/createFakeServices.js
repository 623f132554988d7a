import { billingControls, createFakeBilling } from "./billing";
import { createFakeCrashReporter } from "./crashReporter";
import { createFakeCredentialStore } from "./credentialStore";
import {
  createFakeEsimInstaller,
  esimInstallerControls,
} from "./esimInstaller";
import { createFakeHaptics } from "./haptics";
import { createFakeKeepAwake } from "./keepAwake";
import { createFakeLinks } from "./links";
import { createFakeLocation, locationControls } from "./location";
import { createFakePhotos, photosControls } from "./photos";
import {
  createFakePlatformSignIn,
  platformSignInControls,
} from "./platformSignIn";
import { createFakeSpeech, speechControls } from "./speech";
import { createFakeWallet, walletControls } from "./wallet";
import { createFakeWidget, widgetControls } from "./widget";

export const DEVICE_CONTROLS = [
  ...locationControls,
  ...speechControls,
  ...photosControls,
  ...platformSignInControls,
  ...walletControls,
  ...billingControls,
  ...esimInstallerControls,
  ...widgetControls,
];

/** Returns the fakes that the browser preview and Jest have in common. */
export const createFakeServices = (device, { initialUrl = null }) => ({
  apiUrl: device.apiUrl,
  billing: createFakeBilling(device),
  clipboard: { copyText: (text) => device.recordEvent("copyText", text) },
  crashReporter: createFakeCrashReporter(device),
  credentialStore: createFakeCredentialStore(device),
  esimInstaller: createFakeEsimInstaller(device),
  haptics: createFakeHaptics(device),
  keepAwake: createFakeKeepAwake(device),
  links: createFakeLinks(device, initialUrl),
  location: createFakeLocation(device),
  photos: createFakePhotos(device),
  platformSignIn: createFakePlatformSignIn(device),
  sharing: {
    shareLink: async (content) => device.recordEvent("shareLink", content),
    shareTextFile: async (file) => device.recordEvent("shareTextFile", file),
  },
  speech: createFakeSpeech(device),
  wallet: createFakeWallet(device),
  widget: createFakeWidget(device),
});
