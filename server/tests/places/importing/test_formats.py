import gzip
import json
from datetime import date

import osmium
import pyarrow as pa
import pytest
import shapely
from osmium.osm.mutable import Node, Relation, Way
from pyarrow import parquet

from roamlark.places.importing.files import read_rows
from roamlark.places.importing.records import PlaceFileError, SkipReason
from roamlark.places.sources import PlaceSource
from tests.fixtures.places import build_feature, format_features

CAFE_TAGS = {"amenity": "cafe", "name": "Sol"}
OVERPASS_ELEMENTS = [
    {"type": "node", "id": 1, "lat": 38.7, "lon": -9.1, "tags": CAFE_TAGS},
    {"type": "way", "id": 2, "center": {"lat": 38.7, "lon": -9.1}, "tags": CAFE_TAGS},
]
OVERTURE_ROW = {
    "id": "0a1b",
    "geometry": shapely.Point(-9.1, 38.7).wkb,
    "names": {"primary": "Umi"},
    "taxonomy": {"hierarchy": ["food_and_drink", "restaurant", "sushi_restaurant"]},
    "confidence": 0.9,
}


@pytest.fixture
def path(tmp_path):
    return tmp_path / "places"


def read_file(path):
    return list(read_rows(path, csv_source=PlaceSource.OPERATOR, today=date(2027, 5, 14)))


def test_gzipped_geojson_sequence(path):
    path.write_bytes(gzip.compress(format_features(build_feature(1), build_feature(2)).encode()))

    assert [record.id for record in read_file(path)] == ["osm-n1", "osm-n2"]


def test_geojson_feature_collection(path):
    path.write_text(json.dumps({"type": "FeatureCollection", "features": [build_feature()]}))

    assert [record.id for record in read_file(path)] == ["osm-n1"]


def test_pin_of_a_concave_outline_is_inside_it(path):
    outline = shapely.box(0, 0, 3, 3) - shapely.box(1, 1, 2, 3)
    path.write_text(format_features(build_feature() | {"geometry": outline.__geo_interface__}))

    [record] = read_file(path)

    assert outline.contains(shapely.Point(record.lng, record.lat))


@pytest.mark.parametrize(
    "change",
    [
        {"geometry": None},
        {"geometry": {"type": "Point", "coordinates": [0, 91]}},
        {"geometry": {"type": "Polygon", "coordinates": []}},
        {"properties": [1]},
    ],
)
def test_invalid_feature_is_reported_with_its_line(path, change):
    path.write_text(format_features(build_feature() | change))

    [row] = read_file(path)

    assert row.detail.startswith("line 1: ")


def test_truncated_gzip_file_is_rejected(path):
    path.write_bytes(gzip.compress(format_features(build_feature()).encode())[:-10])

    with pytest.raises(PlaceFileError, match="cannot read"):
        read_file(path)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_overpass_elements(path, encoding):
    path.write_text(json.dumps({"elements": OVERPASS_ELEMENTS}), encoding)

    assert [record.id for record in read_file(path)] == ["osm-n1", "osm-w2"]


def test_truncated_overpass_response_is_rejected(path):
    path.write_text(json.dumps({"elements": OVERPASS_ELEMENTS})[:-20])

    with pytest.raises(PlaceFileError, match="truncated JSON"):
        read_file(path)


def test_timed_out_overpass_response_is_rejected(path):
    path.write_text(json.dumps({"elements": [], "remark": "runtime error: Query timed out"}))

    with pytest.raises(PlaceFileError, match="timed out"):
        read_file(path)


def test_pbf_nodes_closed_ways_and_multipolygons(path):
    park_tags = {"leisure": "park", "name": "Jardim"}
    with osmium.SimpleWriter(osmium.io.File(str(path), "pbf")) as writer:
        writer.add(Node(id=1, location=(0, 0), tags=CAFE_TAGS))
        writer.add(Node(id=2, location=(0.01, 0)))
        writer.add(Node(id=3, location=(0, 0.01)))
        writer.add(Way(id=4, nodes=[1, 2, 3, 1], tags=CAFE_TAGS))
        writer.add(Way(id=5, nodes=[1, 2, 3, 1]))
        members = [("w", 5, "outer")]
        writer.add(Relation(id=6, members=members, tags={"type": "multipolygon", **park_tags}))

    assert {record.id for record in read_file(path)} == {"osm-n1", "osm-w4", "osm-r6"}


def test_overture_place(path):
    parquet.write_table(pa.Table.from_pylist([OVERTURE_ROW]), path)

    [record] = read_file(path)

    assert (record.id, record.lat, record.lng) == ("overture-0a1b", 38.7, -9.1)
    assert (record.category, record.tags) == ("restaurant", ("sushi",))


def test_overture_place_with_low_confidence_is_skipped(path):
    parquet.write_table(pa.Table.from_pylist([OVERTURE_ROW | {"confidence": 0.3}]), path)

    assert [row.reason for row in read_file(path)] == [SkipReason.LOW_CONFIDENCE]


def test_other_parquet_file_is_rejected(path):
    parquet.write_table(pa.table({"id": [1]}), path)

    with pytest.raises(PlaceFileError, match="taxonomy"):
        read_file(path)
