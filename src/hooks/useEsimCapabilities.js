import { useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import { useServices } from "./useServices";

const UNKNOWN_CAPABILITIES = { support: "unknown", canOpenInstaller: false };

export const useEsimCapabilities = () => {
  const { esimInstaller } = useServices();
  const query = useQuery({
    queryKey: QUERY_KEYS.esimCapabilities,
    queryFn: esimInstaller.getCapabilities,
    networkMode: "always",
    staleTime: Infinity,
  });
  return query.data ?? UNKNOWN_CAPABILITIES;
};
