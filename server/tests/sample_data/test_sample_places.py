import re
from collections import Counter
from datetime import datetime, timedelta
from types import SimpleNamespace
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import func, select

from dev.sample_data import PLACE_PATHS, read_rows
from dev.seeds.places import seed_places
from roamlark.core.geometry import Coordinates, compute_distance_meters
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.cities import find_city
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.importing.pipeline import import_places
from roamlark.places.models import Place, PlaceState

ROWS_BY_CITY = {path.stem.replace("-", " "): read_rows(path) for path in PLACE_PATHS}
ALL_ROWS = [row for rows in ROWS_BY_CITY.values() for row in rows]
MONDAY = datetime(2027, 3, 1, tzinfo=ZoneInfo("UTC"))
TRIP_DAY_COUNT = 5
# Ranges reserved for fiction in the US, the UK and France, then ranges that no carrier assigns.
FICTIONAL_PHONE_PATTERN = re.compile(
    r"\+(1 212 555 01|44 20 7946 0|33 1 99 00|351 00|34 000|39 00 0000|81 3 0000|66 0 000)"
)


@pytest.fixture(params=ROWS_BY_CITY)
def city_name(request):
    return request.param


@pytest.fixture
def rows(city_name):
    return ROWS_BY_CITY[city_name]


def get_row_state(row, time):
    place = SimpleNamespace(opening_hours=row["opening_hours"], time_zone="UTC", country_code="PT")
    return get_open_state(place, time)


async def count_visible_samples(runtime):
    async with runtime.open_transaction() as db:
        result = await db.execute(
            select(Place.city_id, func.count())
            .where(Place.source == "sample", Place.state == PlaceState.VISIBLE)
            .group_by(Place.city_id)
        )
        return Counter(dict(result.all()))


def test_city_has_every_category_except_beaches(rows):
    assert {row["category"] for row in rows} >= set(Category) - {Category.BEACH}


def test_city_has_every_diet_and_feature(rows):
    tags = {tag for row in rows for tag in row["tags"].split("|")}

    assert tags >= {"vegan", "vegetarian", "gluten_free", "halal"}
    assert tags >= {"view", "outdoor_seating", "wheelchair", "family_friendly"}


@pytest.mark.parametrize(
    ("categories", "hour", "stops_per_day"),
    [(["cafe"], 9, 1), (SIGHT_CATEGORIES, 11, 4), (["restaurant"], 13, 1), (["restaurant"], 20, 2)],
)
def test_city_has_five_days_of_open_places_on_any_weekday(rows, categories, hour, stops_per_day):
    candidates = [row for row in rows if row["category"] in categories]
    times = [MONDAY + timedelta(days=day_offset, hours=hour) for day_offset in range(7)]

    open_counts = [
        sum(get_row_state(row, time) == OpenState.OPEN for row in candidates) for time in times
    ]

    assert min(open_counts) >= TRIP_DAY_COUNT * stops_per_day


@pytest.mark.parametrize(
    "pattern",
    [r"\d,\d", r"-0[1-6]:00", r"^Tu-Su", r"^$"],
    ids=["split shift", "past midnight", "closed day", "missing"],
)
def test_city_has_irregular_hours(rows, pattern):
    assert any(re.search(pattern, row["opening_hours"]) for row in rows)


def test_places_are_within_20_km_of_their_city(city_name, rows):
    city = find_city(city_name)
    positions = [Coordinates(float(row["lat"]), float(row["lng"])) for row in rows]

    assert max(compute_distance_meters(city, position) for position in positions) < 20_000


def test_listed_hours_parse():
    listed_rows = [row for row in ALL_ROWS if row["opening_hours"]]

    assert OpenState.UNKNOWN not in {get_row_state(row, MONDAY) for row in listed_rows}


def test_drivers_have_phone_numbers():
    assert all(row["phone"] for row in ALL_ROWS if row["category"] == Category.DRIVER)


def test_phone_numbers_are_fictional():
    assert all(FICTIONAL_PHONE_PATTERN.match(row["phone"]) for row in ALL_ROWS if row["phone"])


def test_websites_use_the_reserved_domain():
    assert all(row["website"].endswith(".example.com") for row in ALL_ROWS if row["website"])


async def test_repeated_seeding_stores_each_row_once(runtime):
    await seed_places(runtime)
    await seed_places(runtime)

    assert (await count_visible_samples(runtime)).total() == len(ALL_ROWS)


async def test_seeding_hides_samples_in_a_city_with_real_places(runtime, tmp_path):
    real_places_path = tmp_path / "places.csv"
    real_places_path.write_text("name,category,lat,lng\nChez Réel,restaurant,48.8570,2.3520\n")
    await import_places(runtime, [real_places_path])

    await seed_places(runtime)

    assert find_city("Paris").id not in await count_visible_samples(runtime)
