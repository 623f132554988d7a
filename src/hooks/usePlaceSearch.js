import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import { searchPlaces } from "@api/services/placeService";
import { roundCoordinates } from "@utils/coordinates";
import { useIsOnline } from "./useIsOnline";
import { usePosition } from "./useLocation";

const listPageItems = ({ pages }) => pages.flatMap((page) => page.items);

/** Queries pages of places around `center`. Distances are from the position at the last fetch. */
export const usePlaceSearch = (
  { center, ...filters },
  { enabled = true } = {},
) => {
  const isOnline = useIsOnline();
  const origin = roundCoordinates(usePosition().data);
  const search = { ...filters, ...roundCoordinates(center) };
  const params = { ...search, originLat: origin?.lat, originLng: origin?.lng };

  return useInfiniteQuery({
    // With `origin` in the key, every step of a walking user would discard the loaded pages.
    queryKey: QUERY_KEYS.placeSearch({ ...search, hasOrigin: Boolean(origin) }),
    queryFn: ({ pageParam }) => searchPlaces({ ...params, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: listPageItems,
    // Offline, the previous results would pass for the answer to the new search.
    placeholderData: isOnline && enabled ? keepPreviousData : undefined,
    enabled,
  });
};
