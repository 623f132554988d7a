import { getApps } from "@react-native-firebase/app";
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from "@react-native-firebase/crashlytics";

// A build without Firebase's configuration file has no Firebase app.
const isConfigured = () => getApps().length > 0;

/** Reports carry a stack trace only. The app never sets a user id, attribute or log line. */
export const crashReporter = {
  setEnabled: async (isEnabled) => {
    if (!isConfigured()) {
      return;
    }
    await setCrashlyticsCollectionEnabled(getCrashlytics(), isEnabled);
    if (!isEnabled) {
      await deleteUnsentReports(getCrashlytics());
    }
  },

  recordError: (error) => {
    if (isConfigured()) {
      recordError(getCrashlytics(), error);
    }
  },
};
