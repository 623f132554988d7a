"""Properties of every state of seeded matches, in each variant, mode and seat count."""

from random import Random

import pytest

from dev.game_simulation import simulate_match
from roamlark.games.dominoes.tiles import TILES_HEAVIEST_FIRST
from roamlark.games.engines import ENGINES
from roamlark.games.options import BotLevel, DominoVariant, Game, GameMode, GameOptions
from roamlark.games.rummy.tiles import flatten_sets, list_tiles

LEVELS = [BotLevel.MEDIUM, BotLevel.HARD, BotLevel.EASY, BotLevel.MEDIUM]
SEAT_COUNTS = (2, 3, 4)
TABLES = [
    *[(Game.DOMINOES, {"variant": name}, count) for name in DominoVariant for count in SEAT_COUNTS],
    (Game.DOMINOES, {"variant": "block", "has_partners": True, "mode": "classic"}, 4),
    (Game.DOMINOES, {"variant": "all_fives", "has_partners": True}, 4),
    *[(Game.TILES, {"mode": mode}, count) for mode in GameMode for count in SEAT_COUNTS],
]


@pytest.fixture(scope="module", params=range(len(TABLES)))
def table_index(request):
    return request.param


@pytest.fixture(scope="module")
def game(table_index):
    return TABLES[table_index][0]


@pytest.fixture(scope="module")
def engine(game):
    return ENGINES[game]


@pytest.fixture(scope="module")
def states(table_index):
    game, options, seat_count = TABLES[table_index]
    return list(simulate_match(game, GameOptions(**options), LEVELS[:seat_count], table_index))


@pytest.fixture(scope="module")
def playing_states(states):
    return [state for state in states if state.current_seat is not None]


def list_hidden_tiles(state, seat):
    other_hands = [hand for index, hand in enumerate(state.hands) if index != seat]
    return flatten_sets(other_hands) + state.stock[len(state.drawing_seats) :]


def permute_hidden_tiles(state, seat):
    hidden_tiles = list_hidden_tiles(state, seat)
    shuffled_tiles = Random(0).sample(hidden_tiles, len(hidden_tiles))
    replacements = dict(zip(hidden_tiles, shuffled_tiles, strict=True))
    *hands, stock = [
        [replacements.get(tile, tile) for tile in tiles] for tiles in [*state.hands, state.stock]
    ]
    return state.model_copy(update={"hands": hands, "stock": stock})


def test_match_ends_with_a_winner(states):
    assert states[-1].winner_seats
    assert states[-1].current_seat is None


def test_tiles_are_conserved(game, states):
    for state in states:
        if game is Game.DOMINOES:
            table_tiles = [placement.tile for placement in state.line]
            expected_tiles = TILES_HEAVIEST_FIRST
        else:
            table_tiles = flatten_sets(state.table)
            expected_tiles = list_tiles(state.rules.max_value)

        tiles = table_tiles + state.hands[0] + list_hidden_tiles(state, 0)
        assert sorted(tiles) == sorted(expected_tiles)


def test_state_survives_a_json_round_trip(engine, states):
    for state in states:
        assert engine.state_class.model_validate_json(state.model_dump_json()) == state


def test_no_view_names_a_hidden_tile(engine, playing_states):
    for state in playing_states:
        for seat in range(len(state.hands)):
            view_json = engine.build_view(state, seat).model_dump_json()

            assert not [tile for tile in list_hidden_tiles(state, seat) if f'"{tile}"' in view_json]


def test_permuting_hidden_tiles_changes_no_view(engine, playing_states):
    for state in playing_states:
        for seat in range(len(state.hands)):
            permuted_state = permute_hidden_tiles(state, seat)

            assert engine.build_view(permuted_state, seat) == engine.build_view(state, seat)


@pytest.mark.parametrize("level", BotLevel)
def test_permuting_hidden_tiles_changes_no_bot_move(engine, playing_states, level):
    for state in playing_states[::12]:
        seat = state.current_seat
        view = engine.build_view(state, seat)
        permuted_view = engine.build_view(permute_hidden_tiles(state, seat), seat)

        expected_action = engine.choose_action(view, level, Random(1))
        assert engine.choose_action(permuted_view, level, Random(1)) == expected_action


def test_final_view_reveals_every_hand_and_the_draw_order(engine, states):
    revealed = engine.build_view(states[-1], 0).revealed

    assert revealed.hands == states[-1].hands
    assert [entry.tile for entry in revealed.draw_order] == states[-1].stock
