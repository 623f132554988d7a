from roamlark.rides.fares import Fare, FareTable, estimate_fare

RATES = {"base": 300, "per_kilometer": 100, "per_minute": 35, "minimum": 500}
COUNTRY_FARE = Fare(country_code="PT", currency="EUR", **RATES)
CITY_FARE = Fare(country_code="PT", city="Porto", currency="EUR", **RATES)
TABLE = FareTable(fares=[COUNTRY_FARE, CITY_FARE])


def estimate_text(fare=COUNTRY_FARE, **values):
    defaults = {"distance_meters": 10_000, "duration_minutes": 20, "passenger_count": 1}
    return estimate_fare(TABLE, fare, **defaults | values).text


def test_estimate_is_a_range_around_the_metered_fare():
    assert estimate_text() == "€18–24"


def test_short_ride_costs_the_minimum():
    assert estimate_text(distance_meters=300, duration_minutes=1) == "€5"


def test_five_passengers_pay_for_two_vehicles():
    assert estimate_text(passenger_count=5) == "€36–48"


def test_currency_without_minor_units_is_rounded_to_two_digits():
    fare = Fare(country_code="JP", currency="JPY", **RATES)

    assert estimate_text(fare, distance_meters=10_400) == "JP¥1,900–2,500"


def test_city_fare_overrides_country_fare():
    assert TABLE.find_fare(country_code="PT", city_name="Porto") is CITY_FARE
    assert TABLE.find_fare(country_code="PT", city_name="Faro") is COUNTRY_FARE
