import { selectPalette } from "@assets/illustrations";
import Cover from "@components/Cover";
import { getPlaceScene } from "@utils/scenes";
import PlacePhoto from "./PlacePhoto";

const PlaceCover = ({
  place,
  photo = place.photo,
  palette = selectPalette(place.id),
  onPhotoError,
  style,
  children,
}) => (
  <Cover scene={getPlaceScene(place)} palette={palette} style={style}>
    {photo && <PlacePhoto photo={photo} onError={onPhotoError} />}
    {children}
  </Cover>
);

export default PlaceCover;
