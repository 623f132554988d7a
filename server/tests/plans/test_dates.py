from uuid import uuid4

import pytest

from roamlark.places.cities import find_city
from tests.plans.support import (
    answer_invitation,
    build_note,
    build_note_body,
    build_ride,
    build_ride_item,
    get_detail,
    list_notes_by_day,
)


@pytest.fixture
async def plan(create_plan, user):
    items_by_day = {
        1: [build_note("Fri", "10:00")],
        2: [build_note("Sat", "11:00")],
        3: [build_note("Sun", "09:00")],
    }
    return await create_plan(owner=user, items_by_day=items_by_day)


async def change_dates(client, plan, start_day, end_day):
    dates = {"startDate": f"2027-05-{start_day}", "endDate": f"2027-05-{end_day}"}
    return await client.patch(f"/v1/plans/{plan.id}", json=dates)


async def create_plan_without_city(client):
    body = {"id": str(uuid4()), "title": "Trip", "startDate": "2027-06-01", "endDate": "2027-06-02"}
    return (await client.post("/v1/plans", json=body)).json()


@pytest.mark.parametrize(
    ("start_day", "end_day", "expected_notes"),
    [
        pytest.param(21, 23, [["Fri"], ["Sat"], ["Sun"]], id="moved"),
        pytest.param(14, 17, [["Fri"], ["Sat"], ["Sun"], []], id="later end"),
        pytest.param(13, 16, [[], ["Fri"], ["Sat"], ["Sun"]], id="earlier start"),
        pytest.param(14, 15, [["Fri"], ["Sat", "Sun"]], id="earlier end"),
        pytest.param(15, 16, [["Sat", "Fri"], ["Sun"]], id="later start"),
        pytest.param(28, 28, [["Fri", "Sat", "Sun"]], id="moved and shortened"),
    ],
)
async def test_date_change_keeps_every_item(client, plan, start_day, end_day, expected_notes):
    response = await change_dates(client, plan, start_day, end_day)

    assert list_notes_by_day(response) == expected_notes


async def test_item_of_removed_day_loses_its_time(client, plan):
    response = await change_dates(client, plan, 14, 15)

    assert [item["time"] for item in response.json()["days"][1]["items"]] == ["11:00", None]


async def test_replayed_date_change_moves_items_once(client, plan):
    await change_dates(client, plan, 13, 16)

    response = await change_dates(client, plan, 13, 16)

    assert list_notes_by_day(response) == [[], ["Fri"], ["Sat"], ["Sun"]]


async def test_moved_plan_warns_about_booked_ride(client, user, create_plan, save_row):
    ride = await save_row(build_ride(user))
    plan = await create_plan(owner=user, items_by_day={1: [build_ride_item(ride)]})

    response = await change_dates(client, plan, 21, 23)

    [item] = response.json()["days"][0]["items"]
    assert item["warning"] == "ride_on_other_date"
    assert item["startsAt"] == "2027-05-14T18:00:00+01:00"


async def test_city_change_applies_from_its_day(client, plan):
    body = {"cityId": find_city("Madrid").id}

    response = await client.patch(f"/v1/plans/{plan.id}/days/2", json=body)

    assert [day["items"][0]["startsAt"] for day in response.json()["days"]] == [
        "2027-05-14T10:00:00+01:00",
        "2027-05-15T11:00:00+02:00",
        "2027-05-16T09:00:00+02:00",
    ]


@pytest.mark.parametrize("time_zone", ["Pacific/Pago_Pago", "Pacific/Kiritimati"])
async def test_dates_do_not_depend_on_user_time_zone(create_user, create_client, time_zone):
    client = await create_client(await create_user(time_zone=time_zone))

    detail = await create_plan_without_city(client)

    assert [day["date"] for day in detail["days"]] == ["2027-06-01", "2027-06-02"]


async def test_evening_item_in_new_york_stays_on_its_day_for_guest_in_tokyo(
    user, create_user, create_client, create_plan
):
    items_by_day = {1: [build_note("Jazz", "21:00")]}
    plan = await create_plan(owner=user, city=find_city("NYC"), items_by_day=items_by_day)
    client = await create_client(await create_user(time_zone="Asia/Tokyo"))
    await answer_invitation(client, plan.share_token)

    detail = await get_detail(client, plan)

    assert detail["days"][0]["items"][0]["startsAt"] == "2027-05-14T21:00:00-04:00"


@pytest.mark.parametrize("time_zone", ["Asia/Kolkata", "Asia/Calcutta"])
async def test_both_names_of_indian_time_zone_work(create_user, create_client, time_zone):
    client = await create_client(await create_user(time_zone=time_zone))
    path = f"/v1/plans/{(await create_plan_without_city(client))['id']}"

    response = await client.post(f"{path}/items", json=build_note_body("Chai", time="16:00"))

    assert response.json()["days"][0]["items"][0]["startsAt"] == "2027-06-01T16:00:00+05:30"
    assert "TZOFFSETTO:+0530" in (await client.get(f"{path}/calendar")).text
