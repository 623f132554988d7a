"""Every API process polls for due rooms, so a room continues when any one process dies."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

import structlog
from fastapi import FastAPI
from sqlalchemy import bindparam, or_, select, update

from roamlark.core.runtime import Runtime
from roamlark.games.deadlines import advance_room
from roamlark.games.models import GameRoom
from roamlark.games.store import open_autocommit_connection

LEASE_DURATION = timedelta(seconds=10)
MAX_LEASES_PER_POLL = 50
FAILURE_DELAY_SECONDS = 1

DUE_ROOM_IDS_QUERY = (
    select(GameRoom.id)
    .where(
        GameRoom.next_deadline_at <= bindparam("now"),
        or_(GameRoom.lease_expires_at.is_(None), GameRoom.lease_expires_at <= bindparam("now")),
    )
    .order_by(GameRoom.next_deadline_at)
    .limit(MAX_LEASES_PER_POLL)
    .with_for_update(skip_locked=True)
)
LEASE_STATEMENT = (
    update(GameRoom)
    .where(GameRoom.id.in_(DUE_ROOM_IDS_QUERY))
    .values(lease_expires_at=bindparam("expiry"))
    .returning(GameRoom.id)
)

logger = structlog.get_logger()


@asynccontextmanager
async def manage_deadline_poller(app: FastAPI) -> AsyncIterator[None]:
    task = asyncio.create_task(poll_due_rooms(app.state.runtime))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def poll_due_rooms(runtime: Runtime) -> None:
    async with asyncio.TaskGroup() as tasks:
        while True:
            await asyncio.sleep(runtime.settings.game_poll_interval_seconds)
            try:
                for room_id in await _lease_due_rooms(runtime):
                    tasks.create_task(_advance_leased_room(runtime, room_id))
            except Exception as error:
                logger.warning("room_poll_failed", error_type=type(error).__name__)
                await asyncio.sleep(FAILURE_DELAY_SECONDS)


async def _lease_due_rooms(runtime: Runtime) -> Sequence[UUID]:
    now = runtime.clock.now()
    async with open_autocommit_connection(runtime) as db:
        result = await db.scalars(LEASE_STATEMENT, {"now": now, "expiry": now + LEASE_DURATION})
        return result.all()


async def _advance_leased_room(runtime: Runtime, room_id: UUID) -> None:
    """A failure is only logged: the room is due again when its lease expires."""
    try:
        await advance_room(runtime, room_id)
    except Exception as error:
        logger.error("room_advance_failed", room_id=str(room_id), error_type=type(error).__name__)
