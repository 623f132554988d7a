import { useQueries } from "@tanstack/react-query";
import { getPlanQueryOptions } from "@api/planQueries";
import { buildAgenda, listAttendedPlans } from "@utils/plans/agenda";
import { applyWritesToPlan, isPlanUnsaved } from "@utils/plans/pendingWrites";
import { useToday } from "./usePlans";
import { usePendingWrites } from "./useWriteQueue";

const MAX_AGENDA_PLAN_COUNT = 10;

/**
 * Queries Today at `nowMs`, with queued writes applied. Its data is the result of `buildAgenda`
 * and `plans`, the summaries of the Plans that the user attends.
 */
export const useAgenda = (nowMs) => {
  const pendingWrites = usePendingWrites();
  const todayQuery = useToday();
  const summaries = listAttendedPlans(todayQuery.data?.plans ?? [], nowMs);
  const planIds = summaries.slice(0, MAX_AGENDA_PLAN_COUNT).map(({ id }) => id);
  const planQueries = useQueries({
    queries: planIds.map((planId) => ({
      ...getPlanQueryOptions(planId),
      enabled: !isPlanUnsaved(pendingWrites, planId),
    })),
  });

  const plans = planIds
    .map((planId, index) =>
      applyWritesToPlan(planQueries[index].data, planId, pendingWrites),
    )
    .filter(Boolean);
  // Without the earliest Plan's items, Today would wrongly say that nothing is planned.
  const [firstPlanQuery] = planQueries;
  const isIncomplete =
    firstPlanQuery?.isEnabled && firstPlanQuery.data === undefined;
  const { error, isError, isPaused } = isIncomplete
    ? firstPlanQuery
    : todayQuery;
  const data =
    todayQuery.data && !isIncomplete
      ? {
          plans: summaries,
          ...buildAgenda({ plans, rides: todayQuery.data.rides, nowMs }),
        }
      : undefined;
  const refetch = () =>
    Promise.all(
      [todayQuery, ...planQueries]
        .filter((query) => query.isEnabled)
        .map((query) => query.refetch()),
    );

  return { data, error, isError, isPaused, refetch };
};
