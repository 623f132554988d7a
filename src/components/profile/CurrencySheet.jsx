import { useTranslation } from "react-i18next";
import OptionSheet from "@components/OptionSheet";
import { useCurrencies } from "@hooks/useCurrencies";

const convertToOption = ({ code, name, symbol }) => ({
  value: code,
  title: name,
  subtitle: symbol === code ? code : `${code} ${symbol}`,
});

const CurrencySheet = (sheetProps) => {
  const { t } = useTranslation();
  const currenciesQuery = useCurrencies();
  return (
    <OptionSheet
      title={t("profile.currency")}
      query={currenciesQuery}
      convertToOption={convertToOption}
      {...sheetProps}
    />
  );
};

export default CurrencySheet;
