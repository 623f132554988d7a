"""Reads Overture Places GeoParquet, schema 2.0 and later."""

import re
from pathlib import Path
from typing import Any

import pyarrow as pa
import shapely
from pyarrow.parquet import ParquetFile

from roamlark.places.importing import values
from roamlark.places.importing.classification import OVERTURE_PLACE_TYPES, PlaceType
from roamlark.places.importing.geometry import compute_footprint
from roamlark.places.importing.osm_scoring import combine_weights, get_chain_factor
from roamlark.places.importing.records import (
    PlaceFileError,
    PlaceRecord,
    RowIterator,
    SkippedRow,
    SkipReason,
    build_record_id,
)
from roamlark.places.importing.values import clean_text
from roamlark.places.sources import PlaceSource

REQUIRED_COLUMNS = ("id", "geometry", "names", "taxonomy")
OPTIONAL_COLUMNS = (
    "addresses",
    "basic_category",
    "brand",
    "confidence",
    "operating_status",
    "phones",
    "websites",
)
BATCH_ROW_COUNT = 5_000
MIN_CONFIDENCE = 0.5
CONFIDENCE_WEIGHT = 0.3
LISTING_WEIGHTS = {"websites": 0.06, "phones": 0.03}
CATEGORY_SUFFIX_PATTERN = re.compile(r"(_and_brunch)?_(restaurant|shop|bar|room|museum)$")

Row = dict[str, Any]


def read_overture(path: Path) -> RowIterator:
    try:
        with ParquetFile(path) as file:
            names = file.schema_arrow.names
            if missing_columns := [name for name in REQUIRED_COLUMNS if name not in names]:
                raise PlaceFileError(f"not Overture Places schema 2: {missing_columns=}")
            columns = [name for name in REQUIRED_COLUMNS + OPTIONAL_COLUMNS if name in names]
            batches = file.iter_batches(BATCH_ROW_COUNT, columns=columns)
            rows = (row for batch in batches for row in batch.to_pylist())
            for row_number, row in enumerate(rows, start=1):
                try:
                    yield _convert_row(row)
                except ValueError as error:
                    yield SkippedRow(SkipReason.MALFORMED, f"row {row_number}: {error}")
    except pa.ArrowException as error:
        raise PlaceFileError(f"invalid Parquet file: {error}") from None


def _convert_row(row: Row) -> PlaceRecord | SkippedRow:
    hierarchy = (row["taxonomy"] or {}).get("hierarchy") or [row.get("basic_category") or ""]
    categories = hierarchy[::-1]
    known_categories = [name for name in categories if name in OVERTURE_PLACE_TYPES]
    place_type = OVERTURE_PLACE_TYPES[known_categories[0]] if known_categories else None
    if place_type is None:
        return SkippedRow(SkipReason.UNSUPPORTED_CATEGORY)
    names = row["names"] or {}
    local_name = clean_text(names.get("primary"))
    name = clean_text(dict(names.get("common") or ()).get("en")) or local_name
    if name is None:
        return SkippedRow(SkipReason.UNNAMED)
    # Overture defines a confidence of 0 as certainty that the place no longer exists.
    is_closed = row.get("operating_status") == "permanently_closed" or row.get("confidence") == 0
    if not is_closed and _get_confidence(row) < MIN_CONFIDENCE:
        return SkippedRow(SkipReason.LOW_CONFIDENCE)

    point = shapely.from_wkb(row["geometry"], on_invalid="ignore")
    footprint = compute_footprint(point.__geo_interface__ if point else None)
    tags = (values.parse_tag(CATEGORY_SUFFIX_PATTERN.sub("", name)) for name in categories)
    return PlaceRecord(
        id=build_record_id(PlaceSource.OVERTURE, row["id"] or ""),
        source=PlaceSource.OVERTURE,
        name=name,
        category=place_type.category,
        lat=round(footprint.lat, 7),
        lng=round(footprint.lng, 7),
        quality_score=_compute_quality_score(row, place_type),
        local_name=local_name if local_name != name else None,
        kind=place_type.kind,
        tags=(*filter(None, tags), *place_type.tags, *(["chain"] if _is_chain(row) else [])),
        address=clean_text((_get_first(row, "addresses") or {}).get("freeform")),
        phone=values.parse_phone(_get_first(row, "phones")),
        website=values.parse_web_url(_get_first(row, "websites")),
        is_closed=is_closed or None,
    )


def _get_first(row: Row, column: str) -> Any:
    return next(iter(row.get(column) or ()), None)


def _get_confidence(row: Row) -> float:
    return float(row.get("confidence") or MIN_CONFIDENCE)


def _is_chain(row: Row) -> bool:
    brand = row.get("brand") or {}
    return bool(brand.get("wikidata") or (brand.get("names") or {}).get("primary"))


def _compute_quality_score(row: Row, place_type: PlaceType) -> float:
    weights = [weight for column, weight in LISTING_WEIGHTS.items() if row.get(column)]
    confidence_weight = CONFIDENCE_WEIGHT * (_get_confidence(row) - MIN_CONFIDENCE)
    score = combine_weights([place_type.base_score, confidence_weight, *weights])
    return round(score * get_chain_factor(place_type.category) if _is_chain(row) else score, 4)
