import { useContext, useMemo } from "react";
import { ThemeContext } from "@context/ThemeProvider";

export const useTheme = () => useContext(ThemeContext);

/** Returns `createStyles(theme)`. Define `createStyles` at module level. */
export const useThemedStyles = (createStyles) => {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
};
