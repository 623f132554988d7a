import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import {
  cancelEsimPayment,
  confirmEsimInstallation,
  listEsimOrders,
  refreshEsimUsage,
} from "@api/services/esimService";
import { displayToast } from "@utils/displayToast";
import { prioritizeOrders } from "@utils/esims/orderState";
import { formatTimeLeft } from "@utils/esims/packageText";
import { getErrorMessage } from "@utils/getErrorMessage";
import { useNow } from "./useNow";

const POLL_INTERVAL_MS = 2000;
const CLOCK_INTERVAL_MS = 60_000;

const getPollInterval = ({ state }) =>
  state.data?.some((order) => order.step) ? POLL_INTERVAL_MS : false;

/**
 * Returns the query of the user's orders, each with its display `state` and `timeLeftText`.
 * With `isPolling`, it refetches while an order is unsettled.
 */
export const useEsimOrders = ({ isPolling = false } = {}) => {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  return useQuery({
    queryKey: QUERY_KEYS.esimOrders,
    queryFn: listEsimOrders,
    select: (orders) =>
      prioritizeOrders(orders, nowMs).map((order) => ({
        ...order,
        timeLeftText: formatTimeLeft(order.expiresAt, nowMs),
      })),
    refetchInterval: isPolling && getPollInterval,
    ...PERSISTED_QUERY_OPTIONS,
  });
};

/** Returns a function that shows a new or changed order at once, then refetches the list. */
export const useCacheEsimOrder = () => {
  const queryClient = useQueryClient();
  return (order) => {
    queryClient.setQueryData(QUERY_KEYS.esimOrders, (orders = []) => [
      order,
      ...orders.filter(({ id }) => id !== order.id),
    ]);
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.esimOrders });
  };
};

export const useCancelEsimPayment = (orderId) =>
  useMutation({
    mutationFn: () => cancelEsimPayment(orderId),
    onSuccess: useCacheEsimOrder(),
  });

export const useConfirmEsimInstallation = (orderId) =>
  useMutation({
    mutationFn: () => confirmEsimInstallation(orderId),
    onSuccess: useCacheEsimOrder(),
  });

/** Returns a function that has the server read the current usage from the provisioner. */
export const useRefreshEsimUsage = () => {
  const queryClient = useQueryClient();
  return async () => {
    try {
      await refreshEsimUsage();
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.esimOrders });
    } catch (error) {
      displayToast(getErrorMessage(error), { tone: "warning" });
    }
  };
};
