import i18n from "@i18n";
import { getPinStyle } from "./categoryStyles";
import { layOutPins } from "./pinLayout";

const MAX_PRICE_LENGTH = 7;
const MAX_NAME_LENGTH = 16;

// `place` is a `PlacePin` or a `PlaceSummary`.
const getPriceText = (place) => place.priceText ?? place.price?.text ?? "";

const shortenName = (name) => {
  const characters = [...name];
  return characters.length > MAX_NAME_LENGTH
    ? `${characters
        .slice(0, MAX_NAME_LENGTH - 1)
        .join("")
        .trimEnd()}…`
    : name;
};

// Most open data has no prices, and an icon alone does not tell places apart.
const createPlacePin = (place) => {
  const priceText = getPriceText(place);
  const hasShortPrice =
    priceText !== "" && priceText.length <= MAX_PRICE_LENGTH;
  return {
    kind: "pin",
    text: hasShortPrice ? priceText : shortenName(place.name),
  };
};

const createStopPin = (index) => ({ kind: "stop", text: String(index + 1) });

const getMarkerLabel = ({ kind, place, members }) => {
  if (kind === "cluster") {
    return i18n.t("map.markers.cluster", { count: members.length });
  }
  if (kind === "dot") {
    return i18n.t("map.markers.dot", { name: place.name });
  }
  return [place.name, getPriceText(place)].filter(Boolean).join(", ");
};

/** Returns the markers of `places`. With `isRoute`, they are numbered in order. */
export const buildMarkers = (
  places,
  { selectedPlaceId, isRoute, ...layoutOptions },
) => {
  const pins = places.map((place, index) => ({
    // A route can visit one place twice.
    id: isRoute ? `${index}-${place.id}` : place.id,
    lat: place.lat,
    lng: place.lng,
    place,
    ...(isRoute ? createStopPin(index) : createPlacePin(place)),
    ...(place.id === selectedPlaceId && { kind: "selected" }),
  }));
  const selectedPins = pins.filter((pin) => pin.kind === "selected");
  const otherPins = pins.filter((pin) => pin.kind !== "selected");
  return layOutPins([...selectedPins, ...otherPins], layoutOptions);
};

/** Returns the fields of `marker` that the map page draws. */
export const serializeMarker = (marker, isDark) => {
  const { id, lat, lng, kind, text, offset, place } = marker;
  const { iconNode, color } = getPinStyle(place.category, isDark);
  const hasIcon = kind === "pin" || kind === "selected";
  return {
    id,
    lat,
    lng,
    kind,
    text,
    offset,
    color,
    iconNode: hasIcon ? iconNode : null,
    label: getMarkerLabel(marker),
  };
};
