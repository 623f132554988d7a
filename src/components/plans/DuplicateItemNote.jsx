import { useTranslation } from "react-i18next";
import Note from "@components/Note";
import { usePlan } from "@hooks/usePlans";
import { formatCalendarDate } from "@utils/dates";

const getSubjectId = (item) => (item.place ?? item.ride)?.id;

/** Says so if the Plan already has the place or ride of `item`. Adding it again is allowed. */
const DuplicateItemNote = ({ planId, item }) => {
  const { t } = useTranslation();
  const { data: plan } = usePlan(planId);
  const isDuplicate = (other) =>
    other.id !== item.id && getSubjectId(other) === getSubjectId(item);
  const day = plan?.days.find(({ items }) => items.some(isDuplicate));

  return (
    day && (
      <Note
        tone="warning"
        text={t("plans.add.duplicate", { date: formatCalendarDate(day.date) })}
      />
    )
  );
};

export default DuplicateItemNote;
