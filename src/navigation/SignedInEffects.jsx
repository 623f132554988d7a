import { useTranslation } from "react-i18next";
import OfflineSync from "@components/offline/OfflineSync";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useEntitlementSync } from "@hooks/useEntitlementSync";
import { useIsOnline } from "@hooks/useIsOnline";
import { usePendingLinkNavigation } from "@hooks/useLinks";
import { useLiveUpdates } from "@hooks/useLiveUpdates";
import { useScreenViewEvents } from "@hooks/useScreenViewEvents";
import { useTimeZoneSync } from "@hooks/useTimeZoneSync";
import { useWidgetSync } from "@hooks/useWidgetSync";

/** Work that runs on every screen once the user has signed in and completed Onboarding. */
const SignedInEffects = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(!isOnline && t("common.offline.title"));
  usePendingLinkNavigation();
  useLiveUpdates();
  useTimeZoneSync();
  useEntitlementSync();
  useWidgetSync();
  useScreenViewEvents();

  return <OfflineSync />;
};

export default SignedInEffects;
