import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import {
  getNearestCity,
  listCoveredCities,
  searchCities,
} from "@api/services/cityService";
import { roundCoordinates } from "@utils/coordinates";
import { useIsOnline } from "./useIsOnline";

// Two decimal places are about one kilometre.
const CITY_FRACTION_DIGITS = 2;

export const useCitySearch = (query) => {
  const isOnline = useIsOnline();
  const hasQuery = query !== "";
  return useQuery({
    queryKey: QUERY_KEYS.citySearch(query),
    queryFn: () => searchCities(query),
    placeholderData: isOnline && hasQuery ? keepPreviousData : undefined,
    enabled: hasQuery,
  });
};

/** Queries the cities that have places, those near `point` first. */
export const useCoveredCities = (point) => {
  const center = roundCoordinates(point, 0);
  return useQuery({
    queryKey: QUERY_KEYS.coveredCities(center),
    queryFn: () => listCoveredCities(center),
    placeholderData: keepPreviousData,
  });
};

export const useNearestCity = (point) => {
  const center = roundCoordinates(point, CITY_FRACTION_DIGITS);
  return useQuery({
    queryKey: QUERY_KEYS.nearestCity(center),
    queryFn: () => getNearestCity(center),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    enabled: Boolean(center),
  });
};
