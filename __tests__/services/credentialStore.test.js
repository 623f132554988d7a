import * as keychain from "react-native-keychain";
import { credentialStore } from "@services/credentialStore";

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      "AccessibleAfterFirstUnlockThisDeviceOnly",
  },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(async () => true),
  setGenericPassword: jest.fn(),
}));

const CREDENTIALS = { userId: "user-1", token: "token-1" };
const service = "com.roamlark.app.session";

test("a keychain entry loads as credentials", async () => {
  keychain.getGenericPassword.mockResolvedValue({
    service,
    username: "user-1",
    password: "token-1",
  });

  await expect(credentialStore.loadCredentials()).resolves.toEqual(CREDENTIALS);
});

test("an empty keychain loads as null", async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  await expect(credentialStore.loadCredentials()).resolves.toBeNull();
});

test("an entry that cannot be decrypted loads as null", async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error("Decryption failed"));

  await expect(credentialStore.loadCredentials()).resolves.toBeNull();
});

test("saved credentials cannot move to another device", async () => {
  await credentialStore.saveCredentials(CREDENTIALS);

  expect(keychain.setGenericPassword).toHaveBeenCalledWith(
    "user-1",
    "token-1",
    {
      service,
      accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    },
  );
});

test("deleting resets the session's entry", async () => {
  await credentialStore.deleteCredentials();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
