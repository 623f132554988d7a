import { useEffect } from "react";
import { useServices } from "./useServices";

/** Prevents the screen from sleeping while `isEnabled`. */
export const useKeepAwake = (isEnabled) => {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    keepAwake.preventSleep();
    return () => keepAwake.allowSleep();
  }, [isEnabled, keepAwake]);
};
