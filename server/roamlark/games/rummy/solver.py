"""Arranges tiles into valid sets, using as many as possible."""

import math
from collections import defaultdict
from collections.abc import Sequence
from itertools import groupby, zip_longest

from roamlark.games.rummy.search import SolutionStep, TileSearch
from roamlark.games.rummy.tiles import FACES_BY_TILE, Face, flatten_sets
from roamlark.games.rummy.transitions import count_groups

Sets = list[list[str]]


def arrange_tiles(
    required: Sequence[str],
    optional: Sequence[str],
    *,
    max_value: int,
    min_total: int = 0,
    deadline: float = math.inf,
) -> Sets | None:
    """Return sets of all `required` and the most `optional` tiles, or None if there are none.

    Raise `SolverTimeoutError` once `time.process_time()` exceeds `deadline`.
    """
    steps = TileSearch(required, optional, max_value, deadline).find_steps(min_total)
    if steps is None:
        return None
    # Required tiles come first, so that the unplayed copy of a face is the optional one.
    supply = TileSupply([*required, *optional])
    return _build_runs(steps, supply) + _build_groups(steps, supply)


def preserve_sets(
    previous_sets: Sets, new_sets: Sets, *, max_value: int, deadline: float = math.inf
) -> Sets:
    """Rearrange `new_sets` to keep each previous set whose removal leaves the rest solvable."""
    kept_sets = []
    for previous_set in previous_sets:
        other_sets = [tiles for tiles in new_sets if set(tiles) != set(previous_set)]
        if len(other_sets) == len(new_sets):
            other_tiles = [tile for tile in flatten_sets(new_sets) if tile not in previous_set]
            solution = arrange_tiles(other_tiles, [], max_value=max_value, deadline=deadline)
            if solution is None:
                continue
            other_sets = solution
        kept_sets.append(previous_set)
        new_sets = other_sets
    return kept_sets + new_sets


class TileSupply:
    def __init__(self, tiles: Sequence[str]) -> None:
        self._tiles_by_face: defaultdict[Face | None, list[str]] = defaultdict(list)
        for tile in tiles:
            self._tiles_by_face[FACES_BY_TILE.get(tile)].append(tile)

    def take_tiles(self, face: Face, count: int) -> list[str]:
        return [self._tiles_by_face[face].pop(0) for _ in range(count)]

    def take_jokers(self, count: int) -> list[str]:
        return [self._tiles_by_face[None].pop(0) for _ in range(count)]


def _build_runs(steps: Sequence[SolutionStep], supply: TileSupply) -> Sets:
    closed_runs: Sets = []
    open_runs_by_color: defaultdict[str, Sets] = defaultdict(list)
    for step in steps:
        tiles = supply.take_tiles(step.face, step.use.run_tile_count)
        tiles += supply.take_jokers(step.use.run_joker_count)
        runs = sorted(open_runs_by_color[step.face.color], key=len)
        closed_runs += runs[len(tiles) :]
        open_runs_by_color[step.face.color] = [
            [*(run or []), tile] for tile, run in zip_longest(tiles, runs[: len(tiles)])
        ]
    return closed_runs + [run for runs in open_runs_by_color.values() for run in runs]


def _build_groups(steps: Sequence[SolutionStep], supply: TileSupply) -> Sets:
    groups: Sets = []
    for _, value_steps in groupby(steps, key=lambda step: step.face.value):
        tiles: list[str] = []
        max_copy_count = 0
        for step in value_steps:
            tiles += supply.take_tiles(step.face, step.use.group_tile_count)
            tiles += supply.take_jokers(step.group_joker_count)
            max_copy_count = max(max_copy_count, step.use.group_tile_count)
        group_count = count_groups(len(tiles), max_copy_count)
        assert group_count is not None
        # Copies of a colour are adjacent, so dealing in rotation puts them in different groups.
        groups += [tiles[index::group_count] for index in range(group_count)]
    return groups
