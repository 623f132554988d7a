import AsyncStorage from "@react-native-async-storage/async-storage";
import LottieView from "lottie-react-native";
import { Blurhash } from "react-native-blurhash";
import { WebView } from "react-native-webview";
import { clipboard } from "./clipboard";
import { crashReporter } from "./crashReporter";
import { credentialStore } from "./credentialStore";
import { esimInstaller } from "./esimInstaller";
import { haptics } from "./haptics";
import { keepAwake } from "./keepAwake";
import { links } from "./links";
import { location } from "./location";
import { network } from "./network";
import { photos } from "./photos";
import { platformSignIn } from "./platformSignIn";
import { sharing } from "./sharing";
import { speech } from "./speech";
import { wallet } from "./wallet";
import { widget } from "./widget";

/** Returns the phone's adapters and native components, which screens read with `useServices`. */
export const createNativeServices = ({ apiUrl }) => ({
  apiUrl,
  // No store is connected, so the paywall says that subscriptions are not available.
  billing: null,
  clipboard,
  crashReporter,
  credentialStore,
  esimInstaller,
  haptics,
  keepAwake,
  links,
  location,
  network,
  photos,
  platformSignIn,
  sharing,
  speech,
  storage: AsyncStorage,
  wallet,
  widget,
  Blurhash,
  LottieView,
  WebView,
});
