"""Validates, orders and values one set of tiles."""

from collections.abc import Sequence
from enum import StrEnum

from roamlark.core.schemas import ResponseModel
from roamlark.games.rummy.tiles import COLORS, FACES_BY_TILE, JOKERS, list_faces, sort_tiles

MIN_SET_SIZE = 3
MAX_GROUP_SIZE = len(COLORS)


class TileSetError(StrEnum):
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    REPEATED_COLOR = "repeated_color"
    REPEATED_VALUE = "repeated_value"
    NOT_CONSECUTIVE = "not_consecutive"
    MIXED = "mixed"


class TileSetReading(ResponseModel):
    tiles: list[str]
    """In display order."""
    total: int = 0
    error: TileSetError | None = None


def read_set(tiles: Sequence[str], max_value: int) -> TileSetReading:
    """Return the valid reading of `tiles` with the highest total, or the reason for none."""
    sorted_tiles = sort_tiles(tiles)
    if len(tiles) < MIN_SET_SIZE:
        return TileSetReading(tiles=sorted_tiles, error=TileSetError.TOO_SHORT)

    faces = list_faces(tiles)
    readings = []
    if len({face.color for face in faces}) == 1:
        readings.append(_read_run(sorted_tiles, max_value))
    if len({face.value for face in faces}) == 1:
        readings.append(_read_group(sorted_tiles))
    if not readings:
        return TileSetReading(tiles=sorted_tiles, error=TileSetError.MIXED)
    # An invalid reading totals 0, and `max` keeps the run in a tie.
    return max(readings, key=lambda reading: reading.total)


def _read_run(sorted_tiles: list[str], max_value: int) -> TileSetReading:
    length = len(sorted_tiles)
    jokers = [tile for tile in sorted_tiles if tile in JOKERS]
    tiles_by_value = {
        FACES_BY_TILE[tile].value: tile for tile in sorted_tiles if tile not in JOKERS
    }
    if len(tiles_by_value) + len(jokers) < length:
        return TileSetReading(tiles=sorted_tiles, error=TileSetError.REPEATED_VALUE)
    if max(tiles_by_value) - min(tiles_by_value) >= length:
        return TileSetReading(tiles=sorted_tiles, error=TileSetError.NOT_CONSECUTIVE)
    if length > max_value:
        return TileSetReading(tiles=sorted_tiles, error=TileSetError.TOO_LONG)

    first_value = min(min(tiles_by_value), max_value - length + 1)
    values = range(first_value, first_value + length)
    tiles = [tiles_by_value.get(value) or jokers.pop(0) for value in values]
    return TileSetReading(tiles=tiles, total=sum(values))


def _read_group(sorted_tiles: list[str]) -> TileSetReading:
    faces = list_faces(sorted_tiles)
    if len(set(faces)) < len(faces):
        return TileSetReading(tiles=sorted_tiles, error=TileSetError.REPEATED_COLOR)
    if len(sorted_tiles) > MAX_GROUP_SIZE:
        return TileSetReading(tiles=sorted_tiles, error=TileSetError.TOO_LONG)
    return TileSetReading(tiles=sorted_tiles, total=faces[0].value * len(sorted_tiles))
