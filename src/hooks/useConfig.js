import { useQuery } from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { getConfig } from "@api/services/configService";

export const useConfig = () =>
  useQuery({
    queryKey: QUERY_KEYS.config,
    queryFn: getConfig,
    ...PERSISTED_QUERY_OPTIONS,
  });
