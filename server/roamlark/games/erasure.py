from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.games.lobby import vacate_seat
from roamlark.games.models import GameRoom, GameSeat
from roamlark.games.store import lock_room


async def erase_user_data(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> None:
    """Give up each of the user's seats, and delete the rooms that nobody else is in."""
    room_ids = await db.scalars(
        select(GameRoom.id)
        .where(GameRoom.seats.any(GameSeat.user_id == user_id))
        .order_by(GameRoom.id)
        .with_for_update()
    )
    for room_id in room_ids.all():
        transaction = await lock_room(db, runtime, room_id=room_id)
        if seat := transaction.room.find_seat(user_id):
            vacate_seat(transaction, seat)
            transaction.publish_change()
        if not transaction.room.human_seats:
            await transaction.delete_room()
    await db.flush()
