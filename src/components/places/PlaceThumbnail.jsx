import { selectPalette } from "@assets/illustrations";
import CoverThumbnail from "@components/CoverThumbnail";
import { getPlaceScene } from "@utils/scenes";
import PlacePhoto from "./PlacePhoto";

const PlaceThumbnail = ({ place, palette = selectPalette(place.id), size }) => (
  <CoverThumbnail scene={getPlaceScene(place)} palette={palette} size={size}>
    {place.photo && <PlacePhoto photo={place.photo} />}
  </CoverThumbnail>
);

export default PlaceThumbnail;
