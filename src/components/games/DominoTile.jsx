import { memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { fixedColors } from "@assets/colors";
import { gameColors, pipColorsByNumber } from "@assets/gameColors";
import TileBody from "./TileBody";

const HALF_SIZE = 40;
const PIP_SPACING = 10;
const CENTER = [[0, 0]];
const DIAGONAL = [
  [-1, -1],
  [1, 1],
];
const CORNERS = [...DIAGONAL, [1, -1], [-1, 1]];
// Each pip is [across, along] the tile's length.
const PIPS_BY_NUMBER = [
  [],
  CENTER,
  DIAGONAL,
  [...DIAGONAL, ...CENTER],
  CORNERS,
  [...CORNERS, ...CENTER],
  [...CORNERS, [-1, 0], [1, 0]],
];
const VERTICAL_SHAPE = {
  width: HALF_SIZE,
  height: 2 * HALF_SIZE,
  halfCenters: [
    { x: 20, y: 19.5 },
    { x: 20, y: 57.5 },
  ],
  dividerPath: "M7 38.5h26",
};
const HORIZONTAL_SHAPE = {
  width: 2 * HALF_SIZE,
  height: HALF_SIZE,
  halfCenters: [
    { x: 20.5, y: 18.5 },
    { x: 59.5, y: 18.5 },
  ],
  dividerPath: "M40 6v25",
};

/** `firstNumber` is the top or left half. `unit` is the side of one half, in points. */
const DominoTile = ({
  firstNumber,
  secondNumber,
  unit,
  isVertical = true,
  isMuted = false,
  isHighlighted = false,
}) => {
  const { width, height, halfCenters, dividerPath } = isVertical
    ? VERTICAL_SHAPE
    : HORIZONTAL_SHAPE;

  const renderPips = (number, center) =>
    PIPS_BY_NUMBER[number].map(([across, along]) => (
      <Circle
        key={`${across},${along}`}
        cx={center.x + PIP_SPACING * (isVertical ? across : along)}
        cy={center.y + PIP_SPACING * (isVertical ? along : -across)}
        r={3.7}
        fill={isMuted ? gameColors.mutedPip : pipColorsByNumber[number]}
      />
    ));

  return (
    <Svg
      aria-hidden
      width={(width / HALF_SIZE) * unit}
      height={(height / HALF_SIZE) * unit}
      viewBox={`0 0 ${width} ${height}`}
    >
      <TileBody
        width={width}
        height={height}
        isMuted={isMuted}
        isHighlighted={isHighlighted}
      />
      <Path
        d={dividerPath}
        stroke={isMuted ? gameColors.mutedTileEdge : fixedColors.tileEdge}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      {renderPips(firstNumber, halfCenters[0])}
      {renderPips(secondNumber, halfCenters[1])}
    </Svg>
  );
};

export default memo(DominoTile);
