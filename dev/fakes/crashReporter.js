export const createFakeCrashReporter = (device) => ({
  setEnabled: async (isEnabled) =>
    device.values.set("isCrashReportingEnabled", isEnabled),
  recordError: (error) => device.recordEvent("crashReport", error.message),
});
