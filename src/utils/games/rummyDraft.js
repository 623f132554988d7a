/** Edits a Tile Rummy table, which is a list of sets of tile ids. The server judges the result. */

export const getSetKey = (tiles) => [...tiles].sort().join();

const omitTiles = (set, tiles) => set.filter((tile) => !tiles.includes(tile));

const omitEmptySets = (sets) => sets.filter((set) => set.length > 0);

export const removeTiles = (sets, tiles) =>
  omitEmptySets(sets.map((set) => omitTiles(set, tiles)));

/** Moves `tiles` to the set at `setIndex`, or to a new set if that is `sets.length`. */
export const moveTiles = (sets, tiles, setIndex) =>
  omitEmptySets(
    [...sets, []].map((set, index) => [
      ...omitTiles(set, tiles),
      ...(index === setIndex ? tiles : []),
    ]),
  );

export const splitBefore = (sets, tile) =>
  sets.flatMap((set) => {
    const index = set.indexOf(tile);
    return index > 0 ? [set.slice(0, index), set.slice(index)] : [set];
  });

/** Gives each set the order and error that `check` has for it. `check` may be of an earlier draft. */
export const applyDraftCheck = (sets, check) => {
  const readingsByKey = new Map(
    check?.sets.map((reading) => [getSetKey(reading.tiles), reading]),
  );
  return sets.map((tiles) => {
    const key = getSetKey(tiles);
    return { key, tiles, error: null, ...readingsByKey.get(key) };
  });
};
