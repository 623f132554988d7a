import pytest

from roamlark.esims.catalogue import sync_esim_catalogue


@pytest.fixture(autouse=True)
async def catalogue(runtime):
    await sync_esim_catalogue(runtime)


async def test_city_gives_its_countrys_packages_price_first(chat):
    reply = await chat.get_reply("esim for a week in athens")

    offer = reply["cards"][0]["offers"][0]
    assert offer["destination"]["name"] == "Greece"
    assert reply["text"].startswith(offer["price"]["text"])


async def test_follow_ups_change_the_data_and_the_days(chat):
    card = await chat.get_card("need a travel sim", "japan", "for 15 days", "at least 10 GB")

    offer = card["offers"][0]
    assert offer["destination"]["name"] == "Japan"
    assert offer["days"] >= 15
    assert offer["dataGb"] >= 10


async def test_my_trip_means_the_current_plan(chat, create_plan, user):
    await create_plan(owner=user, day_count=10)

    assert "10 days in Portugal" in (await chat.get_reply("an esim for my trip"))["text"]


async def test_country_defaults_to_where_the_user_is(chat):
    assert "in Portugal" in (await chat.get_reply("i need data"))["text"]


async def test_cheaper_offers_less_data(chat):
    first_offer = (await chat.get_card("10gb for japan"))["offers"][0]

    offer = (await chat.get_card("cheaper"))["offers"][0]

    assert offer["dataGb"] < first_offer["dataGb"]


async def test_unmet_data_amount_is_reported(chat):
    assert "the most data I have" in (await chat.get_reply("500gb for japan"))["text"]


async def test_uncovered_country_has_no_suggestion(chat):
    reply = await chat.get_reply("esim for antarctica")

    assert (reply["text"], reply["suggestions"]) == ("I have no eSIM for Antarctica.", [])


async def test_question_about_another_country_adds_it(chat):
    reply = await chat.get_reply("esim for france", "will it work in spain")

    assert reply["text"].startswith("These cover France and Spain.")


async def test_holiday_area_gives_its_countrys_packages(chat):
    assert "in Italy" in (await chat.get_reply("esim for sicily"))["text"]


async def test_streaming_needs_a_large_package(chat):
    assert (await chat.get_card("esim for japan", "i stream a lot"))["offers"][0]["dataGb"] >= 10


async def test_message_that_changes_nothing_does_not_repeat_the_offer(chat):
    assert (await chat.get_reply("esim for japan", "is the data throttled"))["cards"] == []


async def test_us_state_outranks_a_town_of_its_name(chat):
    assert "in the United States" in (await chat.get_reply("esim for florida"))["text"]
