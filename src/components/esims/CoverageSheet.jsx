import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import CountryFlag from "@components/CountryFlag";
import ListItem from "@components/ListItem";
import { formatEsimTitle } from "@utils/esims/packageText";

const renderCountry = ({ item: country }) => (
  <ListItem
    title={country.name}
    leading={<CountryFlag countryCode={country.code} />}
  />
);

const CoverageSheet = ({ destination, onClose }) => {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={formatEsimTitle(destination)}
      subtitle={t("esims.countryCount", {
        count: destination.countries.length,
      })}
      isFullHeight
      onClose={onClose}
    >
      <FlashList
        data={destination.countries}
        keyExtractor={(country) => country.code}
        renderItem={renderCountry}
      />
    </BottomSheet>
  );
};

export default CoverageSheet;
