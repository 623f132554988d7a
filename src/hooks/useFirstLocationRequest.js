import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { updatePreferences } from "@redux/slices/preferencesSlice";
import { useLocationPermission } from "./useLocation";

/** Shows the permission prompt once per install. Returns whether its answer is still pending. */
export const useFirstLocationRequest = () => {
  const dispatch = useDispatch();
  const hasRequestedLocation = useSelector(
    (state) => state.preferences.hasRequestedLocation,
  );
  const { status, requestPermission } = useLocationPermission();
  const { mutate: showPrompt, isPending } = useMutation({
    mutationFn: requestPermission,
  });
  const shouldRequest = status === "requestable" && !hasRequestedLocation;

  useEffect(() => {
    if (shouldRequest) {
      showPrompt();
      dispatch(updatePreferences({ hasRequestedLocation: true }));
    }
  }, [shouldRequest, showPrompt, dispatch]);

  return shouldRequest || isPending;
};
