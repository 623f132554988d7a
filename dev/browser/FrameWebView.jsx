import { useEffect, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";

const FRAME_STYLE = { width: "100%", height: "100%", border: 0 };

// A phone's WebView has Roboto: bundled with the app on iOS, and as the system font on Android.
const copyFontFaces = (frameDocument) => {
  const style = frameDocument.createElement("style");
  style.textContent = [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .map((rule) => rule.cssText)
    .join("");
  frameDocument.head.append(style);
};

/**
 * An iframe with the part of react-native-webview's interface that the app uses. The document
 * must have the preview's origin, and gets `window.ReactNativeWebView` just before `onLoadEnd`.
 */
const FrameWebView = ({
  ref,
  source,
  style,
  onMessage,
  onLoadEnd,
  "aria-label": label,
}) => {
  const frameRef = useRef(null);
  const onMessageRef = useRef(onMessage);

  useEffect(() => {
    onMessageRef.current = onMessage;
  });

  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => frameRef.current.contentWindow.eval(script),
  }));

  const connectDocument = () => {
    frameRef.current.contentWindow.ReactNativeWebView = {
      postMessage: (data) =>
        onMessageRef.current?.({ nativeEvent: { data, url: source.uri } }),
    };
    copyFontFaces(frameRef.current.contentDocument);
    onLoadEnd?.();
  };

  // The preview proxies the API's paths, so dropping the origin makes its pages same-origin.
  const path = source.uri?.replace(/^https?:\/\/[^/]+/, "");

  return (
    <View style={[styles.container, style]}>
      <iframe
        ref={frameRef}
        title={label}
        src={path}
        srcDoc={source.html}
        style={FRAME_STYLE}
        onLoad={connectDocument}
      />
    </View>
  );
};

export default FrameWebView;

const styles = StyleSheet.create({ container: { flex: 1 } });
