import {
  appleAuth,
  AppleButton,
} from "@invertase/react-native-apple-authentication";
import { StyleSheet } from "react-native";
import { sizes } from "@assets/tokens";

const SignInButton = ({ isDark, onPress }) => (
  <AppleButton
    buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
    buttonType={AppleButton.Type.CONTINUE}
    cornerRadius={sizes.control / 2}
    onPress={onPress}
    style={styles.button}
  />
);

export const platformSignIn = {
  provider: "apple",
  SignInButton,

  /** Resolves to the credentials for the server, or to null if the user cancels. */
  requestCredentials: async ({ createNonce }) => {
    try {
      const { identityToken, authorizationCode, fullName } =
        await appleAuth.performRequest({
          requestedOperation: appleAuth.Operation.LOGIN,
          requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
          nonce: await createNonce(),
        });
      return {
        identityToken,
        authorizationCode,
        givenName: fullName?.givenName,
      };
    } catch (error) {
      if (error.code === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }
  },
};

const styles = StyleSheet.create({
  button: { width: "100%", height: sizes.control },
});
