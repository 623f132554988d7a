import ArrowDown01 from "lucide-react-native/icons/arrow-down-0-1";
import Shapes from "lucide-react-native/icons/shapes";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { sizes } from "@assets/tokens";
import RummyTile from "@components/games/RummyTile";
import DragArea from "@components/games/table/DragArea";
import TableFrame from "@components/games/table/TableFrame";
import IconButton from "@components/IconButton";
import { useRoom } from "@hooks/useRoom";
import { useRummyTurn } from "@hooks/useRummyTurn";
import { getRummyInstruction } from "@utils/games/turnText";
import RummyActions from "./RummyActions";
import RummyRack from "./RummyRack";
import RummySets from "./RummySets";

const COUNTDOWN_TURN_COUNT = 12;

const RummyTable = () => {
  const { t } = useTranslation();
  const { view } = useRoom().snapshot;
  const turn = useRummyTurn();
  const { nextSortKey, toggleSort } = turn.rackOrder;
  const { remainingTurnCount } = view;
  const hasCountdown =
    !view.revealed &&
    remainingTurnCount !== null &&
    remainingTurnCount <= COUNTDOWN_TURN_COUNT;

  const renderSelection = () =>
    turn.selectedTiles.map((tile) => (
      <RummyTile key={tile} tile={tile} width={sizes.touchTarget} />
    ));

  return (
    <DragArea
      renderPreview={renderSelection}
      onDragStart={turn.selectDraggedTile}
    >
      <TableFrame
        subtitle={t("games.tiles.pool", { count: view.poolCount })}
        warning={
          hasCountdown &&
          t("games.tiles.turnsLeft", { count: remainingTurnCount })
        }
        instruction={getRummyInstruction(view, turn)}
        tools={
          <>
            <IconButton
              label={t(`games.tiles.sortBy.${nextSortKey}`)}
              icon={nextSortKey === "number" ? ArrowDown01 : Shapes}
              onPress={toggleSort}
            />
            <IconButton
              label={t("common.undo")}
              icon={Undo2}
              disabled={!turn.canEdit || !turn.draft.isChanged}
              onPress={turn.undoChange}
            />
          </>
        }
        hand={<RummyRack turn={turn} />}
        actions={<RummyActions turn={turn} />}
      >
        <RummySets turn={turn} />
      </TableFrame>
    </DragArea>
  );
};

export default RummyTable;
