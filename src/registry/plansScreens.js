import { ROUTE_NAMES } from "@navigation/routeNames";
import EditPlanScreen from "@screens/Main/EditPlanScreen";
import NewPlanScreen from "@screens/Main/NewPlanScreen";
import PlanDetailScreen from "@screens/Main/PlanDetailScreen";
import PlanInvitationScreen from "@screens/Main/PlanInvitationScreen";

export const screens = [
  { name: ROUTE_NAMES.PLAN_DETAIL, component: PlanDetailScreen },
  { name: ROUTE_NAMES.PLAN_FORM, component: NewPlanScreen },
  { name: ROUTE_NAMES.EDIT_PLAN, component: EditPlanScreen },
  { name: ROUTE_NAMES.PLAN_INVITATION, component: PlanInvitationScreen },
];
