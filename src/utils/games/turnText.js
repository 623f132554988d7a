import i18n from "@i18n";
import { formatList, translateForSeat } from "./roomText";
import { describeDomino, describeRummyTile } from "./tiles";

const describeEvent = (
  snapshot,
  { kind, seat, playedTiles, drawnCount, points },
) => {
  const translate = (name, values) =>
    translateForSeat(snapshot, seat, `games.events.${name}`, values);

  if (kind === "pass") {
    return translate("pass");
  }
  if (kind === "draw") {
    return snapshot.game === "tiles" && seat === snapshot.ownSeatIndex
      ? translate("drawRackTile", {
          tile: describeRummyTile(snapshot.view.hand.at(-1)),
        })
      : translate("draw", { count: drawnCount });
  }
  if (snapshot.game === "tiles") {
    return translate("playTiles", { count: playedTiles.length });
  }
  const tile = describeDomino(playedTiles[0]);
  return translate(points > 0 ? "scoreDomino" : "playDomino", { tile, points });
};

export const describeLatestEvents = (snapshot) =>
  snapshot.events.map((event) => describeEvent(snapshot, event)).join(" ") ||
  i18n.t("games.table.dealt");

/** Returns a short label for the last move of `seatIndex`, or null if the table shows all of it. */
export const describeLastMove = ({ game, view }, seatIndex) => {
  const event = view.history.findLast(({ seat }) => seat === seatIndex);
  if (event?.points > 0) {
    return i18n.t("games.seats.lastMoves.score", { points: event.points });
  }
  if (!event || (game === "dominoes" && event.kind !== "pass")) {
    return null;
  }
  return i18n.t(`games.seats.lastMoves.${event.kind}`, {
    count: event.playedTiles.length,
  });
};

export const describeTurnOwner = (snapshot) => {
  const { currentSeat } = snapshot.view;
  if (currentSeat !== null) {
    return translateForSeat(snapshot, currentSeat, "games.table.turn");
  }
  return i18n.t(
    snapshot.status === "finished"
      ? "games.table.gameOver"
      : "games.table.roundOver",
  );
};

/** Returns what the user can do next. `turn` is the result of `useDominoTurn`. */
export const getDominoInstruction = (view, turn) => {
  const tile = turn.selectedTile && describeDomino(turn.selectedTile);
  if (turn.hintEnd && view.line.length > 0) {
    return i18n.t("games.dominoes.hintMove", {
      tile,
      number: view.openEnds[turn.hintEnd],
    });
  }
  if (turn.isHintSelected) {
    return i18n.t("games.table.hintTile", { tile });
  }
  if (view.line.length === 0) {
    return turn.playableTiles.length === 1
      ? i18n.t("games.dominoes.leadRequired", { tile })
      : i18n.t("games.dominoes.leadAny");
  }
  if (turn.hasEndChoice) {
    return i18n.t("games.dominoes.chooseEnd", { tile });
  }
  const numbers = [...new Set(Object.values(view.openEnds))].sort();
  return i18n.t("games.dominoes.match", { numbers: formatList(numbers, "or") });
};

const describeDraft = (view, { check, sets }) => {
  const invalidSet = sets.find((set) => set.error);
  if (check?.error === "meld_changes_table") {
    return i18n.t("games.tiles.meldChangesTable");
  }
  if (invalidSet) {
    return i18n.t(`games.tiles.setErrors.${invalidSet.error}.explanation`);
  }
  if (!check) {
    return i18n.t("games.tiles.checking");
  }
  if (view.requiredMeldTotal > 0) {
    return i18n.t("games.tiles.meldProgress", {
      total: check.meldTotal,
      required: view.requiredMeldTotal,
    });
  }
  return i18n.t(
    check.canSubmit ? "games.tiles.canSubmit" : "games.tiles.noTilePlayed",
  );
};

/** Returns what the user can do next. `turn` is the result of `useRummyTurn`. */
export const getRummyInstruction = (
  view,
  { draft, hint, hintTile, selectedTiles },
) => {
  const context = view.poolCount > 0 ? undefined : "emptyPool";
  if (
    selectedTiles.length === 1 &&
    selectedTiles[0] === hintTile &&
    !hint.isMoveRevealed
  ) {
    return i18n.t("games.table.hintTile", {
      tile: describeRummyTile(hintTile),
    });
  }
  if (selectedTiles.length > 0) {
    return i18n.t("games.tiles.selection", {
      count: draft.check?.fittingSetIndexes.length ?? 0,
    });
  }
  if (draft.isChanged) {
    return describeDraft(view, draft);
  }
  if (hint.action && !hintTile) {
    return i18n.t("games.tiles.hintNoPlay", { context });
  }
  return view.requiredMeldTotal > 0
    ? i18n.t("games.tiles.meldRequired", { required: view.requiredMeldTotal })
    : i18n.t("games.tiles.playOrDraw", { context });
};
