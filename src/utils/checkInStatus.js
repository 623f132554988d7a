const EARTH_RADIUS_METERS = 6_371_008.8;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The server's haversine formula, repeated so that a check-in can be judged offline. */
export const computeDistanceMeters = (origin, destination) => {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** Predicts the server's answer: "inRange", "tooFar", "imprecise", "mocked" or "noPosition". */
export const getPositionStatus = (position, place, rules) => {
  if (!position) {
    return "noPosition";
  }
  if (position.isMocked) {
    return "mocked";
  }
  const excessMeters =
    computeDistanceMeters(position, place) - rules.checkInRadiusMeters;
  if (position.accuracyMeters > rules.maxAccuracyMeters) {
    return excessMeters > position.accuracyMeters ? "tooFar" : "imprecise";
  }
  return excessMeters > 0 ? "tooFar" : "inRange";
};
