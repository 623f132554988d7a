const homeScreenControl = {
  name: "homeScreen",
  label: "Home Screen",
  options: ["ios", "android", "android without pinning"],
};

export const widgetControls = [homeScreenControl];

export const createFakeWidget = (device) => ({
  get platform() {
    return device.getControl(homeScreenControl) === "ios" ? "ios" : "android";
  },
  saveSnapshot: (json) => device.values.set("widgetSnapshot", JSON.parse(json)),
  clearSnapshot: () => device.values.set("widgetSnapshot", null),
  requestPin: async () => {
    const isSupported = device.getControl(homeScreenControl) === "android";
    if (isSupported) {
      device.recordEvent("pinWidget");
    }
    return isSupported;
  },
});
