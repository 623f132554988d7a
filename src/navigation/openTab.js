import { ROUTE_NAMES } from "./routeNames";

/** Shows the tab `routeName` from any screen, closing the screens above the tabs. */
export const openTab = (navigation, routeName, params) =>
  navigation.navigate(
    ROUTE_NAMES.TABS,
    { screen: routeName, params },
    { pop: true },
  );
