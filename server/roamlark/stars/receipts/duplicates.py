"""Searches all users' receipts, through indexes, for an earlier claim of the same purchase."""

import asyncio
from pathlib import Path

from PIL import Image
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.stars.models import Receipt, ReceiptStatus
from roamlark.stars.receipts.similarity import (
    compute_hash_distance,
    is_same_photo,
    split_hash_bands,
)
from roamlark.stars.receipts.storage import load_grayscale_image

MAX_COMPARISON_COUNT = 20


async def list_similar_image_paths(db: AsyncSession, *, image_hash: str) -> list[str]:
    """Return the paths of the unrejected receipts that share a hash band, most similar first."""
    rows = await db.execute(
        select(Receipt.image_path, Receipt.image_hash).where(
            Receipt.hash_bands.overlap(split_hash_bands(image_hash)),
            Receipt.status != ReceiptStatus.REJECTED,
        )
    )
    sorted_rows = sorted(rows, key=lambda row: compute_hash_distance(row.image_hash, image_hash))
    return [row.image_path for row in sorted_rows]


async def has_duplicate_photo(
    db: AsyncSession, runtime: Runtime, *, image: Image.Image, image_hash: str
) -> bool:
    similar_paths = await list_similar_image_paths(db, image_hash=image_hash)
    for path in similar_paths[:MAX_COMPARISON_COUNT]:
        if await asyncio.to_thread(_matches_file, image, runtime.settings.receipt_directory / path):
            return True
    return False


async def has_approved_sale(db: AsyncSession, *, receipt: Receipt) -> bool:
    """Return whether `receipt` may be a second photo of an approved one.

    That is the case for an equal total and printed time at any place, or for an equal total at
    the same place when either printed time is unknown.
    """
    is_same_sale = Receipt.place_id == receipt.place_id
    if receipt.printed_time is not None:
        is_same_sale &= Receipt.printed_time.is_(None)
        is_same_sale |= Receipt.printed_time == receipt.printed_time
    approved_sale = exists().where(
        Receipt.status == ReceiptStatus.APPROVED,
        Receipt.total_digits == receipt.total_digits,
        is_same_sale,
    )
    return bool(await db.scalar(select(approved_sale)))


def _matches_file(image: Image.Image, path: Path) -> bool:
    # The file is absent if its owner has just deleted their account.
    return path.exists() and is_same_photo(image, load_grayscale_image(path))
