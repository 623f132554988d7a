import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePlanForm } from "@hooks/usePlanForm";
import { useToday } from "@hooks/usePlans";
import { usePlanWrite } from "@hooks/usePlanWrite";
import { findDateChangeEffects } from "@utils/plans/dateChangeEffects";
import DateChangeSheet from "./DateChangeSheet";
import PlanForm from "./PlanForm";

const EditPlanForm = ({ plan }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, city, startDate, endDate } = plan;
  const form = usePlanForm({ title, city, range: { startDate, endDate } });
  const update = usePlanWrite("updatePlan", plan);
  const bookedRides = useToday().data?.rides ?? [];
  const [effectsToConfirm, setEffectsToConfirm] = useState(null);

  // In an effect, so that `PlanForm` has stopped guarding the screen.
  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, update.isSuccess]);

  const saveChanges = () => {
    setEffectsToConfirm(null);
    update.mutate({ changes: form.changes });
  };

  const submitForm = () => {
    const effects =
      form.changes.startDate &&
      findDateChangeEffects(plan, form.values.range, bookedRides);
    if (effects) {
      setEffectsToConfirm(effects);
    } else if (form.isDirty) {
      saveChanges();
    } else {
      navigation.goBack();
    }
  };

  return (
    <PlanForm
      planId={plan.id}
      title={t("plans.form.editTitle")}
      form={form}
      write={update}
      submitLabel={t("plans.form.save")}
      onSubmit={submitForm}
    >
      {effectsToConfirm && (
        <DateChangeSheet
          range={form.values.range}
          effects={effectsToConfirm}
          onConfirm={saveChanges}
          onClose={() => setEffectsToConfirm(null)}
        />
      )}
    </PlanForm>
  );
};

export default EditPlanForm;
