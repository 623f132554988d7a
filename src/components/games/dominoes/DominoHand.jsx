import { useTranslation } from "react-i18next";
import { sizes } from "@assets/tokens";
import GameTile from "@components/games/GameTile";
import DraggableTile from "@components/games/table/DraggableTile";
import TileTray from "@components/games/table/TileTray";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom } from "@hooks/useRoom";
import { describeDomino } from "@utils/games/tiles";

const TILE_MARGIN = 6;

/** `turn` is the result of `useDominoTurn`. */
const DominoHand = ({ turn }) => {
  const { t } = useTranslation();
  const { canAct } = useRoom();
  const { isShort, isTablet } = useBreakpoint();
  const { hand, playableTiles, selectedTile, selectTile } = turn;
  const fullHeight = isTablet ? 128 : 116;

  const getGrid = (width) => ({
    rowCount: isShort || hand.length * sizes.touchTarget <= width ? 1 : 2,
    maxCellWidth: isTablet && !isShort ? 76 : 64,
  });

  const renderTile = (tile, { width, height, scrollAxis }) => (
    <DraggableTile
      tile={tile}
      label={t("games.dominoes.handTile", { tile: describeDomino(tile) })}
      isSelected={canAct && tile === selectedTile}
      disabled={!playableTiles.includes(tile)}
      scrollAxis={scrollAxis}
      onPress={selectTile}
      style={{ width, height }}
    >
      <GameTile
        game="dominoes"
        tile={tile}
        width={Math.min(width - TILE_MARGIN, height * 0.46)}
        isMuted={canAct && !playableTiles.includes(tile)}
      />
    </DraggableTile>
  );

  return (
    <TileTray
      tiles={hand}
      height={isShort ? 72 : fullHeight}
      focusedTile={selectedTile ?? playableTiles[0]}
      getGrid={getGrid}
      renderTile={renderTile}
    />
  );
};

export default DominoHand;
