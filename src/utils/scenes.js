/** Chooses the illustrated cover of a place or a destination. */
import { isInBounds } from "./coordinates";

const SCENES_BY_CATEGORY = {
  restaurant: "restaurant",
  cafe: "cafe",
  bar: "bar",
  nightlife: "nightlife",
  museum: "museum",
  landmark: "monument",
  viewpoint: "viewpoint",
  park: "park",
  beach: "beach",
  worship: "sanctuary",
  theatre: "theatre",
  cinema: "cinema",
  shopping: "shopping",
  market: "market",
  sports: "sports",
  theme_park: "theme-park",
  spa: "spa",
  tour: "tour",
  driver: "ride",
  hotel: "hotel",
  station: "station",
  pharmacy: "shopping",
};

/** Within a category, the first tag that the place has overrides the category's scene. */
const TAG_SCENES_BY_CATEGORY = {
  restaurant: {
    sushi: "sushi",
    pizza: "pizza",
    burger: "burger",
    diner: "burger",
    noodles: "noodles",
    asian: "noodles",
    fast_food: "burger",
    street_food: "market",
    // The restaurant scene shows wine.
    halal: "market",
    middle_eastern: "market",
  },
  landmark: {
    castle: "landmark",
    palace: "museum",
    bridge: "destination-old-town",
    tower: "viewpoint",
  },
  theme_park: { zoo: "park" },
  tour: {
    food: "market",
    walking: "destination-old-town",
    boat: "destination-skyline",
    bike: "park",
  },
};

// Keys are GeoNames ids. "destination-city" shows Lisbon's tram and bridge, so only Lisbon has it.
const SCENES_BY_CITY_ID = { 2267057: "destination-city" };

const COUNTRY_CODES_BY_SCENE = {
  "destination-coast": ["GR"],
  "destination-mountain": ["AD", "BT", "CH", "IS", "LI", "NO", "NP", "NZ"],
  beach: ["BB", "BS", "DO", "FJ", "JM", "MU", "MV", "PF", "SC"],
};

const EUROPE_BOUNDS = { south: 36, west: -11, north: 71, east: 45 };

export const getPlaceScene = ({ category, tags = [] }) => {
  const scenesByTag = TAG_SCENES_BY_CATEGORY[category] ?? {};
  const sceneTag = Object.keys(scenesByTag).find((tag) => tags.includes(tag));
  return (
    scenesByTag[sceneTag] ??
    SCENES_BY_CATEGORY[category] ??
    SCENES_BY_CATEGORY.landmark
  );
};

/** Returns a scene that shows no other city's landmark. `city` may be null. */
export const getDestinationScene = (city) => {
  if (!city) {
    return "tour";
  }
  const countryScene = Object.keys(COUNTRY_CODES_BY_SCENE).find((scene) =>
    COUNTRY_CODES_BY_SCENE[scene].includes(city.countryCode),
  );
  const regionScene = isInBounds(city, EUROPE_BOUNDS)
    ? "destination-old-town"
    : "destination-skyline";
  return SCENES_BY_CITY_ID[city.id] ?? countryScene ?? regionScene;
};
