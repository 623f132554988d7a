import { useTranslation } from "react-i18next";
import Field from "@components/Field";
import SegmentedControl from "@components/SegmentedControl";
import { TOAST_ON_ERROR, usePlanWrite } from "@hooks/usePlanWrite";

const ANSWERS = ["going", "maybe", "declined"];

const RsvpControl = ({ plan }) => {
  const { t } = useTranslation();
  const update = usePlanWrite("updateRsvp", plan, TOAST_ON_ERROR);

  return (
    <Field label={t("plans.rsvp.question")}>
      <SegmentedControl
        options={ANSWERS.map((value) => ({
          value,
          label: t(`plans.rsvp.${value}`),
        }))}
        value={plan.rsvp}
        onChange={(rsvp) => update.mutate({ rsvp })}
      />
    </Field>
  );
};

export default RsvpControl;
