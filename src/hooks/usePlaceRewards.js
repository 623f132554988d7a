import { useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import { getPlaceRewards } from "@api/services/starService";
import { useNow } from "./useNow";
import { usePendingWrites } from "./useWriteQueue";

const CLOCK_INTERVAL_MS = 30_000;

/** Returns what the user has already done at a place, queued writes included. */
export const usePlaceRewards = (placeId) => {
  const now = useNow(CLOCK_INTERVAL_MS);
  const pendingWrites = usePendingWrites();
  const { data: rewards = {} } = useQuery({
    queryKey: QUERY_KEYS.placeRewards(placeId),
    queryFn: () => getPlaceRewards(placeId),
    // Without this, an offline start would offer a check-in that is already done.
    meta: { shouldPersist: ({ nextCheckInAt }) => Boolean(nextCheckInAt) },
  });

  const findQueuedPayload = (kind) =>
    pendingWrites.findLast(
      (write) => write.kind === kind && write.payload.placeId === placeId,
    )?.payload;

  return {
    ...rewards,
    isCheckedInToday: Date.parse(rewards.nextCheckInAt) > now,
    hasQueuedCheckIn: Boolean(findQueuedPayload("createCheckIn")),
    hasQueuedReceipt: Boolean(findQueuedPayload("uploadReceipt")),
    ownPriceLevel:
      findQueuedPayload("savePriceReport")?.priceLevel ?? rewards.ownPriceLevel,
  };
};
