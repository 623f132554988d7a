import i18n from "@i18n";

const SUIT_ORDER = ["red", "blue", "green", "black", "joker"];
const JOKER_SORT_VALUE = 99;

/** Returns the halves of a domino id such as "6-4". */
export const parseDomino = (tile) => tile.split("-").map(Number);

export const isDouble = (tile) => new Set(parseDomino(tile)).size === 1;

export const describeDomino = (tile) => {
  const [high, low] = parseDomino(tile);
  return i18n.t("games.dominoes.tile", { high, low });
};

/** Returns the face of a Tile Rummy id such as "blue-7-2". A joker's value is null. */
export const parseRummyTile = (tile) => {
  const [suit, value] = tile.split("-");
  return { suit, value: suit === "joker" ? null : Number(value) };
};

export const describeRummyTile = (tile) => {
  const { suit, value } = parseRummyTile(tile);
  return i18n.t(`games.tiles.faces.${suit}`, { value });
};

/** `sortKey` is "color" or "number". Jokers come last. */
export const sortRack = (tiles, sortKey) =>
  [...tiles].sort((firstTile, secondTile) => {
    const first = parseRummyTile(firstTile);
    const second = parseRummyTile(secondTile);
    const suitOrder =
      SUIT_ORDER.indexOf(first.suit) - SUIT_ORDER.indexOf(second.suit);
    const valueOrder =
      (first.value ?? JOKER_SORT_VALUE) - (second.value ?? JOKER_SORT_VALUE);
    return sortKey === "color"
      ? suitOrder || valueOrder
      : valueOrder || suitOrder;
  });

/** Returns the tiles played after the last event of `history` that satisfies `predicate`. */
export const listTilesPlayedSince = (history, predicate) =>
  history
    .slice(history.findLastIndex(predicate) + 1)
    .flatMap((event) => event.playedTiles);

export const describeTile = (game, tile) =>
  game === "dominoes" ? describeDomino(tile) : describeRummyTile(tile);
