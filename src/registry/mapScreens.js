import { ROUTE_NAMES } from "@navigation/routeNames";
import PlaceDetailScreen from "@screens/Main/PlaceDetailScreen";

/** Stack screens above the tabs: `{ name, component, options? }`. */
export const screens = [
  { name: ROUTE_NAMES.PLACE_DETAIL, component: PlaceDetailScreen },
];
