from itertools import takewhile
from random import Random

import numpy as np
import pytest

from dev.game_simulation import simulate_match
from roamlark.games.actions import PlayDomino
from roamlark.games.dominoes.bots import choose_action, choose_heaviest_tile
from roamlark.games.dominoes.inference import infer_excluded_numbers
from roamlark.games.dominoes.playouts import ROUND_WIN_BONUS, evaluate_moves
from roamlark.games.dominoes.rules import DominoState, apply_action, list_sides
from roamlark.games.dominoes.sampling import TILE_BITS, SampledDeals, sample_deals
from roamlark.games.dominoes.tiles import has_any_number
from roamlark.games.dominoes.view import build_view
from roamlark.games.options import BotLevel, Game, GameOptions

TABLES = [
    (GameOptions(variant="draw"), 2),
    (GameOptions(variant="block"), 3),
    (GameOptions(variant="all_fives"), 2),
    (GameOptions(variant="all_fives", has_partners=True), 4),
]


def list_first_round_states(options, seat_count):
    matches = [
        simulate_match(Game.DOMINOES, options, [BotLevel.MEDIUM] * seat_count, seed)
        for seed in range(6)
    ]
    return [
        state
        for states in matches
        for state in takewhile(lambda state: state.current_seat is not None, states)
    ]


def compute_value_with_rules(state, move):
    seat, event_count = state.current_seat, len(state.history)
    side = next(side for side in list_sides(state.options, len(state.hands)) if seat in side)
    state = apply_action(state, seat, PlayDomino(tile=move.tile, end=move.end))
    while state.current_seat is not None:
        action = choose_heaviest_tile(build_view(state, state.current_seat))
        state = apply_action(state, state.current_seat, action)

    gains = [(event.seat, event.points) for event in state.history[event_count:]]
    if state.outcome.winner_seat is not None:
        gains.append((state.outcome.winner_seat, state.outcome.award + ROUND_WIN_BONUS))
    return sum(points if scoring_seat in side else -points for scoring_seat, points in gains)


def build_true_deal(state):
    boneyard = state.stock[len(state.stock) - state.boneyard_count :]
    return SampledDeals(
        hands=np.array([[sum(TILE_BITS[tile] for tile in hand)] for hand in state.hands]),
        boneyards=np.array([[TILE_BITS[tile] for tile in boneyard]], dtype=np.int64),
    )


def test_easy_plays_the_heaviest_tile():
    hands = [["5-4", "6-3", "4-4"], ["1-0"]]
    state = DominoState(options=GameOptions(), hands=hands, stock=[], scores=[0, 0], current_seat=0)

    assert choose_action(build_view(state, 0), BotLevel.EASY, Random(0)).tile == "6-3"


@pytest.mark.parametrize(("options", "seat_count"), TABLES)
def test_playouts_agree_with_the_rules(options, seat_count):
    for state in list_first_round_states(options, seat_count)[::3]:
        view = build_view(state, state.current_seat)

        values = evaluate_moves(view, view.legal_moves, build_true_deal(state))

        expected_values = [compute_value_with_rules(state, move) for move in view.legal_moves]
        assert values[:, 0].tolist() == expected_values


@pytest.mark.parametrize(("options", "seat_count"), TABLES)
def test_inference_never_excludes_the_true_hand(options, seat_count):
    for state in list_first_round_states(options, seat_count):
        exclusions = infer_excluded_numbers(build_view(state, 0), seat=1)

        assert len(exclusions) == len(state.hands[1])
        for index, numbers in enumerate(exclusions):
            assert sum(not has_any_number(tile, numbers) for tile in state.hands[1]) > index


def test_sampled_hand_lacks_the_numbers_on_which_its_seat_passed():
    state = next(
        state
        for state in list_first_round_states(GameOptions(variant="block"), 3)
        if state.history and state.history[-1].kind == "pass"
    )
    pass_event = state.history[-1]

    deals = sample_deals(build_view(state, state.current_seat), 200, np.random.default_rng(0))

    fitting_mask = sum(
        bit for tile, bit in TILE_BITS.items() if has_any_number(tile, pass_event.open_numbers)
    )
    assert not (deals.hands[pass_event.seat] & fitting_mask).any()
