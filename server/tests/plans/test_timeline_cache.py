"""Each test reads a Plan, which caches its days, before the change or the second viewer."""

import pytest
from sqlalchemy import update

from roamlark.places.cities import find_city
from roamlark.places.models import Place
from roamlark.rides.models import RideRequest, RideStatus
from tests.plans.support import (
    answer_invitation,
    build_note,
    build_ride,
    build_ride_item,
    build_stop,
    list_day_items,
)


@pytest.fixture
def create_cached_plan(client, user, create_plan):
    async def create(item):
        plan = await create_plan(owner=user, items_by_day={1: [item]})
        await list_day_items(client, plan)
        return plan

    return create


async def test_change_to_place_is_shown(runtime, client, create_cached_plan, create_place):
    plan = await create_cached_plan(build_stop(await create_place()))
    async with runtime.open_transaction() as db:
        await db.execute(update(Place).values(reported_price_level=3))

    [item] = await list_day_items(client, plan)

    assert item["place"]["price"]["text"] == "€€€"


async def test_change_to_ride_is_shown(runtime, client, user, create_cached_plan, save_row):
    plan = await create_cached_plan(build_ride_item(await save_row(build_ride(user))))
    async with runtime.open_transaction() as db:
        await db.execute(update(RideRequest).values(status=RideStatus.CANCELLED))

    [item] = await list_day_items(client, plan)

    assert item["ride"]["status"] == "cancelled"


async def test_new_dates_evaluate_hours_again(client, create_cached_plan, create_place):
    plan = await create_cached_plan(build_stop(await create_place(opening_hours="Fr 10:00-18:00")))
    dates = {"startDate": "2027-05-15", "endDate": "2027-05-17"}
    await client.patch(f"/v1/plans/{plan.id}", json=dates)

    [item] = await list_day_items(client, plan)

    assert item["warning"] == "closed_all_day"


async def test_new_city_changes_utc_offset_of_note(client, create_cached_plan):
    plan = await create_cached_plan(build_note("Breakfast", "09:00"))
    await client.patch(f"/v1/plans/{plan.id}", json={"cityId": find_city("Tokyo").id})

    [item] = await list_day_items(client, plan)

    assert item["startsAt"] == "2027-05-14T09:00:00+09:00"


async def test_guest_does_not_receive_owners_ride_address(
    other_client, user, create_cached_plan, save_row
):
    ride = await save_row(build_ride(user))
    plan = await create_cached_plan(build_ride_item(ride))

    response = await answer_invitation(other_client, plan.share_token)

    assert response.json()["days"][0]["items"][0]["ride"]["pickupName"] is None
