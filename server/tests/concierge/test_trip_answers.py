from datetime import time

import pytest

from roamlark.places.categories import Category
from roamlark.plans.items import NewItem
from roamlark.plans.models import ItemKind


async def test_trip_without_a_destination_asks_for_one(chat, sights):
    question = await chat.get_reply("plan a trip for 1-2 June")

    trip = (await chat.get_card(question["suggestions"][0]))["trip"]

    assert (trip["startDate"], trip["endDate"]) == ("2027-06-01", "2027-06-02")


async def test_country_is_planned_in_its_covered_city(chat, sights):
    trip = (await chat.get_card("a day in portugal"))["trip"]

    assert trip["city"]["name"] == "Lisbon"


async def test_revision_changes_the_draft(chat, sights):
    trip = (await chat.get_card("2 days in lisbon", "drop the last day"))["trip"]

    assert len(trip["days"]) == 1


async def test_revision_without_a_draft_proposes_a_change_to_the_plan(
    chat, sights, create_plan, user
):
    plan = await create_plan(owner=user)

    trip = (await chat.get_card("add a museum to my plan tomorrow"))["trip"]

    assert (trip["status"], trip["planId"]) == ("proposed", str(plan.id))


async def test_trip_over_the_limit_is_refused_with_the_limit(chat):
    assert "up to 30 days" in (await chat.get_reply("45 days in lisbon"))["text"]


async def test_plan_question_lists_that_days_items(chat, create_place, create_plan, user):
    place = await create_place(name="Tasquinha")
    item = NewItem(ItemKind.PLACE, place_id=place.id, time=time(13))
    await create_plan(
        owner=user, items_by_day={1: [NewItem(ItemKind.NOTE, note="Pack")], 2: [item]}
    )

    card = await chat.get_card("what's on my plan tomorrow?")

    assert [(item["title"], item["time"]) for item in card["items"]] == [("Tasquinha", "13:00")]


async def test_arrival_time_keeps_earlier_revisions(chat, sights):
    trip = (await chat.get_card("2 days in lisbon", "no museums", "we land at 1pm"))["trip"]

    stops = [stop for day in trip["days"] for stop in day["stops"]]
    assert stops[0]["time"] >= "14:30"
    assert Category.MUSEUM not in [stop["place"]["category"] for stop in stops]


async def test_shorter_trip_keeps_conditions_added_by_revision(chat, sights):
    texts = ["2 days in lisbon", "i dont want to go to any museums", "make it 1 day"]

    [day] = (await chat.get_card(*texts))["trip"]["days"]

    assert Category.MUSEUM not in [stop["place"]["category"] for stop in day["stops"]]


async def test_must_see_is_added_to_the_draft(chat, sights, create_place):
    await chat.get_reply("a day in lisbon")
    await create_place(name="Torre Azul", category=Category.LANDMARK, quality_score=0.5)

    reply = await chat.get_reply("we have to see the torre azul")

    assert reply["text"].startswith("I added Torre Azul")


async def test_trips_party_is_the_default_for_a_ride(chat, sights):
    card = await chat.get_card("a day in lisbon for 6 of us", "a car to the airport")

    assert card["ride"]["passengerCount"] == 6


async def test_date_selects_the_plans_city_on_that_day(chat, sights, create_place):
    await create_place(name="Tripeiro", lat=41.1465, lng=-8.611)
    trip = (await chat.get_card("1 day in lisbon and 2 in porto"))["trip"]
    await chat.client.post(f"/v1/trip-drafts/{trip['id']}/save")

    assert await chat.get_place_names("table for 2 on monday at 8") == ["Tripeiro"]


async def test_draft_can_be_revised_after_another_topic(chat, sights):
    reply = await chat.get_reply("a day in lisbon", "restaurants near me", "drop the first stop")

    assert reply["text"].startswith("I took")


@pytest.mark.parametrize(
    "texts", [["a day in lisbon, done by 6"], ["a day in lisbon", "back at the hotel by 6 please"]]
)
async def test_days_end_by_the_finishing_time(chat, sights, texts):
    [day] = (await chat.get_card(*texts))["trip"]["days"]

    assert "12:00" < day["stops"][-1]["time"] < "18:00"


async def test_new_trip_names_an_unsupported_condition(chat, sights):
    reply = await chat.get_reply("a day in lisbon, by bike")

    assert "I couldn’t take “by bike” into account." in reply["text"]


async def test_revision_names_the_condition_that_it_left_out(chat, sights):
    reply = await chat.get_reply("a day in lisbon", "slower, and no queues")

    assert len(reply["cards"]) == 1
    assert "I couldn’t take “no queues” into account." in reply["text"]


async def test_unsupported_revision_says_that_the_trip_is_unchanged(chat, sights):
    reply = await chat.get_reply("a day in lisbon", "we get around by bike")

    assert reply["text"] == "I couldn’t take “around by bike” into account. The trip is unchanged."


async def test_wheelchair_access_reaches_the_planner(chat, sights):
    reply = await chat.get_reply("a day in lisbon", "step free please", "plan 2 days in lisbon")

    assert "I kept in mind wheelchair access" in reply["text"]


@pytest.mark.parametrize(
    "text", ["swap days 1 and 2", "switch the first and second day", "swap sat and sun"]
)
async def test_two_days_are_swapped(chat, sights, text):
    reply = await chat.get_reply("2 days in lisbon", text)

    assert reply["text"].startswith("I swapped days 1 and 2")


async def test_limited_mobility_slows_the_draft(chat, sights):
    reply = await chat.get_reply("a day in lisbon", "my mum cant walk far")

    assert "Faster" in reply["suggestions"]


async def test_nothing_too_pricey_sets_the_budget(chat, sights):
    reply = await chat.get_reply("a day in lisbon, nothing too pricey")

    assert "a small budget" in reply["text"]


async def test_uncovered_holiday_area_offers_covered_cities(chat, sights):
    reply = await chat.get_reply("10 days, sicily")

    assert reply["text"].startswith("I don’t have places for Sicily yet")
    assert reply["suggestions"] == ["Lisbon"]


async def test_holiday_area_is_planned_in_its_covered_city(chat, create_place):
    await create_place(category=Category.MUSEUM, lat=38.1157, lng=13.3615, quality_score=0.8)

    trip = (await chat.get_card("a day in sicily"))["trip"]

    assert trip["city"]["name"] == "Palermo"


@pytest.mark.parametrize(
    ("texts", "expected_names"),
    [
        (["make lisbon 2 days"], ["Lisbon", "Lisbon", "Porto", "Porto"]),
        (["make lisbon 2 days", "no, keep it at 1"], ["Lisbon", "Porto", "Porto"]),
        (["only 1 day in porto"], ["Lisbon", "Porto"]),
        (["porto first"], ["Porto", "Porto", "Lisbon"]),
    ],
)
async def test_length_and_order_of_cities_can_change(
    chat, sights, create_place, texts, expected_names
):
    await create_place(category=Category.MUSEUM, lat=41.1465, lng=-8.611, quality_score=0.8)

    trip = (await chat.get_card("1 day in lisbon and 2 in porto", *texts))["trip"]

    assert [day["cityName"] for day in trip["days"]] == expected_names


async def test_revisions_of_one_message_are_undone_together(chat, sights):
    texts = ["2 days in lisbon", "no museums, and drop the last day", "undo"]

    days = (await chat.get_card(*texts))["trip"]["days"]

    assert len(days) == 2
    assert Category.MUSEUM in [stop["place"]["category"] for day in days for stop in day["stops"]]


async def test_place_that_was_seen_before_is_left_out(chat, sights, create_place):
    await create_place(name="Torre Azul", category=Category.LANDMARK, quality_score=0.99)

    trip = (await chat.get_card("a day in lisbon, we've already seen the torre azul"))["trip"]

    assert "Torre Azul" not in [stop["place"]["name"] for stop in trip["days"][0]["stops"]]
