"""Applies whatever is due in one room: expiry, absences, a timeout, a deal or a bot's move."""

from contextlib import suppress
from dataclasses import dataclass
from random import Random
from uuid import UUID, uuid4

from roamlark.core.runtime import Runtime
from roamlark.games.actions import GameAction
from roamlark.games.engines import ENGINES
from roamlark.games.errors import RoomNotFoundError
from roamlark.games.models import GameSeat, ReplacementReason
from roamlark.games.options import BotLevel, Game
from roamlark.games.presence import apply_presence_deadlines
from roamlark.games.store import RoomTransaction, open_room_transaction
from roamlark.games.timing import get_expiry_time, is_due, is_paused
from roamlark.games.turns import deal_next_round, play_turn
from roamlark.games.views import MatchView

MAX_CONSECUTIVE_TIMEOUT_COUNT = 2


@dataclass(frozen=True)
class BotTurn:
    game: Game
    turn_index: int
    level: BotLevel
    view: MatchView


async def advance_room(runtime: Runtime, room_id: UUID) -> None:
    """Apply the room's due deadlines, then release its lease. A deleted room is ignored."""
    with suppress(RoomNotFoundError):
        await _advance_existing_room(runtime, room_id)


async def _advance_existing_room(runtime: Runtime, room_id: UUID) -> None:
    async with open_room_transaction(runtime, room_id) as transaction:
        if is_due(get_expiry_time(transaction.room), transaction.now):
            await transaction.delete_room()
            return
        bot_turn = await _apply_deadlines(transaction)
        if bot_turn is None:
            _release_lease(transaction)
            return

    choose_action = ENGINES[bot_turn.game].choose_action
    action = await runtime.bot_pool.run(choose_action, bot_turn.view, bot_turn.level, Random())
    await _commit_bot_action(runtime, room_id, bot_turn, action)


async def _apply_deadlines(transaction: RoomTransaction) -> BotTurn | None:
    """Return the due bot turn, if any, for the caller to compute outside the transaction."""
    room = transaction.room
    if is_paused(room, transaction.now):
        return None
    if apply_presence_deadlines(transaction):
        transaction.publish_change()
    if not is_due(room.turn_due_at, transaction.now):
        return None

    state = room.parse_state()
    if state.current_seat is None:
        deal_next_round(transaction)
        transaction.publish_change()
        return None

    engine, seat = ENGINES[room.game], room.seats[state.current_seat]
    view = engine.build_view(state, seat.index)
    if seat.is_bot_controlled:
        return BotTurn(room.game, room.turn_index, seat.bot_level, view)
    _count_timeout(seat)
    await _play_for_seat(transaction, seat, engine.choose_timeout_action(view))
    return None


def _count_timeout(seat: GameSeat) -> None:
    if seat.is_connected:
        seat.consecutive_timeout_count += 1
    if seat.consecutive_timeout_count >= MAX_CONSECUTIVE_TIMEOUT_COUNT:
        seat.replacement_reason = ReplacementReason.IDLE


async def _commit_bot_action(
    runtime: Runtime, room_id: UUID, bot_turn: BotTurn, action: GameAction
) -> None:
    async with open_room_transaction(runtime, room_id) as transaction:
        room, seat_index = transaction.room, bot_turn.view.seat
        if room.turn_index == bot_turn.turn_index and room.seats[seat_index].is_bot_controlled:
            await _play_for_seat(transaction, room.seats[seat_index], action)
        _release_lease(transaction)


async def _play_for_seat(transaction: RoomTransaction, seat: GameSeat, action: GameAction) -> None:
    await transaction.log_action(action_id=uuid4(), seat_index=seat.index, content=action)
    await play_turn(transaction, seat, action)
    transaction.publish_change()


def _release_lease(transaction: RoomTransaction) -> None:
    transaction.room.lease_expires_at = None
    transaction.schedule_next_deadline()
