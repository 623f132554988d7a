import { useNavigation } from "@react-navigation/native";
import { ROUTE_NAMES } from "@navigation/routeNames";

/** Returns a function that opens Place Detail, with the cover `palette` that the user tapped. */
export const useOpenPlace = () => {
  const navigation = useNavigation();
  return (place, palette) =>
    navigation.navigate(ROUTE_NAMES.PLACE_DETAIL, {
      placeId: place.id,
      palette,
    });
};
