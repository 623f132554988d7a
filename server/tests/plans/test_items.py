from uuid import uuid4

import pytest

from roamlark.plans.models import MAX_ITEM_COUNT
from tests.plans.support import build_note, build_note_body, build_ride, list_notes_by_day


@pytest.fixture
async def plan(create_plan, user):
    items = [build_note("Breakfast", "09:00"), build_note("Stroll"), build_note("Dinner", "20:00")]
    return await create_plan(owner=user, day_count=2, items_by_day={1: items})


async def add_item(client, plan, body):
    return await client.post(f"/v1/plans/{plan.id}/items", json=body)


async def update_item(client, plan, item_index, **changes):
    path = f"/v1/plans/{plan.id}/items/{plan.items[item_index].id}"
    return await client.patch(path, json=changes)


async def test_timed_item_is_inserted_before_first_later_item(client, plan):
    response = await add_item(client, plan, build_note_body("Lunch", time="13:00"))

    assert list_notes_by_day(response)[0] == ["Breakfast", "Stroll", "Lunch", "Dinner"]


async def test_adding_untimed_item_does_not_reorder_day(client, plan):
    await update_item(client, plan, 2, index=0)

    response = await add_item(client, plan, build_note_body("Postcards"))

    assert list_notes_by_day(response)[0] == ["Dinner", "Breakfast", "Stroll", "Postcards"]


async def test_replayed_addition_adds_one_item(client, plan):
    body = build_note_body("Postcards", day=2)
    await add_item(client, plan, body)

    response = await add_item(client, plan, body)

    assert list_notes_by_day(response)[1] == ["Postcards"]


async def test_text_of_a_note_item_cannot_be_cleared(client, plan):
    response = await update_item(client, plan, 0, note=None)

    assert response.status_code == 422


async def test_new_time_that_fits_keeps_position(client, plan):
    response = await update_item(client, plan, 0, time="10:00")

    assert list_notes_by_day(response)[0] == ["Breakfast", "Stroll", "Dinner"]


async def test_new_time_that_contradicts_position_moves_item(client, plan):
    response = await update_item(client, plan, 1, time="22:00")

    assert list_notes_by_day(response)[0] == ["Breakfast", "Dinner", "Stroll"]


async def test_null_clears_time(client, plan):
    response = await update_item(client, plan, 0, time=None)

    assert response.json()["days"][0]["items"][0]["time"] is None


async def test_item_moves_to_another_day(client, plan):
    response = await update_item(client, plan, 0, day=2)

    assert list_notes_by_day(response) == [["Stroll", "Dinner"], ["Breakfast"]]


async def test_deleted_item_can_be_restored_at_its_index(client, plan):
    item_id = str(plan.items[1].id)
    await client.delete(f"/v1/plans/{plan.id}/items/{item_id}")

    response = await add_item(client, plan, build_note_body("Stroll", id=item_id, index=1))

    assert list_notes_by_day(response)[0] == ["Breakfast", "Stroll", "Dinner"]


async def test_replayed_deletion_succeeds(client, plan):
    path = f"/v1/plans/{plan.id}/items/{plan.items[1].id}"
    await client.delete(path)

    response = await client.delete(path)

    assert list_notes_by_day(response)[0] == ["Breakfast", "Dinner"]


async def test_day_outside_plan_is_rejected(client, plan):
    response = await add_item(client, plan, build_note_body("Late", day=3))

    assert response.json()["code"] == "plan_day_out_of_range"


@pytest.mark.parametrize(
    "fields", [{"time": "25:00"}, {"time": "09:00+02:00"}, {"note": None}, {"kind": "place"}]
)
async def test_inconsistent_item_is_rejected(client, plan, fields):
    response = await add_item(client, plan, build_note_body("Lunch") | fields)

    assert response.status_code == 422


async def test_ride_of_another_user_is_rejected(client, plan, other_user, save_row):
    ride = await save_row(build_ride(other_user))

    response = await add_item(client, plan, build_note_body(None, kind="ride", rideId=str(ride.id)))

    assert response.status_code == 404


async def test_ride_is_positioned_by_pickup_time(client, plan, user, save_row):
    ride = await save_row(build_ride(user))
    body = build_note_body("Taxi", kind="ride", rideId=str(ride.id))

    response = await add_item(client, plan, body)

    assert list_notes_by_day(response)[0] == ["Breakfast", "Stroll", "Taxi", "Dinner"]


async def test_item_is_rejected_at_item_limit(client, user, create_plan):
    items = [build_note("Note") for _ in range(MAX_ITEM_COUNT)]
    plan = await create_plan(owner=user, items_by_day={1: items})

    response = await add_item(client, plan, build_note_body("One more"))

    assert response.json()["code"] == "plan_item_limit_reached"


async def test_plan_without_city_takes_city_of_first_place(client, create_place):
    place = await create_place(lat=35.6595, lng=139.7005)
    plan_id = str(uuid4())
    dates = {"startDate": "2027-06-01", "endDate": "2027-06-01"}
    await client.post("/v1/plans", json={"id": plan_id, "title": "Somewhere", **dates})

    response = await client.post(
        f"/v1/plans/{plan_id}/items", json=build_note_body(None, kind="place", placeId=place.id)
    )

    assert response.json()["startsAt"] == "2027-06-01T00:00:00+09:00"
