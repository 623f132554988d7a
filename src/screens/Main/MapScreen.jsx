import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import CityPicker from "@components/map/CityPicker";
import MapExplorer from "@components/map/MapExplorer";
import MapSkeleton from "@components/map/MapSkeleton";
import { useFirstLocationRequest } from "@hooks/useFirstLocationRequest";
import { usePosition } from "@hooks/useLocation";
import { usePlace } from "@hooks/usePlace";
import { updatePreferences } from "@redux/slices/preferencesSlice";

/** The route parameter `placeId` selects a place. */
const MapScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const mapCity = useSelector((state) => state.preferences.mapCity);
  const isAwaitingPermission = useFirstLocationRequest();
  const positionQuery = usePosition();
  const selectionQuery = usePlace(route.params?.placeId);

  // The map stays open once it has a start, even if the selection or the position goes away.
  const [startPoint, setStartPoint] = useState(null);
  const isLocating = isAwaitingPermission || !positionQuery.isFetched;
  const availablePoint =
    selectionQuery.data ?? positionQuery.data ?? (isLocating ? null : mapCity);
  if (!startPoint && availablePoint) {
    setStartPoint(availablePoint);
  }

  const saveCity = (city) => dispatch(updatePreferences({ mapCity: city }));

  if (startPoint) {
    return (
      <MapExplorer
        startPoint={startPoint}
        selection={route.params}
        selectionQuery={selectionQuery}
        onSelectPlace={(placeId) => navigation.setParams({ placeId })}
        onSelectCity={saveCity}
      />
    );
  }
  if (isLocating || selectionQuery.isLoading) {
    return <MapSkeleton />;
  }
  return <CityPicker onSelect={saveCity} />;
};

export default MapScreen;
