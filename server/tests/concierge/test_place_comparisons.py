import pytest

from roamlark.places.categories import Category


@pytest.fixture(autouse=True)
async def museums(create_place):
    await create_place(name="MAAT", category=Category.MUSEUM, opening_hours="10:00-19:00")
    await create_place(
        name="Museu Gulbenkian", category=Category.MUSEUM, opening_hours="Mo-Sa 10:00-18:00"
    )


async def test_choice_shows_both_places_on_one_card(chat):
    assert await chat.get_place_names("MAAT or the Gulbenkian?") == ["MAAT", "Museu Gulbenkian"]


async def test_date_follow_up_applies_to_both_places(chat):
    text = (await chat.get_reply("MAAT or the Gulbenkian?", "on sunday?"))["text"]

    assert "MAAT is open on Sunday" in text
    assert "Museu Gulbenkian is closed on Sunday" in text


async def test_position_refers_to_a_compared_place(chat):
    names = await chat.get_place_names("MAAT or the Gulbenkian?", "is the second one open?")

    assert names == ["Museu Gulbenkian"]


async def test_unknown_name_is_reported(chat):
    assert "I couldn’t find “Zimborio”." in (await chat.get_reply("Zimborio or MAAT?"))["text"]


async def test_word_inside_a_bars_name_is_not_compared(chat, create_place):
    await create_place(name="Two Tails", category=Category.BAR)

    assert (await chat.get_reply("heads or tails"))["cards"] == []


async def test_next_name_repeats_the_question(chat):
    reply = await chat.get_reply("where is MAAT", "and the Gulbenkian?")

    assert reply["text"].endswith("Open in Map shows the way.")


async def test_walk_between_two_places_is_estimated(chat):
    reply = await chat.get_reply("how far is MAAT from the Gulbenkian")

    assert reply["text"] == "MAAT is about 1 min on foot from Museu Gulbenkian."
