import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";

const service = "com.roamlark.app.session";

export const credentialStore = {
  /** Resolves to `{ userId, token }`, or to null if there are no readable credentials. */
  loadCredentials: async () => {
    // Android rejects when its keystore has lost the key, for example after a device restore.
    const entry = await getGenericPassword({ service }).catch(() => false);
    return entry ? { userId: entry.username, token: entry.password } : null;
  },
  saveCredentials: ({ userId, token }) =>
    setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteCredentials: () => resetGenericPassword({ service }),
};
