import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import FormSheet from "@components/FormSheet";
import { useCreatePlan } from "@hooks/useCreatePlan";
import { usePlanForm } from "@hooks/usePlanForm";
import PlanFields from "./PlanFields";

/** Creates a Plan without leaving Add to Plan. `city` and `date` are optional. */
const NewPlanSheet = ({ city, date, onCreated, onClose }) => {
  const { t } = useTranslation();
  const form = usePlanForm({
    city,
    range: date && { startDate: date, endDate: date },
  });
  const { planId, creation, createPlan } = useCreatePlan();

  const submitForm = () =>
    form.validate() &&
    createPlan(form.values, { onSuccess: () => onCreated(planId) });

  const footer = (
    <>
      <ErrorBanner error={creation.error} />
      <Button
        label={t("plans.form.create")}
        isLoading={creation.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormSheet
      title={t("plans.newPlan")}
      subtitle={city?.name}
      footer={footer}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <PlanFields form={form} />
    </FormSheet>
  );
};

export default NewPlanSheet;
