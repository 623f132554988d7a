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
