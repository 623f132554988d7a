import { useNavigation } from "@react-navigation/native";
import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import { useContactActions } from "@hooks/useContactActions";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";

const PlaceLinks = ({ place }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactActions = useContactActions(place);

  return (
    <ListGroup>
      {contactActions.map(({ label, value, icon, onPress }) => (
        <ListItem
          key={label}
          title={label}
          subtitle={value}
          icon={icon}
          numberOfLines={1}
          onPress={onPress}
        />
      ))}
      <ListItem
        title={t("places.openInMap")}
        icon={MapIcon}
        onPress={() =>
          openTab(navigation, ROUTE_NAMES.MAP, { placeId: place.id })
        }
      />
    </ListGroup>
  );
};

export default PlaceLinks;
