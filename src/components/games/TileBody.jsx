import { G, Rect } from "react-native-svg";
import { fixedColors } from "@assets/colors";
import { gameColors } from "@assets/gameColors";

const MARGIN = 0.75;
const EDGE_HEIGHT = 3;

/** The blank face and lower edge of a tile, inside an `Svg` of `width` by `height`. */
const TileBody = ({ width, height, isMuted, isHighlighted }) => {
  const shape = { x: MARGIN, y: MARGIN, width: width - 2 * MARGIN, rx: 7 };
  const faceColor = isHighlighted
    ? gameColors.highlightedTileFace
    : fixedColors.tileFace;
  const edgeColor = isHighlighted
    ? fixedColors.starOutline
    : fixedColors.tileEdge;

  return (
    <G>
      <Rect
        {...shape}
        height={height - 2 * MARGIN}
        fill={isMuted ? gameColors.mutedTileEdge : edgeColor}
      />
      <Rect
        {...shape}
        height={height - 2 * MARGIN - EDGE_HEIGHT}
        fill={isMuted ? gameColors.mutedTileFace : faceColor}
      />
    </G>
  );
};

export default TileBody;
