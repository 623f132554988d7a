import * as accounts from "../registry/accounts";
import * as chat from "../registry/chat";
import * as map from "../registry/map";
import * as plans from "../registry/plans";
import * as trips from "../registry/trips";
import * as rides from "../registry/rides";
import * as games from "../registry/games";
import * as stars from "../registry/stars";
import * as esims from "../registry/esims";

export const API_PATHS = {
  config: "/config",
  currencies: "/currencies",
  emailCodes: "/auth/email-codes",
  sessions: "/auth/sessions",
  currentSession: "/auth/sessions/current",
  profile: "/profile",
  onboarding: "/onboarding",
  liveUpdates: "/live",
  ...accounts.apiPaths,
  ...chat.apiPaths,
  ...map.apiPaths,
  ...plans.apiPaths,
  ...trips.apiPaths,
  ...rides.apiPaths,
  ...games.apiPaths,
  ...stars.apiPaths,
  ...esims.apiPaths,
};
