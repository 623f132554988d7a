import { PERSISTED_QUERY_OPTIONS } from "./queryClient";
import { QUERY_KEYS } from "./queryKeys";
import {
  getPlan,
  getToday,
  listPlanPlaces,
  listPlans,
} from "./services/planService";

/** Resolves to null if the Plan was deleted or the user is no longer one of its guests. */
export const ignoreMissingPlan = async (request) => {
  try {
    return await request;
  } catch (error) {
    if (error.code === "plan_not_found") {
      return null;
    }
    throw error;
  }
};

export const getTodayQueryOptions = () => ({
  queryKey: QUERY_KEYS.today,
  queryFn: getToday,
  ...PERSISTED_QUERY_OPTIONS,
});

export const getPlanListQueryOptions = (period) => ({
  queryKey: QUERY_KEYS.planList(period),
  queryFn: ({ pageParam: offset }) => listPlans({ period, offset }),
  initialPageParam: 0,
  getNextPageParam: (page) => page.nextOffset,
  ...PERSISTED_QUERY_OPTIONS,
});

export const getPlanQueryOptions = (planId) => ({
  queryKey: QUERY_KEYS.plan(planId),
  queryFn: () => ignoreMissingPlan(getPlan(planId)),
  ...PERSISTED_QUERY_OPTIONS,
});

export const getPlanPlacesQueryOptions = (planId) => ({
  queryKey: QUERY_KEYS.planPlaces(planId),
  queryFn: () => listPlanPlaces(planId),
  ...PERSISTED_QUERY_OPTIONS,
});
