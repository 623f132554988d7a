import CarFront from "lucide-react-native/icons/car-front";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "@components/ConfirmSheet";
import { useCancelRide } from "@hooks/useRide";

const CancelRideSheet = ({ ride, onClose }) => {
  const { t } = useTranslation();
  const cancellation = useCancelRide(ride.id);

  return (
    <ConfirmSheet
      isDestructive
      icon={CarFront}
      title={t("rides.cancel.title")}
      message={t("rides.cancel.message", { provider: ride.providerName })}
      confirmLabel={t("rides.cancel.confirm")}
      cancelLabel={t("rides.cancel.keep")}
      isLoading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

export default CancelRideSheet;
