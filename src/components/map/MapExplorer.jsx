import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@assets/tokens";
import { useBackHandler } from "@hooks/useBackHandler";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useMapCamera } from "@hooks/useMapCamera";
import { useMapSearch } from "@hooks/useMapSearch";
import { useOpenPlace } from "@hooks/useOpenPlace";
import { listPointsNearFirst } from "@utils/coordinates";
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
  const isFocused = useIsFocused();
  const { hasTwoPanes } = useBreakpoint();
  const openPlace = useOpenPlace();
  const { camera, fitPoints } = useMapCamera();
  /** "area" or "search" while that list is open. With one pane, it covers the map. */
  const [openList, setOpenList] = useState(null);
  const [viewport, setViewport] = useState(null);
  const [filters, setFilters] = useState({});
  const [controlsHeight, setControlsHeight] = useState(
    insets.top + DEFAULT_CONTROLS_HEIGHT,
  );
  const search = useMapSearch(viewport?.center);
  const searchResults = search.placesQuery.data;
  const isSearching = openList === "search" || search.text !== "";
  const isMapCovered = openList !== null && !hasTwoPanes;
  const isSelectionLoaded = Boolean(selectionQuery.data);

  const closeList = () => {
    Keyboard.dismiss();
    setOpenList(null);
  };
  const closeSearch = () => {
    closeList();
    search.setText("");
  };
  const clearSelection = () => onSelectPlace(undefined);
  const selectPlace = (place) => {
    onSelectPlace(place.id);
    closeList();
  };
  const selectCity = (city) => {
    onSelectCity(city);
    clearSelection();
    closeSearch();
    fitPoints([city], CITY_ZOOM);
  };
  const showResultsOnMap = () => {
    clearSelection();
    closeList();
    fitPoints(listPointsNearFirst(searchResults), PLACE_ZOOM);
  };

  useBackHandler(
    isSelectionLoaded && !isMapCovered ? clearSelection : closeSearch,
    isFocused && (isMapCovered || isSelectionLoaded || isSearching),
  );

  useEffect(() => {
    const isCity = "countryName" in startPoint;
    fitPoints([startPoint], isCity ? CITY_ZOOM : NEIGHBORHOOD_ZOOM);
  }, [startPoint, fitPoints]);

  const showSelection = useEffectEvent(() => {
    closeList();
    fitPoints([selectionQuery.data], PLACE_ZOOM);
  });
  useEffect(() => {
    if (isSelectionLoaded) {
      showSelection();
    }
  }, [selection, isSelectionLoaded]);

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
        value={search.text}
        isSearching={isSearching}
        onChangeText={search.setText}
        onFocus={() => setOpenList("search")}
        onCancel={closeSearch}
      />
      {!isSearching && <MapFilters filters={filters} onChange={setFilters} />}
    </>
  );
  const list = isSearching ? (
    <MapSearchResults
      query={search.query}
      placesQuery={search.placesQuery}
      onSelectCity={selectCity}
      onSelectPlace={selectPlace}
    />
  ) : (
    viewport && <AreaPlaceList onSelectPlace={openPlace} {...areaProps} />
  );
  const showMap = isSearching
    ? searchResults?.length > 0 && showResultsOnMap
    : isMapCovered && closeList;
  const showList = () => setOpenList(isSearching ? "search" : "area");

  return (
    <View style={styles.screen}>
      <MapPanel
        controls={controls}
        onControlsLayout={setControlsHeight}
        onShowMap={openList && showMap}
      >
        {(hasTwoPanes || openList) && list}
      </MapPanel>
      <MapPane
        camera={camera}
        fitPoints={fitPoints}
        searchResults={searchResults}
        selectionQuery={selectionQuery}
        topInset={hasTwoPanes ? insets.top + spacing.md : controlsHeight}
        isCovered={isMapCovered}
        onViewportChange={setViewport}
        onClearSelection={clearSelection}
        onShowList={!hasTwoPanes && showList}
        onLocate={(position) => fitPoints([position], NEIGHBORHOOD_ZOOM)}
        {...areaProps}
      />
    </View>
  );
};

export default MapExplorer;

const styles = StyleSheet.create({ screen: { flex: 1, flexDirection: "row" } });
