import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { QUERY_KEYS } from "@api/queryKeys";
import { submitEsimOrder } from "@api/services/esimService";
import { createId } from "@utils/createId";
import { isUncharged } from "@utils/esims/orderState";
import { useCacheEsimOrder } from "./useEsimOrders";
import { useServices } from "./useServices";

/** An attempt that is known to have charged nothing. */
class PaymentError extends Error {
  constructor(code, options) {
    super(`Payment failed with code=${code}`, options);
    this.name = "PaymentError";
    this.code = code;
  }
}

export const useCanPayWithWallet = (applePay) => {
  const { wallet } = useServices();
  const query = useQuery({
    queryKey: QUERY_KEYS.walletAvailability,
    queryFn: () => wallet.canPay(applePay),
    enabled: Boolean(applePay),
    networkMode: "always",
    gcTime: 0,
  });
  return query.data === true;
};

/** Pays for `checkout.offer`, and calls `onOrdered(order)` unless the payment is refused. */
export const useEsimPayment = (checkout, onOrdered) => {
  const { wallet } = useServices();
  const queryClient = useQueryClient();
  const cacheOrder = useCacheEsimOrder();
  // Attempts share one order id until it is refused, so a retry cannot charge a second time.
  const orderIdRef = useRef(null);
  const lastTokenRef = useRef(null);
  // A second tap can arrive before the render that disables the button.
  const isPayingRef = useRef(false);

  const submitToken = async (paymentToken) => {
    const { id: packageId, price } = checkout.offer;
    orderIdRef.current ??= createId();
    lastTokenRef.current = paymentToken;
    const order = await submitEsimOrder({
      id: orderIdRef.current,
      packageId,
      priceMinor: price.amountMinor,
      currency: price.currency,
      paymentToken,
    });
    if (isUncharged(order)) {
      orderIdRef.current = null;
      throw new PaymentError(order.failure);
    }
    cacheOrder(order);
    return order;
  };

  const submitWalletPayment = async () => {
    const authorization = await wallet
      .authorizePayment(checkout.applePay)
      .catch((cause) => {
        throw new PaymentError("wallet_failed", { cause });
      });
    let order = null;
    try {
      order = authorization && (await submitToken(authorization.token));
    } finally {
      await authorization?.complete(order !== null);
    }
    return order;
  };

  const mutation = useMutation({
    mutationFn: (submitPayment) => submitPayment(),
    onError: (error) => {
      if (error.code === "esim_price_changed") {
        return queryClient.invalidateQueries({
          queryKey: QUERY_KEYS.esimCheckout(checkout.offer.id),
        });
      }
    },
    onSettled: () => {
      isPayingRef.current = false;
    },
  });

  const startPayment = (submitPayment) => {
    if (!isPayingRef.current) {
      isPayingRef.current = true;
      mutation.mutate(submitPayment, {
        onSuccess: (order) => order && onOrdered(order),
      });
    }
  };

  return {
    payWithCardToken: (token) => startPayment(() => submitToken(token)),
    payWithWallet: () => startPayment(submitWalletPayment),
    retryPayment: () => startPayment(() => submitToken(lastTokenRef.current)),
    isPaying: mutation.isPending,
    error: mutation.error,
  };
};
