import { moveTiles, removeTiles, splitBefore } from "@utils/games/rummyDraft";
import { useHint } from "./useHint";
import { useKeyedState } from "./useKeyedState";
import { useRackOrder } from "./useRackOrder";
import { useRoom } from "./useRoom";
import { useRummyDraft } from "./useRummyDraft";
import { useTableChanges } from "./useTableChanges";

/** The selection and moves of a Tile Rummy turn. Out of turn, only the rack's order changes. */
export const useRummyTurn = () => {
  const { snapshot, isOwnTurn, pendingAction } = useRoom();
  const { hand, history, seat } = snapshot.view;
  // `history` has one event per turn.
  const firstTurnIndex = snapshot.turnIndex - history.length;
  const lastOwnTurnIndex =
    firstTurnIndex + history.findLastIndex((event) => event.seat === seat);
  const [selectedTiles, setSelectedTiles] = useKeyedState([], lastOwnTurnIndex);
  const draft = useRummyDraft(selectedTiles);
  const rackOrder = useRackOrder(hand, firstTurnIndex);
  const tableChanges = useTableChanges(snapshot.view);

  const canEdit = isOwnTurn && !pendingAction;
  const sets = draft.sets.map((set) => set.tiles);
  const tableTiles = sets.flat();
  const isOwnSelection = selectedTiles.every((tile) => hand.includes(tile));
  const hasTableSelection = selectedTiles.some((tile) =>
    tableTiles.includes(tile),
  );
  const findHintTile = (action) =>
    action?.sets?.flat().find((tile) => hand.includes(tile));

  const clearSelection = () => setSelectedTiles([]);
  const replaceSets = (nextSets) => {
    draft.replaceSets(nextSets);
    clearSelection();
  };
  const returnSelection = () => replaceSets(removeTiles(sets, selectedTiles));

  const hint = useHint({
    onRevealTile: (action) =>
      setSelectedTiles(action.sets ? [findHintTile(action)] : []),
    onRevealMove: (action) => action.sets && replaceSets(action.sets),
  });

  const moveSelectionToRack = (targetTile) => {
    rackOrder.moveTiles(selectedTiles, targetTile);
    if (hasTableSelection) {
      returnSelection();
    } else {
      clearSelection();
    }
  };

  const pressTile = (tile) => {
    if (selectedTiles.includes(tile)) {
      setSelectedTiles(selectedTiles.filter((selected) => selected !== tile));
    } else if (canEdit || selectedTiles.length === 0) {
      setSelectedTiles([...selectedTiles, tile]);
    } else {
      moveSelectionToRack(tile);
    }
  };

  return {
    draft,
    rackOrder,
    enteringSetKeys: draft.isChanged ? [] : tableChanges.latestKeys,
    highlightedSetKeys: draft.isChanged ? [] : tableChanges.changedKeys,
    highlightedTiles: draft.isChanged ? hand : tableChanges.addedTiles,
    hint,
    hintTile: findHintTile(hint.action),
    rack: rackOrder.tiles.filter((tile) => !tableTiles.includes(tile)),
    selectedTiles,
    isOwnSelection,
    canEdit,
    canMove: canEdit && selectedTiles.length > 0,
    canReturn: hasTableSelection && isOwnSelection,
    canSplit:
      selectedTiles.length === 1 &&
      sets.some((tiles) => tiles.indexOf(selectedTiles[0]) > 0),
    pressTile,
    /** Dragging a selected tile moves the whole selection. */
    selectDraggedTile: (tile) => {
      if (!selectedTiles.includes(tile)) {
        setSelectedTiles([tile]);
      }
    },
    /** A `setIndex` after the last set starts a new one. */
    moveSelectionToSet: (setIndex) => {
      if (!selectedTiles.every((tile) => sets[setIndex]?.includes(tile))) {
        replaceSets(moveTiles(sets, selectedTiles, setIndex));
      }
    },
    moveSelectionToRack,
    returnSelection,
    splitAtSelection: () => replaceSets(splitBefore(sets, selectedTiles[0])),
    undoChange: () => {
      draft.undoChange();
      clearSelection();
    },
    resetChanges: () => {
      draft.resetChanges();
      clearSelection();
    },
  };
};
