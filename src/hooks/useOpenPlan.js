import { useNavigation } from "@react-navigation/native";
import { ROUTE_NAMES } from "@navigation/routeNames";

/** Returns a function that opens a Plan, at the day number `day` if it is given. */
export const useOpenPlan = () => {
  const navigation = useNavigation();
  return (planId, day) =>
    navigation.navigate(ROUTE_NAMES.PLAN_DETAIL, { planId, day });
};
