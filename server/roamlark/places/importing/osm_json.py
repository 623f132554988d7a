"""Reads OpenStreetMap data as GeoJSON sequences, GeoJSON collections and Overpass responses."""

import re
from collections.abc import Callable, Iterable, Iterator
from datetime import date
from functools import partial
from typing import Any, TextIO

import ijson
from pydantic_core import from_json

from roamlark.places.importing.geometry import compute_footprint
from roamlark.places.importing.osm_tags import OsmElement, convert_element
from roamlark.places.importing.records import PlaceFileError, RowIterator, SkippedRow, SkipReason

RECORD_SEPARATOR = "\x1e"
CHUNK_LENGTH = 65_536
# `n123` is written by `osmium export --add-unique-id=type_id`, `node/123` by Overpass Turbo.
FEATURE_ID_PATTERN = re.compile(r"([nwra])[a-z]*/?(\d{1,18})")
ELEMENT_TYPES = {"n": "node", "w": "way", "r": "relation"}


def read_geojson_sequence(stream: TextIO, today: date) -> RowIterator:
    lines = (line.strip(RECORD_SEPARATOR + " \t\r\n") for line in stream)
    return _convert_items(lines, "line", lambda line: _parse_feature(from_json(line)), today)


def read_geojson_collection(stream: TextIO, today: date) -> RowIterator:
    features = _iterate_values(stream, "features.item")
    return _convert_items(features, "feature", _parse_feature, today)


def read_overpass_response(stream: TextIO, today: date) -> RowIterator:
    # Overpass reports a timeout after the elements that it had found until then.
    for remark in _iterate_values(stream, "remark"):
        if str(remark).startswith("runtime error"):
            raise PlaceFileError(f"Overpass response is incomplete: {remark}")
    elements = _iterate_values(stream, "elements.item")
    return _convert_items(elements, "element", _parse_overpass_element, today)


def _iterate_values(stream: TextIO, prefix: str) -> Iterator[Any]:
    """Yield the values at the ijson `prefix`, without loading the document."""
    stream.seek(0)
    chunks = (text.encode() for text in iter(partial(stream.read, CHUNK_LENGTH), ""))
    try:
        yield from ijson.items(ijson.from_iter(chunks), prefix, use_float=True)
    except ijson.JSONError as error:
        raise PlaceFileError(f"invalid or truncated JSON: {error}") from None


def _convert_items(
    items: Iterable[Any], unit: str, parse_item: Callable[[Any], OsmElement], today: date
) -> RowIterator:
    for number, item in enumerate(items, start=1):
        if not item:
            continue
        try:
            yield convert_element(parse_item(item), today)
        except ValueError as error:
            yield SkippedRow(SkipReason.MALFORMED, f"{unit} {number}: {error}")


def _parse_feature(feature: Any) -> OsmElement:
    tags = _read_tags(feature, "properties")
    identifier = tags.get("@type", "") + str(tags.get("@id") or feature.get("id"))
    return OsmElement(*_parse_id(identifier), tags, *compute_footprint(feature.get("geometry")))


def _parse_overpass_element(element: Any) -> OsmElement:
    tags = _read_tags(element, "tags")
    match element:
        case {"lat": lat, "lon": lng} | {"center": {"lat": lat, "lon": lng}}:
            geometry = {"type": "Point", "coordinates": [lng, lat]}
        case {"bounds": {"minlat": south, "minlon": west, "maxlat": north, "maxlon": east}}:
            geometry = {"type": "LineString", "coordinates": [[west, south], [east, north]]}
        case _:
            raise ValueError("element has no position; end the Overpass query with `out center`")
    identifier = f"{element.get('type')}/{element.get('id')}"
    return OsmElement(*_parse_id(identifier), tags, *compute_footprint(geometry))


def _read_tags(item: Any, key: str) -> dict[str, str]:
    tags = (item.get(key) or {}) if isinstance(item, dict) else None
    if not isinstance(tags, dict):
        raise ValueError(f"expected a JSON object whose {key!r} is an object")
    return {name: str(value) for name, value in tags.items() if value is not None}


def _parse_id(identifier: str) -> tuple[str, int]:
    """Return the element's type and id. The id is 0 if the item has no OpenStreetMap id."""
    match = FEATURE_ID_PATTERN.fullmatch(identifier)
    if match is None:
        return "node", 0
    if match[1] == "a":
        # Osmium numbers an area as twice the id of its way, plus one for a relation.
        element_id, is_relation = divmod(int(match[2]), 2)
        return "relation" if is_relation else "way", element_id
    return ELEMENT_TYPES[match[1]], int(match[2])
