export const speechControls = [];

export const createFakeSpeech = (device) => ({ device });
