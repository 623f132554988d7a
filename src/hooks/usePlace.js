import { useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import { getPlace } from "@api/services/placeService";
import { roundCoordinates } from "@utils/coordinates";
import { usePosition } from "./useLocation";

/** The key has no position in it, so a prefetched place is found again from anywhere. */
export const getPlaceQueryOptions = (placeId) => ({
  queryKey: QUERY_KEYS.place(placeId),
  queryFn: () => getPlace(placeId),
});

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
