"""Moves a room to a late position of a seeded match, so that a browser need not play up to it."""

from collections.abc import Iterable
from itertools import pairwise
from random import Random
from typing import Any, Literal
from uuid import UUID

from fastapi import APIRouter

from dev.game_simulation import simulate_match
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.core.errors import InvalidRequestError
from roamlark.core.schemas import RequestModel
from roamlark.games.engines import ENGINES
from roamlark.games.options import BotLevel, GameOptions
from roamlark.games.state import MatchState
from roamlark.games.store import lock_room
from roamlark.games.turns import play_turn

MAX_SEED_COUNT = 50
NEAR_END_STATE_COUNT = 10

router = APIRouter(prefix="/dev")


class PositionRequest(RequestModel):
    """Conditions from the point of view of seat 0."""

    phase: Literal["turn", "round_end", "won", "lost"] = "turn"
    min_played_count: int = 0
    min_hand_size: int = 0
    is_near_end: bool = False

    def is_met_by(self, state: MatchState) -> bool:
        phases = {
            "turn": state.current_seat == 0,
            "round_end": state.current_seat is None and not state.winner_seats,
            "won": 0 in state.winner_seats,
            "lost": bool(state.winner_seats) and 0 not in state.winner_seats,
        }
        return (
            phases[self.phase]
            and sum(len(event.played_tiles) for event in state.history) >= self.min_played_count
            and len(state.hands[0]) >= self.min_hand_size
        )


@router.put("/games/rooms/{room_id}/position", status_code=204)
async def set_game_position(
    room_id: UUID, body: PositionRequest, db: Database, runtime: AppRuntime
) -> None:
    transaction = await lock_room(db, runtime, room_id=room_id)
    room = transaction.room
    engine, options = ENGINES[room.game], GameOptions.model_validate(room.options)
    levels = [BotLevel.EASY] * len(room.seats)

    for seed in range(MAX_SEED_COUNT):
        states: Iterable[Any] = simulate_match(room.game, options, levels, seed)
        if body.is_near_end:
            states = list(states)[-NEAR_END_STATE_COUNT:]
        for state, next_state in pairwise(states):
            if body.is_met_by(next_state):
                room.state = state.model_dump(mode="json")
                view = engine.build_view(state, state.current_seat)
                action = engine.choose_action(view, BotLevel.EASY, Random(seed))
                await play_turn(transaction, room.seats[state.current_seat], action)
                transaction.publish_change()
                return
    raise InvalidRequestError(f"no match within {MAX_SEED_COUNT=} reaches {body!r}")
