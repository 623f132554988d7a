import { listPointsNearFirst } from "@utils/coordinates";

const ALFAMA = { lat: 38.7115, lng: -9.13 };
const BELEM = { lat: 38.6916, lng: -9.216 };
const PORTO = { lat: 41.1458, lng: -8.6109 };

test("a point in another city is not near the first", () => {
  expect(listPointsNearFirst([ALFAMA, PORTO, BELEM])).toEqual([ALFAMA, BELEM]);
});
