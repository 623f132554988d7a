export const platformSignInControls = [];

export const createFakePlatformSignIn = (device) => ({ device });
