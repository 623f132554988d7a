import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useBreakpoint } from "@hooks/useBreakpoint";
import * as screens from "@screens";
import NavigationRail from "./NavigationRail";
import { ROUTE_NAMES } from "./routeNames";
import SignedInEffects from "./SignedInEffects";
import TabBar from "./TabBar";
import TabScene from "./TabScene";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;
const renderNavigationRail = (props) => <NavigationRail {...props} />;
const renderScene = ({ route, children }) => (
  <TabScene isFullBleed={route.name === ROUTE_NAMES.MAP}>{children}</TabScene>
);

const TabNavigator = () => {
  const { isTablet } = useBreakpoint();

  return (
    <>
      <Tab.Navigator
        tabBar={isTablet ? renderNavigationRail : renderTabBar}
        screenLayout={renderScene}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isTablet ? "left" : "bottom",
        }}
      >
        <Tab.Screen name={ROUTE_NAMES.TODAY} component={screens.TodayScreen} />
        <Tab.Screen name={ROUTE_NAMES.MAP} component={screens.MapScreen} />
        <Tab.Screen name={ROUTE_NAMES.CHAT} component={screens.ChatScreen} />
        <Tab.Screen name={ROUTE_NAMES.PLANS} component={screens.PlansScreen} />
        <Tab.Screen name={ROUTE_NAMES.GAMES} component={screens.GamesScreen} />
      </Tab.Navigator>
      <SignedInEffects />
    </>
  );
};

export default TabNavigator;
