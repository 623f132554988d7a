import { getActionFromState, getStateFromPath } from "@react-navigation/native";
import { ROUTE_NAMES } from "./routeNames";

const LINK_PREFIX_PATTERN = /^(roamlark:\/\/|https?:\/\/[^/]+\/)/i;
// Screens put path parameters in API paths, so a link must not be able to add or remove a segment.
const UNSAFE_PATH_PATTERN = /%(2e|2f|3f|23|25|5c)|\\|\.\./i;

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

export const getLinkPath = (url) =>
  url.replace(LINK_PREFIX_PATTERN, "").split("#")[0];

/** Query parameters become route parameters, and a link may set only the Chat composer's `text`. */
const joinAllowedParameters = (pathname, query) => {
  const textParameter = query
    .split("&")
    .find((pair) => pair.startsWith("text="));
  return textParameter ? `${pathname}?${textParameter}` : pathname;
};

/** Returns the navigation action for `path`, or undefined if it names no screen. */
export const getLinkAction = (path) => {
  const [pathname] = path.split("?");
  if (UNSAFE_PATH_PATTERN.test(pathname)) {
    return undefined;
  }
  const query = path.slice(pathname.length + 1);
  const state = getStateFromPath(
    joinAllowedParameters(pathname, query),
    LINK_CONFIG,
  );
  return state && getActionFromState(state, LINK_CONFIG);
};
