export const createFakeLinks = (device, initialUrl) => {
  const listeners = new Set();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: async (url) => device.recordEvent("openUrl", url),
    openSettings: async () => device.recordEvent("openSettings"),
    /** Delivers `url` to the running app, as the operating system would. */
    deliverUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
};
