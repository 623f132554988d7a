import pytest

from roamlark.core.geometry import Coordinates
from roamlark.places.cities import find_city, find_nearest_city, search_cities


@pytest.mark.parametrize(
    ("query", "name", "country_code"),
    [
        ("NYC", "New York City", "US"),
        ("Lisboa", "Lisbon", "PT"),
        ("munchen", "Munich", "DE"),
        ("Paris", "Paris", "FR"),
        ("Paris, Texas", "Paris", "US"),
        ("cambridge uk", "Cambridge", "GB"),
        ("Valencia", "Valencia", "ES"),
        ("京都", "Kyoto", "JP"),
        ("barcel", "Barcelona", "ES"),
        ("Amsterdma", "Amsterdam", "NL"),
        ("Brooklyn", "New York City", "US"),
    ],
)
def test_search_ranks_the_intended_city_first(query, name, country_code):
    city = search_cities(query)[0]

    assert (city.name, city.country_code) == (name, country_code)


@pytest.mark.parametrize("query", ["", " , ", "zzzzqqq"])
def test_search_without_a_match_is_empty(query):
    assert search_cities(query) == []


def test_exact_lookup_rejects_a_prefix():
    assert find_city("Barcel") is None


def test_exact_lookup_rejects_the_nickname_of_a_small_town():
    assert find_city("the river") is None


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        pytest.param(40.7794, -73.9632, "New York City", id="Manhattan"),
        pytest.param(40.7282, -74.0776, "Jersey City", id="across the state line"),
        pytest.param(51.5138, -0.0984, "London", id="City of London"),
        pytest.param(38.7635, -9.0937, "Lisbon", id="outer parish"),
        pytest.param(41.9022, 12.4539, "Rome", id="Vatican"),
        pytest.param(24.4672, 39.6112, "Madinah", id="large central district"),
    ],
)
def test_position_belongs_to_the_city_a_traveller_would_name(lat, lng, expected):
    assert find_nearest_city(Coordinates(lat, lng)).name == expected


@pytest.mark.parametrize(("lat", "lng"), [(-90, 0), (90, 180), (-48.9, -123.4)])
def test_remote_position_still_has_a_nearest_city(lat, lng):
    assert find_nearest_city(Coordinates(lat, lng)).parent_id is None
