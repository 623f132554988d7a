import { useQuery, useQueryClient } from "@tanstack/react-query";
import { findStoredPlace } from "@api/planCache";
import { QUERY_KEYS } from "@api/queryKeys";
import { getPlace } from "@api/services/placeService";
import { roundCoordinates } from "@utils/coordinates";
import { usePosition } from "./useLocation";

/** Returns the place as loaded from another position or stored with a Plan, without a distance. */
const findCachedPlace = (queryClient, placeId) => {
  const place =
    queryClient
      .getQueriesData({ queryKey: QUERY_KEYS.place(placeId) })
      .map(([, data]) => data)
      .findLast(Boolean) ?? findStoredPlace(queryClient, placeId);
  return place && { ...place, distanceMeters: null, travel: null };
};

/** Queries a place and the travel to it from the user. A Plan's places are available offline. */
export const usePlace = (placeId) => {
  const queryClient = useQueryClient();
  const origin = roundCoordinates(usePosition().data);

  return useQuery({
    queryKey: [...QUERY_KEYS.place(placeId), origin],
    queryFn: () => getPlace(placeId, origin),
    initialData: () => findCachedPlace(queryClient, placeId),
    initialDataUpdatedAt: 0,
    enabled: Boolean(placeId),
  });
};
