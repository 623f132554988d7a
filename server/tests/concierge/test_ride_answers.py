"""Ride answers of the built-in provider. The clock reads 13:00 on Friday 14 May in Lisbon."""

from datetime import timedelta

import pytest

from roamlark.places.categories import Category
from roamlark.plans.items import NewItem
from roamlark.plans.models import ItemKind

NEW_YORK = {"lat": 40.7549, "lng": -73.984}
LONDON = {"lat": 51.5074, "lng": -0.1278}


@pytest.mark.parametrize(
    ("texts", "expected_time"),
    [
        (["a car to the airport at 6"], "2027-05-14T18:00"),
        (["a car to the airport tomorrow at 6"], "2027-05-15T06:00"),
        (["taxi to the airport in half an hour"], "2027-05-14T13:30"),
        (["a car to the airport at 6", "tomorrow instead"], "2027-05-15T18:00"),
        (["a car to the airport at 6", "30 minutes earlier"], "2027-05-14T17:30"),
        (["a car to the airport at 6", "make it 7"], "2027-05-14T19:00"),
        (["taxi to the airport yesterday at 5pm", "taxi to the airport at 6"], "2027-05-14T18:00"),
        (["a car to the airport on sunday", "7"], "2027-05-16T07:00"),
    ],
)
async def test_pickup_time_is_understood(chat, texts, expected_time):
    assert (await chat.get_card(*texts))["ride"]["pickupAt"].startswith(expected_time)


async def test_flight_time_works_back_to_a_pickup(chat):
    ride = (await chat.get_card("my flight is at 9 tomorrow morning"))["ride"]

    assert "2027-05-15T06:00" < ride["pickupAt"] < "2027-05-15T07:00"


async def test_city_with_several_airports_asks_which(chat):
    chat.position = LONDON
    question = await chat.get_reply("cab for 3 to the airport")

    ride = (await chat.get_card("gatwick"))["ride"]

    assert ride["dropoff"]["name"] in question["suggestions"]
    assert ride["passengerCount"] == 3


async def test_past_pickup_time_is_refused_with_the_reason(chat):
    reply = await chat.get_reply("taxi to the airport today at 9am")

    assert reply["cards"] == []
    assert "already passed" in reply["text"]


async def test_second_request_of_a_message_refers_to_the_first(chat, create_place):
    await create_place(name="Tasquinha")

    table_card, ride_card = (await chat.get_reply("table for 4 at 8 and a taxi there"))["cards"]

    assert table_card["places"][0]["name"] == ride_card["ride"]["dropoff"]["name"]
    assert ride_card["ride"]["passengerCount"] == 4


async def test_typing_book_it_leaves_the_ride_a_draft(chat):
    await chat.get_reply("a car to the airport", "book it")

    [card] = [card for message in await chat.list_messages() for card in message["cards"]]

    assert card["ride"]["status"] == "draft"


async def test_plans_hotel_is_on_the_card_but_hidden_from_the_provider(
    chat, create_place, create_plan, user
):
    hotel = await create_place(name="Hotel Miradouro", category=Category.HOTEL)
    await create_plan(owner=user, items_by_day={1: [NewItem(ItemKind.PLACE, place_id=hotel.id)]})

    reply = await chat.get_reply("a car to the airport", position=None)

    assert reply["cards"][0]["ride"]["pickup"]["name"] == "Hotel Miradouro"
    assert reply["text"].startswith("A car from your hotel to")


@pytest.mark.parametrize(
    ("texts", "expected_code"),
    [
        (["my flight is at 9 tomorrow from jfk"], "(JFK)"),
        (["my flight is at 9 tomorrow from jfk", "actually its from newark"], "(EWR)"),
        (["cab to jfk", "wait its newark"], "(EWR)"),
        (["cab to jfk", "actually newark"], "(EWR)"),
        (["cab to laguardia"], "(LGA)"),
    ],
)
async def test_named_airport_is_the_dropoff(chat, texts, expected_code):
    ride = (await chat.get_card(*texts, position=NEW_YORK))["ride"]

    assert ride["dropoff"]["name"].endswith(expected_code)


async def test_airport_of_another_city_moves_the_ride_there(chat):
    ride = (await chat.get_card("taxi from porto airport to the city centre"))["ride"]

    assert ride["dropoff"]["name"] == "Porto city centre"


async def test_masked_part_of_an_address_is_asked_for(chat):
    reply = await chat.get_reply("taxi to Rua Augusta 24 1100-053")

    assert "without its postcode" in reply["text"]


async def test_train_time_works_back_to_a_pickup(chat):
    ride = (await chat.get_card("taxi to the station for a 6pm train"))["ride"]

    assert ride["pickupAt"] < "2027-05-14T17:45"


async def test_ride_back_starts_at_the_restaurant(chat, create_place):
    await create_place(name="Tasquinha")

    card = await chat.get_card("table for 2 at 8", "a taxi back to the city centre at 11")

    assert card["ride"]["pickup"]["name"] == "Tasquinha"


async def test_landing_is_remembered_after_a_question(chat):
    reply = await chat.get_reply("a taxi when we land at 6pm", "Lisbon city centre")

    assert "after your 18:00 landing" in reply["text"]


async def test_tomorrow_is_given_as_a_date_after_midnight(chat, clock):
    clock.advance_time(timedelta(hours=12))

    reply = await chat.get_reply("taxi to the airport tomorrow at 6am")

    assert "at 06:00 on Sunday 16 May" in reply["text"]


async def test_aside_does_not_hide_a_follow_up(chat):
    card = await chat.get_card("a car to the airport at 6", "30 mins earlier, traffic is awful")

    assert card["ride"]["pickupAt"].startswith("2027-05-14T17:30")


async def test_distant_city_is_too_far_for_a_car(chat):
    assert (await chat.get_reply("taxi to berlin"))["text"].startswith("That’s too far for a car")


async def test_question_about_luggage_is_answered(chat):
    reply = await chat.get_reply("a car to the airport", "is there room for our suitcases")

    assert "ask when you book" in reply["text"]


async def test_onward_ride_starts_at_the_last_dropoff(chat):
    card = await chat.get_card("cab to the city centre", "then jfk at 6pm", position=NEW_YORK)

    assert card["ride"]["pickup"]["name"] == "New York city centre"


async def test_terminal_is_added_to_the_airport(chat):
    ride = (await chat.get_card("a car to the airport", "terminal 2"))["ride"]

    assert ride["dropoff"]["name"].endswith("(LIS), Terminal 2")


async def test_unnamed_airport_is_the_local_one(chat, create_place):
    await create_place(name="Zimborio", category=Category.LANDMARK)

    ride = (await chat.get_card("taxi from airport to zimborio"))["ride"]

    assert ride["pickup"]["name"].endswith("(LIS)")


@pytest.mark.parametrize(
    ("texts", "expected_time"),
    [
        (["food at midnight", "taxi there at half 11"], "2027-05-14T23:30"),
        (["dinner tomorrow", "taxi from there to the airport at 10"], "2027-05-15T22:00"),
    ],
)
async def test_ride_time_follows_the_visit(chat, create_place, texts, expected_time):
    await create_place(lat=38.72)

    assert (await chat.get_card(*texts))["ride"]["pickupAt"].startswith(expected_time)


async def test_distinctive_airport_name_moves_the_ride_to_its_city(chat):
    ride = (await chat.get_card("taxi from Heathrow to the city centre"))["ride"]

    assert ride["dropoff"]["name"] == "London city centre"


async def test_unnamed_station_is_asked_for(chat, create_place):
    for name in ("Rossio", "Oriente"):
        await create_place(name=name, category=Category.STATION)

    reply = await chat.get_reply("taxi to the station")

    assert set(reply["suggestions"]) == {"Rossio station", "Oriente station"}


async def test_margin_moves_the_pickup_for_a_flight(chat):
    ride = (await chat.get_card("my flight is at 9am tomorrow", "be there 3 hours before"))["ride"]

    assert "2027-05-15T05:00" < ride["pickupAt"] < "2027-05-15T06:00"
