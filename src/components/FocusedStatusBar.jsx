import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "react-native";

/** Overrides the theme's status bar style while its screen is focused. */
const FocusedStatusBar = ({ hasDarkBackground }) => {
  const isFocused = useIsFocused();
  return (
    isFocused && (
      <StatusBar
        barStyle={hasDarkBackground ? "light-content" : "dark-content"}
      />
    )
  );
};

export default FocusedStatusBar;
