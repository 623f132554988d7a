import { useState } from "react";
import { StyleSheet } from "react-native";
import BottomSheet from "@components/BottomSheet";
import Card from "@components/Card";
import ListItem from "@components/ListItem";
import PlacesMap from "@components/map/PlacesMap";
import PlaceThumbnail from "@components/places/PlaceThumbnail";
import { useOpenPlace } from "@hooks/useOpenPlace";
import { formatCalendarDate } from "@utils/dates";
import { formatPlaceSubtitle } from "@utils/placeText";

/** A day's route on a map that pans and zooms. Tapping a pin names its stop. */
const DayMapSheet = ({ date, places, onClose }) => {
  const openPlace = useOpenPlace();
  const [selectedPlace, setSelectedPlace] = useState(places[0]);

  const openSelectedPlace = () => {
    onClose();
    openPlace(selectedPlace);
  };

  const selectedRow = (
    <ListItem
      title={selectedPlace.name}
      subtitle={formatPlaceSubtitle(selectedPlace)}
      numberOfLines={1}
      leading={<PlaceThumbnail place={selectedPlace} />}
      onPress={openSelectedPlace}
    />
  );

  return (
    <BottomSheet
      title={formatCalendarDate(date, "EEEE d MMMM")}
      isFullHeight
      footer={selectedRow}
      onClose={onClose}
    >
      <Card style={styles.map}>
        <PlacesMap
          places={places}
          isRoute
          selectedPlaceId={selectedPlace.id}
          onSelectPlace={setSelectedPlace}
          style={styles.map}
        />
      </Card>
    </BottomSheet>
  );
};

export default DayMapSheet;

const styles = StyleSheet.create({ map: { flex: 1 } });
