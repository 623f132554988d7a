import { useState } from "react";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import SearchField from "@components/SearchField";
import ThemedText from "@components/ThemedText";
import { useDebouncedValue } from "@hooks/useDebouncedValue";
import { usePlaceSearch } from "@hooks/usePlaceSearch";
import NoMatchesState from "./NoMatchesState";
import PlaceList from "./PlaceList";

/** Searches places. Until the user types, it suggests the best around `nearbyPlace` or in `city`. */
const PlaceSearchSheet = ({ title, city, nearbyPlace, onSelect, onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const query = useDebouncedValue(text.trim());
  const center = nearbyPlace ?? city;
  const canSearch = Boolean(query || center);
  const placesQuery = usePlaceSearch(
    query || nearbyPlace
      ? { query: query || undefined, center }
      : { cityId: city?.id },
    { enabled: canSearch },
  );

  const selectPlace = (place) => {
    onSelect(place);
    onClose();
  };

  const prompt = (
    <ThemedText color="textSecondary">
      {t("places.placeSearch.prompt")}
    </ThemedText>
  );

  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <SearchField
        autoFocus
        placeholder={t("places.placeSearch.placeholder")}
        value={text}
        onChangeText={setText}
      />
      {canSearch ? (
        <PlaceList
          query={placesQuery}
          onSelect={selectPlace}
          emptyState={query ? <NoMatchesState query={query} /> : prompt}
        />
      ) : (
        prompt
      )}
    </BottomSheet>
  );
};

export default PlaceSearchSheet;
