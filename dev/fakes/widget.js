export const createFakeWidget = (device) => ({ device });
