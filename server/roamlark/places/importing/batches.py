"""Compares one batch of neighbouring records from one source with the stored places."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.importing.matching import remove_duplicates
from roamlark.places.importing.merging import find_matching_places, save_merged_records
from roamlark.places.importing.records import PlaceRecord, SkipReason, compute_content_hash
from roamlark.places.importing.report import ImportReport
from roamlark.places.importing.storage import (
    StoredRecord,
    find_stored_records,
    update_places,
)


class BatchResult(NamedTuple):
    new_records: list[PlaceRecord]
    stored_place_ids: set[str]


async def reconcile_batch(
    db: AsyncSession, records: Sequence[PlaceRecord], report: ImportReport, now: datetime
) -> BatchResult:
    """Apply the records that describe stored places, and return the others for insertion."""
    stored = await find_stored_records(db, [record.id for record in records])
    known_records = [record for record in records if record.id in stored]
    new_records = [record for record in records if record.id not in stored]
    distinct_records = remove_duplicates(new_records, known_records)
    report.count_skipped(SkipReason.DUPLICATE, len(new_records) - len(distinct_records))

    await _update_known_records(db, known_records, stored, report, now)

    place_ids = await find_matching_places(db, distinct_records)
    matches = {
        place_ids[record.id]: record for record in distinct_records if record.id in place_ids
    }
    await update_places(db, await save_merged_records(db, matches), now)
    report.merged_count += len(matches)

    unmatched_records = [record for record in distinct_records if record.id not in place_ids]
    open_records = [record for record in unmatched_records if not record.is_closed]
    report.count_skipped(SkipReason.CLOSED, len(unmatched_records) - len(open_records))
    return BatchResult(open_records, {*matches, *(entry.place_id for entry in stored.values())})


async def _update_known_records(
    db: AsyncSession,
    records: Sequence[PlaceRecord],
    stored: dict[str, StoredRecord],
    report: ImportReport,
    now: datetime,
) -> None:
    single_records, merged_records = {}, {}
    for record in records:
        entry = stored[record.id]
        if entry.content_hash == compute_content_hash(record):
            report.unchanged_count += 1
            continue
        if record.is_closed:
            report.closed_count += 1
        else:
            report.updated_count += 1
        if entry.is_merged:
            merged_records[entry.place_id] = record
        else:
            single_records[entry.place_id] = [record]
    await update_places(db, single_records | await save_merged_records(db, merged_records), now)
