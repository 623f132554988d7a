export const createFakeHaptics = (device) => ({
  signalTurn: () => device.recordEvent("signalTurn"),
});
