import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import CoverThumbnail from "@components/CoverThumbnail";
import QueryBoundary from "@components/QueryBoundary";
import { useRide } from "@hooks/useRide";
import RideDetails from "./RideDetails";

const RideSheet = ({ rideId, isInPlan, onClose }) => {
  const { t } = useTranslation();
  const rideQuery = useRide(rideId);

  return (
    <BottomSheet
      title={t("rides.title")}
      leading={<CoverThumbnail scene="ride" />}
      onClose={onClose}
    >
      <QueryBoundary query={rideQuery}>
        {(ride) => <RideDetails hasBadge isInPlan={isInPlan} ride={ride} />}
      </QueryBoundary>
    </BottomSheet>
  );
};

export default RideSheet;
