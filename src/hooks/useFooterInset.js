import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBreakpoint } from "./useBreakpoint";

/** Returns the bottom safe-area inset, or 0 where the tab bar already covers it. */
export const useFooterInset = () => {
  const insets = useSafeAreaInsets();
  const { isTablet } = useBreakpoint();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return isTabScreen && !isTablet ? 0 : insets.bottom;
};
