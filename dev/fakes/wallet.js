export const walletControls = [];

export const createFakeWallet = (device) => ({ device });
