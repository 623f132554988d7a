import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import PlanForm from "@components/plans/PlanForm";
import { useCreatePlan } from "@hooks/useCreatePlan";
import { usePlanForm } from "@hooks/usePlanForm";
import { ROUTE_NAMES } from "@navigation/routeNames";

const NewPlanScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const form = usePlanForm({});
  const { planId, creation, createPlan } = useCreatePlan();

  // In an effect, so that `PlanForm` has stopped guarding the screen.
  useEffect(() => {
    if (creation.isSuccess) {
      navigation.replace(ROUTE_NAMES.PLAN_DETAIL, { planId });
    }
  }, [creation.isSuccess, navigation, planId]);

  return (
    <PlanForm
      planId={planId}
      title={t("plans.newPlan")}
      form={form}
      write={creation}
      submitLabel={t("plans.form.create")}
      onSubmit={() => createPlan(form.values)}
    />
  );
};

export default NewPlanScreen;
