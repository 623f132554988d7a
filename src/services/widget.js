import { NativeModules, Platform } from "react-native";

export const widget = {
  platform: Platform.OS,
  /** Stores the JSON text of a `buildWidgetSnapshot` result and redraws every Home Screen widget. */
  saveSnapshot: (json) => NativeModules.HomeWidget.saveSnapshot(json),
  clearSnapshot: () => NativeModules.HomeWidget.clearSnapshot(),
  /** Android only. Resolves to false if the launcher has no prompt for adding a widget. */
  requestPin: () => NativeModules.HomeWidget.requestPin(),
};
