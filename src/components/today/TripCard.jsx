import { useTranslation } from "react-i18next";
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
  );
};

export default TripCard;
