import { createContext, useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";
import { useSelector } from "react-redux";
import { darkTheme, lightTheme } from "@assets/themes";

export const ThemeContext = createContext(lightTheme);

const ThemeProvider = ({ children }) => {
  const systemScheme = useColorScheme();
  const appearance = useSelector((state) => state.preferences.appearance);
  const scheme = appearance === "system" ? systemScheme : appearance;

  // Native views, such as the keyboard, pickers and the share sheet, follow the same setting.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === "system" ? "unspecified" : appearance,
    );
  }, [appearance]);

  return (
    <ThemeContext value={scheme === "dark" ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
