import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatCalendarDate, formatClockTime } from "@utils/dates";
import { getErrorMessage } from "@utils/getErrorMessage";
import { parseTime } from "@utils/parseTime";
import { useUpdateRide } from "./useRide";

const FIELDS_BY_ERROR_CODE = {
  ride_pickup_in_past: "time",
  ride_pickup_too_far_ahead: "date",
  ride_same_location: "dropoff",
};

export const useRideForm = (ride, { onSaved }) => {
  const { t } = useTranslation();
  const update = useUpdateRide(ride.id);
  const [changes, setChanges] = useState({});
  const [isTimeInvalid, setIsTimeInvalid] = useState(false);
  const values = {
    pickup: ride.pickup,
    dropoff: ride.dropoff,
    date: formatCalendarDate(ride.pickupAt, "yyyy-MM-dd"),
    time: formatClockTime(ride.pickupAt),
    passengerCount: ride.passengerCount,
    ...changes,
  };

  const setValue = (field, value) => {
    setChanges((current) => ({ ...current, [field]: value }));
    setIsTimeInvalid(false);
  };

  const save = () => {
    const { date, time: timeText, ...otherValues } = values;
    const time = parseTime(timeText);
    setIsTimeInvalid(!time);
    if (time) {
      update.mutate(
        { ...otherValues, pickupAt: `${date}T${time}` },
        { onSuccess: onSaved },
      );
    }
  };

  const errorField = FIELDS_BY_ERROR_CODE[update.error?.code];
  return {
    values,
    fieldErrors: {
      ...(errorField && { [errorField]: getErrorMessage(update.error) }),
      ...(isTimeInvalid && { time: t("plans.time.invalid") }),
    },
    formError: errorField ? null : update.error,
    isDirty: Object.keys(changes).length > 0,
    isSaving: update.isPending,
    setValue,
    save,
  };
};
