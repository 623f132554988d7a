"""Finds and rewrites the stored places that records describe."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.expressions import is_any_of
from roamlark.places.importing.columns import derive_columns
from roamlark.places.importing.districts import find_district_name
from roamlark.places.importing.merging import merge_records
from roamlark.places.importing.records import PlaceRecord
from roamlark.places.models import MergedRecord, Place


class StoredRecord(NamedTuple):
    place_id: str
    content_hash: int
    is_merged: bool


async def find_stored_records(db: AsyncSession, record_ids: list[str]) -> dict[str, StoredRecord]:
    places = await db.execute(
        select(Place.id, Place.content_hash).where(is_any_of(Place.id, record_ids))
    )
    merged_records = await db.execute(
        select(MergedRecord.id, MergedRecord.place_id, MergedRecord.content_hash).where(
            is_any_of(MergedRecord.id, record_ids)
        )
    )
    return {
        **{row.id: StoredRecord(row.id, row.content_hash, False) for row in places},
        **{row.id: StoredRecord(row.place_id, row.content_hash, True) for row in merged_records},
    }


async def update_places(
    db: AsyncSession, records_by_place_id: dict[str, list[PlaceRecord]], now: datetime
) -> None:
    """Rebuild each place from its records. Its id and reported price stay as they are."""
    rows = []
    for place_id, records in records_by_place_id.items():
        record = merge_records(records)._replace(id=place_id)
        other_sources = sorted({other.source.value for other in records} - {record.source.value})
        row = derive_columns(record)
        row.update(
            district=record.district or find_district_name(record),
            merged_sources=other_sources,
            cached_at=now,
        )
        rows.append(row)
    if rows:
        await db.execute(update(Place), rows)
