import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import {
  getPlanListQueryOptions,
  getPlanQueryOptions,
  getTodayQueryOptions,
} from "@api/planQueries";
import { QUERY_KEYS } from "@api/queryKeys";
import {
  applyWritesToPlan,
  applyWritesToSummaries,
  isPlanUnsaved,
} from "@utils/plans/pendingWrites";
import { getPlanPeriod, sortPlans } from "@utils/plans/summaries";
import { usePendingWrites } from "./useWriteQueue";

/** Returns a function that applies the queued writes to the summaries of `period`. */
const useSummarySelector = (period) => {
  const queryClient = useQueryClient();
  const pendingWrites = usePendingWrites();

  return useCallback(
    (summaries) => {
      const findStoredPlan = (planId) =>
        queryClient.getQueryData(QUERY_KEYS.plan(planId));
      const isInPeriod = (plan) =>
        !plan.isPending || getPlanPeriod(plan, Date.now()) === period;
      const plans = applyWritesToSummaries(
        summaries,
        pendingWrites,
        findStoredPlan,
      );
      return sortPlans(plans.filter(isInPeriod), period);
    },
    [pendingWrites, period, queryClient],
  );
};

/** Queries the "upcoming" or "past" Plans by page. Its data is one list of summaries. */
export const usePlanList = (period) => {
  const selectSummaries = useSummarySelector(period);
  const select = useCallback(
    ({ pages }) => selectSummaries(pages.flatMap((page) => page.items)),
    [selectSummaries],
  );
  return useInfiniteQuery({ ...getPlanListQueryOptions(period), select });
};

/** Queries `{ plans, rides }`: the summaries of current and upcoming Plans, and booked rides. */
export const useToday = () => {
  const selectSummaries = useSummarySelector("upcoming");
  const select = useCallback(
    (today) => ({ ...today, plans: selectSummaries(today.plans) }),
    [selectSummaries],
  );
  return useQuery({ ...getTodayQueryOptions(), select });
};

/** Queries one Plan, with queued writes applied. Its data is null if the Plan is gone. */
export const usePlan = (planId) => {
  const pendingWrites = usePendingWrites();
  const {
    data: storedPlan,
    error,
    isError,
    isLoading,
    isPaused,
    refetch,
  } = useQuery({
    ...getPlanQueryOptions(planId),
    enabled: !isPlanUnsaved(pendingWrites, planId),
  });
  // `select` would not run for a Plan created offline, which has no stored data.
  const data = useMemo(
    () => applyWritesToPlan(storedPlan, planId, pendingWrites),
    [pendingWrites, planId, storedPlan],
  );
  return { data, error, isError, isLoading, isPaused, refetch };
};
