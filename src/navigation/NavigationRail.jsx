import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import AccountButton from "@components/AccountButton";
import LogoMark from "@components/LogoMark";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useThemedStyles } from "@hooks/useTheme";
import TabButton from "./TabButton";
import TabNotch from "./TabNotch";

const RAIL_WIDTH = 96;

const NavigationRail = ({ state, navigation, insets }) => {
  const styles = useThemedStyles(createStyles);
  // A phone in landscape has room for the tabs only.
  const { isShort } = useBreakpoint();
  const tabHeight = isShort ? 58 : 80;

  return (
    <View
      style={[
        styles.rail,
        {
          width: RAIL_WIDTH + insets.left,
          paddingLeft: insets.left,
          paddingTop: insets.top + spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      {!isShort && <LogoMark size={44} />}
      <View
        role="tablist"
        style={[styles.tabs, { height: tabHeight * state.routes.length }]}
      >
        <TabNotch isVertical center={tabHeight * (state.index + 0.5)} />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            route={route}
            navigation={navigation}
            isActive={index === state.index}
          />
        ))}
      </View>
      {!isShort && <AccountButton />}
    </View>
  );
};

export default NavigationRail;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    rail: { alignItems: "center", backgroundColor: colors.accent },
    tabs: { alignSelf: "stretch", marginVertical: "auto" },
  });
