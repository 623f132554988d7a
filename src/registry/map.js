export const apiPaths = {
  places: "/places",
  place: (placeId) => `/places/${encodeURIComponent(placeId)}`,
  placePins: "/places/pins",
  placeSources: "/place-sources",
  cities: "/cities",
  coveredCities: "/cities/covered",
  nearestCity: "/cities/nearest",
};

export const queryKeys = {
  place: (placeId) => ["places", "detail", placeId],
  placeSearch: (params) => ["places", "search", params],
  placePins: (params) => ["places", "pins", params],
  placeSources: ["places", "sources"],
  citySearch: (query) => ["cities", "search", query],
  coveredCities: (center) => ["cities", "covered", center],
  nearestCity: (center) => ["cities", "nearest", center],
};

export const routeNames = {};
