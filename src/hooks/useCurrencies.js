import { useQuery } from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { listCurrencies } from "@api/services/profileService";

export const useCurrencies = () =>
  useQuery({
    queryKey: QUERY_KEYS.currencies,
    queryFn: listCurrencies,
    ...PERSISTED_QUERY_OPTIONS,
  });
