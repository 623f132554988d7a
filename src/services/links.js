import { Linking, NativeModules, Platform } from "react-native";

export const links = {
  getInitialUrl: async () => {
    const launchUrl = await Linking.getInitialURL();
    // A Siri request that starts the app is not among its launch options.
    const assistantUrl =
      Platform.OS === "ios"
        ? await NativeModules.AssistantLink.takePendingUrl()
        : null;
    return assistantUrl ?? launchUrl;
  },
  subscribe: (listener) => {
    const subscription = Linking.addEventListener("url", ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  /** Rejects if no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
