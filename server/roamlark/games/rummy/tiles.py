"""A tile id is "colour-value-copy", such as "blue-7-2", or "joker-1" or "joker-2"."""

from collections.abc import Iterable
from typing import NamedTuple

COLORS = ("red", "blue", "green", "black")
COPY_NUMBERS = (1, 2)
MAX_VALUE = 13
JOKERS = ("joker-1", "joker-2")
JOKER_PENALTY = 30


class Face(NamedTuple):
    color: str
    value: int


FACES_BY_TILE = {
    f"{color}-{value}-{copy_number}": Face(color, value)
    for value in range(1, MAX_VALUE + 1)
    for color in COLORS
    for copy_number in COPY_NUMBERS
}
MAX_TILE_COUNT = len(FACES_BY_TILE) + len(JOKERS)
SORT_INDEXES = {tile: index for index, tile in enumerate([*FACES_BY_TILE, *JOKERS])}


def list_tiles(max_value: int) -> list[str]:
    return [*(tile for tile, face in FACES_BY_TILE.items() if face.value <= max_value), *JOKERS]


def sort_tiles(tiles: Iterable[str]) -> list[str]:
    """Sort by value, then colour, with jokers last."""
    return sorted(tiles, key=lambda tile: SORT_INDEXES[tile])


def list_faces(tiles: Iterable[str]) -> list[Face]:
    """Return the faces of the tiles that are not jokers."""
    return [FACES_BY_TILE[tile] for tile in tiles if tile not in JOKERS]


def flatten_sets(sets: Iterable[Iterable[str]]) -> list[str]:
    return [tile for tiles in sets for tile in tiles]


def compute_penalty(tiles: Iterable[str]) -> int:
    return sum(JOKER_PENALTY if tile in JOKERS else FACES_BY_TILE[tile].value for tile in tiles)
