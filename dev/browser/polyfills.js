/** React Native functions that react-native-web lacks. */
import { AccessibilityInfo, Appearance, BackHandler } from "react-native";

AccessibilityInfo.announceForAccessibilityWithOptions =
  AccessibilityInfo.announceForAccessibility;
AccessibilityInfo.sendAccessibilityEvent = (element) =>
  element.focus({ preventScroll: true });

Appearance.setColorScheme = (scheme) => {
  document.documentElement.style.colorScheme =
    scheme === "unspecified" ? "" : scheme;
};

const backHandlers = new Set();

BackHandler.addEventListener = (eventName, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
};

// The Escape key stands in for Android's back action.
window.addEventListener("keyup", ({ key }) => {
  if (key === "Escape") {
    [...backHandlers].at(-1)?.();
  }
});
