const SCENES_BY_CATEGORY = {
  restaurant: "restaurant",
  cafe: "cafe",
  bar: "bar",
  nightlife: "bar",
  museum: "museum",
  viewpoint: "viewpoint",
  park: "park",
  beach: "beach",
  shopping: "market",
  market: "market",
  spa: "spa",
  tour: "tour",
  driver: "ride",
  hotel: "hotel",
};

export const getPlaceScene = (place) =>
  SCENES_BY_CATEGORY[place.category] ?? "landmark";

export const getDestinationScene = (city) =>
  city?.name === "Lisbon" ? "destination-city" : "tour";
