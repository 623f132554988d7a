import * as accounts from "../registry/accounts";
import * as chat from "../registry/chat";
import * as map from "../registry/map";
import * as plans from "../registry/plans";
import * as trips from "../registry/trips";
import * as rides from "../registry/rides";
import * as games from "../registry/games";
import * as stars from "../registry/stars";
import * as esims from "../registry/esims";

export const ROUTE_NAMES = {
  SIGN_IN: "SignIn",
  EMAIL_SIGN_IN: "EmailSignIn",
  VERIFY_CODE: "VerifyCode",
  ONBOARDING: "Onboarding",
  TABS: "Tabs",
  TODAY: "Today",
  MAP: "Map",
  CHAT: "Chat",
  PLANS: "Plans",
  GAMES: "Games",
  PLACE_DETAIL: "PlaceDetail",
  PLAN_DETAIL: "PlanDetail",
  PLAN_FORM: "PlanForm",
  PLAN_INVITATION: "PlanInvitation",
  JOIN_ROOM: "JoinRoom",
  STARS: "Stars",
  ESIMS: "Esims",
  PAYWALL: "Paywall",
  PROFILE: "Profile",
  LEGAL_DOCUMENT: "LegalDocument",
  ...accounts.routeNames,
  ...chat.routeNames,
  ...map.routeNames,
  ...plans.routeNames,
  ...trips.routeNames,
  ...rides.routeNames,
  ...games.routeNames,
  ...stars.routeNames,
  ...esims.routeNames,
};
