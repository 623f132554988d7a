from datetime import UTC, date, datetime

from roamlark.places.categories import Category
from roamlark.places.cities import find_city
from roamlark.plans.agenda import find_current_stay, list_items_by_date
from roamlark.plans.queries import lock_owned_plan
from roamlark.plans.service import NewDay, replace_itinerary
from tests.plans.support import build_note, build_stop


async def test_items_by_date_omit_other_dates(db, user, create_plan):
    items_by_day = {1: [build_note("Arrive")], 2: [build_note("Market", at="09:00")]}
    await create_plan(owner=user, items_by_day=items_by_day)
    saturday = date(2027, 5, 15)

    [dated_item] = await list_items_by_date(
        db, user_id=user.id, start_date=saturday, end_date=saturday
    )

    assert dated_item.starts_at.isoformat() == "2027-05-15T09:00:00+01:00"


async def test_current_stay_has_latest_hotel(db, runtime, user, create_plan, create_place):
    hotels = [await create_place(name=name, category=Category.HOTEL) for name in "ABC"]
    items_by_day = {day: [build_stop(hotel)] for day, hotel in zip([1, 2, 4], hotels, strict=True)}
    await create_plan(
        owner=user, start_date=date(2027, 5, 12), day_count=4, items_by_day=items_by_day
    )

    stay = await find_current_stay(db, runtime, user_id=user.id)

    assert (stay.day, stay.hotel.name, stay.city.name) == (3, "B", "Lisbon")


async def test_current_stay_uses_destination_date(db, runtime, clock, user, create_plan):
    await create_plan(owner=user, city=find_city("Tokyo"), start_date=date(2027, 5, 15))
    clock.set_time(datetime(2027, 5, 14, 15, 30, tzinfo=UTC))

    stay = await find_current_stay(db, runtime, user_id=user.id)

    assert stay.is_in_progress


async def test_current_stay_ignores_past_plan(db, runtime, user, create_plan):
    await create_plan(owner=user, start_date=date(2027, 5, 1))

    assert await find_current_stay(db, runtime, user_id=user.id) is None


async def test_replacing_itinerary_moves_item_by_id(db, runtime, user, create_plan):
    item = build_note("Dinner")
    created_plan = await create_plan(owner=user, items_by_day={3: [item]})
    plan = await lock_owned_plan(db, plan_id=created_plan.id, owner_id=user.id)
    days = [NewDay(find_city("Porto")), NewDay(find_city("Madrid"), [item])]

    plan = await replace_itinerary(db, runtime, plan=plan, start_date=date(2027, 6, 1), days=days)

    assert [(row.id, row.day) for row in plan.items] == [(item.id, 2)]
    assert [day.time_zone for day in plan.days] == ["Europe/Lisbon", "Europe/Madrid"]
