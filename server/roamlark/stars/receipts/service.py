import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import ConflictError, NotFoundError
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.core.tasks import enqueue_after_commit
from roamlark.places.models import Place
from roamlark.places.service import get_place
from roamlark.stars.models import Receipt
from roamlark.stars.receipts.storage import write_private_file
from roamlark.stars.receipts.uploads import reencode_upload
from roamlark.stars.schemas import ReceiptPage, ReceiptRead
from roamlark.stars.tasks import READ_RECEIPTS_TASK
from roamlark.users.models import User
from roamlark.users.service import lock_user

DAILY_RECEIPT_LIMIT = 20

# One thread bounds memory use: a 50-megapixel image takes 200 MB when decoded.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1)


class ReceiptLimitError(ConflictError):
    code = "receipt_limit_reached"


async def create_receipt(
    db: AsyncSession,
    runtime: Runtime,
    *,
    user: User,
    place_id: str,
    receipt_id: UUID,
    content: bytes,
) -> ReceiptRead:
    """Store a pending receipt and schedule its reading. A repeated `receipt_id` returns it."""
    place = await get_place(db, place_id=place_id)
    # The commit releases the connection while the image waits for the executor.
    await db.commit()
    jpeg_content = await asyncio.wrap_future(IMAGE_EXECUTOR.submit(reencode_upload, content))

    await lock_user(db, user_id=user.id)
    if existing_receipt := await db.get(Receipt, receipt_id):
        if (existing_receipt.user_id, existing_receipt.place_id) != (user.id, place.id):
            raise NotFoundError(f"receipt_id={receipt_id} not found for user_id={user.id}")
        return _build_receipt_read(existing_receipt, place.name, user)

    await _require_daily_capacity(db, runtime, user_id=user.id)
    now = runtime.clock.now()
    receipt = Receipt(
        id=receipt_id,
        user_id=user.id,
        place_id=place.id,
        image_path=f"{user.id}/{receipt_id}.jpg",
        next_read_at=now,
        created_at=now,
    )
    db.add(receipt)
    await db.flush()
    image_path = runtime.settings.receipt_directory / receipt.image_path
    await asyncio.to_thread(write_private_file, image_path, jpeg_content)
    notify_after_commit(db, runtime, user_ids=[user.id], topics=[Topic.STARS])
    enqueue_after_commit(db, runtime, READ_RECEIPTS_TASK)
    return _build_receipt_read(receipt, place.name, user)


async def list_receipts(
    db: AsyncSession,
    *,
    user: User,
    limit: int,
    place_id: str | None = None,
    cursor: UUID | None = None,
) -> ReceiptPage:
    """Return the newest receipts that are older than the receipt with id `cursor`."""
    query = (
        select(Receipt, Place.name)
        .join(Place)
        .where(Receipt.user_id == user.id)
        .order_by(Receipt.created_at.desc(), Receipt.id.desc())
        .limit(limit + 1)
    )
    if place_id is not None:
        query = query.where(Receipt.place_id == place_id)
    if cursor is not None:
        created_at = await db.scalar(
            select(Receipt.created_at).filter_by(id=cursor, user_id=user.id)
        )
        if created_at is None:
            raise NotFoundError(f"cursor={cursor} not found for user_id={user.id}")
        query = query.where(tuple_(Receipt.created_at, Receipt.id) < (created_at, cursor))
    rows = (await db.execute(query)).all()
    items = [_build_receipt_read(receipt, place_name, user) for receipt, place_name in rows[:limit]]
    return ReceiptPage(items=items, next_cursor=items[-1].id if len(rows) > limit else None)


async def _require_daily_capacity(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> None:
    recent_receipts = select(func.count()).where(
        Receipt.user_id == user_id, Receipt.created_at > runtime.clock.now() - timedelta(days=1)
    )
    if (await db.scalars(recent_receipts)).one() >= DAILY_RECEIPT_LIMIT:
        raise ReceiptLimitError(
            f"user_id={user_id} reached {DAILY_RECEIPT_LIMIT=}", limit=DAILY_RECEIPT_LIMIT
        )


def _build_receipt_read(receipt: Receipt, place_name: str, user: User) -> ReceiptRead:
    return ReceiptRead(
        id=receipt.id,
        place_id=receipt.place_id,
        place_name=place_name,
        status=receipt.status,
        rejection_reason=receipt.rejection_reason,
        is_in_review=receipt.is_in_review,
        created_at=receipt.created_at.astimezone(ZoneInfo(user.time_zone)),
    )
