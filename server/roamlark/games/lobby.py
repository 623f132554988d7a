"""Changes to a locked room's seats and options."""

from uuid import UUID

from roamlark.games.errors import IllegalActionError, NotHostError, RoomFullError
from roamlark.games.messages import (
    AddBot,
    MoveSeat,
    RemoveSeat,
    RoomChange,
    SetBotLevel,
    SetOptions,
)
from roamlark.games.models import GameRoom, GameSeat, RoomStatus
from roamlark.games.options import MAX_SEAT_COUNT, BotLevel
from roamlark.games.store import RoomTransaction
from roamlark.games.turns import has_enough_seats, set_replacement_reason, start_match
from roamlark.users.models import User


def add_seat(
    transaction: RoomTransaction,
    *,
    user: User | None = None,
    bot_level: BotLevel = BotLevel.MEDIUM,
) -> None:
    """Append a seat, for the computer if `user` is None. The first human is the host."""
    room = transaction.room
    if len(room.seats) == MAX_SEAT_COUNT:
        raise RoomFullError(f"room reached {MAX_SEAT_COUNT=}")
    seat = GameSeat(
        user=user,
        user_id=user.id if user else None,
        bot_level=bot_level,
        is_host=not room.human_seats,
        is_ready=True,
        last_seen_at=transaction.now,
    )
    room.seats.append(seat)


def require_lobby_host(room: GameRoom, seat: GameSeat) -> None:
    if not seat.is_host:
        raise NotHostError(f"seat={seat.index} is not the host")
    if room.status is not RoomStatus.WAITING:
        raise IllegalActionError(f"room has status={room.status}, expected waiting")


def configure_room(transaction: RoomTransaction, change: RoomChange) -> None:
    room = transaction.room
    match change:
        case SetOptions():
            room.options = change.options.model_dump(mode="json")
        case AddBot():
            add_seat(transaction, bot_level=change.level)
        case SetBotLevel():
            seat = _get_seat(room, change.seat_id)
            if seat.user_id is not None:
                raise IllegalActionError(f"seat_id={seat.id} is not a computer seat")
            seat.bot_level = change.level
        case MoveSeat():
            seat = _get_seat(room, change.seat_id)
            room.seats.remove(seat)
            room.seats.insert(change.index, seat)
        case RemoveSeat():
            vacate_seat(transaction, _get_seat(room, change.seat_id))


def vacate_seat(transaction: RoomTransaction, seat: GameSeat) -> None:
    """Remove `seat` from a lobby, or give it to the computer permanently in any other status."""
    room = transaction.room
    transaction.refresh_overviews()
    if room.status is RoomStatus.WAITING:
        room.seats.remove(seat)
    else:
        seat.user = seat.user_id = seat.connection_id = None
        seat.is_connected = False
        seat.is_ready = True
        set_replacement_reason(transaction, seat, None)
    if seat.is_host:
        transfer_host(room, seat)
    if not seat.is_ready:
        _start_accepted_rematch(transaction)


def transfer_host(room: GameRoom, host_seat: GameSeat) -> None:
    """Make the lowest connected human seat the host, or the lowest human seat if none is."""
    host_seat.is_host = False
    if room.human_seats:
        min(room.human_seats, key=lambda seat: (not seat.is_connected, seat.index)).is_host = True


def accept_rematch(transaction: RoomTransaction, seat: GameSeat) -> None:
    room = transaction.room
    if room.status is RoomStatus.PLAYING or seat.is_ready:
        raise IllegalActionError(f"seat={seat.index} has no rematch to accept")
    room.status = RoomStatus.WAITING
    seat.is_ready = True
    transaction.refresh_overviews()
    _start_accepted_rematch(transaction)


def _start_accepted_rematch(transaction: RoomTransaction) -> None:
    seats = transaction.room.human_seats
    if seats and all(seat.is_ready for seat in seats) and has_enough_seats(transaction.room):
        start_match(transaction)


def _get_seat(room: GameRoom, seat_id: UUID) -> GameSeat:
    seat = next((seat for seat in room.seats if seat.id == seat_id), None)
    if seat is None:
        raise IllegalActionError(f"seat_id={seat_id} is not in room_id={room.id}")
    return seat
