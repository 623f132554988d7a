import { selectPalette } from "@assets/illustrations";
import Cover from "@components/Cover";
import { getDestinationScene } from "@utils/scenes";

const PlanCover = ({
  plan,
  palette = selectPalette(plan.id),
  ...coverProps
}) => (
  <Cover
    scene={getDestinationScene(plan.city)}
    palette={palette}
    {...coverProps}
  />
);

export default PlanCover;
