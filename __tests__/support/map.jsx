import { act } from "@testing-library/react-native";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import MapScreen from "@screens/Main/MapScreen";
import { httpMock } from "./httpMock";
import { buildPlace, LISBON } from "./places";
import { advanceTime, renderScreen } from "./render";

const VIEWPORT = {
  center: { lat: 38.71, lng: -9.135 },
  zoom: 15,
  bounds: { south: 38.7, west: -9.15, north: 38.72, east: -9.12 },
};
const COMMAND_PATTERN = /^window\.mapPage\?\.(\w+)\((.*)\); true;$/;

/** Returns a `WebView` stand-in and its `page`, which keeps each command's last argument. */
const createFakeWebView = () => {
  const page = { commands: {} };
  const injectJavaScript = (script) => {
    const [, name, json] = script.match(COMMAND_PATTERN);
    page.commands[name] = JSON.parse(json);
  };

  const WebView = ({
    ref,
    onLoadEnd,
    onMessage,
    onContentProcessDidTerminate,
  }) => {
    const finishLoading = useEffectEvent(onLoadEnd);
    useImperativeHandle(ref, () => ({ injectJavaScript }));
    useEffect(() => finishLoading(), []);
    page.sendMessage = async (type, payload) => {
      const data = JSON.stringify({ type, payload });
      await act(async () => onMessage({ nativeEvent: { data } }));
      await advanceTime(1);
    };
    page.terminateProcess = () => {
      page.commands = {};
      return act(async () => onContentProcessDidTerminate());
    };
    return null;
  };

  return { page, WebView };
};

/** Renders the Map tab. `pinsResponse` is the `[status, body]` of the pins request. */
export const renderMap = async ({
  pinsResponse = [200, [buildPlace()]],
  controls = { locationPermission: "granted" },
  params,
} = {}) => {
  httpMock.onGet("/places/pins").reply(...pinsResponse);
  httpMock.onGet("/places/place-1").reply(200, buildPlace());
  httpMock
    .onGet("/places")
    .reply(200, { items: [buildPlace()], nextOffset: null });
  httpMock.onGet("/cities/covered").reply(200, [LISBON]);

  const { page, WebView } = createFakeWebView();
  const result = await renderScreen(MapScreen, {
    controls,
    params,
    services: { WebView },
  });
  // The permission, the position and the cities load in sequence.
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await advanceTime(1);
  }
  await page.sendMessage?.("viewportChange", VIEWPORT);
  return { ...result, page };
};
