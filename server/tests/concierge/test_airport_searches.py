import pytest

LISBON_AIRPORT = {"lat": 38.77, "lng": -9.128}
JFK_AIRPORT = {"lat": 40.644, "lng": -73.782}


@pytest.mark.parametrize(
    "text", ["lunch near the airport", "lunch at the airport", "lunch near LIS"]
)
async def test_search_is_centred_on_the_airport(chat, create_place, text):
    await create_place(name="Baixa Grill")
    await create_place(name="Terminal Grill", **LISBON_AIRPORT)

    assert await chat.get_place_names(text) == ["Terminal Grill"]


async def test_city_with_several_airports_asks_which(chat):
    reply = await chat.get_reply("restaurants near the airport in new york")

    assert reply["text"].startswith("Which airport")
    assert "Near JFK airport" in reply["suggestions"]


@pytest.mark.parametrize("answer", ["Near JFK airport", "kennedy"])
async def test_answer_selects_the_airport(chat, create_place, answer):
    await create_place(name="Terminal Diner", **JFK_AIRPORT)

    names = await chat.get_place_names("restaurants near the airport in new york", answer)

    assert names == ["Terminal Diner"]
