import { radii, sizes } from "@assets/tokens";
import Cover from "./Cover";

const CoverThumbnail = ({ scene, palette, size = sizes.control, children }) => (
  <Cover
    scene={scene}
    palette={palette}
    crop="thumbnail"
    style={{ width: size, height: size, borderRadius: radii.sm }}
  >
    {children}
  </Cover>
);

export default CoverThumbnail;
