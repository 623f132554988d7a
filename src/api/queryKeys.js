import * as accounts from "../registry/accounts";
import * as chat from "../registry/chat";
import * as map from "../registry/map";
import * as plans from "../registry/plans";
import * as trips from "../registry/trips";
import * as rides from "../registry/rides";
import * as games from "../registry/games";
import * as stars from "../registry/stars";
import * as esims from "../registry/esims";

/** A live update invalidates every key whose first element equals its topic. */
export const QUERY_KEYS = {
  config: ["config"],
  currencies: ["currencies"],
  profile: ["profile"],
  locationPermission: ["location", "permission"],
  position: ["location", "position"],
  ...accounts.queryKeys,
  ...chat.queryKeys,
  ...map.queryKeys,
  ...plans.queryKeys,
  ...trips.queryKeys,
  ...rides.queryKeys,
  ...games.queryKeys,
  ...stars.queryKeys,
  ...esims.queryKeys,
};
