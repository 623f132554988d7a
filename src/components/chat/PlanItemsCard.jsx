import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import ItemThumbnail from "@components/plans/ItemThumbnail";
import { useOpenPlan } from "@hooks/useOpenPlan";
import { joinFacts } from "@utils/placeText";

/** One day of the user's Plans. Each row opens its Plan at that day. */
const PlanItemsCard = ({ items }) => {
  const openPlan = useOpenPlan();
  const isOnePlan = items.every(({ planId }) => planId === items[0].planId);

  return (
    <ListGroup>
      {items.map(({ id, kind, title, time, place, planId, planTitle, day }) => (
        <ListItem
          key={id}
          title={title}
          subtitle={joinFacts([
            place?.price?.text,
            isOnePlan ? place?.kind : planTitle,
          ])}
          value={time}
          numberOfLines={2}
          leading={
            <ItemThumbnail item={{ place, ride: kind === "ride" && { id } }} />
          }
          onPress={() => openPlan(planId, day)}
        />
      ))}
    </ListGroup>
  );
};

export default PlanItemsCard;
