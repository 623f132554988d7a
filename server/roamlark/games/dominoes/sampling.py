"""Random assignments of the hidden tiles. A set of tiles is a bit mask; bit 0 is the heaviest."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from roamlark.games.dominoes.inference import infer_excluded_numbers, list_hidden_tiles
from roamlark.games.dominoes.tiles import TILES_HEAVIEST_FIRST, has_any_number
from roamlark.games.dominoes.view import DominoView

IntArray = NDArray[np.int64]

TILE_BITS = {tile: 1 << index for index, tile in enumerate(TILES_HEAVIEST_FIRST)}


@dataclass(frozen=True)
class SampledDeals:
    hands: IntArray
    """Shape (seat, sample)."""
    boneyards: IntArray
    """Shape (sample, draw index), one bit per element."""


def sample_deals(
    view: DominoView, sample_count: int, generator: np.random.Generator
) -> SampledDeals:
    """Return up to `sample_count` deals that agree with the draws and passes in `view`."""
    hidden_tiles = list_hidden_tiles(view)
    hidden_bits = np.array([TILE_BITS[tile] for tile in hidden_tiles])
    hands = np.zeros((len(view.hand_sizes), sample_count), dtype=np.int64)
    hands[view.seat] = sum(TILE_BITS[tile] for tile in view.hand)
    is_assigned = np.zeros((sample_count, len(hidden_tiles)), dtype=bool)
    is_consistent = np.ones(sample_count, dtype=bool)

    def assign_random_tiles(tile_count: int, excluded_numbers: frozenset[int]) -> IntArray:
        is_excluded = np.array([has_any_number(tile, excluded_numbers) for tile in hidden_tiles])
        # Allowed tiles sort first in random order, then excluded tiles, then assigned tiles.
        sort_keys = generator.random(is_assigned.shape) + is_excluded + 2 * is_assigned
        indexes = np.argsort(sort_keys, axis=1)[:, :tile_count]
        np.put_along_axis(is_assigned, indexes, True, axis=1)
        is_consistent[is_excluded[indexes].any(axis=1)] = False
        return hidden_bits[indexes]

    for (seat, excluded_numbers), tile_count in _list_constraints_strictest_first(view):
        hands[seat] |= assign_random_tiles(tile_count, excluded_numbers).sum(axis=1)
    boneyards = assign_random_tiles(view.boneyard_count, frozenset())

    # With three or four seats, one hand can take the only tiles that another may hold.
    if is_consistent.any():
        return SampledDeals(hands[:, is_consistent], boneyards[is_consistent])
    return SampledDeals(hands, boneyards)


def _list_constraints_strictest_first(
    view: DominoView,
) -> list[tuple[tuple[int, frozenset[int]], int]]:
    tile_counts = Counter(
        (seat, excluded_numbers)
        for seat in range(len(view.hand_sizes))
        if seat != view.seat
        for excluded_numbers in infer_excluded_numbers(view, seat)
    )
    return sorted(tile_counts.items(), key=lambda item: len(item[0][1]), reverse=True)
