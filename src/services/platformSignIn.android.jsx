import {
  GoogleSignin,
  GoogleSigninButton,
} from "@react-native-google-signin/google-signin";
import { StyleSheet } from "react-native";
import { sizes } from "@assets/tokens";

const SignInButton = ({ isDark, onPress }) => (
  <GoogleSigninButton
    size={GoogleSigninButton.Size.Wide}
    color={
      isDark ? GoogleSigninButton.Color.Dark : GoogleSigninButton.Color.Light
    }
    onPress={onPress}
    style={styles.button}
  />
);

export const platformSignIn = {
  provider: "google",
  SignInButton,

  /** Resolves to the credentials for the server, or to null if the user cancels. */
  requestCredentials: async ({ googleClientId }) => {
    GoogleSignin.configure({ webClientId: googleClientId });
    await GoogleSignin.hasPlayServices();
    const { type, data } = await GoogleSignin.signIn();
    if (type === "cancelled") {
      return null;
    }
    // Roamlark has its own session. Ending Google's shows the account chooser next time.
    await GoogleSignin.signOut();
    return { identityToken: data.idToken, givenName: data.user.givenName };
  },
};

const styles = StyleSheet.create({
  button: { width: "100%", height: sizes.control },
});
