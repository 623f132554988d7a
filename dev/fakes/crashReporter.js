export const createFakeCrashReporter = (device) => ({ device });
