import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useBreakpoint } from "@hooks/useBreakpoint";

/** Consumes the side insets for a tab's screen. The navigation rail covers the left one. */
const TabScene = ({ children }) => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isTablet } = useBreakpoint();
  const padding = { paddingLeft: isTablet ? 0 : left, paddingRight: right };
  const remainingInsets = useMemo(
    () => ({ top, right: 0, bottom, left: 0 }),
    [top, bottom],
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
