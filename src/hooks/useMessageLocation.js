import { useSelector } from "react-redux";
import { usePosition } from "./useLocation";
import { useServices } from "./useServices";

const POSITION_TIMEOUT_MS = 2000;

const readPermittedPosition = async (location) =>
  (await location.checkPermission()) === "granted"
    ? location.getPosition({ isPrecise: false })
    : null;

/**
 * Returns a function that reads a message's `position` and `mapCityId`. It never prompts for
 * permission. If the phone has no fix within `POSITION_TIMEOUT_MS`, it uses the last known position.
 */
export const useMessageLocation = () => {
  const { location } = useServices();
  const { data: lastPosition = null } = usePosition();
  const mapCityId = useSelector((state) => state.preferences.mapCity?.id);

  return async () => {
    let timer;
    const position = await Promise.race([
      readPermittedPosition(location).catch(() => lastPosition),
      new Promise((resolve) => {
        timer = setTimeout(() => resolve(lastPosition), POSITION_TIMEOUT_MS);
      }),
    ]);
    clearTimeout(timer);
    return {
      position: position && { lat: position.lat, lng: position.lng },
      mapCityId,
    };
  };
};
