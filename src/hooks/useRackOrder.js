import { useState } from "react";
import { sortRack } from "@utils/games/tiles";

/** Orders `hand` by colour, by number or as the user arranged it. */
export const useRackOrder = (hand) => {
  const [sortKey, setSortKey] = useState("color");
  const [customOrder, setCustomOrder] = useState(null);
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
