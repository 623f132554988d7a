import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Makes Android's back action call `onBack`. The handler that was enabled last takes it. */
export const useBackHandler = (onBack, isEnabled = true) => {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
};
