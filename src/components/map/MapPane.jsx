import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import PlaceCard from "@components/places/PlaceCard";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { usePosition } from "@hooks/useLocation";
import { useOpenPlace } from "@hooks/useOpenPlace";
import { usePlacePins } from "@hooks/usePlacePins";
import { isInBounds } from "@utils/coordinates";
import EmptyAreaCard from "./EmptyAreaCard";
import MapCanvas from "./MapCanvas";
import MapFooter from "./MapFooter";
import MapNotice from "./MapNotice";

const PIN_MARGIN = 8;
const SELECTED_PIN_HEIGHT = 50;
const FOOTER_HEIGHT = 70;

// An estimate, because the camera moves before the card is measured.
const getFooterHeightWithCard = ({ hasLargeText, isLandscapePhone }) => {
  if (isLandscapePhone) {
    return 170;
  }
  return hasLargeText ? 440 : 270;
};

/** The Map tab's map, with its notices and bottom controls. Other controls cover `topInset`. */
const MapPane = ({
  viewport,
  filters,
  selectionQuery,
  topInset,
  isCovered,
  onChangeFilters,
  onClearSelection,
  onSelectCity,
  onShowList,
  onLocate,
  ...canvasProps
}) => {
  const breakpoint = useBreakpoint();
  const { hasLargeText, hasTwoPanes, isLandscapePhone } = breakpoint;
  const openPlace = useOpenPlace();
  const { data: position } = usePosition();
  const pinsQuery = usePlacePins(viewport, filters);
  const [hasTileFailure, setHasTileFailure] = useState(false);
  const [tileRetryCount, setTileRetryCount] = useState(0);

  const selectedPlace = selectionQuery.data;
  // Pins north of the viewport's bounds would show between the search controls.
  const pins = (pinsQuery.data ?? []).filter(
    ({ id, lat }) => id !== selectedPlace?.id && lat <= viewport.bounds.north,
  );
  const isAreaEmpty =
    pinsQuery.isSuccess &&
    !pinsQuery.isPaused &&
    (pinsQuery.isPlaceholderData
      ? pinsQuery.data.length === 0
      : !pins.some((pin) => isInBounds(pin, viewport.bounds)));

  const card = selectedPlace ? (
    <PlaceCard
      variant="compact"
      place={selectedPlace}
      // The buttons would make the card cover its pin. Place Detail has them too.
      hasActions={!hasLargeText && !isLandscapePhone}
      onClose={onClearSelection}
    />
  ) : (
    isAreaEmpty &&
    !hasTwoPanes && (
      <EmptyAreaCard
        center={viewport.center}
        filters={filters}
        onChangeFilters={onChangeFilters}
        onSelectCity={onSelectCity}
      />
    )
  );

  return (
    <View
      aria-hidden={isCovered}
      style={[styles.pane, { paddingTop: topInset }]}
    >
      <MapCanvas
        places={selectedPlace ? [selectedPlace, ...pins] : pins}
        selectedPlaceId={selectedPlace?.id}
        position={position}
        padding={{
          horizontal: spacing.xl,
          top: topInset + (selectedPlace ? SELECTED_PIN_HEIGHT : PIN_MARGIN),
          bottom: selectedPlace
            ? getFooterHeightWithCard(breakpoint)
            : FOOTER_HEIGHT,
        }}
        tileRetryCount={tileRetryCount}
        onSelectPlace={openPlace}
        onPressMap={onClearSelection}
        onTilesLoad={({ failureCount }) => setHasTileFailure(failureCount > 0)}
        {...canvasProps}
      />
      <MapNotice
        queries={[selectionQuery, pinsQuery]}
        hasTileFailure={hasTileFailure}
        onRetryTiles={() => setTileRetryCount(tileRetryCount + 1)}
      />
      <MapFooter onShowList={onShowList} onLocate={onLocate}>
        {card}
      </MapFooter>
    </View>
  );
};

export default MapPane;

const styles = StyleSheet.create({ pane: { flex: 1 } });
