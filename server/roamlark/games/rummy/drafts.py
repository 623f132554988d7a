"""Checks a proposed table. It reads only a view, so no reply depends on a hidden tile."""

from collections.abc import Sequence
from enum import StrEnum

from roamlark.core.schemas import ResponseModel
from roamlark.games.errors import IllegalActionError
from roamlark.games.rummy.sets import TileSetReading, read_set
from roamlark.games.rummy.tiles import flatten_sets
from roamlark.games.rummy.view import RummyView


class TableError(StrEnum):
    TABLE_TILE_MISSING = "table_tile_missing"
    MELD_CHANGES_TABLE = "meld_changes_table"
    INVALID_SET = "invalid_set"
    NO_TILE_PLAYED = "no_tile_played"
    MELD_TOO_LOW = "meld_too_low"


class DraftCheck(ResponseModel):
    sets: list[TileSetReading]
    meld_total: int
    """The total of the valid sets that consist of rack tiles only."""
    error: TableError | None
    can_submit: bool
    fitting_set_indexes: list[int]
    """The sets that would be valid with the selected tiles added."""


def check_draft(
    view: RummyView, sets: Sequence[Sequence[str]], selected_tiles: Sequence[str] = ()
) -> DraftCheck:
    """Raise `IllegalActionError` if `sets` repeats a tile or has one that the seat cannot see."""
    tiles = flatten_sets(sets)
    if len(set(tiles)) < len(tiles):
        raise IllegalActionError("sets contain a repeated tile id")
    if not {*tiles, *selected_tiles} <= {*view.hand, *flatten_sets(view.table)}:
        raise IllegalActionError("draft has a tile that is on neither the table nor the rack")

    readings = [read_set(tile_set, view.max_value) for tile_set in sets]
    meld_total = sum(reading.total for reading in readings if set(reading.tiles) <= set(view.hand))
    error = _find_table_error(view, readings, meld_total)
    return DraftCheck(
        sets=readings,
        meld_total=meld_total,
        error=error,
        can_submit=error is None,
        fitting_set_indexes=[
            index
            for index, tile_set in enumerate(sets)
            if _can_add_tiles(view, tile_set, selected_tiles)
        ],
    )


def _can_add_tiles(view: RummyView, tile_set: Sequence[str], tiles: Sequence[str]) -> bool:
    if not tiles or set(tiles) & set(tile_set):
        return False
    if view.required_meld_total and not set(tile_set) <= set(view.hand):
        return False
    return read_set([*tile_set, *tiles], view.max_value).error is None


def _find_table_error(
    view: RummyView, readings: Sequence[TileSetReading], meld_total: int
) -> TableError | None:
    previous_sets = {frozenset(tiles) for tiles in view.table}
    draft_sets = {frozenset(reading.tiles) for reading in readings}
    previous_tiles = set(flatten_sets(previous_sets))
    draft_tiles = set(flatten_sets(draft_sets))

    if not previous_tiles <= draft_tiles:
        return TableError.TABLE_TILE_MISSING
    if view.required_meld_total and not previous_sets <= draft_sets:
        return TableError.MELD_CHANGES_TABLE
    if any(reading.error for reading in readings):
        return TableError.INVALID_SET
    if draft_tiles == previous_tiles:
        return TableError.NO_TILE_PLAYED
    if meld_total < view.required_meld_total:
        return TableError.MELD_TOO_LOW
    return None
