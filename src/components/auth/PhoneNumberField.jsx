import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QUERY_KEYS } from "@api/queryKeys";
import { listCallingCodes } from "@api/services/sessionService";
import CountryFlag from "@components/CountryFlag";
import OptionSheet from "@components/OptionSheet";
import PickerField from "@components/PickerField";
import TextField from "@components/TextField";
import inputLimits from "@generated/inputLimits.json";

const convertToOption = ({ countryCode, countryName, callingCode }) => ({
  value: countryCode,
  title: countryName,
  subtitle: `+${callingCode}`,
  leading: <CountryFlag countryCode={countryCode} />,
});

/** A country picker above a phone number input. */
const PhoneNumberField = ({ countryCode, onChangeCountry, ...inputProps }) => {
  const { t } = useTranslation();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const countriesQuery = useQuery({
    queryKey: QUERY_KEYS.callingCodes,
    queryFn: listCallingCodes,
  });
  const country = countriesQuery.data?.find(
    (item) => item.countryCode === countryCode,
  );

  return (
    <>
      <PickerField
        label={t("auth.phone.country")}
        placeholder={t("auth.phone.chooseCountry")}
        valueText={
          country && `${country.countryName} (+${country.callingCode})`
        }
        onPress={() => setIsChoosingCountry(true)}
      />
      <TextField
        label={t("auth.phone.label")}
        leading={
          country && <CountryFlag countryCode={countryCode} width={27} />
        }
        autoComplete="tel"
        inputMode="tel"
        maxLength={inputLimits.PhoneCodeCreate.phoneNumber.maxLength}
        {...inputProps}
      />
      {isChoosingCountry && (
        <OptionSheet
          title={t("auth.phone.country")}
          query={countriesQuery}
          convertToOption={convertToOption}
          value={countryCode}
          onSelect={onChangeCountry}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </>
  );
};

export default PhoneNumberField;
