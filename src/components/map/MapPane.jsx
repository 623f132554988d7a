import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import PlaceCard from "@components/places/PlaceCard";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { usePosition } from "@hooks/useLocation";
import { useOpenPlace } from "@hooks/useOpenPlace";
import { usePlacePins } from "@hooks/usePlacePins";
import { isInBounds } from "@utils/coordinates";
import { computeCameraPadding } from "./cameraPadding";
import EmptyAreaCard from "./EmptyAreaCard";
import MapCanvas from "./MapCanvas";
import MapFooter from "./MapFooter";
import MapNotice from "./MapNotice";

/**
 * The Map tab's map, with its notices and bottom controls. Other controls cover `topInset`.
 * `searchResults`, if given, replace the pins of the `viewport`.
 */
const MapPane = ({
  viewport,
  filters,
  searchResults,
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
  const insets = { ...useSafeAreaInsets(), top: topInset };
  const breakpoint = useBreakpoint();
  const { hasLargeText, hasTwoPanes } = breakpoint;
  const openPlace = useOpenPlace();
  // A new position reloads the list, so polling stops while one is on screen.
  const isPolling = useIsFocused() && !isCovered && !hasTwoPanes;
  const { data: position } = usePosition({ isPolling });
  const pinsQuery = usePlacePins(searchResults ? null : viewport, filters);
  const [hasTileFailure, setHasTileFailure] = useState(false);
  const [tileRetryCount, setTileRetryCount] = useState(0);

  const selectedPlace = selectionQuery.data;
  // Pins north of the viewport's bounds would show between the search controls.
  const pins = (searchResults ?? pinsQuery.data ?? []).filter(
    ({ id, lat }) => id !== selectedPlace?.id && lat <= viewport?.bounds.north,
  );
  const isAreaEmpty =
    !searchResults &&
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
      hasActions={!hasLargeText}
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
      style={[
        styles.pane,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <MapCanvas
        places={selectedPlace ? [selectedPlace, ...pins] : pins}
        selectedPlaceId={selectedPlace?.id}
        position={position}
        padding={computeCameraPadding({
          insets,
          hasSelection: Boolean(selectedPlace),
          breakpoint,
        })}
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
