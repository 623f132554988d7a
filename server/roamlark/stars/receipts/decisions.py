"""The transitions out of `pending`, shared by the reading job and the operator's commands."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import ConflictError, NotFoundError
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.stars.ledger import award_stars
from roamlark.stars.models import (
    Receipt,
    ReceiptStatus,
    RejectionReason,
    ReviewReason,
    StarEventKind,
)
from roamlark.users.service import lock_user


async def lock_pending_receipt(db: AsyncSession, *, receipt_id: UUID) -> Receipt:
    """Return the receipt with its user's row locked. Raise if it is absent or already decided."""
    user_id = await db.scalar(select(Receipt.user_id).filter_by(id=receipt_id))
    if user_id is None:
        raise NotFoundError(f"receipt_id={receipt_id} not found")
    await lock_user(db, user_id=user_id)
    receipt = await db.get_one(Receipt, receipt_id, populate_existing=True)
    if receipt.status is not ReceiptStatus.PENDING:
        raise ConflictError(f"receipt_id={receipt_id} already has status={receipt.status}")
    return receipt


async def approve_receipt(db: AsyncSession, runtime: Runtime, *, receipt_id: UUID) -> None:
    receipt = await lock_pending_receipt(db, receipt_id=receipt_id)
    receipt.status = ReceiptStatus.APPROVED
    await award_stars(
        db,
        runtime,
        user_id=receipt.user_id,
        kind=StarEventKind.RECEIPT,
        ref_id=str(receipt.id),
        place_id=receipt.place_id,
    )


async def reject_receipt(
    db: AsyncSession, runtime: Runtime, *, receipt_id: UUID, reason: RejectionReason
) -> None:
    receipt = await lock_pending_receipt(db, receipt_id=receipt_id)
    receipt.status = ReceiptStatus.REJECTED
    receipt.rejection_reason = reason
    notify_after_commit(db, runtime, user_ids=[receipt.user_id], topics=[Topic.STARS])


async def request_review(
    db: AsyncSession, runtime: Runtime, *, receipt_id: UUID, reason: ReviewReason
) -> None:
    """Leave the receipt pending for an operator."""
    receipt = await lock_pending_receipt(db, receipt_id=receipt_id)
    receipt.review_reason = reason
    receipt.next_read_at = None
    notify_after_commit(db, runtime, user_ids=[receipt.user_id], topics=[Topic.STARS])
