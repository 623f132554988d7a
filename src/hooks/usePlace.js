import { useQuery, useQueryClient } from "@tanstack/react-query";
import { findStoredPlace } from "@api/planCache";
import { QUERY_KEYS } from "@api/queryKeys";
import { getPlace } from "@api/services/placeService";
import { roundCoordinates } from "@utils/coordinates";
import { usePosition } from "./useLocation";

/** Queries a place. One that is in a stored Plan starts from that copy, so it opens offline. */
export const usePlace = (placeId) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: QUERY_KEYS.place(placeId),
    queryFn: () => getPlace(placeId),
    initialData: () => findStoredPlace(queryClient, placeId),
    initialDataUpdatedAt: 0,
    enabled: Boolean(placeId),
  });
};

/** Returns the server's estimate from the user's position, or undefined without a position. */
export const useTravelEstimate = (placeId) => {
  const origin = roundCoordinates(usePosition().data);
  const { data: estimate } = useQuery({
    queryKey: QUERY_KEYS.placeTravel(placeId, origin),
    queryFn: () => getPlace(placeId, origin),
    select: (place) => place.travel,
    enabled: Boolean(placeId && origin),
  });
  return estimate;
};
