import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useMapCamera } from "@hooks/useMapCamera";
import { useMapMode } from "@hooks/useMapMode";
import { useOpenPlace } from "@hooks/useOpenPlace";
import AreaPlaceList from "./AreaPlaceList";
import MapFilters from "./MapFilters";
import MapPane from "./MapPane";
import MapPanel from "./MapPanel";
import MapSearchBar from "./MapSearchBar";
import MapSearchResults from "./MapSearchResults";

const MIN_SINGLE_CITY_ZOOM = 10;
const CITY_ZOOM = 13;
const NEIGHBORHOOD_ZOOM = 15;
const PLACE_ZOOM = 16;
// The height at the default text size, used until the controls are measured.
const DEFAULT_CONTROLS_HEIGHT = 132;

/** The Map tab once it has a `startPoint`. Each new `selection` object moves the camera. */
const MapExplorer = ({
  startPoint,
  selection,
  selectionQuery,
  onSelectPlace,
  onSelectCity,
}) => {
  const insets = useSafeAreaInsets();
  const { hasTwoPanes } = useBreakpoint();
  const openPlace = useOpenPlace();
  const { camera, fitPoints } = useMapCamera();
  const { mode, setMode, searchText, setSearchText, showMap } = useMapMode();
  const [viewport, setViewport] = useState(null);
  const [filters, setFilters] = useState({});
  const [controlsHeight, setControlsHeight] = useState(
    insets.top + DEFAULT_CONTROLS_HEIGHT,
  );
  const isSearching = mode === "search";
  const isSelectionLoaded = Boolean(selectionQuery.data);

  useEffect(() => {
    const isCity = "countryName" in startPoint;
    fitPoints([startPoint], isCity ? CITY_ZOOM : NEIGHBORHOOD_ZOOM);
  }, [startPoint, fitPoints]);

  const showSelection = useEffectEvent(() => {
    showMap();
    fitPoints([selectionQuery.data], PLACE_ZOOM);
  });
  useEffect(() => {
    if (isSelectionLoaded) {
      showSelection();
    }
  }, [selection, isSelectionLoaded]);

  const selectPlace = (place) => {
    onSelectPlace(place.id);
    showMap();
  };
  const clearSelection = () => onSelectPlace(undefined);
  const selectCity = (city) => {
    onSelectCity(city);
    clearSelection();
    showMap();
    fitPoints([city], CITY_ZOOM);
  };

  const areaProps = {
    viewport,
    filters,
    onChangeFilters: setFilters,
    onSelectCity: selectCity,
  };
  const controls = (
    <>
      <MapSearchBar
        center={viewport?.zoom >= MIN_SINGLE_CITY_ZOOM ? viewport.center : null}
        value={searchText}
        isSearching={isSearching}
        onChangeText={setSearchText}
        onFocus={() => setMode("search")}
        onCancel={showMap}
      />
      {!isSearching && <MapFilters filters={filters} onChange={setFilters} />}
    </>
  );
  const list = isSearching ? (
    <MapSearchResults
      text={searchText}
      center={viewport?.center}
      onSelectCity={selectCity}
      onSelectPlace={selectPlace}
    />
  ) : (
    (hasTwoPanes || mode === "list") &&
    viewport && <AreaPlaceList onSelectPlace={openPlace} {...areaProps} />
  );

  return (
    <View style={styles.screen}>
      <MapPanel
        controls={controls}
        onControlsLayout={(height) => !isSearching && setControlsHeight(height)}
        onShowMap={mode === "list" && !hasTwoPanes && showMap}
      >
        {list}
      </MapPanel>
      <MapPane
        camera={camera}
        fitPoints={fitPoints}
        selectionQuery={selectionQuery}
        topInset={hasTwoPanes ? insets.top + spacing.md : controlsHeight}
        isCovered={mode !== "map" && !hasTwoPanes}
        onViewportChange={setViewport}
        onClearSelection={clearSelection}
        onShowList={!hasTwoPanes && (() => setMode("list"))}
        onLocate={(position) => fitPoints([position], NEIGHBORHOOD_ZOOM)}
        {...areaProps}
      />
    </View>
  );
};

export default MapExplorer;

const styles = StyleSheet.create({ screen: { flex: 1, flexDirection: "row" } });
