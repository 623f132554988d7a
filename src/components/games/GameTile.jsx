import { parseDomino } from "@utils/games/tiles";
import DominoTile from "./DominoTile";
import RummyTile from "./RummyTile";

/** An upright tile of either game, from its id. */
const GameTile = ({ game, tile, width, ...tileProps }) => {
  if (game === "tiles") {
    return <RummyTile tile={tile} width={width} {...tileProps} />;
  }
  const [high, low] = parseDomino(tile);
  return (
    <DominoTile
      firstNumber={high}
      secondNumber={low}
      unit={width}
      {...tileProps}
    />
  );
};

export default GameTile;
