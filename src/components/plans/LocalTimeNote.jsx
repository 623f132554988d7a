import Globe from "lucide-react-native/icons/globe";
import { useTranslation } from "react-i18next";
import Note from "@components/Note";
import { getUtcOffsetMinutes } from "@utils/hoursStatus";
import { formatDuration } from "@utils/measures";

/** Says how the clock of a Plan's `day` differs from the phone's, if it does. */
const LocalTimeNote = ({ day: { city, endsAt } }) => {
  const { t } = useTranslation();
  const phoneOffsetMinutes = -new Date(endsAt).getTimezoneOffset();
  const differenceMinutes = getUtcOffsetMinutes(endsAt) - phoneOffsetMinutes;

  if (!city || differenceMinutes === 0) {
    return null;
  }
  return (
    <Note
      icon={Globe}
      text={t(
        differenceMinutes > 0 ? "plans.day.timeAhead" : "plans.day.timeBehind",
        {
          city: city.name,
          duration: formatDuration(Math.abs(differenceMinutes)),
        },
      )}
    />
  );
};

export default LocalTimeNote;
