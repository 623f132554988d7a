"""Words that the parser does not know are looked up in the catalogue, or else reported."""

import pytest

from roamlark.places.categories import Category


@pytest.fixture
async def orsay(create_place):
    await create_place(name="Musée d'Orsay", category=Category.MUSEUM, quality_score=0.9)


async def test_word_after_an_elision_finds_the_place(chat, orsay):
    assert await chat.get_place_names("is the orsay open") == ["Musée d'Orsay"]


async def test_name_inside_an_unknown_sentence_finds_the_place(chat, orsay):
    assert await chat.get_place_names("same for the orsay") == ["Musée d'Orsay"]


async def test_word_inside_a_restaurants_name_is_too_weak_a_match(chat, create_place):
    await create_place(name="Chez Orsay")

    assert (await chat.get_reply("same for the orsay"))["cards"] == []


async def test_name_before_a_pronoun_outranks_the_last_place(chat, create_place, orsay):
    await create_place()

    assert await chat.get_place_names("dinner", "the orsay, is it open?") == ["Musée d'Orsay"]


async def test_compound_is_looked_for_in_every_category(chat, create_place):
    await create_place(name="Chá", category=Category.CAFE, tags=["tea"])
    await create_place(name="Camellia Tea Ceremony", category=Category.TOUR)

    assert await chat.get_place_names("a tea ceremony near me") == ["Camellia Tea Ceremony"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("coworking or a bar tomorrow", "I couldn’t search by “coworking”."),
        ("somewhere to watch the sunset with a drink", "I couldn’t search by “sunset”."),
        ("taxi to the airport with a kayak", "I couldn’t take “kayak” into account."),
    ],
)
async def test_unused_words_are_reported(chat, create_place, text, expected):
    await create_place(category=Category.BAR)

    assert expected in (await chat.get_reply(text))["text"]


@pytest.mark.parametrize("text", ["priya needs a bar", "long slog uphill, find a bar"])
async def test_background_words_are_not_reported(chat, create_place, text):
    await create_place(category=Category.BAR)

    assert "couldn’t" not in (await chat.get_reply(text))["text"]


async def test_unused_modifier_of_a_revision_is_reported(chat, sights):
    reply = await chat.get_reply("plan a day in Lisbon", "add a christmas market")

    assert "I couldn’t take “christmas” into account." in reply["text"]


async def test_refused_revision_does_not_drop_the_next(chat, sights):
    reply = await chat.get_reply("plan a day in Lisbon", "remove Zorba and add Xanadu")

    assert "“Xanadu”" in reply["text"]


async def test_guesses_of_three_requests_fit_in_one_turn(chat, create_place):
    await create_place()

    assert await chat.get_reply("zorb pub then zorb museum then zorb park")


async def test_taxi_between_them_links_the_last_two_places(chat, create_place, orsay):
    await create_place(name="Gulbenkian", category=Category.MUSEUM, lat=38.737)

    card = await chat.get_card("is the orsay open", "is gulbenkian open", "taxi between them")

    ride = card["ride"]
    assert (ride["pickup"]["name"], ride["dropoff"]["name"]) == ("Musée d'Orsay", "Gulbenkian")


@pytest.mark.parametrize("text", ["can i bring my ferret", "do they do food"])
async def test_unknown_question_is_about_the_last_place(chat, create_place, text):
    await create_place(name="Copo", category=Category.BAR)

    reply = await chat.get_reply("a bar", text)

    assert reply["text"].startswith("The listing of Copo doesn’t say.")
