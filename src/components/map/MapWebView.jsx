import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import leaflet from "@generated/leaflet.json";
import mapPage from "@generated/mapPage.json";
import { useServices } from "@hooks/useServices";

const PAGE_HTML = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>${leaflet.style}${mapPage.style}</style>
<div id="map"></div>
<script>${leaflet.script}</script>
<script>${mapPage.script}</script>`;

/**
 * Hosts page/mapPage.js. `commands` maps the page's function names to their argument; each function
 * is called when its argument changes. `handlers` maps the page's message types to callbacks.
 */
const MapWebView = ({ commands, handlers }) => {
  const { t } = useTranslation();
  const { WebView, apiUrl } = useServices();
  const webViewRef = useRef(null);
  // A new Map for each page load, so that a reloaded page receives every command again.
  const [sentArguments, setSentArguments] = useState(null);
  const [restartCount, setRestartCount] = useState(0);
  const source = useMemo(
    () => ({ html: PAGE_HTML, baseUrl: apiUrl }),
    [apiUrl],
  );

  useEffect(() => {
    if (!sentArguments) {
      return;
    }
    for (const [name, argument] of Object.entries(commands)) {
      const json = JSON.stringify(argument);
      if (argument && sentArguments.get(name) !== json) {
        sentArguments.set(name, json);
        // `mapPage` is undefined while the page reloads.
        webViewRef.current.injectJavaScript(
          `window.mapPage?.${name}(${json}); true;`,
        );
      }
    }
  }, [commands, sentArguments]);

  const handleMessage = ({ nativeEvent }) => {
    const { type, payload } = JSON.parse(nativeEvent.data);
    handlers[type]?.(payload);
  };

  // Under memory pressure the system ends a WebView's process, which leaves it blank.
  const restartWebView = () => {
    setSentArguments(null);
    setRestartCount(restartCount + 1);
  };

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      aria-label={t("common.tabs.Map")}
      source={source}
      originWhitelist={["*"]}
      applicationNameForUserAgent="Roamlark"
      automaticallyAdjustContentInsets={false}
      bounces={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      onLoadEnd={() => setSentArguments(new Map())}
      onMessage={handleMessage}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      style={styles.webView}
    />
  );
};

export default MapWebView;

const styles = StyleSheet.create({
  webView: { backgroundColor: "transparent" },
});
