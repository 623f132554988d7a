import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { getProfile } from "@api/services/profileService";
import { usePendingWrites } from "./useWriteQueue";

/** Queries the profile, with queued changes already applied. */
export const useProfileQuery = () => {
  const pendingWrites = usePendingWrites();
  const applyPendingChanges = useCallback(
    (profile) =>
      pendingWrites
        .filter((write) => write.kind === "updateProfile")
        .reduce(
          (changedProfile, write) => ({ ...changedProfile, ...write.payload }),
          profile,
        ),
    [pendingWrites],
  );

  return useQuery({
    queryKey: QUERY_KEYS.profile,
    queryFn: getProfile,
    select: applyPendingChanges,
    ...PERSISTED_QUERY_OPTIONS,
  });
};

/** Returns the profile. `SignedInStack` renders its screens only once it is loaded. */
export const useProfile = () => useProfileQuery().data;
