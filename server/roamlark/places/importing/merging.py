"""Joins records of the same place from several sources into one row."""

from collections.abc import Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import Coordinates, compute_distance_meters
from roamlark.places.categories import CATEGORY_DEFAULTS
from roamlark.places.expressions import build_fine_cell_filter, is_any_of
from roamlark.places.grid import FINE_GRID, compute_circle_box
from roamlark.places.importing.matching import MATCH_RADII_METERS, RecordIndex, is_same_place
from roamlark.places.importing.records import DEFAULT_CSV_SCORE, PlaceRecord, compute_content_hash
from roamlark.places.models import MergedRecord, Place, PlaceState
from roamlark.places.names import build_search_name
from roamlark.places.sources import PlaceSource

RECORD_ADAPTER = TypeAdapter(PlaceRecord)
SOURCE_PRECEDENCE = list(PlaceSource)
CATEGORY_DEPENDENT_FIELDS = frozenset({"kind", "visit_minutes", "is_indoor"})
PRICE_FIELDS = frozenset({"price_level", "is_free", "admission"})
CANDIDATE_FETCH_SIZE = 5_000
# The largest match radius, plus the error of rounding a position to 0.01°.
CANDIDATE_MARGIN_METERS = max(MATCH_RADII_METERS.values()) + 800
COMPARED_COLUMNS = (
    Place.id,
    Place.source,
    Place.name,
    Place.local_name,
    Place.category,
    Place.lat,
    Place.lng,
    Place.tags,
    Place.phone,
    (Place.state == PlaceState.CLOSED).label("is_closed"),
)


def merge_records(records: Sequence[PlaceRecord]) -> PlaceRecord:
    """Take each field from the first source that has it, and all names, tags and photos."""
    primary, *others = sorted(records, key=lambda record: SOURCE_PRECEDENCE.index(record.source))
    fields = primary._asdict()
    for other in others:
        # Mixing these across sources could make a place both free and priced, or mislabel it.
        has_price = any(fields[name] is not None for name in PRICE_FIELDS)
        settled_fields = set(PRICE_FIELDS if has_price else ())
        if other.category != primary.category:
            settled_fields |= CATEGORY_DEPENDENT_FIELDS
        for name, value in other._asdict().items():
            if fields[name] is None and name not in settled_fields:
                fields[name] = value
        fields["alternate_names"] += (other.name, *other.alternate_names)
        fields["tags"] += other.tags
        fields["photos"] += tuple(photo for photo in other.photos if photo not in fields["photos"])
    fields["quality_score"] = _choose_score(primary, others)
    return PlaceRecord(**fields)


async def find_matching_places(db: AsyncSession, records: Sequence[PlaceRecord]) -> dict[str, str]:
    """Return the id of the stored place that each record repeats, by record id.

    All `records` have one source. Each place is given to at most one record, the nearest.
    """
    if not records or records[0].source == PlaceSource.SAMPLE:
        return {}
    source = records[0].source
    names = {record.name for record in records}
    lacks_source = (Place.source != source) & ~Place.merged_sources.contains([source.value])
    statement = select(*COMPARED_COLUMNS).where(
        build_fine_cell_filter(_list_surrounding_cell_ids(records)),
        Place.source != PlaceSource.SAMPLE,
        lacks_source | ((Place.source == source) & is_any_of(Place.name, names)),
    )
    index = RecordIndex(records)
    pairs = []
    async for rows in (await db.stream(statement)).partitions(CANDIDATE_FETCH_SIZE):
        for place in (PlaceRecord(**row._asdict()) for row in rows):
            pairs += [
                (compute_distance_meters(record, place), record.id, place.id)
                for record in index.iterate_neighbors(place)
                if is_same_place(record, place)
            ]
    place_ids_by_record_id: dict[str, str] = {}
    matched_place_ids = set()
    for _, record_id, place_id in sorted(pairs):
        if record_id not in place_ids_by_record_id and place_id not in matched_place_ids:
            place_ids_by_record_id[record_id] = place_id
            matched_place_ids.add(place_id)
    return place_ids_by_record_id


async def save_merged_records(
    db: AsyncSession, records_by_place_id: dict[str, PlaceRecord]
) -> dict[str, list[PlaceRecord]]:
    """Attach each record to its place, and return all records of those places."""
    if not records_by_place_id:
        return {}
    groups = {place_id: [record] for place_id, record in records_by_place_id.items()}
    rows = [
        _build_row(place_id, record, compute_content_hash(record))
        for place_id, record in records_by_place_id.items()
    ]
    single_source_ids = set(groups)
    for row in await db.scalars(
        select(MergedRecord).where(is_any_of(MergedRecord.place_id, groups))
    ):
        single_source_ids.discard(row.place_id)
        if row.id != records_by_place_id[row.place_id].id:
            groups[row.place_id].append(RECORD_ADAPTER.validate_python(row.content))
    for place in await db.execute(
        select(Place.__table__).where(is_any_of(Place.id, single_source_ids))
    ):
        record = _restore_record(place._asdict())
        groups[place.id].append(record)
        rows.append(_build_row(place.id, record, place.content_hash))

    upsert = insert(MergedRecord)
    changes = {"content": upsert.excluded.content, "content_hash": upsert.excluded.content_hash}
    await db.execute(upsert.on_conflict_do_update(index_elements=["id"], set_=changes), rows)
    return groups


def _choose_score(primary: PlaceRecord, others: Sequence[PlaceRecord]) -> float:
    """An operator's row changes the ranking only if it gives a score."""
    other_scores = [other.quality_score for other in others]
    if primary.source != PlaceSource.OPERATOR:
        return max([primary.quality_score, *other_scores])
    if primary.quality_score == DEFAULT_CSV_SCORE:
        return max(other_scores, default=DEFAULT_CSV_SCORE)
    return primary.quality_score


def _list_surrounding_cell_ids(records: Sequence[PlaceRecord]) -> set[int]:
    positions = {(round(record.lat, 2), round(record.lng, 2)) for record in records}
    boxes = (
        compute_circle_box(Coordinates(*position), CANDIDATE_MARGIN_METERS)
        for position in positions
    )
    return {cell_id for box in boxes for cell_id in FINE_GRID.list_cell_ids(box)}


def _restore_record(columns: dict[str, Any]) -> PlaceRecord:
    """Rebuild the record of a single-source place, whose row is the only copy."""
    fields = {name: columns[name] for name in PlaceRecord._fields if name in columns}
    main_names = build_search_name(columns["name"], columns["local_name"])
    other_names = columns["search_name"].removeprefix(main_names).strip()
    fields["alternate_names"] = [other_names] if other_names else []
    if columns["state"] == PlaceState.CLOSED:
        fields.update(is_closed=True, opening_hours=None)
    if not columns["is_free"] and not columns["admission"]:
        fields["is_free"] = None
    if columns["kind"] == CATEGORY_DEFAULTS[columns["category"]].kind:
        fields["kind"] = None
    return RECORD_ADAPTER.validate_python(fields)


def _build_row(place_id: str, record: PlaceRecord, content_hash: int) -> dict[str, Any]:
    return {
        "id": record.id,
        "place_id": place_id,
        "content": record._asdict(),
        "content_hash": content_hash,
    }
