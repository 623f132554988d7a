const supportControl = {
  name: "esimSupport",
  label: "eSIM hardware",
  options: ["supported", "unsupported", "unknown"],
};

export const esimInstallerControls = [supportControl];

export const createFakeEsimInstaller = (device) => ({
  getCapabilities: async () => {
    const support = device.getControl(supportControl);
    return { support, canOpenInstaller: support !== "unsupported" };
  },

  openInstaller: async (activationCode) => {
    device.recordEvent("openEsimInstaller", activationCode);
    await device.confirm({
      title: "Add this eSIM to your phone?",
      confirmLabel: "Continue",
      cancelLabel: "Not Now",
    });
  },
});
