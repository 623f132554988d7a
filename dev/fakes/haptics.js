export const createFakeHaptics = (device) => ({ device });
