import { Linking } from "react-native";

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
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
