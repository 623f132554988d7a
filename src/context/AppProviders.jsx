import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import ToastHost from "@components/ToastHost";
import i18n from "@i18n";
import { createAppStore } from "@redux/store";
import QueryProvider from "./QueryProvider";
import { ServicesContext } from "./ServicesContext";
import SessionProvider from "./SessionProvider";
import ThemeProvider from "./ThemeProvider";

const AppProviders = ({ services, children }) => {
  const [store] = useState(() => createAppStore(services.storage));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <QueryProvider>
                    <SessionProvider>{children}</SessionProvider>
                  </QueryProvider>
                  <ToastHost />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
};

export default AppProviders;
