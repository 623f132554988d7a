import GameTile from "@components/games/GameTile";

const RevealedTile = ({ game, tile }) =>
  game === "dominoes" ? (
    <GameTile game={game} tile={tile} width={22} isVertical={false} />
  ) : (
    <GameTile game={game} tile={tile} width={24} />
  );

export default RevealedTile;
