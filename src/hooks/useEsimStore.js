import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import {
  getEsimCheckout,
  getEsimDestination,
  getEsimStore,
  searchEsimDestinations,
} from "@api/services/esimService";
import { useConfig } from "./useConfig";
import { useIsOnline } from "./useIsOnline";
import { useProfile } from "./useProfile";

export const useHasEsimStore = () => useConfig().data?.hasEsimStore !== false;

export const useEsimStore = () => {
  const { currency } = useProfile();
  return useQuery({
    queryKey: QUERY_KEYS.esimStore(currency),
    queryFn: getEsimStore,
    // The suggested destinations depend on the user's Plans.
    staleTime: 0,
  });
};

/** An empty `query` lists every destination. */
export const useEsimSearch = (query) => {
  const isOnline = useIsOnline();
  const { currency } = useProfile();
  return useQuery({
    queryKey: QUERY_KEYS.esimSearch(currency, query),
    queryFn: () => searchEsimDestinations(query),
    // Offline, the previous query's results would stay as if they were the answer.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
};

export const useEsimDestination = (destinationId) => {
  const { currency } = useProfile();
  return useQuery({
    queryKey: QUERY_KEYS.esimDestination(currency, destinationId),
    queryFn: () => getEsimDestination(destinationId),
  });
};

export const useEsimCheckout = (packageId) =>
  useQuery({
    queryKey: QUERY_KEYS.esimCheckout(packageId),
    queryFn: () => getEsimCheckout(packageId),
    // Each checkout starts from the current price.
    gcTime: 0,
  });
