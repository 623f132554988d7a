import MapPin from "lucide-react-native/icons/map-pin";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import { useOpenPlan } from "@hooks/useOpenPlan";
import { getDayNumberAt } from "@utils/plans/summaries";

/** Explains why a `TripCard` has no items: none is left for today, or the Plan has no stops. */
const TripBanner = ({ plan, nowMs }) => {
  const { t } = useTranslation();
  const openPlan = useOpenPlan();

  if (getDayNumberAt(plan, nowMs) >= 1) {
    return <Banner icon={Sun} title={t("today.nothingLeft")} />;
  }
  if (plan.stopCount > 0 || !plan.isOwner) {
    return null;
  }
  return (
    <Banner
      icon={MapPin}
      title={t("today.noStops.title")}
      message={t("today.noStops.message")}
      action={{
        label: t("today.noStops.action"),
        onPress: () => openPlan(plan.id),
      }}
    />
  );
};

export default TripBanner;
