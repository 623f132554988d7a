import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import AddToPlanSheet from "@components/plans/AddToPlanSheet";
import { formatCalendarDate, formatClockTime } from "@utils/dates";

const AddToPlanButton = ({ place, visitAt, ...buttonProps }) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const visitDefaults = visitAt && {
    date: formatCalendarDate(visitAt, "yyyy-MM-dd"),
    time: formatClockTime(visitAt),
  };

  return (
    <>
      <Button
        label={t("places.addToPlan")}
        icon={Plus}
        disabled={place.isPermanentlyClosed}
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      {isSheetOpen && (
        <AddToPlanSheet
          place={place}
          onClose={() => setIsSheetOpen(false)}
          {...visitDefaults}
        />
      )}
    </>
  );
};

export default AddToPlanButton;
