export const esimInstaller = {};
