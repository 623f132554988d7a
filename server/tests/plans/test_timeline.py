import pytest

from roamlark.places.models import PlaceState
from tests.plans.support import build_note, build_ride, build_ride_item, build_stop, list_day_items

ALFAMA = {"lat": 38.7115, "lng": -9.13}
BELEM = {"lat": 38.6916, "lng": -9.216}


@pytest.fixture
def get_timeline(client, user, create_plan):
    """Return the API's items for a Friday with `items`."""

    async def get(*items):
        return await list_day_items(client, await create_plan(owner=user, items_by_day={1: items}))

    return get


@pytest.fixture
async def distant_places(create_place):
    return await create_place(**ALFAMA), await create_place(**BELEM)


@pytest.mark.parametrize(
    ("opening_hours", "at", "expected_warning"),
    [
        ("Mo-Su 10:00-18:00", "11:00", None),
        ("Mo-Su 10:00-18:00", None, None),
        ("Mo-Su 10:00-18:00", "19:00", "closed_at_time"),
        ("Mo-Su 10:00-18:00", "17:30", "closes_during_visit"),
        ("Sa-Su 10:00-18:00", "11:00", "closed_all_day"),
        ("Sa-Su 10:00-18:00", None, "closed_all_day"),
        ("Th 22:00-04:00", "01:00", None),
        (None, "03:00", None),
    ],
)
async def test_warning_follows_opening_hours(
    get_timeline, create_place, opening_hours, at, expected_warning
):
    place = await create_place(opening_hours=opening_hours)

    [item] = await get_timeline(build_stop(place, at, duration_minutes=60))

    assert item["warning"] == expected_warning


async def test_permanently_closed_place_has_warning(get_timeline, create_place):
    [item] = await get_timeline(build_stop(await create_place(state=PlaceState.CLOSED)))

    assert item["warning"] == "permanently_closed"


async def test_leg_skips_note_between_stops(get_timeline, distant_places):
    origin, destination = map(build_stop, distant_places)

    items = await get_timeline(origin, build_note("Bring a hat"), destination)

    assert items[2]["leg"]["fromItemId"] == items[0]["id"]
    assert items[2]["leg"]["mode"] == "drive"


async def test_ride_replaces_leg(get_timeline, distant_places, user, save_row):
    origin, destination = map(build_stop, distant_places)
    ride = await save_row(build_ride(user))

    items = await get_timeline(origin, build_ride_item(ride), destination)

    assert items[2]["leg"] is None


async def test_stop_is_late_by_travel_time_when_previous_ends_at_its_start(
    get_timeline, distant_places
):
    origin, destination = distant_places

    _, item = await get_timeline(
        build_stop(origin, "10:00", duration_minutes=60), build_stop(destination, "11:00")
    )

    assert item["lateMinutes"] == item["leg"]["durationMinutes"] > 0


async def test_stop_with_time_for_travel_is_not_late(get_timeline, distant_places):
    origin, destination = distant_places

    _, item = await get_timeline(
        build_stop(origin, "10:00", duration_minutes=60), build_stop(destination, "12:00")
    )

    assert item["lateMinutes"] == 0
