import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import {
  getStars,
  listReceipts,
  listStarEvents,
} from "@api/services/starService";
import { usePendingWrites } from "./useWriteQueue";

/** Queries the balance, companion and rules, with queued companion changes already applied. */
export const useStars = () => {
  const pendingWrites = usePendingWrites();
  const applyCompanionChanges = useCallback(
    (stars) => {
      const changes = pendingWrites
        .filter(({ kind }) => kind === "updateCompanion")
        .map(({ payload }) => payload);
      return {
        ...stars,
        companion: Object.assign({}, stars.companion, ...changes),
      };
    },
    [pendingWrites],
  );

  return useQuery({
    queryKey: QUERY_KEYS.starSummary,
    queryFn: getStars,
    select: applyCompanionChanges,
    // Stars can arrive while the app is closed, however recent the stored copy is.
    staleTime: 0,
    ...PERSISTED_QUERY_OPTIONS,
  });
};

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

const usePagedItems = (queryKey, listPage) =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => listPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });

export const useStarEvents = () =>
  usePagedItems(QUERY_KEYS.starEvents, listStarEvents);

export const useReceipts = () =>
  usePagedItems(QUERY_KEYS.receipts, listReceipts);

/** Returns the queued uploads, with the status "queued", followed by `receipts`. */
export const useReceiptsWithQueued = (receipts = []) => {
  const queuedReceipts = usePendingWrites()
    .filter(({ kind }) => kind === "uploadReceipt")
    .map(({ payload }) => ({ ...payload, status: "queued" }))
    .filter(({ id }) => !receipts.some((receipt) => receipt.id === id));
  return [...queuedReceipts, ...receipts];
};
