import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import { useTidyDay } from "@hooks/useTidyDay";

/** Offers to reorder a day of two or more stops, prominently if one of them has a warning. */
const TidyDayButton = ({ plan, day }) => {
  const { t } = useTranslation();
  const { tidyDay, tidyingDay } = useTidyDay(plan.id);
  const stops = day.items.filter((item) => item.place);
  const hasWarning = stops.some((stop) => stop.warning || stop.lateMinutes > 0);

  return (
    stops.length > 1 && (
      <Button
        label={t("plans.day.tidy")}
        icon={WandSparkles}
        variant={hasWarning ? "secondary" : "outline"}
        isCompact
        isLoading={tidyingDay === day.day}
        onPress={() => tidyDay(day.day)}
      />
    )
  );
};

export default TidyDayButton;
