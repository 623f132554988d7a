export const createFakeHaptics = (device) => ({
  signalTurn: () => device.recordEvent("signalTurn"),
  signalAward: () => device.recordEvent("signalAward"),
  signalDragStart: () => device.recordEvent("signalDragStart"),
});
