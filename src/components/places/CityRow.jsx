import { selectPalette } from "@assets/illustrations";
import CoverThumbnail from "@components/CoverThumbnail";
import ListItem from "@components/ListItem";
import { getDestinationScene } from "@utils/scenes";

const CityRow = ({ city, palette = selectPalette(city.id), onPress }) => (
  <ListItem
    title={city.name}
    subtitle={[city.region, city.countryName].filter(Boolean).join(", ")}
    leading={
      <CoverThumbnail scene={getDestinationScene(city)} palette={palette} />
    }
    onPress={onPress}
  />
);

export default CityRow;
