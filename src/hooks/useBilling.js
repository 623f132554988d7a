import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { ApiError } from "@api/ApiError";
import { QUERY_KEYS } from "@api/queryKeys";
import { activateSubscription } from "@api/services/profileService";
import { useConfig } from "./useConfig";
import { useServices } from "./useServices";

/**
 * @typedef {{ tier: "plus" | "platinum", proof: string }} Entitlement
 *
 * @typedef {object} Billing The interface of an app store.
 * @property {() => Promise<{ tier: string, priceText: string }[]>} getPrices Monthly prices.
 * @property {(tier: string) => Promise<Entitlement | null>} purchase Null if the user cancels.
 * @property {() => Promise<Entitlement | null>} restore May ask the user to sign in to the store.
 * @property {() => Promise<Entitlement | null>} currentEntitlement Never shows a prompt.
 */

export const useHasSubscriptions = () => {
  const { billing } = useServices();
  const { data: config } = useConfig();
  return billing !== null && config?.hasSubscriptions !== false;
};

export const usePrices = () => {
  const { billing } = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.subscriptionPrices,
    queryFn: billing?.getPrices ?? skipToken,
  });
};

/**
 * Returns a mutation that gets an entitlement from the store and has the server verify it.
 * Its data is the updated profile, or null if the store returned no entitlement.
 */
export const useEntitlementMutation = (requestEntitlement) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (tier) => {
      const entitlement = await requestEntitlement(tier).catch(() => {
        throw new ApiError({ code: "store_failed" });
      });
      return entitlement && activateSubscription(entitlement.proof);
    },
    onSuccess: (profile) =>
      profile && queryClient.setQueryData(QUERY_KEYS.profile, profile),
  });
};
