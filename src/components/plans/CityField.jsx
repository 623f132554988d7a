import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import PickerField from "@components/PickerField";
import CitySearchSheet from "@components/places/CitySearchSheet";
import { useIsOnline } from "@hooks/useIsOnline";

const CityField = ({ value, onChange }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t("plans.form.city")}
        icon={MapPin}
        valueText={value ? `${value.name}, ${value.countryName}` : undefined}
        placeholder={t("plans.form.cityPlaceholder")}
        hint={!isOnline && t("plans.form.cityOffline")}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CitySearchSheet
          title={t("plans.form.cityPlaceholder")}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default CityField;
