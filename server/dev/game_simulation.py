"""Plays seeded matches between bots, for tests and benchmarks."""

from collections.abc import Iterator, Sequence
from random import Random
from typing import Any

from roamlark.games.dominoes.rules import start_next_round
from roamlark.games.engines import ENGINES
from roamlark.games.options import BotLevel, Game, GameOptions


def simulate_match(
    game: Game, options: GameOptions, levels: Sequence[BotLevel], seed: int
) -> Iterator[Any]:
    """Yield every state of one match in which seat `i` plays at `levels[i]`."""
    engine = ENGINES[game]
    deal_generator, bot_generator = Random(f"deal-{seed}"), Random(f"bot-{seed}")
    state = engine.create_state(options, len(levels), deal_generator)
    yield state
    while not state.winner_seats:
        seat = state.current_seat
        if seat is None:
            state = start_next_round(state, deal_generator)
        else:
            view = engine.build_view(state, seat)
            action = engine.choose_action(view, levels[seat], bot_generator)
            state = engine.apply_action(state, seat, action)
        yield state
