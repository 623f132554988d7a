export const esimInstallerControls = [];

export const createFakeEsimInstaller = (device) => ({ device });
