"""Reads nodes, ways and multipolygon relations from an .osm.pbf file."""

from datetime import date
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import osmium
from osmium.filter import KeyFilter
from osmium.geom import GeoJSONFactory
from pydantic_core import from_json

from roamlark.places.importing.geometry import compute_footprint
from roamlark.places.importing.osm_tags import (
    TYPE_KEYS,
    TYPE_KEYS_BY_LIFECYCLE_KEY,
    OsmElement,
    convert_element,
)
from roamlark.places.importing.records import (
    PlaceFileError,
    PlaceRecord,
    RowIterator,
    SkippedRow,
    SkipReason,
)

GEOMETRY_FACTORY = GeoJSONFactory()


def read_pbf(path: Path, today: date) -> RowIterator:
    keys = [*TYPE_KEYS, *TYPE_KEYS_BY_LIFECYCLE_KEY]
    with TemporaryDirectory() as index_directory:
        processor = (
            osmium.FileProcessor(osmium.io.File(str(path), "pbf"))
            # A country has hundreds of millions of node positions, so they are kept on disk.
            .with_locations(f"sparse_file_array,{Path(index_directory) / 'nodes'}")
            .with_areas(KeyFilter(*keys))
            .with_filter(KeyFilter(*keys))
        )
        try:
            for entity in processor:
                if not _is_repeated_as_area(entity):
                    yield _convert_entity(entity, today)
        except RuntimeError as error:
            raise PlaceFileError(f"invalid PBF file: {error}") from None


def _is_repeated_as_area(entity: Any) -> bool:
    if entity.is_way():
        return bool(entity.is_closed() and entity.tags.get("area") != "no")
    return bool(entity.is_relation())


def _convert_entity(entity: Any, today: date) -> PlaceRecord | SkippedRow:
    if entity.is_area():
        element_type, element_id = "way" if entity.from_way() else "relation", entity.orig_id()
    else:
        element_type, element_id = "node" if entity.is_node() else "way", entity.id
    try:
        footprint = compute_footprint(from_json(_create_geojson(entity)))
    except (ValueError, RuntimeError, osmium.InvalidLocationError):
        return SkippedRow(SkipReason.INCOMPLETE_GEOMETRY)
    element = OsmElement(element_type, element_id, dict(entity.tags), *footprint)
    return convert_element(element, today)


def _create_geojson(entity: Any) -> str:
    if entity.is_node():
        return GEOMETRY_FACTORY.create_point(entity)
    if entity.is_way():
        return GEOMETRY_FACTORY.create_linestring(entity)
    return GEOMETRY_FACTORY.create_multipolygon(entity)
