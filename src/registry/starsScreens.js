import { ROUTE_NAMES } from "@navigation/routeNames";
import ReceiptsScreen from "@screens/Main/ReceiptsScreen";
import StageCelebrationScreen from "@screens/Main/StageCelebrationScreen";
import StarHistoryScreen from "@screens/Main/StarHistoryScreen";
import StarsScreen from "@screens/Main/StarsScreen";

/** Stack screens above the tabs: `{ name, component, options? }`. */
export const screens = [
  { name: ROUTE_NAMES.STARS, component: StarsScreen },
  { name: ROUTE_NAMES.STAR_HISTORY, component: StarHistoryScreen },
  { name: ROUTE_NAMES.RECEIPTS, component: ReceiptsScreen },
  {
    name: ROUTE_NAMES.STAGE_CELEBRATION,
    component: StageCelebrationScreen,
    options: { animation: "fade" },
  },
];
