from datetime import date, time

import pytest

from roamlark.places.categories import Category
from roamlark.plans.items import NewItem
from roamlark.plans.models import ItemKind
from tests.trip_planner.builders import TUESDAY

ZIGZAG_LATITUDES = {"South": 38.70, "North": 38.72, "Middle": 38.705, "Far north": 38.725}
STRAIGHT_ORDER = ["South", "Middle", "North", "Far north"]


@pytest.fixture
def create_zigzag_plan(user, create_place, create_plan):
    async def create(*other_items, start_date=TUESDAY):
        places = [
            await create_place(name=name, category=Category.LANDMARK, lat=lat)
            for name, lat in ZIGZAG_LATITUDES.items()
        ]
        items = [*other_items, *(NewItem(ItemKind.PLACE, place_id=place.id) for place in places)]
        return await create_plan(owner=user, start_date=start_date, items_by_day={1: items})

    return create


def tidy_first_day(client, plan):
    return client.post(f"/v1/plans/{plan.id}/days/1/tidy")


async def test_tidy_removes_a_zigzag(client, create_zigzag_plan, reload_plan):
    plan = await create_zigzag_plan()

    response = await tidy_first_day(client, plan)

    names = [item.place.name for item in (await reload_plan(plan.id)).items]
    assert names in (STRAIGHT_ORDER, STRAIGHT_ORDER[::-1])
    assert response.json()["savedTravelMinutes"] > 0


async def test_tidy_keeps_the_time_of_a_table(
    client, create_zigzag_plan, create_place, reload_plan
):
    tavern = await create_place(opening_hours="12:00-23:00")
    plan = await create_zigzag_plan(NewItem(ItemKind.PLACE, place_id=tavern.id, time=time(20, 15)))

    await tidy_first_day(client, plan)

    last_item = (await reload_plan(plan.id)).items[-1]
    assert (last_item.place_id, last_item.time) == (tavern.id, time(20, 15))


async def test_closed_stop_goes_last_without_a_time(
    client, create_zigzag_plan, create_place, reload_plan
):
    crypt = await create_place(
        name="Crypt", category=Category.MUSEUM, opening_hours="Su 10:00-17:00"
    )
    plan = await create_zigzag_plan(NewItem(ItemKind.PLACE, place_id=crypt.id, time=time(10)))

    response = await tidy_first_day(client, plan)

    last_item = (await reload_plan(plan.id)).items[-1]
    assert (last_item.place_id, last_item.time) == (crypt.id, None)
    assert response.json()["unscheduledNames"] == ["Crypt"]


async def test_second_tidy_changes_nothing(client, create_zigzag_plan):
    plan = await create_zigzag_plan()
    await tidy_first_day(client, plan)

    response = await tidy_first_day(client, plan)

    assert response.json()["undoDraftId"] is None


async def test_undo_restores_order_and_times(client, create_zigzag_plan, reload_plan):
    plan = await create_zigzag_plan(NewItem(ItemKind.NOTE, note="Meet Ines", time=time(11)))
    undo_draft_id = (await tidy_first_day(client, plan)).json()["undoDraftId"]

    await client.post(f"/v1/trip-drafts/{undo_draft_id}/apply")

    items = (await reload_plan(plan.id)).items
    assert [(item.id, item.time) for item in items] == [(item.id, item.time) for item in plan.items]


async def test_past_day_is_refused(client, create_zigzag_plan):
    plan = await create_zigzag_plan(start_date=date(2027, 5, 13))

    response = await tidy_first_day(client, plan)

    assert (response.status_code, response.json()["code"]) == (409, "trip_day_over")


async def test_plan_of_another_user_is_not_found(create_zigzag_plan, create_user, create_client):
    other_client = await create_client(await create_user())

    response = await tidy_first_day(other_client, await create_zigzag_plan())

    assert response.status_code == 404
