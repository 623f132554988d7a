import { appleAuth } from "@invertase/react-native-apple-authentication";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { platformSignIn as googleSignIn } from "@services/platformSignIn.android";
import { platformSignIn as appleSignIn } from "@services/platformSignIn.ios";

jest.mock("@invertase/react-native-apple-authentication", () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: { CANCELED: "1001" },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
  },
}));
jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const OPTIONS = {
  createNonce: async () => "nonce-1",
  googleClientId: "client-1",
};

test("Apple gets the server's nonce and returns the token and the authorization code", async () => {
  appleAuth.performRequest.mockResolvedValue({
    identityToken: "token-1",
    authorizationCode: "code-1",
    fullName: { givenName: "Amara" },
  });

  expect(await appleSignIn.requestCredentials(OPTIONS)).toEqual({
    identityToken: "token-1",
    authorizationCode: "code-1",
    givenName: "Amara",
  });
  expect(appleAuth.performRequest.mock.lastCall[0].nonce).toBe("nonce-1");
});

test("Apple's cancellation error resolves to null", async () => {
  appleAuth.performRequest.mockRejectedValue({ code: "1001" });

  expect(await appleSignIn.requestCredentials(OPTIONS)).toBeNull();
});

test("Apple's other errors reject", async () => {
  appleAuth.performRequest.mockRejectedValue({ code: "1004" });

  await expect(appleSignIn.requestCredentials(OPTIONS)).rejects.toEqual({
    code: "1004",
  });
});

test("Google returns a token for the server's client id", async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: "success",
    data: { idToken: "token-1", user: { givenName: "Amara" } },
  });

  expect(await googleSignIn.requestCredentials(OPTIONS)).toEqual({
    identityToken: "token-1",
    givenName: "Amara",
  });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: "client-1",
  });
});

test("Google's cancelled response resolves to null", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: "cancelled", data: null });

  expect(await googleSignIn.requestCredentials(OPTIONS)).toBeNull();
});
