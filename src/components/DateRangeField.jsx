import CalendarIcon from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDateRange } from "@utils/dates";
import { countDays } from "@utils/plans/planDates";
import DateRangeSheet from "./DateRangeSheet";
import PickerField from "./PickerField";

/** Picks consecutive calendar dates. `value` is `{ startDate, endDate }` or null. */
const DateRangeField = ({
  label,
  value,
  maxDayCount,
  onChange,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value
    ? t("plans.calendar.range", {
        dates: formatDateRange(value.startDate, value.endDate),
        count: countDays(value),
      })
    : undefined;

  return (
    <>
      <PickerField
        label={label}
        icon={CalendarIcon}
        valueText={valueText}
        placeholder={t("plans.calendar.chooseDates")}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateRangeSheet
          title={label}
          value={value}
          maxDayCount={maxDayCount}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateRangeField;
