import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
} from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { recordEvent } from "@api/services/eventService";
import { ROUTE_NAMES } from "@navigation/routeNames";

const EVENT_NAMES_BY_ROUTE = {
  [ROUTE_NAMES.TODAY]: "today_viewed",
  [ROUTE_NAMES.MAP]: "map_viewed",
  [ROUTE_NAMES.CHAT]: "chat_viewed",
  [ROUTE_NAMES.PLANS]: "plans_viewed",
  [ROUTE_NAMES.GAMES]: "games_viewed",
  [ROUTE_NAMES.PLACE_DETAIL]: "place_viewed",
  [ROUTE_NAMES.STARS]: "stars_viewed",
  [ROUTE_NAMES.ESIMS]: "esims_viewed",
  [ROUTE_NAMES.PAYWALL]: "paywall_viewed",
};

const getVisibleRouteName = (stackState) => {
  const route = stackState.routes[stackState.index];
  return route.name === ROUTE_NAMES.TABS
    ? (getFocusedRouteNameFromRoute(route) ?? ROUTE_NAMES.TODAY)
    : route.name;
};

/** Counts views of the main screens on Roamlark's own server. A failed request is dropped. */
export const useScreenViewEvents = () => {
  const eventName =
    EVENT_NAMES_BY_ROUTE[useNavigationState(getVisibleRouteName)];
  const { mutate: sendEvent } = useMutation({ mutationFn: recordEvent });

  useEffect(() => {
    if (eventName) {
      sendEvent(eventName);
    }
  }, [eventName, sendEvent]);
};
