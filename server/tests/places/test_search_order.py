"""Compares each index strategy with filtering and sorting all places in Python."""

from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from roamlark.core.geometry import Coordinates, compute_distance_meters
from roamlark.places import score_statements
from roamlark.places.categories import Category
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.search import PlaceQuery, PlaceSort, search_places
from tests.fixtures.places import LISBON_ID

CATEGORIES = [Category.RESTAURANT, Category.BAR, Category.MUSEUM]
HOURS = ["", "24/7", "Mo-Sa 09:00-18:00", "19:00-03:00", "Jul-Aug 10:00-22:00"]
WEEK_START = datetime(2027, 5, 10, tzinfo=UTC)


def generate_position(random):
    """Lisbon's positions fall on both sides of the coarse cell boundary at 9° W."""
    return Coordinates(random.gauss(38.73, 0.03), random.gauss(-9.05, 0.06))


def generate_csv(random):
    lines = ["name,category,lat,lng,tags,opening_hours,price_level,score"]
    for number in range(400):
        position = generate_position(random)
        lines.append(
            f"Place {number},{random.choice(CATEGORIES)},{position.lat},{position.lng},"
            f"{random.choice(['', 'vegan', 'wifi'])},{random.choice(HOURS)},"
            f"{random.choice(['', 1, 3])},{random.randint(20, 60)}"
        )
    return "\n".join(lines)


def generate_query(random, sort):
    return PlaceQuery(
        center=random.choice([generate_position(random), None]),
        city_id=LISBON_ID,
        radius_meters=random.choice([500, 3_000, 20_000]),
        categories=random.sample(CATEGORIES, random.randint(0, 2)),
        tags=random.choice([[], ["vegan"]]),
        max_price_level=random.choice([None, 2]),
        open_at=random.choice([None, WEEK_START + timedelta(hours=random.randrange(7 * 24))]),
        sort=sort,
        limit=5,
        offset=random.choice([0, 5]),
    )


def list_expected_ids(places, query):
    ranks = []
    for place in places:
        distance = compute_distance_meters(query.get_center(), place)
        state = get_open_state(place, query.open_at) if query.open_at else OpenState.OPEN
        price_level = place.price_level if query.max_price_level else 0
        if (
            (distance <= query.radius_meters if query.center else place.city_id == query.city_id)
            and place.category in (query.categories or CATEGORIES)
            and set(query.tags) <= set(place.tags)
            and state != OpenState.CLOSED
            and (price_level or 0) <= (query.max_price_level or 0)
        ):
            rank = distance if query.sort == PlaceSort.DISTANCE else -place.quality_score
            ranks.append((state == OpenState.UNKNOWN, price_level is None, rank, place.id))
    return [place_id for *_, place_id in sorted(ranks)][query.offset : query.offset + query.limit]


@pytest.mark.parametrize("sort", [PlaceSort.TOP, PlaceSort.DISTANCE])
async def test_results_equal_brute_force(db, import_text, list_places, monkeypatch, sort):
    monkeypatch.setattr(score_statements, "MIN_SCANNED_ROW_COUNT", 10)
    random = Random(0)
    await import_text(generate_csv(random))
    places = await list_places()

    for query in (generate_query(random, sort) for _ in range(40)):
        place_ids = [place.id for place in await search_places(db, query)]
        assert place_ids == list_expected_ids(places, query), query
