import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Note from "@components/Note";
import { useIsOnline } from "@hooks/useIsOnline";
import { useRideState } from "@hooks/useRideState";
import RideActions from "./RideActions";
import RideHeadline from "./RideHeadline";
import RideRoute from "./RideRoute";
import RideStateBanner from "./RideStateBanner";
import RideStatusBadge from "./RideStatusBadge";

/** The content that `RideCard` and `RideSheet` share. */
const RideDetails = ({ ride, hasBadge, isInPlan }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const state = useRideState(ride);

  return (
    <>
      {hasBadge && <RideStatusBadge ride={ride} style={styles.badge} />}
      <RideHeadline ride={ride} />
      <RideRoute ride={ride} />
      <RideStateBanner ride={ride} state={state} />
      <RideActions ride={ride} state={state} isInPlan={isInPlan} />
      {!isOnline && <Note icon={WifiOff} text={t("rides.offline")} />}
      {isOnline && state === "draft" && ride.providerName && (
        <Note text={t("rides.draftNote", { provider: ride.providerName })} />
      )}
    </>
  );
};

export default RideDetails;

const styles = StyleSheet.create({ badge: { alignSelf: "flex-start" } });
