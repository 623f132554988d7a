import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";
import {
  getPlanListQueryOptions,
  getTodayQueryOptions,
} from "@api/planQueries";
import { syncStoredPlans } from "@api/planStorage";
import { useIsOnline } from "./useIsOnline";

/** Keeps Today, the Plans list and upcoming Plans available offline, opened or not. */
export const usePlanStorage = () => {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data: today, dataUpdatedAt } = useQuery(getTodayQueryOptions());
  useInfiniteQuery(getPlanListQueryOptions("upcoming"));

  // `dataUpdatedAt` repeats a failed download after the next refetch, even if nothing changed.
  useEffect(() => {
    if (today && isOnline) {
      syncStoredPlans(queryClient, today.plans);
    }
  }, [dataUpdatedAt, isOnline, queryClient, today]);
};
