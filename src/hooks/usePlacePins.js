import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import { listPlacePins } from "@api/services/placeService";

const OPEN_NOW_REFETCH_INTERVAL_MS = 5 * 60_000;

/** Rounds `bounds` outwards to half a tile, so that a short pan reuses the last response. */
const expandBounds = ({ south, west, north, east }, zoom) => {
  const step = 360 / 2 ** (zoom + 1);
  return {
    south: Math.floor(south / step) * step,
    west: Math.floor(west / step) * step,
    north: Math.ceil(north / step) * step,
    east: Math.ceil(east / step) * step,
  };
};

/** Queries the pins of `viewport`, which is null until the map has loaded. */
export const usePlacePins = (viewport, filters) => {
  // The next zoom level's pins fill the gaps between labels, and the rest become dots.
  const zoom = viewport && Math.floor(viewport.zoom) + 1;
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
