import { useNavigation } from "@react-navigation/native";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import ItemThumbnail from "@components/plans/ItemThumbnail";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { joinFacts } from "@utils/placeText";

/** One day of the user's Plans. Each row opens its Plan. */
const PlanItemsCard = ({ items }) => {
  const navigation = useNavigation();

  if (items.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {items.map(({ id, kind, title, time, place, planId, planTitle }) => (
        <ListItem
          key={id}
          title={title}
          subtitle={joinFacts([place?.price?.text, planTitle])}
          value={time}
          numberOfLines={2}
          leading={
            <ItemThumbnail item={{ place, ride: kind === "ride" && { id } }} />
          }
          onPress={() =>
            navigation.navigate(ROUTE_NAMES.PLAN_DETAIL, { planId })
          }
        />
      ))}
    </ListGroup>
  );
};

export default PlanItemsCard;
