"""Creates and joins rooms."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import AppError
from roamlark.core.rate_limits import RateLimit
from roamlark.core.runtime import Runtime
from roamlark.core.short_codes import generate_short_code, normalize_short_code
from roamlark.games.errors import RoomNotFoundError, RoomStartedError
from roamlark.games.lobby import add_seat
from roamlark.games.models import ROOM_CODE_LENGTH, GameRoom, RoomStatus
from roamlark.games.presence import resume_if_paused
from roamlark.games.schemas import (
    GameRoomCreate,
    RoomSnapshot,
)
from roamlark.games.snapshots import build_snapshot
from roamlark.games.store import load_room, lock_room
from roamlark.games.turns import start_match
from roamlark.users.models import User
from roamlark.users.service import lock_user

FAILED_JOIN_LIMIT = RateLimit("failed_room_join", "10/minute")
ROOM_CREATION_LIMIT = RateLimit("room_creation", "60/hour")


async def create_room(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, body: GameRoomCreate
) -> RoomSnapshot:
    await runtime.rate_limiter.consume(ROOM_CREATION_LIMIT, str(user_id))
    if await _insert_room(db, runtime, body):
        transaction = await lock_room(db, runtime, room_id=body.id)
        add_seat(transaction, user=await db.get_one(User, user_id))
        if body.solo_opponents:
            for _ in range(body.solo_opponents.count):
                add_seat(transaction, bot_level=body.solo_opponents.level)
            start_match(transaction)
        transaction.publish_change()
        transaction.refresh_overviews()
    return await _get_snapshot(db, runtime, room_id=body.id, user_id=user_id)


async def join_room(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, code: str
) -> RoomSnapshot:
    # The lock keeps concurrent attempts from all passing the limit before one is counted.
    user = await lock_user(db, user_id=user_id)
    await runtime.rate_limiter.require_capacity(FAILED_JOIN_LIMIT, str(user_id))
    try:
        room_id = await _take_seat(db, runtime, user=user, code=normalize_short_code(code))
    except AppError:
        await runtime.rate_limiter.consume(FAILED_JOIN_LIMIT, str(user_id))
        raise
    return await _get_snapshot(db, runtime, room_id=room_id, user_id=user_id)


async def _insert_room(db: AsyncSession, runtime: Runtime, body: GameRoomCreate) -> bool:
    """Insert the room under an unused code. Return False if `body.id` already exists."""
    now = runtime.clock.now()
    options = body.options
    if body.solo_opponents:
        options = options.model_copy(update={"has_hints": True})

    while not await db.scalar(select(exists().where(GameRoom.id == body.id))):
        statement = insert(GameRoom).values(
            id=body.id,
            code=None if body.solo_opponents else generate_short_code(ROOM_CODE_LENGTH),
            game=body.game,
            options=options.model_dump(mode="json"),
            next_deadline_at=now,
            updated_at=now,
        )
        if await db.scalar(statement.on_conflict_do_nothing().returning(GameRoom.id)):
            return True
    return False


async def _take_seat(db: AsyncSession, runtime: Runtime, *, user: User, code: str) -> UUID:
    room_id = await db.scalar(select(GameRoom.id).where(GameRoom.code == code))
    if room_id is None:
        raise RoomNotFoundError("no room has the given code")

    transaction = await lock_room(db, runtime, room_id=room_id)
    if transaction.room.find_seat(user.id) is None:
        if transaction.room.status is not RoomStatus.WAITING:
            raise RoomStartedError(f"room has status={transaction.room.status}")
        resume_if_paused(transaction)
        add_seat(transaction, user=user)
        transaction.publish_change()
        transaction.refresh_overviews()
    return room_id


async def _get_snapshot(
    db: AsyncSession, runtime: Runtime, *, room_id: UUID, user_id: UUID
) -> RoomSnapshot:
    room = await load_room(db, room_id=room_id)
    seat = room.find_seat(user_id)
    if seat is None:
        raise RoomNotFoundError(f"room_id={room_id} not found")
    return build_snapshot(runtime, room, seat)
