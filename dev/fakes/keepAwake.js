export const createFakeKeepAwake = (device) => ({
  preventSleep: () => device.recordEvent("preventSleep"),
  allowSleep: () => device.recordEvent("allowSleep"),
});
