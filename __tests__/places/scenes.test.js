import palettes from "@assets/illustrations/palettes.json";
import coverImages from "@generated/covers";
import illustrations from "@generated/illustrations.json";
import { getDestinationScene, getPlaceScene } from "@utils/scenes";
import openApi from "../../server/openapi.json";
import { LISBON } from "../support/places";

const CATEGORIES = openApi.components.schemas.Category.enum;

test.each(CATEGORIES)("the %s cover has a rendered thumbnail", (category) => {
  expect(coverImages).toHaveProperty(
    `${getPlaceScene({ category })}-night-thumbnail`,
  );
});

test.each(CATEGORIES)(
  "the %s cover uses only day palette colours",
  (category) => {
    const colors =
      illustrations[getPlaceScene({ category })].match(/#[0-9A-F]{6,8}/g);

    expect(Object.values(palettes.day)).toEqual(
      expect.arrayContaining([...new Set(colors)]),
    );
  },
);

test("a dish takes precedence over its cuisine", () => {
  const place = {
    category: "restaurant",
    tags: ["asian", "japanese", "sushi"],
  };

  expect(getPlaceScene(place)).toBe("sushi");
});

test.each([
  ["Lisbon", LISBON, "destination-city"],
  [
    "Porto",
    { id: 1, countryCode: "PT", lat: 41.1, lng: -8.6 },
    "destination-old-town",
  ],
  [
    "Tokyo",
    { id: 2, countryCode: "JP", lat: 35.7, lng: 139.7 },
    "destination-skyline",
  ],
  [
    "Lucerne",
    { id: 3, countryCode: "CH", lat: 47.1, lng: 8.3 },
    "destination-mountain",
  ],
])("chooses the cover of %s", (cityName, city, expectedScene) => {
  expect(getDestinationScene(city)).toBe(expectedScene);
});
