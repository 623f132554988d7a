import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { selectRowPalettes } from "@assets/illustrations";
import QueryBoundary from "@components/QueryBoundary";
import ThemedText from "@components/ThemedText";
import { useCitySearch, useCoveredCities } from "@hooks/useCities";
import { useDebouncedValue } from "@hooks/useDebouncedValue";
import CityRow from "./CityRow";

/** The cities that match `text` or, while it is empty, those that the catalogue covers. */
const CityResults = ({ text, onSelect }) => {
  const { t } = useTranslation();
  const query = useDebouncedValue(text.trim());
  const searchQuery = useCitySearch(query);
  const coveredCitiesQuery = useCoveredCities();

  const renderCities = (cities) => {
    if (cities.length === 0) {
      return (
        <ThemedText color="textSecondary">
          {query
            ? t("common.noMatches", { query })
            : t("places.citySearch.prompt")}
        </ThemedText>
      );
    }
    const palettes = selectRowPalettes(cities.map((city) => city.id));
    return (
      <View>
        {cities.map((city, index) => (
          <CityRow
            key={city.id}
            city={city}
            palette={palettes[index]}
            onPress={() => onSelect(city)}
          />
        ))}
      </View>
    );
  };

  return (
    <QueryBoundary query={query ? searchQuery : coveredCitiesQuery}>
      {renderCities}
    </QueryBoundary>
  );
};

export default CityResults;
