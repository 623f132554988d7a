import { getActionFromState, getStateFromPath } from "@react-navigation/native";
import { ROUTE_NAMES } from "./routeNames";

const LINK_PREFIX_PATTERN = /^(roamlark:\/\/|https?:\/\/[^/]+\/)/i;

/** The same paths follow `roamlark://` and the server's public address. */
const LINK_CONFIG = {
  screens: {
    [ROUTE_NAMES.TABS]: {
      screens: {
        [ROUTE_NAMES.TODAY]: "today",
        [ROUTE_NAMES.MAP]: "map",
        [ROUTE_NAMES.CHAT]: "chat",
        [ROUTE_NAMES.PLANS]: "plans",
        [ROUTE_NAMES.GAMES]: "games",
      },
    },
    [ROUTE_NAMES.PLACE_DETAIL]: "places/:placeId",
    [ROUTE_NAMES.PLAN_DETAIL]: "plans/:planId",
    [ROUTE_NAMES.PLAN_INVITATION]: "invitations/:token",
    [ROUTE_NAMES.JOIN_ROOM]: "rooms/:code",
    [ROUTE_NAMES.STARS]: { path: "stars", alias: ["referrals/:referralCode"] },
    [ROUTE_NAMES.ESIMS]: "esims",
    [ROUTE_NAMES.PROFILE]: "profile",
  },
};

export const getLinkPath = (url) => url.replace(LINK_PREFIX_PATTERN, "");

/** Returns the navigation action for `path`, or undefined if it names no screen. */
export const getLinkAction = (path) => {
  const state = getStateFromPath(path, LINK_CONFIG);
  return state && getActionFromState(state, LINK_CONFIG);
};
