import { useTranslation } from "react-i18next";
import OptionSheet from "@components/OptionSheet";
import { useCurrencies } from "@hooks/useCurrencies";
import { formatCurrencyLabel } from "@utils/formatCurrencyLabel";

const convertToOption = (currency) => ({
  value: currency.code,
  title: currency.name,
  subtitle: formatCurrencyLabel(currency),
  aliases: [currency.symbol],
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
