import { useCallback, useState } from "react";

/**
 * Returns the last requested `camera` of a `MapCanvas`, and `fitPoints(points, maxZoom)`.
 * `requestCount` makes a repeated request move the map again after the user has panned.
 */
export const useMapCamera = () => {
  const [camera, setCamera] = useState(null);

  const fitPoints = useCallback(
    (points, maxZoom) =>
      setCamera((previousCamera) => ({
        points: points.map(({ lat, lng }) => ({ lat, lng })),
        maxZoom,
        requestCount: (previousCamera?.requestCount ?? 0) + 1,
      })),
    [],
  );

  return { camera, fitPoints };
};
