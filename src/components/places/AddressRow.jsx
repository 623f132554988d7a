import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import IconTile from "@components/IconTile";
import ListItem from "@components/ListItem";
import TextLink from "@components/TextLink";
import { useDirections } from "@hooks/useDirections";

const AddressRow = ({ place }) => {
  const { t } = useTranslation();
  const { openDirections } = useDirections(place);
  const [firstLine, ...otherLines] = [
    place.address,
    place.district,
    place.cityName,
  ].filter(Boolean);

  return (
    <ListItem
      leading={<IconTile icon={MapPin} />}
      title={firstLine ?? t("places.detail.noAddress")}
      subtitle={otherLines.join(", ")}
      accessory={
        <TextLink
          label={t("places.detail.directions")}
          onPress={openDirections}
        />
      }
    />
  );
};

export default AddressRow;
