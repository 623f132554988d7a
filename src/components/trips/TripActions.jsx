import { useNavigation } from "@react-navigation/native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Bookmark from "lucide-react-native/icons/bookmark";
import Check from "lucide-react-native/icons/check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import Note from "@components/Note";
import { useIsOnline } from "@hooks/useIsOnline";
import { useAcceptTripDraft } from "@hooks/useTripDraft";
import { ROUTE_NAMES } from "@navigation/routeNames";

const ACCEPT_BUTTONS = {
  draft: { labelKey: "trips.save", icon: Bookmark },
  proposed: { labelKey: "trips.apply", icon: Check },
  superseded: {
    labelKey: "trips.saveEarlier",
    icon: Bookmark,
    variant: "outline",
  },
};

const TripActions = ({ trip }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const acceptMutation = useAcceptTripDraft(trip);
  const { status, planId, isProposal } = trip;

  if (status === "outdated" || (status === "applied" && !planId)) {
    const messageKey = planId ? "trips.outdated" : "trips.planDeleted";
    return <Banner tone="warning" message={t(messageKey)} />;
  }
  if (status === "saved" || status === "applied") {
    return (
      <Button
        isCompact
        variant="secondary"
        icon={ArrowRight}
        label={t("trips.openPlan")}
        onPress={() => navigation.navigate(ROUTE_NAMES.PLAN_DETAIL, { planId })}
      />
    );
  }
  const { labelKey, ...buttonProps } = ACCEPT_BUTTONS[status];
  return (
    <>
      <ErrorBanner error={acceptMutation.error} />
      <Button
        isCompact
        label={t(labelKey)}
        isLoading={acceptMutation.isPending}
        disabled={!isOnline}
        onPress={() => acceptMutation.mutate()}
        {...buttonProps}
      />
      {!isOnline && (
        <Note
          icon={WifiOff}
          text={t(isProposal ? "trips.applyOffline" : "trips.saveOffline")}
        />
      )}
      {isOnline && isProposal && <Note text={t("trips.keepsOwnItems")} />}
    </>
  );
};

export default TripActions;
