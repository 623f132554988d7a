import { useState } from "react";
import { sortRack } from "@utils/games/tiles";
import { useKeyedState } from "./useKeyedState";

/** Orders `hand` by colour, by number or as the user arranged it during the match `matchKey`. */
export const useRackOrder = (hand, matchKey) => {
  const [sortKey, setSortKey] = useState("color");
  const [customOrder, setCustomOrder] = useKeyedState(null, matchKey);
  const nextSortKey = sortKey === "color" ? "number" : "color";
  const tiles = customOrder
    ? [...new Set([...customOrder, ...hand])].filter((tile) =>
        hand.includes(tile),
      )
    : sortRack(hand, sortKey);

  return {
    tiles,
    nextSortKey,
    toggleSort: () => {
      setSortKey(nextSortKey);
      setCustomOrder(null);
    },
    moveTiles: (movedTiles, targetTile) => {
      const otherTiles = tiles.filter((tile) => !movedTiles.includes(tile));
      setCustomOrder(
        otherTiles.toSpliced(tiles.indexOf(targetTile), 0, ...movedTiles),
      );
    },
  };
};
