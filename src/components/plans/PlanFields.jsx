import { useTranslation } from "react-i18next";
import DateRangeField from "@components/DateRangeField";
import TextField from "@components/TextField";
import { PLAN_LIMITS } from "@config/planLimits";

/** The title and dates of `form`, which comes from `usePlanForm`. */
const PlanFields = ({ form }) => {
  const { t } = useTranslation();

  return (
    <>
      <DateRangeField
        label={t("plans.form.dates")}
        value={form.values.range}
        error={form.errors.range}
        maxDayCount={PLAN_LIMITS.dayCount}
        onChange={form.setRange}
      />
      <TextField
        label={t("plans.form.title")}
        placeholder={t("plans.form.titlePlaceholder")}
        value={form.values.title}
        error={form.errors.title}
        maxLength={PLAN_LIMITS.titleLength}
        enterKeyHint="done"
        onChangeText={form.setTitle}
      />
    </>
  );
};

export default PlanFields;
