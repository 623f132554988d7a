import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import CityResults from "@components/places/CityResults";
import CityRow from "@components/places/CityRow";
import NoMatchesState from "@components/places/NoMatchesState";
import PlaceList from "@components/places/PlaceList";
import SectionHeader from "@components/SectionHeader";
import { useCitySearch } from "@hooks/useCities";
import CityChips from "./CityChips";
import { MAP_BUTTON_CLEARANCE } from "./MapPanel";

/** The cities and places that match `query`, or the covered cities while it is empty. */
const MapSearchResults = ({
  query,
  placesQuery,
  onSelectCity,
  onSelectPlace,
}) => {
  const { t } = useTranslation();
  const { data: cities = [] } = useCitySearch(query);

  if (query === "") {
    return (
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SectionHeader title={t("map.search.coveredCities")} />
        <CityResults text="" onSelect={onSelectCity} />
      </ScrollView>
    );
  }

  const cityChips = (
    <CityChips
      cities={cities}
      hasCountryNames
      onSelect={onSelectCity}
      style={styles.cityChips}
    />
  );
  const cityRows = (
    <View>
      {cities.map((city) => (
        <CityRow key={city.id} city={city} onPress={() => onSelectCity(city)} />
      ))}
    </View>
  );
  const hasCities = cities.length > 0;

  return (
    <PlaceList
      query={placesQuery}
      onSelect={onSelectPlace}
      ListHeaderComponent={
        hasCities && placesQuery.data?.length ? cityChips : null
      }
      emptyState={hasCities ? cityRows : <NoMatchesState query={query} />}
      contentContainerStyle={styles.content}
    />
  );
};

export default MapSearchResults;

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: MAP_BUTTON_CLEARANCE,
  },
  cityChips: { marginHorizontal: -spacing.gutter, marginBottom: spacing.sm },
});
