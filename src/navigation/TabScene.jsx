import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useBreakpoint } from "@hooks/useBreakpoint";

/**
 * Consumes the side insets for a tab's screen, unless it `isFullBleed` and draws under them.
 * The navigation rail covers the left one.
 */
const TabScene = ({ isFullBleed, children }) => {
  const { top, right, bottom, left: windowLeft } = useSafeAreaInsets();
  const left = useBreakpoint().isTablet ? 0 : windowLeft;
  const padding = !isFullBleed && { paddingLeft: left, paddingRight: right };
  const remainingInsets = useMemo(
    () =>
      isFullBleed
        ? { top, right, bottom, left }
        : { top, right: 0, bottom, left: 0 },
    [isFullBleed, top, right, bottom, left],
  );

  return (
    <View style={[styles.scene, padding]}>
      <SafeAreaInsetsContext value={remainingInsets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
};

export default TabScene;

const styles = StyleSheet.create({ scene: { flex: 1 } });
