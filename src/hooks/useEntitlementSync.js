import { useEffect } from "react";
import { useEntitlementMutation } from "./useBilling";
import { useIsOnline } from "./useIsOnline";
import { useServices } from "./useServices";

/** Reports the store's entitlement at launch, which completes a purchase that was interrupted. */
export const useEntitlementSync = () => {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const { mutate: reportEntitlement } = useEntitlementMutation(
    billing?.currentEntitlement,
  );

  useEffect(() => {
    if (billing && isOnline) {
      reportEntitlement();
    }
  }, [billing, isOnline, reportEntitlement]);
};
