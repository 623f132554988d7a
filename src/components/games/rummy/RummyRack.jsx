import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radii, sizes } from "@assets/tokens";
import RummyTile from "@components/games/RummyTile";
import DraggableTile from "@components/games/table/DraggableTile";
import DropTarget from "@components/games/table/DropTarget";
import TileTray from "@components/games/table/TileTray";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom } from "@hooks/useRoom";
import { describeRummyTile } from "@utils/games/tiles";

const TILE_MARGIN = 4;

/** `turn` is the result of `useRummyTurn`. */
const RummyRack = ({ turn }) => {
  const { t } = useTranslation();
  const { hand, history, seat } = useRoom().snapshot.view;
  const { isShort, isTablet } = useBreakpoint();
  const hasDrawn =
    history.findLast((event) => event.seat === seat)?.kind === "draw";
  const drawnTile = hasDrawn ? hand.at(-1) : undefined;
  const fullHeight = isTablet ? 132 : 116;
  const fullCellWidth = isTablet ? 56 : 50;

  const renderTile = (tile, { width, height, scrollAxis, viewportRef }) => {
    const name = describeRummyTile(tile);
    return (
      <DropTarget
        viewportRef={viewportRef}
        disabled={!turn.isOwnSelection}
        onDrop={() => turn.moveSelectionToRack(tile)}
        style={styles.target}
      >
        <DraggableTile
          tile={tile}
          label={
            tile === drawnTile ? t("games.tiles.newTile", { tile: name }) : name
          }
          isSelected={turn.selectedTiles.includes(tile)}
          scrollAxis={scrollAxis}
          onPress={turn.pressTile}
          style={{ width, height }}
        >
          <RummyTile
            tile={tile}
            width={width - TILE_MARGIN}
            height={height - TILE_MARGIN}
            isHighlighted={tile === drawnTile}
          />
        </DraggableTile>
      </DropTarget>
    );
  };

  return (
    <TileTray
      tiles={turn.rack}
      height={isShort ? 2 * sizes.touchTarget : fullHeight}
      focusedTile={turn.hintTile ?? drawnTile}
      getGrid={() => ({
        rowCount: 2,
        maxCellWidth: isShort ? sizes.touchTarget : fullCellWidth,
      })}
      renderTile={renderTile}
    />
  );
};

export default RummyRack;

const styles = StyleSheet.create({ target: { borderRadius: radii.xs } });
