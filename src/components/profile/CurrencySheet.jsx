import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import OptionList from "@components/OptionList";
import QueryBoundary from "@components/QueryBoundary";
import { useCurrencies } from "@hooks/useCurrencies";

const convertToOption = ({ code, name }) => ({
  value: code,
  title: name,
  subtitle: code,
});

const CurrencySheet = ({ value, onSelect, onClose }) => {
  const { t } = useTranslation();
  const currenciesQuery = useCurrencies();

  const selectCurrency = (code) => {
    onSelect(code);
    onClose();
  };

  return (
    <BottomSheet
      title={t("onboarding.currency")}
      isFullHeight
      onClose={onClose}
    >
      <QueryBoundary query={currenciesQuery}>
        {(currencies) => (
          <OptionList
            options={currencies.map(convertToOption)}
            value={value}
            onSelect={selectCurrency}
          />
        )}
      </QueryBoundary>
    </BottomSheet>
  );
};

export default CurrencySheet;
