import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

TOKYO_MIDNIGHT = datetime(2027, 5, 14, 15, 0, tzinfo=UTC)


@pytest.fixture
async def tokyo_place(create_place):
    return await create_place(lat=35.6895, lng=139.6917)


async def test_check_in_at_149_meters_awards_10_stars(post_check_in, place, get_stars):
    await post_check_in(place, distance_meters=149)

    assert (await get_stars())["balance"] == 10


async def test_check_in_at_151_meters_is_refused_with_the_distance(post_check_in, place):
    error = (await post_check_in(place, distance_meters=151)).json()

    assert (error["code"], error["params"]) == ("check_in_too_far", {"distanceMeters": 151})


@pytest.mark.parametrize(
    ("position", "expected_code"),
    [({"isMocked": True}, "position_mocked"), ({"accuracyMeters": 101}, "position_imprecise")],
)
async def test_untrusted_position_is_refused(post_check_in, place, position, expected_code):
    response = await post_check_in(place, position=position)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(("offset_seconds", "expected_points"), [(-1, 0), (0, 10)])
async def test_visit_day_ends_at_midnight_of_the_place(
    post_check_in, tokyo_place, clock, offset_seconds, expected_points
):
    await post_check_in(tokyo_place)
    clock.set_time(TOKYO_MIDNIGHT + timedelta(seconds=offset_seconds))

    response = await post_check_in(tokyo_place)

    assert response.json()["points"] == expected_points


async def test_rewards_name_the_next_midnight_of_the_place(post_check_in, tokyo_place, client):
    await post_check_in(tokyo_place)

    rewards = (await client.get(f"/v1/places/{tokyo_place.id}/rewards")).json()

    assert rewards["nextCheckInAt"] == "2027-05-15T00:00:00+09:00"


async def test_50_parallel_check_ins_award_once(post_check_in, place, get_stars):
    responses = await asyncio.gather(*(post_check_in(place) for _ in range(50)))

    assert sum(response.json()["points"] for response in responses) == 10
    assert (await get_stars())["balance"] == 10


async def test_future_time_does_not_claim_the_next_day(post_check_in, place):
    await post_check_in(place)

    response = await post_check_in(place, occurredAt="2027-05-15T12:00:00Z")

    assert response.json()["points"] == 0


async def test_replay_after_midnight_awards_nothing(post_check_in, place, clock):
    fields = {"id": str(uuid4()), "occurredAt": "2027-05-20T12:00:00Z"}
    await post_check_in(place, **fields)
    clock.advance_time(timedelta(days=1))

    response = await post_check_in(place, **fields)

    assert response.json()["points"] == 0


async def test_queued_check_in_counts_for_the_day_of_the_tap(post_check_in, place):
    await post_check_in(place)

    response = await post_check_in(place, occurredAt="2027-05-13T12:00:00Z")

    assert response.json()["points"] == 10


@pytest.mark.parametrize("occurred_at", ["2027-05-13T11:59:59Z", "0001-01-01T00:00:00+14:00"])
async def test_check_in_older_than_24_hours_is_refused(post_check_in, place, occurred_at):
    response = await post_check_in(place, occurredAt=occurred_at)

    assert response.json()["code"] == "check_in_expired"


@pytest.mark.parametrize(("hour_count", "expected_status"), [(2, 422), (14, 200)])
async def test_travel_is_limited_to_the_speed_of_a_flight(
    post_check_in, place, tokyo_place, clock, hour_count, expected_status
):
    await post_check_in(place)
    clock.advance_time(timedelta(hours=hour_count))

    response = await post_check_in(tokyo_place)

    assert response.status_code == expected_status


async def test_queued_check_in_is_compared_with_a_later_one(post_check_in, place, tokyo_place):
    await post_check_in(place)

    response = await post_check_in(tokyo_place, occurredAt="2027-05-14T11:00:00Z")

    assert response.json()["code"] == "check_in_too_fast"


async def test_adjacent_places_can_be_visited_at_the_same_time(post_check_in, place, create_place):
    adjacent_place = await create_place(lat=place.lat + 0.002)
    await post_check_in(place)

    response = await post_check_in(adjacent_place, distance_meters=-120)

    assert response.json()["points"] == 10


async def test_passport_has_one_stamp_per_city_dated_by_the_first_visit(
    post_check_in, place, tokyo_place, clock, get_stars
):
    for visited_place in (place, tokyo_place, place):
        await post_check_in(visited_place)
        clock.advance_time(timedelta(days=1))

    stamps = (await get_stars())["stamps"]

    assert [(stamp["city"]["name"], stamp["firstVisitDate"]) for stamp in stamps] == [
        ("Tokyo", "2027-05-15"),
        ("Lisbon", "2027-05-14"),
    ]
