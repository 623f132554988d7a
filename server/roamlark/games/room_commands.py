"""Applies the socket messages that change a room, each `action_id` once."""

from roamlark.core.runtime import Runtime
from roamlark.games import lobby
from roamlark.games.errors import StaleTurnError
from roamlark.games.messages import (
    AckReply,
    ActionCommand,
    ConfigureCommand,
    RoomCommand,
    SeatCommand,
)
from roamlark.games.models import GameActionLog, GameSeat, RoomStatus
from roamlark.games.presence import RoomConnection, renew_presence
from roamlark.games.records import record_result
from roamlark.games.store import RoomTransaction, open_room_transaction
from roamlark.games.turns import play_turn, set_replacement_reason, skip_round_pause, start_match


async def execute_command(
    runtime: Runtime, connection: RoomConnection, command: RoomCommand
) -> AckReply:
    """Return the acknowledgement after the commit. An exception leaves the room unchanged."""
    async with open_room_transaction(runtime, connection.room_id) as transaction:
        room = transaction.room
        seat = connection.get_seat(room)
        renew_presence(transaction, seat)
        content = command.action if isinstance(command, ActionCommand) else command
        is_new = await transaction.log_action(
            action_id=command.action_id, seat_index=seat.index, content=content
        )
        if not is_new:
            logged_action = await transaction.db.get_one(
                GameActionLog, (room.id, command.action_id)
            )
            return AckReply(action_id=command.action_id, version=logged_action.version)

        await _apply_command(transaction, seat, command)
        transaction.publish_change()
    return AckReply(action_id=command.action_id, version=room.version)


async def _apply_command(
    transaction: RoomTransaction, seat: GameSeat, command: RoomCommand
) -> None:
    match command:
        case ActionCommand():
            await _play_own_turn(transaction, seat, command)
        case ConfigureCommand():
            lobby.require_lobby_host(transaction.room, seat)
            lobby.configure_room(transaction, command.change)
        case SeatCommand(type="start_game"):
            lobby.require_lobby_host(transaction.room, seat)
            seat.is_ready = True
            start_match(transaction)
        case SeatCommand(type="reclaim_seat") if seat.replacement_reason:
            set_replacement_reason(transaction, seat, None)
        case SeatCommand(type="leave_room"):
            await _leave_room(transaction, seat)
        case SeatCommand(type="request_rematch"):
            lobby.accept_rematch(transaction, seat)
        case SeatCommand(type="skip_round_pause"):
            skip_round_pause(transaction)


async def _play_own_turn(
    transaction: RoomTransaction, seat: GameSeat, command: ActionCommand
) -> None:
    turn_index = transaction.room.turn_index
    if command.turn_index != turn_index:
        raise StaleTurnError(f"action has turn_index={command.turn_index}, expected {turn_index}")
    seat.is_ready = True
    seat.replacement_reason = None
    seat.consecutive_timeout_count = 0
    await play_turn(transaction, seat, command.action)


async def _leave_room(transaction: RoomTransaction, seat: GameSeat) -> None:
    """Vacate `seat`. Leaving a match is a loss, unless it is a rematch the user never joined."""
    room = transaction.room
    if room.status is RoomStatus.PLAYING and seat.user_id and seat.is_ready:
        await record_result(transaction.db, user_id=seat.user_id, game=room.game, has_won=False)
    lobby.vacate_seat(transaction, seat)
