import json
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest

from dev.settings import load_dev_settings
from roamlark.adapters.ride import create_ride_provider
from roamlark.rides.schemas import RideLocation


def create_provider(query, **settings):
    template = f"https://cars.example/book?{query}"
    return create_ride_provider(
        load_dev_settings(ride_provider_name="Cars", ride_link_template=template, **settings)
    )


def build_link_parameters(query):
    link = create_provider(query).build_link(
        reference=uuid4(),
        pickup=RideLocation(name="Café & Co", address="Rua #1", lat=38.7, lng=-9.1),
        dropoff=RideLocation(name="Rua {reference} 2"),
        pickup_at=datetime(2027, 5, 16, 16, 0, tzinfo=UTC),
        passenger_count=2,
    )
    return dict(httpx.URL(link).params)


def test_values_are_percent_encoded():
    parameters = build_link_parameters("from={pickup_name}&to={dropoff_address}")

    assert parameters == {"from": "Café & Co", "to": "Rua {reference} 2"}


def test_json_placeholder_holds_coordinates_and_address_lines():
    parameters = build_link_parameters("pickup={pickup_json}")

    assert json.loads(parameters["pickup"]) == {
        "latitude": 38.7,
        "longitude": -9.1,
        "addressLine1": "Café & Co",
        "addressLine2": "Rua #1",
    }


def test_unlocated_address_has_empty_coordinates():
    assert build_link_parameters("lat={dropoff_latitude}") == {"lat": ""}


def test_unknown_placeholder_stops_the_start():
    with pytest.raises(SystemExit, match=r"RIDE_LINK_TEMPLATE.*pickup_lat"):
        create_provider("lat={pickup_lat}")


def test_invalid_fare_table_stops_the_start(tmp_path):
    path = tmp_path / "fares.json"
    path.write_text('{"fares": [{"country_code": "Portugal"}]}')

    with pytest.raises(SystemExit, match="RIDE_FARE_TABLE_PATH"):
        create_provider("", ride_fare_table_path=path)
