// About 10 km.
const CITY_RADIUS_DEGREES = 0.1;

/** Returns `{ lat, lng }` of `point`, rounded so that nearby points share a query key. */
export const roundCoordinates = (point, fractionDigits = 4) =>
  point
    ? {
        lat: Number(point.lat.toFixed(fractionDigits)),
        lng: Number(point.lng.toFixed(fractionDigits)),
      }
    : undefined;

export const isInBounds = ({ lat, lng }, { south, west, north, east }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

/** Returns those of `points` that are in the same city as the first. */
export const listPointsNearFirst = (points) =>
  points.filter(
    ({ lat, lng }) =>
      Math.hypot(lat - points[0].lat, lng - points[0].lng) <=
      CITY_RADIUS_DEGREES,
  );
