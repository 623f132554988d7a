import { useNavigation } from "@react-navigation/native";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useTranslation } from "react-i18next";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import { ROUTE_NAMES } from "@navigation/routeNames";

const WidgetLink = ({ companionName }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListItem
        title={t("stars.widget.link", { name: companionName })}
        icon={LayoutGrid}
        onPress={() => navigation.navigate(ROUTE_NAMES.WIDGET)}
      />
    </ListGroup>
  );
};

export default WidgetLink;
