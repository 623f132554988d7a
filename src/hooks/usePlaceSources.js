import { useQuery } from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { listPlaceSources } from "@api/services/placeService";

export const usePlaceSources = () =>
  useQuery({
    queryKey: QUERY_KEYS.placeSources,
    queryFn: listPlaceSources,
    ...PERSISTED_QUERY_OPTIONS,
  });
