import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { updateProfile } from "@api/services/profileService";
import { getDeviceTimeZone } from "@utils/deviceLocale";
import { useIsOnline } from "./useIsOnline";

/** Keeps the profile's time zone, which defines the user's midnight, equal to the device's. */
export const useTimeZoneSync = () => {
  const isOnline = useIsOnline();
  const deviceTimeZone = useSyncExternalStore(
    focusManager.subscribe,
    getDeviceTimeZone,
  );
  const { mutate: sendChanges } = useMutation({ mutationFn: updateProfile });

  useEffect(() => {
    if (isOnline) {
      sendChanges({ timeZone: deviceTimeZone });
    }
  }, [deviceTimeZone, isOnline, sendChanges]);
};
