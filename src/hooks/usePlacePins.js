import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import { listPlacePins } from "@api/services/placeService";

const OPEN_NOW_REFETCH_INTERVAL_MS = 5 * 60_000;

/** Rounds `bounds` outwards to a quarter of a tile, so that a short pan reuses the last response. */
const expandBounds = ({ south, west, north, east }, zoom) => {
  const step = 360 / 2 ** (zoom + 2);
  return {
    south: Math.floor(south / step) * step,
    west: Math.floor(west / step) * step,
    north: Math.ceil(north / step) * step,
    east: Math.ceil(east / step) * step,
  };
};

/** Queries the pins of `viewport`, which is null until the map has loaded. */
export const usePlacePins = (viewport, filters) => {
  const zoom = viewport && Math.round(viewport.zoom);
  const params = viewport && {
    ...expandBounds(viewport.bounds, zoom),
    ...filters,
    zoom,
  };

  return useQuery({
    queryKey: QUERY_KEYS.placePins(params),
    queryFn: () => listPlacePins(params),
    placeholderData: keepPreviousData,
    refetchInterval: filters.openNow && OPEN_NOW_REFETCH_INTERVAL_MS,
    enabled: Boolean(viewport),
  });
};
