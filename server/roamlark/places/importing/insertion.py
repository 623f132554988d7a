"""Inserts new places with COPY. A large file's rows are derived in worker processes."""

import asyncio
import csv
import json
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager, closing
from datetime import datetime
from io import StringIO
from operator import attrgetter, itemgetter
from typing import Any

from psycopg.sql import SQL, Identifier

from roamlark.core.process_pool import ProcessPool
from roamlark.core.runtime import Runtime
from roamlark.places.importing.columns import derive_columns
from roamlark.places.importing.districts import find_district_name
from roamlark.places.importing.records import PlaceRecord
from roamlark.places.importing.zoom_levels import build_pin_array, compute_zoom_levels
from roamlark.places.models import Place

WORKER_COUNT = 2
MAX_PENDING_BATCH_COUNT = 4
# Below this size, starting the workers takes longer than they save.
MIN_PARALLEL_RECORD_COUNT = 50_000
COPIED_COLUMNS = [
    column.name
    for column in Place.__table__.columns
    if column.name not in ("reported_price_level", "merged_sources", "coarse_cell_id")
]
COPY_STATEMENT = SQL("COPY places ({}) FROM STDIN (FORMAT csv)").format(
    SQL(", ").join(map(Identifier, COPIED_COLUMNS))
)

InsertFunction = Callable[[Sequence[PlaceRecord]], Awaitable[None]]


@asynccontextmanager
async def open_inserter(runtime: Runtime, record_count: int) -> AsyncIterator[InsertFunction]:
    """Yield a function that inserts a batch. All batches are committed when the block ends."""
    now = runtime.clock.now()
    if record_count < MIN_PARALLEL_RECORD_COUNT:
        yield lambda records: _copy_rows(runtime, encode_rows(records, now))
        return

    pending_batches = asyncio.Semaphore(MAX_PENDING_BATCH_COUNT)

    async def insert_batch(records: Sequence[PlaceRecord]) -> None:
        await _copy_rows(runtime, await pool.run(encode_rows, records, now))
        pending_batches.release()

    async def schedule_batch(records: Sequence[PlaceRecord]) -> None:
        await pending_batches.acquire()
        tasks.create_task(insert_batch(records))

    pool = ProcessPool(worker_count=WORKER_COUNT, max_pending_count=MAX_PENDING_BATCH_COUNT)
    with closing(pool):
        async with asyncio.TaskGroup() as tasks:
            yield schedule_batch


def encode_rows(records: Sequence[PlaceRecord], now: datetime) -> bytes:
    # Zoom levels among the neighbours in one batch are nearly final, so the catalogue-wide pass
    # at the end of the import rewrites few rows.
    pins = build_pin_array(map(attrgetter("lat", "lng", "category", "quality_score"), records))
    zoom_levels = compute_zoom_levels(pins).tolist()
    cached_at = now.isoformat()
    get_copied_values = itemgetter(*COPIED_COLUMNS)
    output = StringIO()
    writer = csv.writer(output)
    for record, (min_zoom, category_min_zoom) in zip(records, zoom_levels, strict=True):
        row = derive_columns(record)
        row.update(
            district=record.district or find_district_name(record),
            tags=_format_array(row["tags"]),
            grid_cell_ids=_format_array(row["grid_cell_ids"]),
            photos=json.dumps(row["photos"]),
            min_zoom=min_zoom,
            category_min_zoom=category_min_zoom,
            cached_at=cached_at,
        )
        writer.writerow(get_copied_values(row))
    return output.getvalue().encode()


def _format_array(items: Sequence[str | int]) -> str:
    """Vocabulary tags and integers need no quoting."""
    return "{" + ",".join(map(str, items)) + "}"


async def _copy_rows(runtime: Runtime, content: bytes) -> None:
    async with runtime.engine.begin() as connection:
        driver: Any = (await connection.get_raw_connection()).driver_connection
        async with driver.cursor() as cursor, cursor.copy(COPY_STATEMENT) as copy:
            await copy.write(content)
