"""The double-six set. A tile id is its two halves, higher first: "6-4"."""

from collections.abc import Collection, Iterable

NUMBERS = range(7)
HALVES_BY_TILE = {f"{high}-{low}": (high, low) for high in NUMBERS for low in range(high + 1)}


def count_pips(tiles: Iterable[str]) -> int:
    return sum(sum(HALVES_BY_TILE[tile]) for tile in tiles)


def get_weight(tile: str) -> tuple[int, int]:
    """Return a sort key: the heavier tile has more pips or, with equal pips, the higher half."""
    high, low = HALVES_BY_TILE[tile]
    return high + low, high


def is_double(tile: str) -> bool:
    high, low = HALVES_BY_TILE[tile]
    return high == low


def has_any_number(tile: str, numbers: Collection[int]) -> bool:
    high, low = HALVES_BY_TILE[tile]
    return high in numbers or low in numbers


TILES_HEAVIEST_FIRST = sorted(HALVES_BY_TILE, key=get_weight, reverse=True)
