import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { QUERY_KEYS } from "@api/queryKeys";
import { useServices } from "./useServices";

const POSITION_POLL_INTERVAL_MS = 15_000;

/**
 * Returns `status` ("granted", "requestable", "blocked", or undefined while it is read) and
 * `requestPermission`, which only the Map tab calls.
 */
export const useLocationPermission = () => {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: QUERY_KEYS.locationPermission,
    queryFn: location.checkPermission,
    networkMode: "always",
    // The user can change the permission in Settings while the app is in the background.
    refetchOnWindowFocus: "always",
  });

  const requestPermission = useCallback(async () => {
    const nextStatus = await location.requestPermission();
    queryClient.setQueryData(QUERY_KEYS.locationPermission, nextStatus);
    return nextStatus;
  }, [location, queryClient]);

  return { status, requestPermission };
};

/**
 * Queries a recent position. Its data is null without permission; it never shows a prompt.
 * With `isPolling`, it follows the user while the app is in the foreground.
 */
export const usePosition = ({ isPolling = false } = {}) => {
  const { location } = useServices();
  const { status } = useLocationPermission();
  return useQuery({
    queryKey: [...QUERY_KEYS.position, status],
    queryFn: () =>
      status === "granted" ? location.getPosition({ isPrecise: false }) : null,
    enabled: status !== undefined,
    refetchInterval: isPolling && POSITION_POLL_INTERVAL_MS,
    networkMode: "always",
  });
};
