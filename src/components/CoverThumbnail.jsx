import { radii, sizes } from "@assets/tokens";
import Cover from "./Cover";

const DEFAULT_VIEW_BOX = "90 40 220 220";
const VIEW_BOXES_BY_SCENE = { "destination-coast": "170 50 220 220" };

const CoverThumbnail = ({ scene, palette, size = sizes.control, children }) => (
  <Cover
    scene={scene}
    palette={palette}
    viewBox={VIEW_BOXES_BY_SCENE[scene] ?? DEFAULT_VIEW_BOX}
    style={{ width: size, height: size, borderRadius: radii.sm }}
  >
    {children}
  </Cover>
);

export default CoverThumbnail;
