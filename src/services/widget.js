import { NativeModules, Platform } from "react-native";

export const widget = {
  platform: Platform.OS,
  /** Stores the result of `buildWidgetSnapshot` and redraws every Home Screen widget. */
  saveSnapshot: (snapshot) =>
    NativeModules.HomeWidget.saveSnapshot(JSON.stringify(snapshot)),
  clearSnapshot: () => NativeModules.HomeWidget.clearSnapshot(),
  /** Android only. Resolves to false if the launcher has no prompt for adding a widget. */
  requestPin: () => NativeModules.HomeWidget.requestPin(),
};
