import { ROUTE_NAMES } from "@navigation/routeNames";
import GameRoomScreen from "@screens/Main/GameRoomScreen";
import JoinRoomScreen from "@screens/Main/JoinRoomScreen";

/** Stack screens above the tabs: `{ name, component, options? }`. */
export const screens = [
  { name: ROUTE_NAMES.JOIN_ROOM, component: JoinRoomScreen },
  {
    name: ROUTE_NAMES.GAME_ROOM,
    component: GameRoomScreen,
    // The back swipe would capture the drag of a tile.
    options: { gestureEnabled: false },
  },
];
