"""Messages that refer to a trip. The clock reads 13:00 on Friday 14 May in Lisbon."""

from datetime import time, timedelta

import pytest

from roamlark.places.categories import Category
from roamlark.plans.items import NewItem
from roamlark.plans.models import ItemKind


@pytest.fixture
async def draft(chat, sights, create_place):
    """An unsaved trip for five from Friday 11 to Saturday 12 June."""
    await create_place(name="Hotel Azul", category=Category.HOTEL)
    text = "2 days in lisbon from 11 june, 5 of us, staying at hotel azul, we land at 9am"
    return (await chat.get_card(text))["trip"]


@pytest.fixture
async def current_plan(create_place, create_plan, user):
    museum = await create_place(name="Museu Azul", category=Category.MUSEUM, lat=38.72)
    restaurant = await create_place(name="Tasquinha", lat=38.73)
    items = [
        NewItem(ItemKind.PLACE, place_id=museum.id, time=time(15)),
        NewItem(ItemKind.PLACE, place_id=restaurant.id, time=time(20)),
    ]
    return await create_plan(owner=user, items_by_day={1: items})


@pytest.mark.parametrize("day", ["on saturday", "sat 12th", "on day 2", "on our last night"])
async def test_day_is_a_day_of_the_trip(chat, draft, day):
    card = await chat.get_card(f"dinner {day}")

    assert card["visitAt"].startswith("2027-06-12")


async def test_this_saturday_is_not_a_day_of_the_trip(chat, draft):
    assert (await chat.get_card("dinner this saturday"))["visitAt"].startswith("2027-05-15")


async def test_table_is_for_the_party_days_later(chat, draft, clock):
    clock.advance_time(timedelta(days=2))

    assert (await chat.get_card("a table on 12 june at 8"))["partySize"] == 5


async def test_party_can_be_corrected(chat, draft):
    card = await chat.get_card("ana pulled out so its 4 now", "a table on saturday at 8")

    assert card["partySize"] == 4


async def test_ride_on_landing_uses_the_arrival_and_the_hotel(chat, draft):
    ride = (await chat.get_card("a car to the hotel when we land"))["ride"]

    assert (ride["pickupAt"][:16], ride["dropoff"]["name"]) == ("2027-06-11T09:45", "Hotel Azul")


async def test_ride_on_a_later_day_starts_at_the_hotel(chat, draft):
    ride = (await chat.get_card("taxi to the airport on saturday at 6pm"))["ride"]

    assert ride["pickup"]["name"] == "Hotel Azul"


async def test_day_of_an_unsaved_draft_is_listed(chat, draft):
    lines = (await chat.get_reply("what's on day 2?"))["text"].splitlines()

    expected = [f"{stop['time']}  {stop['place']['name']}" for stop in draft["days"][1]["stops"]]
    assert lines[1:] == expected


@pytest.mark.parametrize(
    ("question", "expected_start"),
    [
        ("how much walking is that", "Between the stops you walk about"),
        ("whats the total cost", "I can’t give a total"),
        ("is the oceanario included", "I don’t see “the oceanario” in the trip"),
        ("looks great", "Glad it works. Tap Save to Plans"),
    ],
)
async def test_message_about_the_draft_is_answered(chat, draft, question, expected_start):
    assert (await chat.get_reply(question))["text"].startswith(expected_start)


async def test_revision_after_a_question_applies_to_that_day(chat, draft):
    reply = await chat.get_reply("what's on day 2?", "drop the first stop")

    assert reply["text"].startswith(f"I took {draft['days'][1]['stops'][0]['place']['name']} off")


async def test_logistics_change_the_draft_after_another_topic(chat, draft):
    trip = (await chat.get_card("museums", "nothing before 11"))["trip"]

    assert trip["days"][1]["stops"][0]["time"] >= "11:00"


async def test_meal_question_names_the_planned_restaurant(chat, current_plan):
    reply = await chat.get_reply("what time is dinner")

    assert reply["text"] == "Today, dinner is Tasquinha at 20:00."


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("cab to the next stop", "Museu Azul"), ("cab to dinner", "Tasquinha")],
)
async def test_ride_goes_to_a_stop_of_the_plan(chat, current_plan, text, expected_name):
    assert (await chat.get_card(text))["ride"]["dropoff"]["name"] == expected_name


async def test_pronoun_is_the_stop_that_was_asked_about(chat, current_plan):
    reply = await chat.get_reply("when do we visit museu azul", "take it out")

    assert reply["text"].startswith("I took Museu Azul off")


async def test_listed_hotel_becomes_the_trips_hotel(chat, draft, create_place):
    await create_place(name="Pensão Verde", category=Category.HOTEL)

    reply = await chat.get_reply("tell me about pensao verde", "we'll stay there")

    assert "your stay at Pensão Verde" in reply["text"]


async def test_change_of_party_without_a_number_asks_for_it(chat, draft):
    question = await chat.get_reply("museums", "my sister is joining us")

    card = await chat.get_card(question["suggestions"][1], "a table on saturday at 8")

    assert card["partySize"] == 6


async def test_bare_weekday_shows_that_day_and_changes_nothing(chat, draft):
    assert "on Saturday 12 June:" in (await chat.get_reply("and saturday?"))["text"]


async def test_ride_to_the_airport_uses_the_departure(chat, draft):
    reply = await chat.get_reply("we fly home at 9pm", "when should we leave for the airport")

    assert "on Saturday 12 June, with two hours to spare before your 21:00 flight" in reply["text"]


async def test_answers_to_which_one_keep_the_replacement(chat, draft):
    reply = await chat.get_reply("swap the museum for a park")

    assert reply["suggestions"][0].endswith(" for parks")


async def test_last_revision_can_be_undone(chat, draft):
    trip = (await chat.get_card("drop the last day", "no, put it back"))["trip"]

    assert trip["endDate"] == draft["endDate"]


async def test_trip_can_be_shifted(chat, draft):
    assert (await chat.get_card("push it back a week"))["trip"]["startDate"] == "2027-06-18"


async def test_new_length_in_the_same_city_keeps_the_start(chat, draft):
    assert (await chat.get_card("just 1 day in lisbon"))["trip"]["startDate"] == "2027-06-11"


async def test_question_about_the_next_city_describes_the_transfer(chat, sights, create_place):
    await create_place(category=Category.MUSEUM, lat=41.1465, lng=-8.611, quality_score=0.8)

    reply = await chat.get_reply("1 day in lisbon and 2 in porto", "how do we get to porto")

    assert "from Lisbon to Porto. Set off at" in reply["text"]


async def test_unclear_message_about_a_stop_says_when_it_is(chat, current_plan):
    reply = await chat.get_reply("what time is dinner", "has the azul made it in")

    assert reply["text"] == "Museu Azul is today from 15:00 to 16:00."


async def test_party_can_grow_by_a_number(chat, draft):
    card = await chat.get_card("2 more are coming", "a table on saturday at 8")

    assert card["partySize"] == 7


async def test_number_alone_does_not_change_the_length(chat, draft):
    assert (await chat.get_reply("11"))["cards"] == []


async def test_withdrawn_proposal_does_not_set_the_party_size(chat, sights):
    draft = (await chat.get_card("plan 2 days in Lisbon for 2 people"))["trip"]
    await chat.client.post(f"/v1/trip-drafts/{draft['id']}/save")
    assert (await chat.get_card("we are 6 now"))["trip"]["status"] == "proposed"

    card = await chat.get_card("undo", "a table tomorrow at 8pm")

    assert card["partySize"] != 6
