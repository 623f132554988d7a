import { useQuery } from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { listCurrencies } from "@api/services/profileService";
import { formatCurrencyLabel } from "@utils/formatCurrencyLabel";

const sortByName = (currencies) =>
  [...currencies].sort((first, second) =>
    first.name.localeCompare(second.name),
  );

export const useCurrencies = () =>
  useQuery({
    queryKey: QUERY_KEYS.currencies,
    queryFn: listCurrencies,
    select: sortByName,
    ...PERSISTED_QUERY_OPTIONS,
  });

/** Returns "EUR €", or only `code` until the currencies have loaded. */
export const useCurrencyLabel = (code) => {
  const currency = useCurrencies().data?.find((item) => item.code === code);
  return currency ? formatCurrencyLabel(currency) : code;
};
