export const createFakeCredentialStore = (device) => ({
  loadCredentials: async () => device.values.get("credentials") ?? null,
  saveCredentials: async (credentials) =>
    device.values.set("credentials", credentials),
  deleteCredentials: async () => device.values.set("credentials", null),
});
