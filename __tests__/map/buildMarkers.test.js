import { buildMarkers } from "@components/map/buildMarkers";

/** Returns pins in a row from west to east. 0.0001° is about 5 px at zoom 16. */
const buildPins = (count, lngSpacing) =>
  Array.from({ length: count }, (_, index) => ({
    id: `place-${index}`,
    lat: 38.7,
    lng: -9.1 + index * lngSpacing,
    priceText: "€€",
  }));

const listKinds = (places, options) =>
  buildMarkers(places, { zoom: 16, ...options }).map((marker) => marker.kind);

test("pins with room keep their labels", () => {
  expect(listKinds(buildPins(2, 0.002))).toEqual(["pin", "pin"]);
});

test("a place without a price shows the start of its name", () => {
  const place = { id: "1", name: "Madame Tussauds New York", lat: 0, lng: 0 };

  expect(buildMarkers([place], { zoom: 16 })[0].text).toBe("Madame Tussauds…");
});

test("a pin under a more important one becomes a dot", () => {
  expect(listKinds(buildPins(2, 0.0005))).toEqual(["pin", "dot"]);
});

test("zooming in restores a dot's label", () => {
  expect(listKinds(buildPins(2, 0.0005), { zoom: 18 })).toEqual(["pin", "pin"]);
});

test("the selected place keeps its label", () => {
  const markers = buildMarkers(buildPins(2, 0), {
    zoom: 16,
    selectedPlaceId: "place-1",
  });

  expect(markers).toMatchObject([
    { id: "place-1", kind: "selected" },
    { kind: "dot" },
  ]);
});

test("four overlapping pins of a complete set become a cluster", () => {
  const markers = buildMarkers(buildPins(4, 0.0001), {
    zoom: 16,
    hasClusters: true,
  });

  expect(markers).toMatchObject([{ kind: "cluster", text: "4" }]);
});

test("places at one position all get labels at the maximum zoom", () => {
  expect(listKinds(buildPins(3, 0), { zoom: 19 })).toEqual([
    "pin",
    "pin",
    "pin",
  ]);
});

test("overlapping stops of a route all keep their numbers", () => {
  const markers = buildMarkers(buildPins(3, 0), { zoom: 12, isRoute: true });

  expect(markers.map((marker) => marker.text)).toEqual(["1", "2", "3"]);
});
