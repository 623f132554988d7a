import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { selectRowPalettes } from "@assets/illustrations";
import { sizes, spacing } from "@assets/tokens";
import EmptyState from "@components/EmptyState";
import MapFilters from "@components/map/MapFilters";
import PlacesMap from "@components/map/PlacesMap";
import PlaceCard from "@components/places/PlaceCard";
import { useFooterInset } from "@hooks/useFooterInset";
import { usePosition } from "@hooks/useLocation";
import { useOpenPlace } from "@hooks/useOpenPlace";
import { usePlacePins } from "@hooks/usePlacePins";
import { useThemedStyles } from "@hooks/useTheme";
import { isInBounds } from "@utils/coordinates";

const PLACE_CARD_HEIGHT = 220;
// More would bury the places of the answer.
const MAX_NEARBY_PLACE_COUNT = 12;

/** The tablet's second pane: the `places` of an answer, among nearby ones that chips filter. */
const AnswerMap = ({ places, selectedPlaceId, onSelectPlace }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const filtersTop = useSafeAreaInsets().top + spacing.md;
  const footerInset = useFooterInset();
  const openPlace = useOpenPlace();
  const { data: position } = usePosition();
  const [viewport, setViewport] = useState(null);
  const [filters, setFilters] = useState({});
  const { data: pins = [] } = usePlacePins(viewport, filters);

  if (places.length === 0 && !position) {
    return (
      <View style={styles.pane}>
        <EmptyState
          illustration="location-off"
          title={t("chat.mapPane.title")}
          message={t("chat.mapPane.message")}
        />
      </View>
    );
  }

  const placeIds = places.map((place) => place.id);
  const selectedIndex = placeIds.indexOf(selectedPlaceId);
  const hasSelection = selectedIndex >= 0;
  const nearbyPlaces = pins
    .filter((pin) => !placeIds.includes(pin.id))
    .filter((pin) => isInBounds(pin, viewport.bounds))
    .slice(0, MAX_NEARBY_PLACE_COUNT);

  const handlePinPress = (place) =>
    placeIds.includes(place.id)
      ? onSelectPlace(place, places)
      : openPlace(place);

  return (
    <View style={[styles.pane, { paddingTop: filtersTop }]}>
      <PlacesMap
        places={places}
        nearbyPlaces={nearbyPlaces}
        selectedPlaceId={selectedPlaceId}
        topInset={filtersTop + sizes.touchTarget}
        bottomInset={footerInset + (hasSelection ? PLACE_CARD_HEIGHT : 0)}
        onSelectPlace={handlePinPress}
        onViewportChange={setViewport}
        style={StyleSheet.absoluteFill}
      />
      <MapFilters filters={filters} onChange={setFilters} />
      {hasSelection && (
        <PlaceCard
          variant="compact"
          place={places[selectedIndex]}
          palette={selectRowPalettes(placeIds)[selectedIndex]}
          style={[styles.card, { bottom: footerInset + spacing.sm }]}
        />
      )}
    </View>
  );
};

export default AnswerMap;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    pane: { flex: 2, borderLeftWidth: 1, borderLeftColor: colors.border },
    card: { position: "absolute", left: spacing.lg, right: spacing.lg },
  });
