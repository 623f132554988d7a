from random import Random

import pytest

from roamlark.games.actions import DrawTile, PassTurn, SubmitTable
from roamlark.games.errors import IllegalActionError
from roamlark.games.options import GameOptions
from roamlark.games.rummy.drafts import check_draft
from roamlark.games.rummy.rules import apply_action, create_state
from roamlark.games.rummy.solver import arrange_tiles
from roamlark.games.rummy.view import build_view
from tests.games.rummy.notation import build_state, parse_sets, parse_tiles


def apply_actions(state, *actions):
    for action in actions:
        state = apply_action(state, state.current_seat, action)
    return state


def submit_table(state, sets):
    return apply_actions(state, SubmitTable(sets=parse_sets(sets)))


@pytest.mark.parametrize(
    ("mode", "seat_count", "expected_tile_count", "expected_rack_size"),
    [("classic", 4, 106, 14), ("quick", 2, 58, 10), ("quick", 3, 74, 10), ("quick", 4, 82, 10)],
)
def test_deal(mode, seat_count, expected_tile_count, expected_rack_size):
    state = create_state(GameOptions(mode=mode), seat_count, Random(0))

    assert [len(rack) for rack in state.hands] == [expected_rack_size] * seat_count
    assert len(state.stock) == expected_tile_count - seat_count * expected_rack_size


@pytest.mark.parametrize("seed_of_winning_rack", [243, 477, 500])
def test_no_dealt_rack_consists_of_complete_sets(seed_of_winning_rack):
    state = create_state(GameOptions(mode="quick"), 2, Random(seed_of_winning_rack))

    assert [arrange_tiles(rack, [], max_value=7) for rack in state.hands] == [None, None]


def test_drawing_ends_the_turn_even_when_a_play_exists():
    state = apply_actions(build_state("r1 r2 r3", "b1", pool="g5"), DrawTile())

    assert (state.hands[0], state.current_seat) == (parse_tiles("r1 r2 r3 g5"), 1)


@pytest.mark.parametrize(("pool", "action"), [("g5", PassTurn()), ("", DrawTile())])
def test_pass_replaces_the_draw_only_when_the_pool_is_empty(pool, action):
    with pytest.raises(IllegalActionError):
        apply_actions(build_state("r1", "b1", pool=pool), action)


def test_table_can_be_rearranged():
    state = build_state("b4 g4 k1", "b1", table="r1 r2 r3 r4")

    assert submit_table(state, "r3 r1 r2 | g4 r4 b4").table == parse_sets("r1 r2 r3 | r4 b4 g4")


def test_table_joker_can_change_meaning_without_being_replaced():
    state = build_state("b6 g6 k1", "b1", table="r1 r2 r3 J")

    assert submit_table(state, "r1 r2 r3 | b6 g6 J").hands[0] == parse_tiles("k1")


@pytest.mark.parametrize(
    ("sets", "expected_message"),
    [
        ("r1 r2 r3 J", "no_tile_played"),
        ("r1 r2 r3 r4", "table_tile_missing"),
        ("r1 r2 r3 J | r4 b4", "invalid_set"),
        ("r1 r2 r3 J | r4 b4 J", "repeated tile id"),
        ("r1 r2 r3 J r5", "neither the table nor the rack"),
    ],
)
def test_illegal_table_is_rejected(sets, expected_message):
    state = build_state("r4 b4", "r5", table="r1 r2 r3 J")

    with pytest.raises(IllegalActionError, match=expected_message):
        submit_table(state, sets)


@pytest.mark.parametrize(
    ("sets", "expected_total", "expected_error"),
    [
        ("k1 k2 k3 | r7 r8 r9", 24, "meld_too_low"),
        ("k1 k2 k3 | r7 r8 r9 | b1 b2 b3", 30, None),
        ("k1 k2 k3 | r7 r8 r9 J", 34, None),
        ("k1 k2 k3 k4 | r7 r8 r9 J", 34, "meld_changes_table"),
    ],
)
def test_initial_meld(sets, expected_total, expected_error):
    state = build_state("r7 r8 r9 b1 b2 b3 k4 J", "g1", table="k1 k2 k3", mode="classic")

    check = check_draft(build_view(state, 0), parse_sets(sets))

    assert (check.meld_total, check.error) == (expected_total, expected_error)


@pytest.mark.parametrize(("mode", "expected_indexes"), [("quick", [0, 2]), ("classic", [])])
def test_draft_check_lists_the_sets_that_a_selected_tile_fits(mode, expected_indexes):
    state = build_state("r4", "b1", table="r1 r2 r3 | g1 g2 g3 | b4 g4 k4", mode=mode)

    check = check_draft(build_view(state, 0), state.table, parse_tiles("r4"))

    assert check.fitting_set_indexes == expected_indexes


def test_initial_meld_is_required_once_per_seat():
    state = build_state("r10 r11 r12 b1", "g1", mode="classic")

    state = submit_table(state, "r10 r11 r12")

    assert [state.get_required_meld_total(seat) for seat in range(2)] == [0, 30]


def test_emptying_the_rack_wins():
    assert submit_table(build_state("r1 r2 r3", "b1"), "r1 r2 r3").winner_seats == [0]


@pytest.mark.parametrize(
    ("racks", "expected_ranks"),
    [
        (["J", "r7 b7 g7 k7", "r1"], [3, 2, 1]),
        (["r1 r3", "b4", "g5"], [2, 1, 3]),
        (["r4", "b4", "g5"], [1, 1, 3]),
    ],
)
def test_game_is_ranked_when_every_seat_passes(racks, expected_ranks):
    state = apply_actions(build_state(*racks, pool=""), *[PassTurn()] * 3)

    assert build_view(state, 0).ranks == expected_ranks


def test_play_between_passes_continues_the_game():
    state = apply_actions(build_state("k1", "r1 r2 r3 b1", pool=""), PassTurn())

    state = apply_actions(submit_table(state, "r1 r2 r3"), PassTurn())

    assert state.current_seat == 1


def test_quick_game_ends_after_turn_48():
    state = create_state(GameOptions(), 2, Random(0))
    state.stock *= 2
    state = apply_actions(state, *[DrawTile()] * 47)

    assert not state.winner_seats
    assert apply_actions(state, DrawTile()).winner_seats
