import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { radii, spacing } from "@assets/tokens";
import { useThemedStyles } from "@hooks/useTheme";
import TabButton from "./TabButton";
import TabNotch from "./TabNotch";

const TabBar = ({ state, navigation, insets }) => {
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const sidePadding = Math.max(spacing.lg, insets.left, insets.right);
  const tabWidth = (width - 2 * sidePadding) / state.routes.length;

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingHorizontal: sidePadding,
          paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.sm),
        },
      ]}
    >
      <TabNotch center={sidePadding + tabWidth * (state.index + 0.5)} />
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          route={route}
          navigation={navigation}
          isActive={index === state.index}
          style={styles.button}
        />
      ))}
    </View>
  );
};

export default TabBar;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      marginTop: spacing.xs,
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
      backgroundColor: colors.accent,
    },
    button: { paddingTop: 18 },
  });
