import { selectPalette } from "@assets/illustrations";
import Cover from "@components/Cover";
import { getPlaceScene } from "@utils/scenes";
import PlacePhoto from "./PlacePhoto";

const PlaceCover = ({
  place,
  palette = selectPalette(place.id),
  style,
  children,
}) => (
  <Cover scene={getPlaceScene(place)} palette={palette} style={style}>
    {place.photo && <PlacePhoto photo={place.photo} />}
    {children}
  </Cover>
);

export default PlaceCover;
