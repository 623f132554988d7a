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

const convertToOption = ({
  countryCode,
  countryName,
  aliases,
  callingCode,
}) => ({
  value: countryCode,
  title: countryName,
  subtitle: `+${callingCode}`,
  aliases,
  leading: <CountryFlag countryCode={countryCode} />,
});

const hasCallingCode = (phoneNumber, { callingCode }) =>
  phoneNumber.replace(/[^+\d]/g, "").startsWith(`+${callingCode}`);

/** A country picker above a phone number input. A typed or autofilled "+" code sets the country. */
const PhoneNumberField = ({ value, onChange, ...inputProps }) => {
  const { countryCode, phoneNumber } = value;
  const { t } = useTranslation();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const countriesQuery = useQuery({
    queryKey: QUERY_KEYS.callingCodes,
    queryFn: listCallingCodes,
  });
  const country = countriesQuery.data?.find(
    (item) => item.countryCode === countryCode,
  );

  const changePhoneNumber = (text) => {
    const matches = (countriesQuery.data ?? []).filter((item) =>
      hasCallingCode(text, item),
    );
    const typedCountry = matches.includes(country)
      ? country
      : matches.find((item) => item.isMainCountry);
    onChange({
      countryCode: typedCountry?.countryCode ?? countryCode,
      phoneNumber: text,
    });
  };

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
        value={phoneNumber}
        leading={
          country && <CountryFlag countryCode={countryCode} width={27} />
        }
        autoComplete="tel"
        inputMode="tel"
        maxLength={inputLimits.PhoneCodeCreate.phoneNumber.maxLength}
        onChangeText={changePhoneNumber}
        {...inputProps}
      />
      {isChoosingCountry && (
        <OptionSheet
          title={t("auth.phone.country")}
          query={countriesQuery}
          convertToOption={convertToOption}
          value={countryCode}
          onSelect={(selectedCode) =>
            onChange({ ...value, countryCode: selectedCode })
          }
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </>
  );
};

export default PhoneNumberField;
