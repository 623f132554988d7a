import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { usePosition } from "@hooks/useLocation";
import { useMapCamera } from "@hooks/useMapCamera";
import MapAttribution from "./MapAttribution";
import MapCanvas from "./MapCanvas";

const MAX_FIT_ZOOM = 16;
const FIT_PADDING = 44;

/**
 * A map that fits its camera to `places`, or shows the user's position while there are none.
 *
 * `isRoute` numbers the places and joins them with a line. Inside a scroll view, pass
 * `isInteractive={false}`. `nearbyPlaces` get pins but do not move the camera. `topInset` and
 * `bottomInset` are the heights of whatever covers those edges.
 */
const PlacesMap = ({
  places,
  nearbyPlaces = [],
  isInteractive = true,
  topInset = 0,
  bottomInset = 0,
  style,
  ...canvasProps
}) => {
  const { data: position } = usePosition();
  const { camera, fitPoints } = useMapCamera();
  const points = places.length === 0 && position ? [position] : places;
  const pointsKey = points.map(({ lat, lng }) => `${lat},${lng}`).join();

  const fitCurrentPoints = useEffectEvent(() =>
    fitPoints(points, MAX_FIT_ZOOM),
  );
  useEffect(() => {
    if (pointsKey) {
      fitCurrentPoints();
    }
  }, [pointsKey]);

  return (
    <View style={[styles.container, style]}>
      <MapCanvas
        hasClusters={nearbyPlaces.length === 0}
        places={[...places, ...nearbyPlaces]}
        position={position}
        camera={camera}
        fitPoints={fitPoints}
        padding={{
          left: FIT_PADDING,
          right: FIT_PADDING,
          top: FIT_PADDING + topInset,
          bottom: FIT_PADDING + bottomInset,
        }}
        aria-hidden={!isInteractive}
        style={!isInteractive && styles.inert}
        {...canvasProps}
      />
      <MapAttribution style={[styles.attribution, { bottom: bottomInset }]} />
    </View>
  );
};

export default PlacesMap;

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  inert: { pointerEvents: "none" },
  attribution: { position: "absolute", maxWidth: "90%", margin: spacing.sm },
});
