import { ROUTE_NAMES } from "@navigation/routeNames";
import EsimOrderScreen from "@screens/Main/EsimOrderScreen";
import EsimPackagesScreen from "@screens/Main/EsimPackagesScreen";
import EsimsScreen from "@screens/Main/EsimsScreen";

/** Stack screens above the tabs: `{ name, component, options? }`. */
export const screens = [
  { name: ROUTE_NAMES.ESIMS, component: EsimsScreen },
  { name: ROUTE_NAMES.ESIM_PACKAGES, component: EsimPackagesScreen },
  { name: ROUTE_NAMES.ESIM_ORDER, component: EsimOrderScreen },
];
