from random import Random

import pytest

from roamlark.games.actions import DrawTile, PassTurn, PlayDomino
from roamlark.games.dominoes.line import find_open_ends
from roamlark.games.dominoes.rules import (
    DominoRoundOutcome,
    DominoState,
    apply_action,
    create_state,
    list_legal_moves,
    start_next_round,
)
from roamlark.games.errors import IllegalActionError
from roamlark.games.options import GameOptions


class FixedDeal(Random):
    """Deals `first_tiles` first."""

    def __init__(self, first_tiles):
        super().__init__()
        self.first_tiles = first_tiles.split()

    def sample(self, population, _count):
        return self.first_tiles + [tile for tile in population if tile not in self.first_tiles]


def build_state(*hands, boneyard="", scores=None, **options):
    return DominoState(
        options=GameOptions(**options),
        hands=[hand.split() for hand in hands],
        stock=boneyard.split(),
        scores=scores or [0] * len(hands),
        current_seat=0,
    )


def play_moves(state, *moves):
    for move in moves:
        tile, end = move.split()
        state = apply_action(state, state.current_seat, PlayDomino(tile=tile, end=end))
    return state


@pytest.mark.parametrize(
    ("variant", "has_partners", "seat_count", "expected_size"),
    [
        ("draw", False, 2, 7),
        ("draw", False, 3, 5),
        ("all_fives", False, 4, 5),
        ("all_fives", True, 4, 7),
        ("block", False, 3, 7),
    ],
)
def test_hand_size(variant, has_partners, seat_count, expected_size):
    options = GameOptions(variant=variant, has_partners=has_partners)

    state = create_state(options, seat_count, Random(0))

    assert [len(hand) for hand in state.hands] == [expected_size] * seat_count


def test_highest_double_must_lead():
    deal = FixedDeal("6-5 6-4 6-3 6-2 6-1 6-0 1-1 2-2 5-4 5-3 5-2 5-1 5-0 4-3")

    state = create_state(GameOptions(), 2, deal)

    assert list_legal_moves(state, 1) == [("2-2", "lead")]


def test_heaviest_tile_must_lead_when_no_double_is_dealt():
    deal = FixedDeal("5-4 5-3 5-2 5-1 5-0 4-3 4-2 6-3 6-2 6-1 6-0 4-1 4-0 3-2")

    state = create_state(GameOptions(), 2, deal)

    assert list_legal_moves(state, 1) == [("6-3", "lead")]


def test_player_who_went_out_leads_any_tile():
    state = play_moves(build_state("6-6 1-0", "6-2"), "6-6 lead", "6-2 left")

    state = start_next_round(state, Random(0))

    assert list_legal_moves(state, 1) == [(tile, "lead") for tile in state.hands[1]]


@pytest.mark.parametrize(
    "action",
    [
        PlayDomino(tile="3-2", end="left"),
        PlayDomino(tile="6-1", end="left"),
        PlayDomino(tile="6-2", end="top"),
        PlayDomino(tile="6-2", end="lead"),
        PlayDomino(tile="9-9", end="left"),
        DrawTile(),
        PassTurn(),
    ],
)
def test_illegal_action_is_rejected(action):
    state = play_moves(build_state("6-6 6-1", "6-2 3-2", boneyard="1-1"), "6-6 lead")

    with pytest.raises(IllegalActionError):
        apply_action(state, 1, action)


def test_player_draws_until_a_tile_fits():
    state = build_state("6-6 6-1", "3-2", boneyard="1-0 6-4 6-5")

    state = play_moves(state, "6-6 lead")

    assert (state.current_seat, state.hands[1]) == (1, ["3-2", "1-0", "6-4"])


def test_player_passes_after_emptying_the_boneyard():
    state = play_moves(build_state("6-6 6-1", "3-2", boneyard="1-0"), "6-6 lead")

    assert [event.kind for event in state.history] == ["play", "draw", "pass"]
    assert state.current_seat == 0


def test_block_never_draws():
    state = build_state("6-6 6-1", "3-2", boneyard="6-4", variant="block")

    state = play_moves(state, "6-6 lead")

    assert (state.current_seat, state.hands[1]) == (0, ["3-2"])


def test_going_out_scores_the_pips_of_all_other_sides():
    state = play_moves(build_state("6-6", "3-2", "4-4 1-0"), "6-6 lead")

    assert state.scores == [14, 0, 0]


def test_blocked_round_goes_to_the_fewest_pips():
    state = play_moves(build_state("6-6 5-4", "3-2"), "6-6 lead")

    assert state.outcome == DominoRoundOutcome(is_blocked=True, winner_seat=1, award=9)


def test_tied_blocked_round_awards_nothing():
    state = play_moves(build_state("6-6 4-1", "3-2", "5-5"), "6-6 lead")

    assert state.outcome == DominoRoundOutcome(is_blocked=True, winner_seat=None, award=0)


def test_round_after_a_tie_has_a_required_lead():
    state = play_moves(build_state("6-6 4-1", "3-2"), "6-6 lead")

    assert start_next_round(state, FixedDeal("6-6")).required_lead == "6-6"


def test_partners_share_the_award_without_counting_each_other():
    state = build_state("6-6", "3-2", "5-5", "1-0", variant="block", has_partners=True)

    assert play_moves(state, "6-6 lead").scores == [6, 0, 6, 0]


def test_partner_with_fewer_pips_leads_after_a_blocked_round():
    state = build_state("6-6 0-0", "3-1", "5-5", "2-1", variant="block", has_partners=True)

    assert play_moves(state, "6-6 lead").outcome.winner_seat == 3


def test_all_fives_scores_multiples_of_five():
    state = build_state("5-5 5-3 2-1", "5-0 5-2 3-1", variant="all_fives")

    state = play_moves(state, "5-5 lead", "5-0 left", "5-3 right", "5-2 top")

    assert [event.points for event in state.history] == [10, 10, 0, 5]


def test_spinner_short_ends_stay_closed_until_both_sides_are_covered():
    state = build_state("5-5 5-3 2-1", "5-0 5-2", variant="all_fives")

    state = play_moves(state, "5-5 lead", "5-0 left")

    assert list_legal_moves(state, 0) == [("5-3", "right")]


def test_spinner_after_the_lead_opens_once_covered():
    state = build_state("6-4 4-1 6-0", "4-4 4-2", variant="all_fives")

    state = play_moves(state, "6-4 lead", "4-4 right", "4-1 right")

    assert find_open_ends(state.line).numbers == {"left": 6, "right": 1, "top": 4, "bottom": 4}


def test_end_double_counts_both_halves():
    state = build_state("6-6 4-4 1-0", "6-4 4-0", variant="all_fives")

    state = play_moves(state, "6-6 lead", "6-4 left", "4-4 left")

    assert state.history[-1].points == 20


def test_draw_has_no_spinner_and_no_score_in_play():
    state = build_state("5-5 5-3 3-1", "5-0 3-2")

    state = play_moves(state, "5-5 lead", "5-0 left", "5-3 right")

    assert (find_open_ends(state.line).numbers, state.scores) == ({"left": 0, "right": 3}, [0, 0])


@pytest.mark.parametrize(("losing_hand", "expected_award"), [("6-6", 10), ("6-6 1-0", 15)])
def test_all_fives_award_is_rounded(losing_hand, expected_award):
    state = play_moves(build_state("2-1", losing_hand, variant="all_fives"), "2-1 lead")

    assert state.outcome.award == expected_award


def test_match_ends_in_the_middle_of_a_round():
    state = build_state("5-5 5-3", "5-0", variant="all_fives", scores=[140, 145])

    state = play_moves(state, "5-5 lead")

    assert (state.winner_seats, state.current_seat) == ([0], None)
