import asyncio
from uuid import UUID, uuid4

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.stars.models import PriceReport, StarEvent
from roamlark.stars.price_reports import update_reported_price
from roamlark.stars.receipts.storage import delete_directory


async def erase_user_data(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> None:
    """Remove what the cascade from `users` does not reach. Call it before deleting that row."""
    place_ids = await db.scalars(
        delete(PriceReport).filter_by(user_id=user_id).returning(PriceReport.place_id)
    )
    # A fixed order prevents a deadlock between two erasures.
    for place_id in sorted(place_ids):
        await update_reported_price(db, place_id=place_id)

    referrer_ids = await db.scalars(
        update(StarEvent)
        .filter_by(referred_user_id=user_id)
        .values(referred_user_id=None, ref_id=str(uuid4()))
        .returning(StarEvent.user_id)
    )
    notify_after_commit(db, runtime, user_ids=referrer_ids, topics=[Topic.STARS])

    # A failure here rolls the erasure back, so no file outlives its account.
    await asyncio.to_thread(delete_directory, runtime.settings.receipt_directory / str(user_id))
