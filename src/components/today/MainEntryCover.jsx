import Cover from "@components/Cover";
import PlaceCover from "@components/places/PlaceCover";
import PlanCover from "@components/plans/PlanCover";

const MainEntryCover = ({ entry: { item, plan }, ...coverProps }) => {
  if (item.place) {
    return <PlaceCover place={item.place} {...coverProps} />;
  }
  return item.ride ? (
    <Cover scene="ride" {...coverProps} />
  ) : (
    <PlanCover plan={plan} {...coverProps} />
  );
};

export default MainEntryCover;
