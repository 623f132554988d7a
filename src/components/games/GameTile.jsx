import { parseDomino } from "@utils/games/tiles";
import DominoTile from "./DominoTile";
import RummyTile from "./RummyTile";

/** A tile of either game, from its id. Only a domino can be horizontal. */
const GameTile = ({ game, tile, width, isVertical, isMuted }) => {
  if (game === "tiles") {
    return <RummyTile tile={tile} width={width} />;
  }
  const [high, low] = parseDomino(tile);
  return (
    <DominoTile
      firstNumber={high}
      secondNumber={low}
      unit={width}
      isVertical={isVertical}
      isMuted={isMuted}
    />
  );
};

export default GameTile;
