import { useEffect } from "react";
import { useSelector } from "react-redux";
import { useServices } from "./useServices";

/** Applies the user's crash report preference. */
export const useCrashReporting = () => {
  const { crashReporter } = useServices();
  const sendsCrashReports = useSelector(
    (state) => state.preferences.sendsCrashReports,
  );

  useEffect(() => {
    crashReporter.setEnabled(sendsCrashReports);
  }, [crashReporter, sendsCrashReports]);
};
