import pytest

from roamlark.places.cities import find_city
from roamlark.rides.airports import search_airports


def search_codes(text, city_name):
    city = find_city(city_name)
    return {airport.code for airport in search_airports(text, city, city.country_code)}


@pytest.mark.parametrize(
    ("city_name", "expected_codes"),
    [
        ("Lisbon", {"LIS"}),
        ("Porto", {"OPO"}),
        ("Barcelona", {"BCN"}),
        ("Berlin", {"BER"}),
        ("Paris", {"CDG", "ORY"}),
        ("Rome", {"FCO", "CIA"}),
        ("London", {"LHR", "LGW", "LCY", "LTN", "STN"}),
        ("New York", {"JFK", "LGA", "EWR"}),
        ("Tokyo", {"HND", "NRT"}),
        ("Bangkok", {"BKK", "DMK"}),
        ("Istanbul", {"IST", "SAW"}),
    ],
)
def test_city_has_only_its_passenger_airports(city_name, expected_codes):
    assert search_codes("the airport", city_name) == expected_codes


@pytest.mark.parametrize(
    ("text", "city_name", "expected_code"),
    [
        ("heathrow terminal 5", "London", "LHR"),
        ("jfk", "New York", "JFK"),
        ("Roissy", "Paris", "CDG"),
        ("Beauvais airport", "Paris", "BVA"),
        ("Haneda", "Tokyo", "HND"),
    ],
)
def test_airport_is_found_by_name_or_code(text, city_name, expected_code):
    assert search_codes(text, city_name) == {expected_code}


@pytest.mark.parametrize(
    ("text", "city_name"),
    [("Le Bourget", "Paris"), ("Northolt", "London"), ("Teterboro", "New York")],
)
def test_air_base_or_business_field_is_not_found(text, city_name):
    assert search_codes(text, city_name) == set()
