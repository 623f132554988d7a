import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@hooks/useTheme";
import ScreenHeader from "./ScreenHeader";

/** A screen with a `ScreenHeader`. Its content handles scrolling and the bottom inset. */
const Screen = ({ headerStyle, children, ...headerProps }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.background,
        },
      ]}
    >
      <ScreenHeader style={headerStyle} {...headerProps} />
      {children}
    </View>
  );
};

export default Screen;

const styles = StyleSheet.create({ screen: { flex: 1 } });
