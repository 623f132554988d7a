import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDateRange } from "@utils/dates";
import { countDays } from "@utils/plans/planDates";
import Banner from "./Banner";
import BottomSheet from "./BottomSheet";
import Button from "./Button";
import MonthCalendar from "./MonthCalendar";

/** The first tap picks the first day and the second the last. An earlier date starts again. */
const DateRangeSheet = ({ title, value, maxDayCount, onSelect, onClose }) => {
  const { t } = useTranslation();
  const [range, setRange] = useState(value);
  const [isPickingEnd, setIsPickingEnd] = useState(false);
  const [isTooLong, setIsTooLong] = useState(false);

  const selectDate = (date) => {
    const isEnd = isPickingEnd && date >= range.startDate;
    const nextRange = {
      startDate: isEnd ? range.startDate : date,
      endDate: date,
    };
    const exceedsLimit = countDays(nextRange) > maxDayCount;
    setIsTooLong(exceedsLimit);
    if (!exceedsLimit) {
      setRange(nextRange);
      setIsPickingEnd(!isEnd);
    }
  };

  const confirmRange = () => {
    onSelect(range);
    onClose();
  };

  const footer = (
    <>
      {isTooLong && (
        <Banner
          tone="warning"
          message={t("plans.calendar.tooLong", { count: maxDayCount })}
        />
      )}
      <Button
        label={
          range
            ? t("plans.calendar.confirm", {
                dates: formatDateRange(range.startDate, range.endDate),
              })
            : t("plans.calendar.chooseDates")
        }
        disabled={!range}
        onPress={confirmRange}
      />
    </>
  );

  return (
    <BottomSheet
      title={title}
      subtitle={t(
        isPickingEnd ? "plans.calendar.pickEnd" : "plans.calendar.pickStart",
      )}
      footer={footer}
      onClose={onClose}
    >
      <MonthCalendar range={range} onSelectDate={selectDate} />
    </BottomSheet>
  );
};

export default DateRangeSheet;
