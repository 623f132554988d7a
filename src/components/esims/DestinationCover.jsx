import Cover from "@components/Cover";
import { getDestinationArtwork } from "@utils/esims/getDestinationArtwork";

const DestinationCover = ({ destination, ...coverProps }) => (
  <Cover {...getDestinationArtwork(destination)} {...coverProps} />
);

export default DestinationCover;
