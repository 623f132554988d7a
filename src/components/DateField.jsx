import CalendarIcon from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatCalendarDate } from "@utils/dates";
import BottomSheet from "./BottomSheet";
import MonthCalendar from "./MonthCalendar";
import PickerField from "./PickerField";

/** Picks one calendar date. `value` and `minDate` have the form "2027-05-14". */
const DateField = ({ label, value, minDate, onChange, ...fieldProps }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const selectDate = (date) => {
    onChange(date);
    setIsOpen(false);
  };

  return (
    <>
      <PickerField
        label={label}
        icon={CalendarIcon}
        valueText={value ? formatCalendarDate(value) : undefined}
        placeholder={t("plans.calendar.chooseDate")}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <MonthCalendar
            range={value ? { startDate: value, endDate: value } : null}
            minDate={minDate}
            onSelectDate={selectDate}
          />
        </BottomSheet>
      )}
    </>
  );
};

export default DateField;
