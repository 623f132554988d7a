import { Platform } from "react-native";
import { useOpenUrl } from "./useOpenUrl";
import { usePlace } from "./usePlace";

const APPLE_MAPS_MODES = { walk: "w", drive: "d" };

const buildMapsAppUrl = ({ name, lat, lng }, mode) => {
  if (Platform.OS === "ios") {
    const modeParam = mode ? `&dirflg=${APPLE_MAPS_MODES[mode]}` : "";
    return `maps://?daddr=${lat},${lng}${modeParam}`;
  }
  // Parentheses delimit the label of a geo URI.
  const label = encodeURIComponent(name.replace(/[()]/g, ""));
  return `geo:0,0?q=${lat},${lng}(${label})`;
};

/** Returns the server's travel `estimate` to `place`, and `openDirections` for the maps app. */
export const useDirections = (place) => {
  const openUrl = useOpenUrl();
  const estimate = usePlace(place.id).data?.travel;

  const openDirections = () =>
    openUrl(
      buildMapsAppUrl(place, estimate?.mode),
      `${place.lat}, ${place.lng}`,
    );

  return { estimate, openDirections };
};
