"""The ways to use the tiles of one face, which are the transitions of the solver."""

from functools import cache
from itertools import product
from typing import NamedTuple

from roamlark.games.rummy.sets import MAX_GROUP_SIZE, MIN_SET_SIZE


class OpenRuns(NamedTuple):
    """The runs of one colour that reach the previous value, counted by length."""

    length_one: int = 0
    length_two: int = 0
    complete: int = 0


class FaceSupply(NamedTuple):
    required_count: int
    available_count: int
    next_count: int
    """The available tiles of the same colour and the next value."""
    second_next_count: int


class FaceUse(NamedTuple):
    unplayed_count: int
    run_joker_count: int
    group_tile_count: int
    run_tile_count: int
    open_runs: OpenRuns


@cache
def list_face_uses(runs: OpenRuns, supply: FaceSupply, joker_count: int) -> list[FaceUse]:
    """Return the uses that can still lead to a solution, by ascending `unplayed_count`."""
    uses = []
    tile_counts = range(supply.available_count + 1)
    for run_tiles, group_tiles, jokers in product(tile_counts, tile_counts, range(joker_count + 1)):
        played_count = run_tiles + group_tiles
        if not supply.required_count <= played_count <= supply.available_count:
            continue
        # Swapping the joker with the group's tile gives an equivalent use.
        if jokers and group_tiles:
            continue
        next_runs = _extend_runs(runs, run_tiles + jokers)
        if next_runs is None or _count_missing_tiles(next_runs, supply) > joker_count - jokers:
            continue
        unplayed_count = supply.available_count - played_count
        uses.append(FaceUse(unplayed_count, jokers, group_tiles, run_tiles, next_runs))
    return sorted(uses)


@cache
def count_groups(tile_count: int, max_copy_count: int) -> int | None:
    """Return how many groups `tile_count` tiles of one value form, or None if they cannot.

    `max_copy_count` is the highest number of tiles of one colour. Each needs its own group.
    """
    for group_count in range(max_copy_count, tile_count // MIN_SET_SIZE + 1):
        if tile_count <= MAX_GROUP_SIZE * group_count:
            return group_count
    return None


def _extend_runs(runs: OpenRuns, tile_count: int) -> OpenRuns | None:
    """Extend the incomplete runs, then the complete ones, then start new runs."""
    spare_count = tile_count - runs.length_one - runs.length_two
    if spare_count < 0:
        return None
    extended_count = min(spare_count, runs.complete)
    return OpenRuns(spare_count - extended_count, runs.length_one, runs.length_two + extended_count)


def _count_missing_tiles(runs: OpenRuns, supply: FaceSupply) -> int:
    next_missing_count = max(0, runs.length_one + runs.length_two - supply.next_count)
    return next_missing_count + max(0, runs.length_one - supply.second_next_count)
