/** Keeps current and upcoming Plans and their places on the phone, within a size limit. */
import { listPlanItems, sortPlans } from "@utils/plans/summaries";
import { getApiSession } from "./httpClient";
import { getPlanPlacesQueryOptions, getPlanQueryOptions } from "./planQueries";
import { QUERY_KEYS } from "./queryKeys";

const MAX_STORED_STOP_COUNT = 1000;
const MAX_OTHER_PLAN_COUNT = 3;
// Opening hours and prices can change while the Plan does not.
const MAX_AGE_MS = 12 * 60 * 60 * 1000;

const selectPlansToStore = (summaries) => {
  let stopCount = 0;
  return sortPlans(summaries, "upcoming").filter((summary) => {
    stopCount += summary.stopCount;
    return stopCount <= MAX_STORED_STOP_COUNT;
  });
};

/** Removes the queries of other Plans, except the `keptCount` most recently loaded. */
const evictOtherPlans = (queryClient, { queryKey, planIds, keptCount }) => {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({ queryKey })
    .filter(
      (query) =>
        query.getObserversCount() === 0 &&
        !planIds.includes(query.queryKey.at(-1)),
    )
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .slice(keptCount)
    .forEach((query) => cache.remove(query));
};

const refreshQuery = async (queryClient, options, isComplete) => {
  const state = queryClient.getQueryState(options.queryKey);
  if (
    !state?.data ||
    !isComplete(state.data) ||
    Date.now() - state.dataUpdatedAt > MAX_AGE_MS
  ) {
    await queryClient.prefetchQuery({ ...options, staleTime: 0 });
  }
  return queryClient.getQueryData(options.queryKey);
};

const refreshPlan = async (queryClient, { id: planId, updatedAt }) => {
  const plan = await refreshQuery(
    queryClient,
    getPlanQueryOptions(planId),
    (storedPlan) => Date.parse(storedPlan.updatedAt) >= Date.parse(updatedAt),
  );
  const stops = plan ? listPlanItems(plan).filter((item) => item.place) : [];
  if (stops.length > 0) {
    await refreshQuery(
      queryClient,
      getPlanPlacesQueryOptions(planId),
      (places) => {
        const placeIds = new Set(places.map((place) => place.id));
        return stops.every((stop) => placeIds.has(stop.place.id));
      },
    );
  }
};

/** Loads those of the Plans in `summaries` that changed, earliest first, and evicts other Plans. */
export const syncStoredPlans = async (queryClient, summaries) => {
  const plans = selectPlansToStore(summaries);
  const planIds = plans.map((plan) => plan.id);
  evictOtherPlans(queryClient, {
    queryKey: QUERY_KEYS.planDetails,
    planIds,
    keptCount: MAX_OTHER_PLAN_COUNT,
  });
  evictOtherPlans(queryClient, {
    queryKey: QUERY_KEYS.allPlanPlaces,
    planIds,
    keptCount: 0,
  });

  const session = getApiSession();
  for (const plan of plans) {
    // The user can sign out between two requests.
    if (session === getApiSession()) {
      await refreshPlan(queryClient, plan);
    }
  }
};
