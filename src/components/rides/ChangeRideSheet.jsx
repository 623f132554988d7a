import { subDays } from "date-fns/subDays";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import DateField from "@components/DateField";
import ErrorBanner from "@components/ErrorBanner";
import FormSheet from "@components/FormSheet";
import PickerField from "@components/PickerField";
import TimeField from "@components/TimeField";
import { useRideForm } from "@hooks/useRideForm";
import { toCalendarDate } from "@utils/dates";
import LocationSheet from "./LocationSheet";
import PassengerStepper from "./PassengerStepper";

const ChangeRideSheet = ({ ride, onClose }) => {
  const { t } = useTranslation();
  const form = useRideForm(ride, { onSaved: onClose });
  const [locationField, setLocationField] = useState(null);
  // At the pickup it can still be the phone's yesterday.
  const minDate = toCalendarDate(subDays(new Date(), 1));

  const selectLocation = (location) => {
    form.setValue(locationField, location);
    setLocationField(null);
  };

  return (
    <FormSheet
      title={t("rides.change.title")}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={form.formError} />
          <Button
            label={t("rides.change.save")}
            isLoading={form.isSaving}
            onPress={form.save}
          />
        </>
      }
    >
      {["pickup", "dropoff"].map((field) => (
        <PickerField
          key={field}
          label={t(`rides.${field}`)}
          icon={Search}
          valueText={form.values[field].name}
          error={form.fieldErrors[field]}
          onPress={() => setLocationField(field)}
        />
      ))}
      <ButtonRow>
        <DateField
          label={t("rides.change.date")}
          value={form.values.date}
          minDate={minDate}
          error={form.fieldErrors.date}
          onChange={(date) => form.setValue("date", date)}
        />
        <TimeField
          label={t("rides.change.time")}
          value={form.values.time}
          error={form.fieldErrors.time}
          onChange={(time) => form.setValue("time", time)}
        />
      </ButtonRow>
      <PassengerStepper
        count={form.values.passengerCount}
        onChange={(count) => form.setValue("passengerCount", count)}
      />
      {locationField && (
        <LocationSheet
          rideId={ride.id}
          title={t(`rides.${locationField}`)}
          onSelect={selectLocation}
          onClose={() => setLocationField(null)}
        />
      )}
    </FormSheet>
  );
};

export default ChangeRideSheet;
