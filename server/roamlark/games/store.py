"""Reads rooms. A change locks the room's row, commits, and only then is published."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from roamlark.core.database import run_after_commit
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.games.errors import RoomNotFoundError
from roamlark.games.models import GameActionLog, GameRoom, GameSeat
from roamlark.games.snapshots import RoomPublication, build_publication
from roamlark.games.timing import compute_next_deadline
from roamlark.users.models import User

# These run on every move, and building a statement costs about as much as executing it.
ROOM_LOCK_QUERY = select(GameRoom).where(GameRoom.id == bindparam("room_id")).with_for_update()
SEATS_QUERY = (
    select(GameSeat)
    .options(joinedload(GameSeat.user).load_only(User.display_name))
    .where(GameSeat.room_id == bindparam("room_id"))
    .order_by(GameSeat.index)
)
ACTION_LOG_STATEMENT = (
    insert(GameActionLog).on_conflict_do_nothing().returning(GameActionLog.version)
)
ROOMS_WITH_NAMES_QUERY = (
    select(GameRoom)
    .options(joinedload(GameRoom.seats).joinedload(GameSeat.user).load_only(User.display_name))
    .execution_options(populate_existing=True)
)
ROOM_WITH_NAMES_QUERY = ROOMS_WITH_NAMES_QUERY.where(GameRoom.id == bindparam("room_id"))


@dataclass(frozen=True)
class RoomTransaction:
    """A room whose row `db` has locked, and the time at which it got the lock."""

    db: AsyncSession
    runtime: Runtime
    room: GameRoom
    now: datetime

    def schedule_next_deadline(self) -> None:
        self.room.next_deadline_at = compute_next_deadline(self.room, self.now)

    def publish_change(self) -> None:
        """Raise the version, and send each connected seat its snapshot after the commit."""
        self.room.version += 1
        self.room.updated_at = self.now
        self.schedule_next_deadline()
        run_after_commit(
            self.db, lambda: self._send_publication(build_publication(self.runtime, self.room))
        )

    async def delete_room(self) -> None:
        """Delete the room, and close its sockets after the commit."""
        self.refresh_overviews()
        publication = RoomPublication(
            version=self.room.version + 1, snapshot_json_by_connection_id={}
        )
        run_after_commit(self.db, lambda: self._send_publication(publication))
        await self.db.delete(self.room)

    def refresh_overviews(self) -> None:
        """Tell the Games tab of each current member to refetch."""
        user_ids = self.room.player_ids
        notify_after_commit(self.db, self.runtime, user_ids=user_ids, topics=[Topic.GAMES])

    async def log_action(self, *, action_id: UUID, seat_index: int, content: BaseModel) -> bool:
        """Log the action of the room's next version. Return False if `action_id` is a repeat."""
        parameters = {
            "room_id": self.room.id,
            "action_id": action_id,
            "version": self.room.version + 1,
            "seat_index": seat_index,
            "content": content.model_dump(mode="json"),
        }
        connection = await self.db.connection()
        return await connection.scalar(ACTION_LOG_STATEMENT, parameters) is not None

    async def _send_publication(self, publication: RoomPublication) -> None:
        channel = get_room_channel(self.room.id)
        await self.runtime.bus.publish(channel, publication.model_dump_json())


def get_room_channel(room_id: UUID) -> str:
    return f"room:{room_id}"


@asynccontextmanager
async def open_autocommit_connection(runtime: Runtime) -> AsyncIterator[AsyncConnection]:
    """Yield a connection for one statement. It saves the round trips of BEGIN and COMMIT."""
    async with runtime.engine.connect() as connection:
        yield await connection.execution_options(isolation_level="AUTOCOMMIT")


async def lock_room(db: AsyncSession, runtime: Runtime, *, room_id: UUID) -> RoomTransaction:
    room = await db.scalar(ROOM_LOCK_QUERY, {"room_id": room_id})
    if room is None:
        raise RoomNotFoundError(f"room_id={room_id} not found")
    # Unlike a join, a second statement sees the commit that the lock waited for.
    seats = await db.scalars(SEATS_QUERY, {"room_id": room_id})
    set_committed_value(room, "seats", seats.all())
    return RoomTransaction(db, runtime, room, runtime.clock.now())


@asynccontextmanager
async def open_room_transaction(runtime: Runtime, room_id: UUID) -> AsyncIterator[RoomTransaction]:
    async with runtime.open_transaction() as db:
        yield await lock_room(db, runtime, room_id=room_id)


async def load_room(db: AsyncSession, *, room_id: UUID) -> GameRoom:
    """Return the room with its seats and their users' names, read in one statement."""
    result = await db.scalars(ROOM_WITH_NAMES_QUERY, {"room_id": room_id})
    room = result.unique().one_or_none()
    if room is None:
        raise RoomNotFoundError(f"room_id={room_id} not found")
    return room
