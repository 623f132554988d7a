"""The job that decides pending receipts."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from PIL import Image
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import ConflictError, NotFoundError
from roamlark.core.runtime import Runtime
from roamlark.core.tasks import isolate_row_failure
from roamlark.places.models import Place
from roamlark.stars.models import Receipt, ReceiptStatus, RejectionReason, ReviewReason
from roamlark.stars.receipts.decisions import (
    approve_receipt,
    lock_pending_receipt,
    reject_receipt,
    request_review,
)
from roamlark.stars.receipts.duplicates import has_approved_sale, has_duplicate_photo
from roamlark.stars.receipts.name_matching import contains_place_name
from roamlark.stars.receipts.parsing import find_printed_time, find_total, fold_digits
from roamlark.stars.receipts.preprocessing import is_blank
from roamlark.stars.receipts.similarity import compute_image_hash, split_hash_bands
from roamlark.stars.receipts.storage import load_grayscale_image

READ_LEASE_DURATION = timedelta(minutes=2)
MAX_READ_ATTEMPT_COUNT = 3


async def read_due_receipts(runtime: Runtime) -> None:
    while receipt := await _claim_due_receipt(runtime):
        # An operator can decide the receipt, or its user can be deleted, during the reading.
        with isolate_row_failure("receipt_read_failed"), suppress(ConflictError, NotFoundError):
            await _read_receipt(runtime, receipt)


async def _claim_due_receipt(runtime: Runtime) -> Receipt | None:
    """Lease one receipt. If the worker fails, the receipt is due again when the lease ends."""
    now = runtime.clock.now()
    async with runtime.open_transaction() as db:
        receipt = await db.scalar(
            select(Receipt)
            .where(Receipt.status == ReceiptStatus.PENDING, Receipt.next_read_at <= now)
            .order_by(Receipt.next_read_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if receipt is not None:
            receipt.next_read_at = now + READ_LEASE_DURATION
            receipt.read_attempt_count += 1
        return receipt


async def _read_receipt(runtime: Runtime, receipt: Receipt) -> None:
    if receipt.read_attempt_count > MAX_READ_ATTEMPT_COUNT:
        async with runtime.open_transaction() as db:
            await request_review(
                db, runtime, receipt_id=receipt.id, reason=ReviewReason.READ_FAILED
            )
        return

    image_path = runtime.settings.receipt_directory / receipt.image_path
    image = await asyncio.to_thread(load_grayscale_image, image_path)
    if is_blank(image):
        async with runtime.open_transaction() as db:
            await reject_receipt(db, runtime, receipt_id=receipt.id, reason=RejectionReason.BLANK)
        return

    text = await runtime.adapters.receipt_reader.read_text(image_path)
    async with runtime.open_transaction() as db:
        await _decide_receipt(db, runtime, receipt_id=receipt.id, image=image, text=text)


async def _decide_receipt(
    db: AsyncSession, runtime: Runtime, *, receipt_id: UUID, image: Image.Image, text: str
) -> None:
    image_hash = compute_image_hash(image)
    # Without this lock, two workers could each approve one of two copies.
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext("receipt_decisions"))))
    if await has_duplicate_photo(db, runtime, image=image, image_hash=image_hash):
        await reject_receipt(db, runtime, receipt_id=receipt_id, reason=RejectionReason.DUPLICATE)
        return

    receipt = await lock_pending_receipt(db, receipt_id=receipt_id)
    receipt.image_hash = image_hash
    receipt.hash_bands = split_hash_bands(image_hash)
    total_digits = find_total(text)
    receipt.total_digits = total_digits and fold_digits(total_digits)
    receipt.printed_time = find_printed_time(fold_digits(text))
    if reason := await _find_review_reason(db, receipt=receipt, text=text):
        await request_review(db, runtime, receipt_id=receipt_id, reason=reason)
    else:
        await approve_receipt(db, runtime, receipt_id=receipt_id)


async def _find_review_reason(
    db: AsyncSession, *, receipt: Receipt, text: str
) -> ReviewReason | None:
    place = await db.get_one(Place, receipt.place_id)
    if not any(contains_place_name(text, name) for name in (place.name, place.local_name) if name):
        return ReviewReason.NAME_NOT_FOUND
    if receipt.total_digits is None:
        return ReviewReason.TOTAL_NOT_FOUND
    if await has_approved_sale(db, receipt=receipt):
        return ReviewReason.SAME_SALE
    return None
