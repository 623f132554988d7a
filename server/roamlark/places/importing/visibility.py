"""Takes places out of search after an import: missing ones, and superseded samples."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.expressions import IS_VISIBLE, build_fine_cell_filter, is_any_of
from roamlark.places.grid import FINE_GRID
from roamlark.places.importing.records import PlaceRecord
from roamlark.places.models import CityCoverage, MergedRecord, Place, PlaceState
from roamlark.places.schedule import ALWAYS_CLOSED
from roamlark.places.sources import PlaceSource

# No record has this hash, so a place that reappears in a later file is updated and reopens.
INVALID_CONTENT_HASH = 0


class ImportExtent:
    """The places that an import contained, and the grid cells in which each source had any."""

    def __init__(self) -> None:
        self.place_ids: set[str] = set()
        self.cell_ids_by_source: dict[PlaceSource, set[int]] = defaultdict(set)

    def add_batch(self, records: Sequence[PlaceRecord], stored_place_ids: set[str]) -> None:
        self.place_ids |= stored_place_ids
        for record in records:
            self.place_ids.add(record.id)
            cell_id = FINE_GRID.get_cell_id(record.lat, record.lng)
            self.cell_ids_by_source[record.source].add(cell_id)


async def close_missing_places(db: AsyncSession, extent: ImportExtent) -> int:
    """Close places inside `extent` that their only source no longer lists. Return their count."""
    missing_ids = []
    for source, cell_ids in extent.cell_ids_by_source.items():
        place_ids = await db.stream_scalars(
            select(Place.id).where(
                IS_VISIBLE,
                Place.source == source,
                func.cardinality(Place.merged_sources) == 0,
                build_fine_cell_filter(cell_ids),
            )
        )
        missing_ids += [
            place_id async for place_id in place_ids if place_id not in extent.place_ids
        ]
    await db.execute(
        update(Place)
        .where(is_any_of(Place.id, missing_ids))
        .values(
            state=PlaceState.CLOSED, opening_hours=ALWAYS_CLOSED, content_hash=INVALID_CONTENT_HASH
        )
    )
    await db.execute(
        update(MergedRecord)
        .where(is_any_of(MergedRecord.place_id, missing_ids))
        .values(content_hash=INVALID_CONTENT_HASH)
    )
    return len(missing_ids)


async def hide_superseded_samples(db: AsyncSession) -> bool:
    """Hide the samples of cities whose coverage includes a real source. Return whether any were."""
    city_ids = await db.scalars(
        select(CityCoverage.city_id).where(
            CityCoverage.sources.contains([PlaceSource.SAMPLE.value]),
            func.cardinality(CityCoverage.sources) > 1,
        )
    )
    hidden_ids = await db.scalars(
        update(Place)
        .where(Place.city_id.in_(city_ids.all()), Place.source == PlaceSource.SAMPLE, IS_VISIBLE)
        .values(state=PlaceState.HIDDEN)
        .returning(Place.id)
    )
    return bool(hidden_ids.all())
