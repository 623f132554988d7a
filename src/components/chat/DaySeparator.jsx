import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { useTranslation } from "react-i18next";
import Heading from "@components/Heading";
import { useNow } from "@hooks/useNow";
import { formatCalendarDate, parseCalendarDate } from "@utils/dates";

const DaySeparator = ({ date }) => {
  const { t } = useTranslation();
  const now = useNow(60_000);
  const day = parseCalendarDate(date);
  const labelsByAge = [t("chat.days.today"), t("chat.days.yesterday")];
  const pattern = isSameYear(day, now) ? "EEEE d MMMM" : "d MMMM yyyy";

  return (
    <Heading variant="captionStrong" color="textSecondary" align="center">
      {labelsByAge[differenceInCalendarDays(now, day)] ??
        formatCalendarDate(date, pattern)}
    </Heading>
  );
};

export default DaySeparator;
