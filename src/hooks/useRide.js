import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import {
  bookRide,
  cancelRide,
  getRide,
  listRideDrivers,
  listRideLocations,
  updateRide,
} from "@api/services/rideService";
import { useOpenUrl } from "./useOpenUrl";

export const useRide = (rideId) =>
  useQuery({
    queryKey: QUERY_KEYS.ride(rideId),
    queryFn: () => getRide(rideId),
    ...PERSISTED_QUERY_OPTIONS,
  });

export const useRideDrivers = (rideId) =>
  useQuery({
    queryKey: QUERY_KEYS.rideDrivers(rideId),
    queryFn: () => listRideDrivers(rideId),
    // The list depends on the pickup time, which the user can change.
    staleTime: 0,
  });

export const useRideLocations = (rideId, query) =>
  useQuery({
    queryKey: QUERY_KEYS.rideLocations(rideId, query),
    queryFn: () => listRideLocations(rideId, query),
    placeholderData: keepPreviousData,
  });

/** Stays pending until the ride's card in the thread shows the change. */
const useRideMutation = (mutationFn) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (ride) =>
      Promise.all([
        queryClient.invalidateQueries({
          queryKey: QUERY_KEYS.ride(ride.id),
          exact: true,
        }),
        queryClient.invalidateQueries({ queryKey: QUERY_KEYS.chatMessages }),
      ]),
  });
};

export const useUpdateRide = (rideId) =>
  useRideMutation((changes) => updateRide(rideId, changes));

export const useCancelRide = (rideId) =>
  useRideMutation(() => cancelRide(rideId));

/** Returns a function that opens a booked ride's provider link or dials its driver. */
export const useOpenHandoff = () => {
  const openUrl = useOpenUrl();
  return ({ handoffUrl, driverPhone }) =>
    openUrl(handoffUrl, driverPhone ?? handoffUrl);
};

/** `mutate(driverId)` books with that driver, or with the provider if `driverId` is null. */
export const useBookRide = (rideId) => {
  const openHandoff = useOpenHandoff();
  return useRideMutation(async (driverId) => {
    const ride = await bookRide(rideId, driverId);
    openHandoff(ride);
    return ride;
  });
};
