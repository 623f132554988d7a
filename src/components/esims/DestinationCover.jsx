import { selectPalette } from "@assets/illustrations";
import Cover from "@components/Cover";
import { getDestinationScene } from "@utils/scenes";

const DestinationCover = ({ destination, ...coverProps }) => (
  <Cover
    scene={getDestinationScene(destination.mainCity)}
    palette={selectPalette(destination.id)}
    {...coverProps}
  />
);

export default DestinationCover;
