import { selectPalette } from "@assets/illustrations";
import { hashText } from "@utils/hashText";
import { getDestinationScene } from "@utils/scenes";

const REGION_SCENES = ["tour", "destination-mountain", "beach"];

/** Returns the `scene` and `palette` of an eSIM destination's cover. */
export const getDestinationArtwork = ({ id, countryCode, mainCity }) => ({
  scene: countryCode
    ? getDestinationScene(mainCity)
    : REGION_SCENES[hashText(id) % REGION_SCENES.length],
  palette: selectPalette(id),
});
