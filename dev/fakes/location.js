const permissionControl = {
  name: "locationPermission",
  label: "Location permission",
  options: ["requestable", "granted", "blocked"],
};
const positionControl = {
  name: "position",
  label: "Position (latitude, longitude)",
  acceptsAnyText: true,
  options: [
    "38.70932, -9.13680 (Lisbon, 100 m from Arco da Rua Augusta)",
    "41.14580, -8.61090 (Porto)",
    "48.86060, 2.33760 (Paris)",
    "40.75800, -73.98550 (New York)",
    "35.65950, 139.70050 (Tokyo)",
  ],
};
const signalControl = {
  name: "positionSignal",
  label: "Position signal",
  options: ["precise", "imprecise", "mocked", "unavailable"],
};

export const locationControls = [
  permissionControl,
  positionControl,
  signalControl,
];

export const createFakeLocation = (device) => ({
  checkPermission: async () => device.getControl(permissionControl),

  requestPermission: async () => {
    if (device.getControl(permissionControl) === "requestable") {
      const isAllowed = await device.confirm({
        title: "Allow “Roamlark” to use your location?",
      });
      device.setControl(permissionControl, isAllowed ? "granted" : "blocked");
    }
    return device.getControl(permissionControl);
  },

  getPosition: async () => {
    const signal = device.getControl(signalControl);
    if (signal === "unavailable") {
      throw new Error("Control positionSignal is set to unavailable");
    }
    const [lat, lng] = device
      .getControl(positionControl)
      .split(",")
      .map(parseFloat);
    return {
      lat,
      lng,
      accuracyMeters: signal === "imprecise" ? 900 : 10,
      isMocked: signal === "mocked",
    };
  },
});
