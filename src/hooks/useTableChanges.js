import { useState } from "react";
import { getSetKey } from "@utils/games/rummyDraft";
import { listTilesPlayedSince } from "@utils/games/tiles";

/** Tracks what the other seats did to the Tile Rummy table since the user's last turn. */
export const useTableChanges = ({ table, history, seat }) => {
  const keys = table.map(getSetKey);
  const [changes, setChanges] = useState({
    turnCount: history.length,
    keys,
    latestKeys: [],
    changedKeys: [],
  });

  if (changes.turnCount !== history.length) {
    const wasOwnTurn = history.at(-1)?.seat === seat;
    const latestKeys = keys.filter((key) => !changes.keys.includes(key));
    setChanges({
      turnCount: history.length,
      keys,
      latestKeys: wasOwnTurn ? [] : latestKeys,
      changedKeys: wasOwnTurn ? [] : [...changes.changedKeys, ...latestKeys],
    });
  }

  return {
    latestKeys: changes.latestKeys,
    changedKeys: changes.changedKeys,
    addedTiles: listTilesPlayedSince(history, (event) => event.seat === seat),
  };
};
