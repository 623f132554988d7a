"""Place answers of the built-in provider. The clock reads 13:00 on Friday 14 May in Lisbon."""

import pytest

from roamlark.places.categories import Category
from tests.fixtures.places import LISBON_ID

ALL_DAY = "Mo-Su 08:00-24:00"
TOKYO = {"lat": 35.6895, "lng": 139.6917}


@pytest.fixture
async def restaurants(create_place):
    await create_place(name="Palácio", price_level=4, opening_hours=ALL_DAY, quality_score=0.9)
    await create_place(name="Sushi Mar", price_level=2, opening_hours="Mo-Sa 12:00-23:00")
    await create_place(name="Tasquinha", price_level=1, opening_hours=ALL_DAY)


async def test_places_come_lowest_price_first(chat, restaurants):
    assert await chat.get_place_names("dinner") == ["Tasquinha", "Sushi Mar", "Palácio"]


async def test_table_needs_the_whole_meal_and_ranks_unknown_hours_last(chat, create_place):
    await create_place(name="Unlisted", price_level=1)
    await create_place(name="Early", opening_hours="Mo-Su 12:00-21:00")
    await create_place(name="Late", opening_hours="Mo-Su 12:00-23:00", price_level=3)

    assert await chat.get_place_names("table for 4 at 8") == ["Late", "Unlisted"]


async def test_table_card_has_the_party_and_the_time(chat, restaurants):
    card = await chat.get_card("dinner for me and my wife next friday at half seven")

    assert (card["partySize"], card["visitAt"]) == (2, "2027-05-21T19:30:00+01:00")


async def test_table_without_a_time_asks_for_one(chat, restaurants):
    question = await chat.get_reply("table for two")

    card = await chat.get_card(question["suggestions"][-1])

    assert question["text"] == "When would you like the table for two?"
    assert (card["partySize"], card["visitAt"]) == (2, "2027-05-15T20:00:00+01:00")


async def test_time_is_that_of_the_destination(chat, create_place):
    await create_place(category=Category.CAFE, opening_hours="Sa 07:00-09:00", **TOKYO)

    card = await chat.get_card("coffee in Tokyo tomorrow at 8am")

    assert card["visitAt"] == "2027-05-15T08:00:00+09:00"


@pytest.mark.parametrize(
    ("follow_up", "expected_names"),
    [
        ("cheaper", ["Tasquinha"]),
        ("something fancier", ["Palácio"]),
        ("not sushi", ["Tasquinha", "Palácio"]),
        ("sunday instead", ["Tasquinha", "Palácio"]),
        ("what about sushi?", ["Sushi Mar"]),
        ("book the last one", ["Palácio"]),
    ],
)
async def test_follow_up_refines_the_last_answer(chat, restaurants, follow_up, expected_names):
    assert await chat.get_place_names("dinner tonight", follow_up) == expected_names


async def test_more_shows_only_new_places(chat, create_place):
    for number in range(7):
        await create_place(name=f"Tasca {number}")

    first_names = await chat.get_place_names("restaurants")
    next_names = await chat.get_place_names("more")

    assert sorted(first_names + next_names) == [f"Tasca {number}" for number in range(7)]


async def test_question_about_a_listed_place_is_answered(chat, restaurants):
    reply = await chat.get_reply("dinner", "is the second one open on Sunday?")

    assert reply["text"].startswith("Sushi Mar (€€) is closed on Sunday 16 May")


async def test_unmet_condition_is_named(chat, restaurants):
    reply = await chat.get_reply("sushi with a view in Lisbon")

    assert reply["text"].startswith("I found no places for sushi with a view in Lisbon.")
    assert [place["name"] for place in reply["cards"][0]["places"]] == ["Sushi Mar"]


async def test_every_suggestion_gets_a_card(chat, restaurants):
    suggestions = (await chat.get_reply("dinner for four tonight"))["suggestions"]

    replies = [await chat.get_reply("dinner for four tonight", text) for text in suggestions]

    assert [len(reply["cards"]) for reply in replies] == [1, 1, 1]


async def test_unknown_city_is_asked_for_and_the_request_is_kept(chat, restaurants):
    chat.position = None

    question = await chat.get_reply("sushi")

    assert (question["text"], question["suggestions"]) == ("Happy to. Which city?", ["Lisbon"])
    assert await chat.get_place_names("Lisbon") == ["Sushi Mar"]


async def test_uncovered_city_offers_covered_ones(chat, restaurants):
    reply = await chat.get_reply("dinner in Berlin")

    assert (reply["cards"], reply["suggestions"]) == ([], ["Lisbon"])


async def test_discussed_city_outranks_the_position(chat, create_place):
    await create_place(name="Kissa", category=Category.CAFE, **TOKYO)
    await create_place(name="Izakaya", **TOKYO)

    assert await chat.get_place_names("restaurants in tokyo", "coffee") == ["Kissa"]


async def test_map_city_is_used_without_a_position_or_plan(chat, restaurants):
    names = await chat.get_place_names("sushi", position=None, mapCityId=LISBON_ID)

    assert names == ["Sushi Mar"]


async def test_plan_city_is_used_without_a_position(chat, restaurants, create_plan, user):
    await create_plan(owner=user)

    assert await chat.get_place_names("sushi", position=None) == ["Sushi Mar"]


async def test_off_topic_message_says_what_the_concierge_can_do(chat, restaurants):
    reply = await chat.get_reply("dinner", "how many calories are in sushi?")

    assert reply["cards"] == []
    assert "places and tables" in reply["text"]
