import * as screens from "@screens";
import { ROUTE_NAMES } from "./routeNames";

/** The screens above the tabs. Each is registered once, so a link has one target. */
export const DETAIL_SCREENS = [
  { name: ROUTE_NAMES.PROFILE, component: screens.ProfileScreen },
  {
    name: ROUTE_NAMES.PAYWALL,
    component: screens.PaywallScreen,
    options: { animation: "slide_from_bottom" },
  },
  { name: ROUTE_NAMES.LEGAL_DOCUMENT, component: screens.LegalDocumentScreen },
  { name: ROUTE_NAMES.PLACE_DETAIL, component: screens.PlaceDetailScreen },
  { name: ROUTE_NAMES.PLAN_DETAIL, component: screens.PlanDetailScreen },
  { name: ROUTE_NAMES.PLAN_FORM, component: screens.NewPlanScreen },
  { name: ROUTE_NAMES.EDIT_PLAN, component: screens.EditPlanScreen },
  {
    name: ROUTE_NAMES.PLAN_INVITATION,
    component: screens.PlanInvitationScreen,
  },
  { name: ROUTE_NAMES.JOIN_ROOM, component: screens.JoinRoomScreen },
  {
    name: ROUTE_NAMES.GAME_ROOM,
    component: screens.GameRoomScreen,
    // The back swipe would capture the drag of a tile.
    options: { gestureEnabled: false },
  },
  { name: ROUTE_NAMES.STARS, component: screens.StarsScreen },
  { name: ROUTE_NAMES.STAR_HISTORY, component: screens.StarHistoryScreen },
  { name: ROUTE_NAMES.RECEIPTS, component: screens.ReceiptsScreen },
  { name: ROUTE_NAMES.WIDGET, component: screens.WidgetScreen },
  {
    name: ROUTE_NAMES.STAGE_CELEBRATION,
    component: screens.StageCelebrationScreen,
    options: { animation: "fade" },
  },
  { name: ROUTE_NAMES.ESIMS, component: screens.EsimsScreen },
  { name: ROUTE_NAMES.ESIM_PACKAGES, component: screens.EsimPackagesScreen },
  { name: ROUTE_NAMES.ESIM_ORDER, component: screens.EsimOrderScreen },
];
