import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useConfig } from "@hooks/useConfig";
import { useTheme } from "@hooks/useTheme";
import { buildMarkers, serializeMarker } from "./buildMarkers";
import MapWebView from "./MapWebView";
import { ZOOM_RANGE } from "./pinLayout";

const CLUSTER_ZOOM_STEP = 2;

const getCoordinates = ({ lat, lng }) => ({ lat, lng });

/**
 * Fills its parent with tiles, the pins of `places` and the user's `position`.
 * `camera` and `fitPoints` come from `useMapCamera`; `padding` is the area that controls cover.
 * Set `hasClusters` only if `places` is complete: a count of the server's thinned pins would mislead.
 */
const MapCanvas = ({
  places,
  selectedPlaceId,
  position,
  isRoute = false,
  hasClusters = false,
  camera,
  fitPoints,
  padding,
  tileRetryCount,
  onSelectPlace,
  onPressMap,
  onViewportChange,
  onTilesLoad,
  style,
  ...viewProps
}) => {
  const { isDark, colors } = useTheme();
  const { data: config } = useConfig();
  const hasReducedMotion = useReducedMotion();
  const [zoom, setZoom] = useState(null);

  const markers = zoom
    ? buildMarkers(places, { zoom, selectedPlaceId, isRoute, hasClusters })
    : [];
  const pageMarkers = markers.map((marker) => serializeMarker(marker, isDark));
  if (zoom && position) {
    pageMarkers.push({ kind: "position", ...getCoordinates(position) });
  }

  const handleViewportChange = (viewport) => {
    setZoom(viewport.zoom);
    onViewportChange?.(viewport);
  };

  const handleMarkerPress = (markerId) => {
    const marker = markers.find(({ id }) => id === markerId);
    if (marker?.members && zoom < ZOOM_RANGE.maxZoom) {
      fitPoints(marker.members, zoom + CLUSTER_ZOOM_STEP);
    } else if (marker) {
      onSelectPlace?.(marker.place);
    }
  };

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.surfaceMuted },
        style,
      ]}
      {...viewProps}
    >
      <MapWebView
        commands={{
          setTheme: { isDark, colors },
          setOptions: { ...ZOOM_RANGE, padding, isAnimated: !hasReducedMotion },
          setCamera: camera,
          setTiles: { url: config?.mapTileUrl, tileRetryCount },
          setRoute: isRoute ? places.map(getCoordinates) : [],
          setMarkers: pageMarkers,
        }}
        handlers={{
          viewportChange: handleViewportChange,
          markerPress: handleMarkerPress,
          mapPress: onPressMap,
          tilesLoad: onTilesLoad,
        }}
      />
    </View>
  );
};

export default MapCanvas;
