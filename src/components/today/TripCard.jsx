import MapPin from "lucide-react-native/icons/map-pin";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import PlanCard from "@components/plans/PlanCard";
import { useOpenPlan } from "@hooks/useOpenPlan";
import { useTheme } from "@hooks/useTheme";
import { formatPlanStatus } from "@utils/plans/planText";
import { getDayNumberAt } from "@utils/plans/summaries";

/** The countdown to a trip, or the trip in progress when nothing is left for today. */
const TripCard = ({ plan, nowMs }) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const openPlan = useOpenPlan();
  const daysUntilStart = 1 - getDayNumberAt(plan, nowMs);

  return (
    <>
      <PlanCard
        plan={plan}
        palette={isDark ? "night" : undefined}
        statusText={
          daysUntilStart > 0
            ? t("today.countdown", { count: daysUntilStart })
            : formatPlanStatus(plan, nowMs)
        }
        isFeatured
        onPress={() => openPlan(plan.id)}
      />
      {daysUntilStart <= 0 && (
        <Banner icon={Sun} title={t("today.nothingLeft")} />
      )}
      {daysUntilStart > 0 && plan.stopCount === 0 && plan.isOwner && (
        <Banner
          icon={MapPin}
          title={t("today.noStops.title")}
          message={t("today.noStops.message")}
          action={{
            label: t("today.noStops.action"),
            onPress: () => openPlan(plan.id),
          }}
        />
      )}
    </>
  );
};

export default TripCard;
