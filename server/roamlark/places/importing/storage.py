"""Reads and writes place rows in bulk."""

import json
from collections.abc import Sequence
from datetime import datetime
from typing import Any, NamedTuple

from psycopg.sql import SQL, Identifier
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.expressions import is_any_of
from roamlark.places.importing.columns import derive_columns
from roamlark.places.importing.merging import merge_records
from roamlark.places.importing.records import PlaceRecord
from roamlark.places.importing.zoom_levels import build_pin_array, compute_zoom_levels
from roamlark.places.models import MergedRecord, Place

COPIED_COLUMNS = [
    column.name
    for column in Place.__table__.columns
    if column.name not in ("reported_price_level", "merged_sources")
]
COPY_STATEMENT = SQL("COPY places ({}) FROM STDIN").format(
    SQL(", ").join(map(Identifier, COPIED_COLUMNS))
)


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


async def insert_places(db: AsyncSession, records: Sequence[PlaceRecord], now: datetime) -> None:
    # Zoom levels among the neighbours in one batch are nearly final, so the catalogue-wide pass
    # at the end of the import rewrites few rows.
    levels = compute_zoom_levels(build_pin_array(records)).tolist()
    cached_at = now.isoformat()
    connection: Any = (await (await db.connection()).get_raw_connection()).driver_connection
    async with connection.cursor() as cursor, cursor.copy(COPY_STATEMENT) as copy:
        for record, (min_zoom, category_min_zoom) in zip(records, levels, strict=True):
            row = _encode_for_copy(derive_columns(record))
            row.update(min_zoom=min_zoom, category_min_zoom=category_min_zoom, cached_at=cached_at)
            await copy.write_row([row[column] for column in COPIED_COLUMNS])


async def update_places(
    db: AsyncSession, records_by_place_id: dict[str, list[PlaceRecord]], now: datetime
) -> None:
    """Rebuild each place from its records. Its id and reported price stay as they are."""
    rows = []
    for place_id, records in records_by_place_id.items():
        record = merge_records(records)._replace(id=place_id)
        other_sources = sorted({other.source.value for other in records} - {record.source.value})
        rows.append({**derive_columns(record), "merged_sources": other_sources, "cached_at": now})
    if rows:
        await db.execute(update(Place), rows)


def _encode_for_copy(row: dict[str, Any]) -> dict[str, Any]:
    """Format arrays here, which is several times faster than the driver's generic adapter."""
    return {
        **row,
        "source": row["source"].value,
        "state": row["state"].value,
        "category": row["category"].value,
        "tags": "{" + ",".join(row["tags"]) + "}",
        "grid_cell_ids": "{" + ",".join(map(str, row["grid_cell_ids"])) + "}",
        "photos": json.dumps(row["photos"]),
    }
