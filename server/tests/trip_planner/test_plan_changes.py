from datetime import UTC, datetime, time
from uuid import uuid4

import pytest

from roamlark.places.categories import Category
from roamlark.plans.items import NewItem
from roamlark.plans.models import Guest, ItemKind, Rsvp
from roamlark.rides.models import RideRequest
from roamlark.trip_planner.requests import TimeRange
from roamlark.trip_planner.revisions import (
    AddPlace,
    MoveDates,
    MoveIndoors,
    MoveStop,
    RemoveDay,
    RemoveStop,
    StopSelector,
    SwapDays,
)
from roamlark.trip_planner.service import revise_draft, revise_plan
from tests.fixtures.places import LISBON_ID
from tests.trip_planner.builders import MONDAY, NOW, TUESDAY

REMOVE_TAVERN = RemoveStop(stop=StopSelector(name="Tavern"))


@pytest.fixture
async def plan(user, create_place, create_plan, save_row):
    park = await create_place(name="Park", category=Category.PARK)
    tavern = await create_place(name="Tavern")
    await create_place(name="Museum", category=Category.MUSEUM)
    ride = RideRequest(
        user_id=user.id,
        pickup="Hotel",
        dropoff="Harbour",
        pickup_at=datetime(2027, 5, 18, 16, tzinfo=UTC),
        time_zone="Europe/Lisbon",
        city_id=LISBON_ID,
        created_at=NOW,
    )
    await save_row(ride)
    items = [
        NewItem(ItemKind.NOTE, note="Bring cash"),
        NewItem(ItemKind.PLACE, place_id=park.id, time=time(11)),
        NewItem(ItemKind.RIDE, ride_id=ride.id),
        NewItem(ItemKind.PLACE, place_id=tavern.id, time=time(20), note="Table for two"),
    ]
    return await create_plan(owner=user, start_date=TUESDAY, day_count=2, items_by_day={1: items})


@pytest.fixture
def propose_change(plan, call_service):
    async def propose(revision):
        return (await call_service(revise_plan, plan_id=plan.id, revisions=[revision])).draft

    return propose


@pytest.fixture
async def proposal(propose_change):
    return await propose_change(MoveIndoors(day=1))


def apply_proposal(client, proposal):
    return client.post(f"/v1/trip-drafts/{proposal.id}/apply")


def describe_items(plan):
    return [item.place.name if item.place else item.note or item.kind for item in plan.items]


async def test_proposal_shows_what_is_removed_and_added(proposal):
    day = proposal.days[0]

    assert [stop.place.name for stop in day.removed_stops] == ["Park"]
    assert [stop.place.name for stop in day.stops if stop.change == "added"] == ["Museum"]


async def test_plan_is_unchanged_until_the_proposal_is_applied(plan, proposal, reload_plan):
    assert (await reload_plan(plan.id)).version == plan.version


async def test_applied_proposal_keeps_notes_and_rides(client, plan, proposal, reload_plan):
    await apply_proposal(client, proposal)

    assert describe_items(await reload_plan(plan.id)) == ["Bring cash", "Museum", "ride", "Tavern"]


async def test_repeated_apply_changes_nothing(client, plan, proposal, reload_plan):
    await apply_proposal(client, proposal)

    response = await apply_proposal(client, proposal)

    assert response.json()["status"] == "applied"
    assert (await reload_plan(plan.id)).version == plan.version + 1


async def test_proposal_is_refused_after_the_plan_changed(client, plan, proposal):
    item = {"id": str(uuid4()), "day": 2, "kind": "note", "note": "Pack"}
    (await client.post(f"/v1/plans/{plan.id}/items", json=item)).raise_for_status()

    response = await apply_proposal(client, proposal)

    assert (response.status_code, response.json()["code"]) == (409, "trip_plan_changed")
    assert (await client.get(f"/v1/trip-drafts/{proposal.id}")).json()["status"] == "outdated"


async def test_revised_proposal_holds_both_changes(proposal, call_service):
    result = await call_service(revise_draft, draft_id=proposal.id, revisions=[REMOVE_TAVERN])

    assert [stop.place.name for stop in result.draft.days[0].removed_stops] == ["Park", "Tavern"]


async def test_note_on_a_removed_stop_is_kept(client, plan, propose_change, reload_plan):
    await apply_proposal(client, await propose_change(REMOVE_TAVERN))

    assert describe_items(await reload_plan(plan.id))[-1] == "Tavern: Table for two"


async def test_notes_and_rides_of_a_removed_day_are_kept(client, plan, propose_change, reload_plan):
    await apply_proposal(client, await propose_change(RemoveDay(day=1)))

    expected = ["Bring cash", "ride", "Tavern: Table for two"]
    assert describe_items(await reload_plan(plan.id)) == expected


async def test_swapped_day_shows_its_previous_number(propose_change):
    proposal = await propose_change(SwapDays(first_day=1, second_day=2))

    assert [day.previous_number for day in proposal.days] == [2, 1]


async def test_notes_and_rides_of_a_swapped_day_keep_their_date(
    client, plan, propose_change, reload_plan
):
    await apply_proposal(client, await propose_change(SwapDays(first_day=1, second_day=2)))

    plan = await reload_plan(plan.id)
    days_by_item = dict(zip(describe_items(plan), [item.day for item in plan.items], strict=True))
    assert days_by_item == {"Bring cash": 1, "ride": 1, "Park": 2, "Tavern": 2}


async def test_guest_cannot_propose_a_change(plan, create_user, save_row, call_service):
    guest = await create_user()
    await save_row(
        Guest(plan_id=plan.id, user_id=guest.id, name="Ines", rsvp=Rsvp.GOING, created_at=NOW)
    )

    result = await call_service(revise_plan, guest.id, plan_id=plan.id, revisions=[REMOVE_TAVERN])

    assert result.draft is None
    assert "only its owner" in result.summary


async def test_moved_stop_keeps_its_note(client, plan, propose_change, reload_plan):
    await apply_proposal(client, await propose_change(MoveStop(stop=REMOVE_TAVERN.stop, day=2)))

    [item] = (await reload_plan(plan.id)).list_day_items(2)
    assert (item.place.name, item.note) == ("Tavern", "Table for two")


async def test_refused_revision_stops_no_other(plan, call_service):
    revisions = [RemoveDay(day=9), REMOVE_TAVERN]

    result = await call_service(revise_plan, plan_id=plan.id, revisions=revisions)

    assert [stop.place.name for stop in result.draft.days[0].removed_stops] == ["Tavern"]


async def test_new_dates_among_several_revisions_warn_about_rides(plan, call_service):
    revisions = [MoveDates(start_date=MONDAY), REMOVE_TAVERN]

    result = await call_service(revise_plan, plan_id=plan.id, revisions=revisions)

    assert "Your rides keep their pickup times" in " ".join(result.notes)


@pytest.mark.parametrize(
    ("category", "hour", "expected_names"),
    [(Category.MUSEUM, 15, []), (Category.RESTAURANT, 13, ["Lunch"])],
)
async def test_addition_keeps_the_owners_third_meal(
    user, create_place, create_plan, call_service, category, hour, expected_names
):
    await create_place(name="Orangery", category=category, opening_hours="24/7")
    items = [
        NewItem(ItemKind.PLACE, place_id=(await create_place(name=name)).id, time=start_time)
        for name, start_time in {
            "Breakfast": time(10),
            "Lunch": time(13),
            "Dinner": time(20),
        }.items()
    ]
    plan = await create_plan(owner=user, start_date=TUESDAY, day_count=1, items_by_day={1: items})
    addition = AddPlace(name="Orangery", start_range=TimeRange(start=time(hour), end=time(hour)))

    result = await call_service(revise_plan, plan_id=plan.id, revisions=[addition])

    assert [stop.place.name for stop in result.draft.days[0].removed_stops] == expected_names
