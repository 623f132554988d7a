import BedDouble from "lucide-react-native/icons/bed-double";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Plane from "lucide-react-native/icons/plane";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import BottomSheet from "@components/BottomSheet";
import IconTile from "@components/IconTile";
import ListItem from "@components/ListItem";
import QueryBoundary from "@components/QueryBoundary";
import SearchField from "@components/SearchField";
import inputLimits from "@generated/inputLimits.json";
import { useDebouncedValue } from "@hooks/useDebouncedValue";
import { usePosition } from "@hooks/useLocation";
import { useRideLocations } from "@hooks/useRide";

const ICONS_BY_KIND = {
  address: Pencil,
  airport: Plane,
  hotel: BedDouble,
  place: MapPin,
  position: LocateFixed,
};

/** Picks the position, the Plan's hotel, an airport, a catalogue place or a typed address. */
const LocationSheet = ({ rideId, title, onSelect, onClose }) => {
  const { t } = useTranslation();
  const { data: position } = usePosition();
  const [text, setText] = useState("");
  const query = text.trim();
  const optionsQuery = useRideLocations(rideId, useDebouncedValue(query));

  const renderOption = ({ kind, location, subtitle = location.address }) => (
    <ListItem
      key={`${location.name},${location.lat},${location.lng}`}
      title={location.name}
      subtitle={subtitle}
      leading={<IconTile icon={ICONS_BY_KIND[kind]} />}
      onPress={() => onSelect(location)}
    />
  );

  return (
    <BottomSheet isFullHeight title={title} onClose={onClose}>
      <SearchField
        placeholder={t("rides.location.placeholder")}
        maxLength={inputLimits.RideLocation.name.maxLength}
        value={text}
        onChangeText={setText}
      />
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        {query === "" &&
          position &&
          renderOption({
            kind: "position",
            location: {
              name: t("rides.location.position"),
              lat: position.lat,
              lng: position.lng,
            },
          })}
        {query !== "" &&
          renderOption({
            kind: "address",
            location: { name: query },
            subtitle: t("rides.location.typedAddress"),
          })}
        <QueryBoundary query={optionsQuery}>
          {(options) => options.map(renderOption)}
        </QueryBoundary>
      </ScrollView>
    </BottomSheet>
  );
};

export default LocationSheet;
