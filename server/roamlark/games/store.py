"""Reads rooms. A change locks the room's row, commits, and only then is published."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from roamlark.core.database import run_after_commit
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.games.engines import ENGINES
from roamlark.games.errors import RoomNotFoundError
from roamlark.games.models import GameActionLog, GameRoom, GameSeat
from roamlark.games.state import MatchState
from roamlark.games.timing import compute_next_deadline
from roamlark.users.models import User

# These run on every move, and building a statement costs about as much as executing it.
ROOM_LOCK_QUERY = select(GameRoom).where(GameRoom.id == bindparam("room_id")).with_for_update()
SEATS_QUERY = (
    select(GameSeat).where(GameSeat.room_id == bindparam("room_id")).order_by(GameSeat.index)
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
        """Raise the version, and tell every process after the commit."""
        self.room.version += 1
        self.room.updated_at = self.now
        self.schedule_next_deadline()
        channel, message = get_room_channel(self.room.id), str(self.room.version)
        run_after_commit(self.db, partial(self.runtime.bus.publish, channel, message))

    def refresh_overviews(self) -> None:
        """Tell the Games tab of each current member to refetch."""
        user_ids = self.room.player_ids
        notify_after_commit(self.db, self.runtime, user_ids=user_ids, topics=[Topic.GAMES])

    def log_action(self, *, action_id: UUID, seat_index: int, content: BaseModel) -> None:
        self.db.add(
            GameActionLog(
                room_id=self.room.id,
                action_id=action_id,
                version=self.room.version,
                seat_index=seat_index,
                content=content.model_dump(mode="json"),
            )
        )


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


def parse_state(room: GameRoom) -> MatchState:
    state: MatchState = ENGINES[room.game].state_class.model_validate(room.state)
    return state
