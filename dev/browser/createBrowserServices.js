import { setWasmUrl } from "@lottiefiles/dotlottie-react";
import lottiePlayerUrl from "@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url";
import AsyncStorage from "@react-native-async-storage/async-storage";
import LottieView from "lottie-react-native";
import { createFakeServices } from "../fakes/createFakeServices";
import { createFakeDevice } from "../fakes/device";
import AverageColorBlurhash from "./AverageColorBlurhash";
import FrameWebView from "./FrameWebView";
import { createBrowserNetwork } from "./network";
import { createBrowserPhotos } from "./photos";
import { showSystemPrompt } from "./showSystemPrompt";
import { storedValues } from "./storedValues";

// By default the Lottie player loads its WebAssembly file from a CDN.
setWasmUrl(lottiePlayerUrl);

export const createBrowserServices = ({ initialUrl }) => {
  const device = createFakeDevice({
    apiUrl: window.location.origin,
    values: storedValues,
    confirm: showSystemPrompt,
  });
  const fakes = createFakeServices(device, { initialUrl });
  const copyText = (text) => {
    fakes.clipboard.copyText(text);
    navigator.clipboard.writeText(text).catch(console.warn);
  };

  // The panel and the end-to-end tests read this object.
  window.roamlarkDev = {
    events: device.events,
    deliverUrl: fakes.links.deliverUrl,
  };

  return {
    ...fakes,
    clipboard: { copyText },
    network: createBrowserNetwork(device),
    photos: createBrowserPhotos(device),
    storage: AsyncStorage,
    Blurhash: AverageColorBlurhash,
    LottieView,
    WebView: FrameWebView,
  };
};
