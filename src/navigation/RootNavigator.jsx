import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "react-native";
import { useSelector } from "react-redux";
import WriteQueueProvider from "@context/WriteQueueProvider";
import { useCrashReporting } from "@hooks/useCrashReporting";
import { useLinkListener } from "@hooks/useLinks";
import { useTheme } from "@hooks/useTheme";
import SignedInStack from "./SignedInStack";
import SignedOutStack from "./SignedOutStack";

const RootNavigator = () => {
  const { colors, isDark } = useTheme();
  const isSignedIn = useSelector(
    (state) => state.session.status === "signedIn",
  );
  useLinkListener();
  useCrashReporting();

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      {isSignedIn ? (
        <WriteQueueProvider>
          <SignedInStack />
        </WriteQueueProvider>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
};

export default RootNavigator;
