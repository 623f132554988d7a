"""Tracks who is connected, and hands absent users' seats to the computer."""

from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import text

from roamlark.core.runtime import Runtime
from roamlark.games.errors import ConnectionReplacedError, RoomNotFoundError, SeatRemovedError
from roamlark.games.lobby import transfer_host
from roamlark.games.models import GameRoom, GameSeat, ReplacementReason, RoomStatus
from roamlark.games.schemas import RoomSnapshot
from roamlark.games.snapshots import build_snapshot
from roamlark.games.store import RoomTransaction, open_autocommit_connection, open_room_transaction
from roamlark.games.timing import (
    PRESENCE_TIMEOUT,
    get_host_transfer_time,
    get_replacement_time,
    is_due,
    is_paused,
)
from roamlark.games.turns import restart_turn_timer, set_replacement_reason

# The commit does not wait for the disk: a crash loses only a time that the next ping replaces.
PRESENCE_RENEWAL_STATEMENT = text("""
    UPDATE game_seats SET last_seen_at = :now
    WHERE room_id = :room_id AND connection_id = :connection_id
        AND is_connected AND last_seen_at > :min_seen_at
    RETURNING
        (SELECT version FROM game_rooms WHERE id = :room_id),
        set_config('synchronous_commit', 'off', true)
""")


@dataclass(frozen=True)
class RoomConnection:
    room_id: UUID
    user_id: UUID
    id: UUID = field(default_factory=uuid4)

    def get_seat(self, room: GameRoom) -> GameSeat:
        """Return the user's seat, or raise if this connection no longer controls one."""
        seat = room.find_seat(self.user_id)
        if seat is None:
            raise SeatRemovedError(f"connection_id={self.id} has no seat in room_id={room.id}")
        if seat.connection_id != self.id:
            raise ConnectionReplacedError(f"connection_id={self.id} is not the seat's newest")
        return seat


async def connect_seat(runtime: Runtime, connection: RoomConnection) -> RoomSnapshot:
    """Make `connection` the newest of its seat, and return its first snapshot."""
    async with open_room_transaction(runtime, connection.room_id) as transaction:
        seat = transaction.room.find_seat(connection.user_id)
        if seat is None:
            raise RoomNotFoundError(f"room_id={connection.room_id} not found")
        seat.connection_id = connection.id
        _mark_connected(transaction, seat)
    return build_snapshot(runtime, transaction.room, seat)


async def disconnect_seat(runtime: Runtime, connection: RoomConnection) -> None:
    async with open_room_transaction(runtime, connection.room_id) as transaction:
        connection.get_seat(transaction.room).is_connected = False
        transaction.publish_change()


async def record_activity(runtime: Runtime, connection: RoomConnection) -> int:
    """Record that a message arrived on `connection`, and return the room's version."""
    now = runtime.clock.now()
    parameters = {
        "room_id": connection.room_id,
        "connection_id": connection.id,
        "now": now,
        "min_seen_at": now - PRESENCE_TIMEOUT,
    }
    # A seat that is already present changes nothing for the others, so it needs no room lock.
    async with open_autocommit_connection(runtime) as db:
        version: int | None = await db.scalar(PRESENCE_RENEWAL_STATEMENT, parameters)
    if version is not None:
        return version

    async with open_room_transaction(runtime, connection.room_id) as transaction:
        _mark_connected(transaction, connection.get_seat(transaction.room))
        return transaction.room.version


def renew_presence(transaction: RoomTransaction, seat: GameSeat) -> None:
    """Do the work of `record_activity` in a transaction that already holds the room lock."""
    if seat.is_connected and not is_due(seat.last_seen_at + PRESENCE_TIMEOUT, transaction.now):
        seat.last_seen_at = transaction.now
    else:
        _mark_connected(transaction, seat)


def apply_presence_deadlines(transaction: RoomTransaction) -> bool:
    """Apply the timeouts of silent seats, and return whether the room changed."""
    room, now = transaction.room, transaction.now
    has_changed = False
    for seat in room.human_seats:
        if seat.is_connected and is_due(seat.last_seen_at + PRESENCE_TIMEOUT, now):
            seat.is_connected = False
            has_changed = True
        if is_due(get_replacement_time(room, seat), now):
            set_replacement_reason(transaction, seat, ReplacementReason.AWAY)
            has_changed = True
        if is_due(get_host_transfer_time(room, seat), now):
            transfer_host(room, seat)
            has_changed = True
    return has_changed


def resume_if_paused(transaction: RoomTransaction) -> None:
    """Restart every timer, so that nobody loses a turn or a seat to an outage."""
    room = transaction.room
    if not is_paused(room, transaction.now):
        return
    for seat in room.human_seats:
        seat.is_connected = False
        seat.last_seen_at = transaction.now
    if room.status is RoomStatus.PLAYING:
        restart_turn_timer(transaction, room.parse_state())


def _mark_connected(transaction: RoomTransaction, seat: GameSeat) -> None:
    resume_if_paused(transaction)
    seat.is_connected = True
    seat.last_seen_at = transaction.now
    if seat.replacement_reason is ReplacementReason.AWAY:
        set_replacement_reason(transaction, seat, None)
    transaction.publish_change()
