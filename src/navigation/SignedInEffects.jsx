import OfflineSync from "@components/offline/OfflineSync";
import { usePendingLinkNavigation } from "@hooks/useLinks";
import { useEntitlementSync } from "@hooks/useEntitlementSync";
import { useLiveUpdates } from "@hooks/useLiveUpdates";
import { useScreenViewEvents } from "@hooks/useScreenViewEvents";
import { useTimeZoneSync } from "@hooks/useTimeZoneSync";
import { useWidgetSync } from "@hooks/useWidgetSync";

/** Work that runs on every screen once the user has signed in and completed Onboarding. */
const SignedInEffects = () => {
  usePendingLinkNavigation();
  useLiveUpdates();
  useTimeZoneSync();
  useEntitlementSync();
  useWidgetSync();
  useScreenViewEvents();

  return <OfflineSync />;
};

export default SignedInEffects;
