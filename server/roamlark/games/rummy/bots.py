import time
from contextlib import suppress
from random import Random

from roamlark.games.actions import DrawTile, GameAction, PassTurn, SubmitTable
from roamlark.games.options import BotLevel
from roamlark.games.rummy.search import SolverTimeoutError
from roamlark.games.rummy.sets import read_set
from roamlark.games.rummy.solver import Sets, arrange_tiles, preserve_sets
from roamlark.games.rummy.tiles import FACES_BY_TILE, JOKERS, flatten_sets
from roamlark.games.rummy.view import RummyView

HARD_TIMEOUT_CPU_SECONDS = 2
MEDIUM_SET_COUNT = 3


def choose_action(view: RummyView, level: BotLevel, random_generator: Random) -> GameAction:
    """Every level is deterministic, so `random_generator` is unused."""
    table = _build_table(view, level)
    if len(flatten_sets(table)) == len(flatten_sets(view.table)):
        return choose_draw_or_pass(view)
    ordered_table = _sort_like_previous_table(table, view.table)
    return SubmitTable(sets=[read_set(tiles, view.max_value).tiles for tiles in ordered_table])


def choose_draw_or_pass(view: RummyView) -> GameAction:
    return DrawTile() if view.pool_count else PassTurn()


def build_hard_table(view: RummyView, deadline: float) -> Sets:
    """Play the most tiles possible, but keep the rack's jokers unless that empties the rack."""
    movable_sets = [] if view.required_meld_total else view.table
    fixed_sets = view.table if view.required_meld_total else []

    def solve_table(required: list[str], optional: list[str]) -> Sets | None:
        return arrange_tiles(
            flatten_sets(movable_sets) + required,
            optional,
            max_value=view.max_value,
            min_total=view.required_meld_total,
            deadline=deadline,
        )

    numbered_tiles = [tile for tile in view.hand if tile not in JOKERS]
    has_joker = numbered_tiles != view.hand
    sets = solve_table(view.hand, []) if has_joker else None
    sets = sets or solve_table([], view.hand if _may_be_last_turn(view) else numbered_tiles)
    if sets is None and has_joker:
        # The initial meld is worth a joker: no other tile can be played before it.
        sets = solve_table([], view.hand)
    if sets is None or len(flatten_sets(sets)) == len(flatten_sets(movable_sets)):
        return view.table
    return fixed_sets + preserve_sets(
        movable_sets, sets, max_value=view.max_value, deadline=deadline
    )


def _may_be_last_turn(view: RummyView) -> bool:
    """Return whether the game can end by ranking, where a joker is the highest penalty."""
    if view.remaining_turn_count is not None and view.remaining_turn_count <= len(view.hand_sizes):
        return True
    return view.pool_count == 0


def _build_table(view: RummyView, level: BotLevel) -> Sets:
    if level is BotLevel.EASY:
        return _build_easy_table(view)
    if level is BotLevel.HARD:
        with suppress(SolverTimeoutError):
            return build_hard_table(view, time.process_time() + HARD_TIMEOUT_CPU_SECONDS)
    return _build_medium_table(view)


def _build_easy_table(view: RummyView) -> Sets:
    new_sets = arrange_tiles(
        [], view.hand, max_value=view.max_value, min_total=view.required_meld_total
    )
    table = view.table + (new_sets or [])
    while not view.required_meld_total and (extended_table := _extend_one_set(view, table)):
        table = extended_table
    return table


def _extend_one_set(view: RummyView, table: Sets) -> Sets | None:
    for tile in _list_unplayed_tiles(view, table):
        for index, tiles in enumerate(table):
            if _count_neighbors(tile, tiles) and not read_set([*tiles, tile], view.max_value).error:
                return [*table[:index], [*tiles, tile], *table[index + 1 :]]
    return None


def _build_medium_table(view: RummyView) -> Sets:
    table = _build_easy_table(view)
    rack = _list_unplayed_tiles(view, table)
    if view.required_meld_total:
        return table

    best_table, best_played_count = table, 0
    for indexes in dict.fromkeys(_select_neighbor_sets(tile, table) for tile in rack):
        selected_sets = [table[index] for index in indexes]
        selected_tiles = flatten_sets(selected_sets)
        sets = arrange_tiles(selected_tiles, rack, max_value=view.max_value)
        assert sets is not None
        played_count = len(flatten_sets(sets)) - len(selected_tiles)
        if played_count > best_played_count:
            other_sets = [tiles for tiles in table if tiles not in selected_sets]
            best_table = other_sets + preserve_sets(selected_sets, sets, max_value=view.max_value)
            best_played_count = played_count
    return best_table


def _select_neighbor_sets(tile: str, table: Sets) -> tuple[int, ...]:
    indexes = sorted(range(len(table)), key=lambda index: -_count_neighbors(tile, table[index]))
    return tuple(sorted(indexes[:MEDIUM_SET_COUNT]))


def _count_neighbors(tile: str, tiles: list[str]) -> int:
    return sum(_can_share_set(tile, other_tile) for other_tile in tiles)


def _can_share_set(tile: str, other_tile: str) -> bool:
    """Return whether a set of three can hold both tiles."""
    if tile in JOKERS or other_tile in JOKERS:
        return True
    face, other_face = FACES_BY_TILE[tile], FACES_BY_TILE[other_tile]
    if face.color == other_face.color:
        return abs(face.value - other_face.value) in (1, 2)
    return face.value == other_face.value


def _list_unplayed_tiles(view: RummyView, table: Sets) -> list[str]:
    table_tiles = set(flatten_sets(table))
    return [tile for tile in view.hand if tile not in table_tiles]


def _sort_like_previous_table(table: Sets, previous_table: Sets) -> Sets:
    """Keep each set near the set that most of its tiles came from, so the display moves little."""

    def find_source_index(tiles: list[str]) -> int:
        overlaps = [len(set(tiles) & set(previous_set)) for previous_set in previous_table]
        return overlaps.index(max(overlaps)) if any(overlaps) else len(previous_table)

    return sorted(table, key=find_source_index)
