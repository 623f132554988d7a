import asyncio
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import text

from roamlark.core.migrations import create_alembic_config
from roamlark.places.categories import Category
from roamlark.trip_planner.requests import CityStay, TripRequest
from roamlark.trip_planner.revisions import AddDays, RemoveDay, RemoveStop, StopSelector
from roamlark.trip_planner.service import get_draft_cards, plan_trip, revise_draft, undo_revision
from tests.fixtures.places import LISBON_ID
from tests.trip_planner.builders import TUESDAY

NEW_YORK_ID = 5128581
PORTO_ID = 2735943
ADD_NEW_YORK_DAY = AddDays(city_id=NEW_YORK_ID)
REMOVE_CASTLE = RemoveStop(stop=StopSelector(name="castle"))


@pytest.fixture
async def request_trip(create_place, call_service):
    await create_place(name="Old Castle", category=Category.LANDMARK)
    await create_place(name="Tavern", opening_hours="19:00-23:00", price_level=2)

    async def request(**values):
        values = {"stays": [CityStay(city_id=LISBON_ID)], "day_count": 1, **values}
        return await call_service(plan_trip, request=TripRequest(start_date=TUESDAY, **values))

    return request


@pytest.fixture
async def draft(request_trip):
    return (await request_trip()).draft


@pytest.fixture
async def two_city_draft(request_trip, create_place):
    await create_place(name="Cellar", lat=41.145, lng=-8.61)
    stays = [CityStay(city_id=LISBON_ID, day_count=1), CityStay(city_id=PORTO_ID, day_count=2)]
    return (await request_trip(stays=stays)).draft


@pytest.fixture
async def transatlantic_draft(request_trip, create_place):
    await create_place(name="Diner", lat=40.714, lng=-74.006, opening_hours="19:00-23:00")
    stays = [CityStay(city_id=NEW_YORK_ID, day_count=1), CityStay(city_id=LISBON_ID, day_count=1)]
    return (await request_trip(stays=stays)).draft


async def save_draft(client, draft):
    response = await client.post(f"/v1/trip-drafts/{draft.id}/save")
    return response.raise_for_status().json()["planId"]


async def test_card_shows_price_and_marks_unknown_hours(draft):
    castle, tavern = draft.days[0].stops

    assert draft.typical_price == "€€"
    assert (castle.place.hours.state, tavern.place.hours.state) == ("unknown", "open")


async def test_uncovered_city_offers_covered_ones(request_trip):
    result = await request_trip(stays=[CityStay(city_id=PORTO_ID)])

    assert (result.draft, result.suggestions) == (None, ["Plan 3 days in Lisbon"])


async def test_unknown_must_see_is_reported(request_trip):
    result = await request_trip(must_see_names=["the old castle", "Louvre"])

    assert result.notes[0] == "I couldn’t find “Louvre” where you’re going."


async def test_saved_plan_has_the_stops_and_times_of_the_draft(client, draft, reload_plan):
    plan = await reload_plan(await save_draft(client, draft))

    assert [(item.place_id, f"{item.time:%H:%M}") for item in plan.items] == [
        (stop.place.id, stop.time) for stop in draft.days[0].stops
    ]


async def test_saved_plan_starts_with_the_hotel(client, request_trip, create_place, reload_plan):
    hotel = await create_place(name="Hotel Miradouro", category=Category.HOTEL)
    result = await request_trip(hotel_name="miradouro")

    plan = await reload_plan(await save_draft(client, result.draft))

    assert plan.items[0].place_id == hotel.id


async def test_transfer_is_saved_as_a_note(client, two_city_draft, reload_plan):
    plan = await reload_plan(await save_draft(client, two_city_draft))

    assert plan.list_day_items(2)[0].note.startswith("Travel from Lisbon to Porto")


async def test_removing_the_transfer_day_leaves_one_transfer_note(
    client, two_city_draft, call_service, reload_plan
):
    plan_id = await save_draft(client, two_city_draft)
    result = await call_service(
        revise_draft, draft_id=two_city_draft.id, revisions=[RemoveDay(day=2)]
    )

    await client.post(f"/v1/trip-drafts/{result.draft.id}/apply")

    plan = await reload_plan(plan_id)
    assert (plan.day_count, [item.day for item in plan.items if item.note]) == (2, [2])


async def test_overnight_flight_is_saved_as_a_departure_and_an_arrival(
    client, transatlantic_draft, reload_plan
):
    plan = await reload_plan(await save_draft(client, transatlantic_draft))

    assert plan.list_day_items(1)[-1].note.startswith("Fly overnight from New York City to Lisbon")
    assert plan.list_day_items(2)[0].note == "Arrive in Lisbon and leave your bags."


async def test_longer_first_stay_moves_the_saved_flight(
    client, transatlantic_draft, call_service, reload_plan
):
    plan_id = await save_draft(client, transatlantic_draft)
    result = await call_service(
        revise_draft, draft_id=transatlantic_draft.id, revisions=[ADD_NEW_YORK_DAY]
    )

    await client.post(f"/v1/trip-drafts/{result.draft.id}/apply")

    assert [item.day for item in (await reload_plan(plan_id)).items if item.note] == [2, 3]


async def test_evening_of_a_moved_flight_gets_a_dinner(client, transatlantic_draft, call_service):
    await save_draft(client, transatlantic_draft)

    result = await call_service(
        revise_draft, draft_id=transatlantic_draft.id, revisions=[ADD_NEW_YORK_DAY]
    )

    assert [stop.place.name for stop in result.draft.days[0].stops] == ["Diner"]


async def test_stop_soon_after_the_landing_keeps_the_flight(
    client, transatlantic_draft, call_service, create_place
):
    plan_id = await save_draft(client, transatlantic_draft)
    bakery = await create_place(name="Bakery", category=Category.CAFE)
    item = {"id": str(uuid4()), "day": 2, "kind": "place", "placeId": bakery.id, "time": "11:00"}
    (await client.post(f"/v1/plans/{plan_id}/items", json=item)).raise_for_status()

    result = await call_service(
        revise_draft, draft_id=transatlantic_draft.id, revisions=[REMOVE_CASTLE]
    )

    assert result.draft.days[0].transfer.is_overnight


async def test_transfer_stored_by_revision_0012_still_loads(client, two_city_draft, db, settings):
    config = create_alembic_config(settings.database_url)
    command.downgrade(config, "0012")
    await db.execute(
        text("UPDATE trip_drafts SET itinerary = itinerary #- '{days,1,transfer,is_overnight}'")
    )
    await db.commit()

    command.upgrade(config, "head")

    response = await client.get(f"/v1/trip-drafts/{two_city_draft.id}")
    assert response.json() == two_city_draft.model_dump(mode="json", by_alias=True)


async def test_undo_restores_the_previous_version(draft, call_service):
    revised = await call_service(revise_draft, draft_id=draft.id, revisions=[REMOVE_CASTLE])

    result = await call_service(undo_revision, draft_id=revised.draft.id)

    assert result.draft.stop_count == draft.stop_count


async def test_undo_withdraws_a_proposal(client, draft, call_service):
    await save_draft(client, draft)
    proposal = (
        await call_service(revise_draft, draft_id=draft.id, revisions=[REMOVE_CASTLE])
    ).draft

    await call_service(undo_revision, draft_id=proposal.id)

    assert (await client.get(f"/v1/trip-drafts/{proposal.id}")).json()["status"] == "superseded"


async def test_next_proposal_omits_a_withdrawn_change(client, draft, call_service):
    await save_draft(client, draft)
    proposal = (
        await call_service(revise_draft, draft_id=draft.id, revisions=[REMOVE_CASTLE])
    ).draft
    await call_service(undo_revision, draft_id=proposal.id)

    result = await call_service(revise_draft, draft_id=proposal.id, revisions=[AddDays()])

    assert result.draft.days[0].removed_stops == []


async def test_first_draft_has_nothing_to_undo(draft, call_service):
    result = await call_service(undo_revision, draft_id=draft.id)

    assert result.summary == "There’s nothing to undo."


async def test_parallel_saves_create_one_plan(client, draft):
    plan_ids = await asyncio.gather(*(save_draft(client, draft) for _ in range(3)))

    assert len(set(plan_ids)) == 1


async def test_draft_can_be_saved_again_after_its_plan_is_deleted(client, draft):
    plan_id = await save_draft(client, draft)
    await client.delete(f"/v1/plans/{plan_id}")

    assert await save_draft(client, draft) not in (None, plan_id)


async def test_revision_supersedes_the_draft(db, user, draft, call_service):
    await call_service(revise_draft, draft_id=draft.id, revisions=[REMOVE_CASTLE])

    cards = await get_draft_cards(db, user_id=user.id, draft_ids=[draft.id])

    assert (cards[draft.id].status, cards[draft.id].days) == ("superseded", [])


async def test_revision_of_a_saved_draft_is_a_proposal(client, draft, call_service):
    await save_draft(client, draft)

    result = await call_service(revise_draft, draft_id=draft.id, revisions=[REMOVE_CASTLE])

    assert result.draft.status == "proposed"


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/save"), ("POST", "/apply")])
async def test_draft_of_another_user_is_not_found(
    draft, create_user, create_client, method, suffix
):
    other_client = await create_client(await create_user())

    response = await other_client.request(method, f"/v1/trip-drafts/{draft.id}{suffix}")

    assert response.status_code == 404


async def test_avoided_place_is_left_out(request_trip):
    result = await request_trip(avoided_names=["Old Castle"])

    assert [stop.place.name for stop in result.draft.days[0].stops] == ["Tavern"]
