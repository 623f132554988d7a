import axios from "axios";
import Button from "@components/Button";

const PROVIDER_NAMES = { apple: "Apple", google: "Google" };

const providerControl = {
  name: "platformSignIn",
  label: "Platform sign-in (reload)",
  options: Object.keys(PROVIDER_NAMES),
};

export const platformSignInControls = [providerControl];

/** Gets an identity token from the dev server, which signs it with a local key. */
export const createFakePlatformSignIn = (device) => {
  const provider = device.getControl(providerControl);
  const providerName = PROVIDER_NAMES[provider];

  return {
    provider,
    SignInButton: ({ onPress }) => (
      <Button label={`Continue with ${providerName}`} onPress={onPress} />
    ),

    requestCredentials: async ({ createNonce }) => {
      const isConfirmed = await device.confirm({
        title: `Sign in to Roamlark with ${providerName}?`,
        confirmLabel: "Sign In",
        cancelLabel: "Cancel",
      });
      if (!isConfirmed) {
        return null;
      }
      const response = await axios.post(
        `${device.apiUrl}/dev/identity-tokens`,
        { provider, subject: "preview-user", nonce: await createNonce() },
      );
      return {
        identityToken: response.data,
        authorizationCode: "preview-code",
        givenName: "Amara",
      };
    },
  };
};
