import { createPlacement } from "@utils/games/dominoLayout";
import { useHint } from "./useHint";
import { useRoom, useTurnState } from "./useRoom";

/** The selection of a Dominoes turn. A sent move shows on the table before it is confirmed. */
export const useDominoTurn = () => {
  const { snapshot, canAct, pendingAction, playAction } = useRoom();
  const { view } = snapshot;
  const [chosenTile, selectTile] = useTurnState(null);
  const selectHintTile = (action) => selectTile(action.tile);
  const hint = useHint({
    onRevealTile: selectHintTile,
    onRevealMove: selectHintTile,
  });

  const legalMoves = canAct ? view.legalMoves : [];
  const playableTiles = [...new Set(legalMoves.map((move) => move.tile))];
  const selectedTile =
    playableTiles.length === 1 ? playableTiles[0] : chosenTile;
  const targetEnds = legalMoves
    .filter((move) => move.tile === selectedTile)
    .map((move) => move.end);
  const isHintSelected = hint.action?.tile === selectedTile;
  const hintEnd =
    isHintSelected && hint.isMoveRevealed ? hint.action.end : null;
  // Ends with the same number differ only in All Fives, where each gives its own sum.
  const hasEndChoice =
    view.endTotal === null
      ? new Set(targetEnds.map((end) => view.openEnds[end])).size > 1
      : targetEnds.length > 1;

  return {
    hand: view.hand.filter((tile) => tile !== pendingAction?.tile),
    line: pendingAction
      ? [...view.line, createPlacement(pendingAction, view.openEnds)]
      : view.line,
    playableTiles,
    selectedTile,
    targetEnds,
    hasEndChoice,
    defaultEnd: hasEndChoice ? hintEnd : targetEnds[0],
    hint,
    hintEnd,
    isHintSelected,
    selectTile,
    playTile: (tile, end) => playAction({ type: "play_domino", tile, end }),
  };
};
