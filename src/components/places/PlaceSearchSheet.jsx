import { useState } from "react";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import SearchField from "@components/SearchField";
import ThemedText from "@components/ThemedText";
import { useDebouncedValue } from "@hooks/useDebouncedValue";
import { usePlaceSearch } from "@hooks/usePlaceSearch";
import PlaceList from "./PlaceList";

/** Searches places by name. Before the user types, it suggests the best around `center`. */
const PlaceSearchSheet = ({ title, center, onSelect, onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const query = useDebouncedValue(text.trim());
  const canSearch = Boolean(query || center);
  const placesQuery = usePlaceSearch(
    { query: query || undefined, center },
    { enabled: canSearch },
  );

  const selectPlace = (place) => {
    onSelect(place);
    onClose();
  };

  const emptyMessage = (
    <ThemedText color="textSecondary">
      {query
        ? t("common.noMatches", { query })
        : t("places.placeSearch.prompt")}
    </ThemedText>
  );

  return (
    <BottomSheet
      title={title ?? t("places.placeSearch.title")}
      isFullHeight
      onClose={onClose}
    >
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
          ListEmptyComponent={emptyMessage}
        />
      ) : (
        emptyMessage
      )}
    </BottomSheet>
  );
};

export default PlaceSearchSheet;
