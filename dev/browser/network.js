export const networkControl = {
  name: "network",
  label: "Network",
  options: ["online", "offline"],
};

// The panel's changes reach the app's frame as `storage` events.
const EVENT_TYPES = ["online", "offline", "storage"];

/** Reports offline when either the browser or the `network` control does. */
export const createBrowserNetwork = (device) => ({
  subscribe: (listener) => {
    const reportState = () =>
      listener(
        navigator.onLine && device.getControl(networkControl) === "online",
      );
    EVENT_TYPES.forEach((type) => window.addEventListener(type, reportState));
    reportState();
    return () =>
      EVENT_TYPES.forEach((type) =>
        window.removeEventListener(type, reportState),
      );
  },
});
