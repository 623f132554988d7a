import asyncio
from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from dev.statements import record_statements
from roamlark.places.cities import find_city
from roamlark.rides.models import RideStatus
from tests.fixtures.places import LISBON_ID
from tests.plans.support import build_note_body, build_ride, build_stop


def build_plan_body(**fields):
    dates = {"startDate": "2027-06-01", "endDate": "2027-06-03"}
    return {"id": str(uuid4()), "title": "Lisbon", "cityId": LISBON_ID, **dates, **fields}


async def list_titles(client, **params):
    response = await client.get("/v1/plans", params=params)
    return [plan["title"] for plan in response.json()["items"]]


async def count_statements(runtime, client, path):
    with record_statements(runtime) as statements:
        (await client.get(path)).raise_for_status()
    return len(statements)


async def test_plan_can_last_30_days(client):
    response = await client.post("/v1/plans", json=build_plan_body(endDate="2027-06-30"))

    assert len(response.json()["days"]) == 30


@pytest.mark.parametrize("end_date", ["2027-05-31", "2027-07-01"])
async def test_reversed_or_31_day_range_is_rejected(client, end_date):
    response = await client.post("/v1/plans", json=build_plan_body(endDate=end_date))

    assert response.json()["code"] == "plan_dates_invalid"


@pytest.mark.parametrize("title", ["  ", "x" * 81])
async def test_blank_or_long_title_is_rejected(client, title):
    response = await client.post("/v1/plans", json=build_plan_body(title=title))

    assert response.status_code == 422


async def test_parallel_replays_create_one_plan(client):
    body = build_plan_body()

    responses = await asyncio.gather(*(client.post("/v1/plans", json=body) for _ in range(3)))

    assert {response.status_code for response in responses} == {201}
    assert await list_titles(client) == ["Lisbon"]


async def test_create_with_id_of_another_users_plan_is_rejected(other_client, plan):
    response = await other_client.post("/v1/plans", json=build_plan_body(id=str(plan.id)))

    assert response.status_code == 404


@pytest.mark.parametrize("suffix", ["", "/places", "/calendar"])
async def test_plan_is_hidden_from_user_who_has_not_joined(other_client, plan, suffix):
    response = await other_client.get(f"/v1/plans/{plan.id}{suffix}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("PATCH", "", {"title": "Mine"}),
        ("DELETE", "", None),
        ("POST", "/items", build_note_body("Mine")),
        ("POST", "/guests", {"id": str(uuid4()), "name": "Ines"}),
        ("POST", "/links", None),
    ],
)
async def test_guest_cannot_edit(guest_client, plan, method, suffix, body):
    response = await guest_client.request(method, f"/v1/plans/{plan.id}{suffix}", json=body)

    assert response.status_code == 404


async def test_deleted_plan_leaves_guests_list(client, guest_client, plan):
    await client.delete(f"/v1/plans/{plan.id}")

    assert await list_titles(guest_client) == []


async def test_list_is_paged_nearest_first(client, user, create_plan):
    for month in (8, 6, 7):
        await create_plan(owner=user, title=f"Month {month}", start_date=date(2027, month, 1))

    first_page = (await client.get("/v1/plans", params={"limit": 2})).json()

    assert [plan["title"] for plan in first_page["items"]] == ["Month 6", "Month 7"]
    assert await list_titles(client, offset=first_page["nextOffset"]) == ["Month 8"]


@pytest.mark.parametrize(("utc_hour", "period"), [(3, "upcoming"), (4, "past")])
async def test_plan_ends_at_destination_midnight(
    client, clock, user, create_plan, utc_hour, period
):
    await create_plan(owner=user, title="NYC", city=find_city("NYC"), day_count=1)
    clock.set_time(datetime(2027, 5, 15, utc_hour, 30, tzinfo=UTC))

    assert await list_titles(client, period=period) == ["NYC"]


async def test_today_has_own_and_joined_plans_but_no_past_one(
    guest_client, other_user, create_plan
):
    await create_plan(owner=other_user, title="Own", start_date=date(2027, 6, 1))
    await create_plan(owner=other_user, title="Past", start_date=date(2027, 4, 1))

    response = await guest_client.get("/v1/today")

    assert [plan["title"] for plan in response.json()["plans"]] == ["Lisbon with friends", "Own"]


async def test_today_has_booked_rides_but_no_draft(client, user, save_row):
    await save_row(build_ride(user))
    await save_row(build_ride(user, RideStatus.DRAFT))

    response = await client.get("/v1/today")

    assert [ride["pickupAt"] for ride in response.json()["rides"]] == ["2027-05-14T18:00:00+01:00"]


async def test_plan_places_list_each_place_once(client, user, create_plan, create_place):
    place = await create_place()
    items_by_day = {1: [build_stop(place)], 2: [build_stop(place)]}
    plan = await create_plan(owner=user, items_by_day=items_by_day)

    response = await client.get(f"/v1/plans/{plan.id}/places")

    assert [detail["id"] for detail in response.json()] == [place.id]


@pytest.mark.parametrize(
    "path", ["/v1/plans/{plan.id}", "/invitations/{plan.share_token}", "/v1/today"]
)
async def test_statement_count_does_not_grow_with_plan(
    runtime, client, user, create_plan, create_place, path
):
    places = [await create_place() for _ in range(3)]
    small_plan = await create_plan(owner=user, items_by_day={1: [build_stop(places[0])]})
    expected_count = await count_statements(runtime, client, path.format(plan=small_plan))
    items_by_day = {day: list(map(build_stop, places)) for day in range(1, 11)}
    plan = await create_plan(owner=user, day_count=10, items_by_day=items_by_day, guest_count=5)

    assert await count_statements(runtime, client, path.format(plan=plan)) == expected_count
