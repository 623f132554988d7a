"""Conditions that must be met or reported. The clock reads 13:00 on Friday 14 May in Lisbon."""

import pytest

from roamlark.places.categories import Category

PORTO = {"lat": 41.1465, "lng": -8.611}


async def test_food_near_the_user_lists_open_places_first(chat, create_place):
    await create_place(name="Closed", opening_hours="19:00-23:00", price_level=1)
    await create_place(name="Open", opening_hours="12:00-23:00", price_level=2)

    assert await chat.get_place_names("food") == ["Open", "Closed"]


async def test_bar_open_until_4_is_open_late_at_night(chat, create_place):
    await create_place(name="Early", category=Category.BAR, opening_hours="12:00-23:00")
    await create_place(name="Late", category=Category.BAR, opening_hours="20:00-04:00")

    assert await chat.get_place_names("a bar thats open til 4") == ["Late"]


async def test_unknown_condition_is_named(chat, create_place):
    await create_place()

    reply = await chat.get_reply("a restaurant with a fireplace")

    assert "I couldn’t search by “fireplace”." in reply["text"]


async def test_cheaper_without_listed_prices_says_so(chat, create_place):
    await create_place()

    reply = await chat.get_reply("dinner", "cheaper")

    assert reply["text"].startswith("None of these lists a price")


async def test_impossible_time_is_refused(chat):
    assert (await chat.get_reply("lunch at 25:00"))["text"].startswith("“25:00” isn’t")


async def test_uncovered_city_does_not_carry_over_to_the_next_request(chat, create_place):
    await create_place(name="Sushi Mar")

    assert await chat.get_place_names("dinner in Berlin", "sushi at 8") == ["Sushi Mar"]


async def test_search_follows_the_user_to_another_city(chat, create_place):
    await create_place(name="Lisboeta")
    await create_place(name="Tripeiro", **PORTO)
    await chat.get_reply("lunch")

    assert await chat.get_place_names("dinner", position=PORTO) == ["Tripeiro"]


async def test_trailing_name_is_the_area(chat, create_place):
    await create_place(name="Zimborio", category=Category.LANDMARK)
    await create_place(name="Sushi Mar")

    assert "near Zimborio" in (await chat.get_reply("sushi zimborio"))["text"]


async def test_name_with_a_date_gives_that_days_hours(chat, create_place):
    await create_place(name="Zimborio", category=Category.MUSEUM, opening_hours="Sa 10:00-14:00")

    assert "open tomorrow, 10:00–14:00" in (await chat.get_reply("zimborio tomorrow"))["text"]


async def test_local_sight_outranks_a_distant_town_of_its_name(chat, create_place):
    await create_place(
        name="Arcos da Ribeira", category=Category.LANDMARK, quality_score=0.5, **PORTO
    )
    await create_place(name="Tripeiro", **PORTO)

    assert await chat.get_place_names("dinner near ribeira", position=PORTO) == ["Tripeiro"]


async def test_unclear_message_about_a_destination_offers_choices(chat):
    reply = await chat.get_reply("my cousin reckons japan is overrated")

    assert reply["suggestions"][0] == "Plan a trip to Japan"


async def test_bare_question_is_about_the_first_place(chat, create_place):
    await create_place(name="Tasquinha", price_level=1)

    assert (await chat.get_reply("dinner", "how much?"))["text"] == "Tasquinha is cheap (€)."


async def test_upmarket_search_leaves_out_fast_food(chat, create_place):
    await create_place(name="Slice", tags=["fast_food"])
    await create_place(name="Palácio")

    assert await chat.get_place_names("a posh dinner") == ["Palácio"]


async def test_new_search_in_the_users_city_starts_from_their_position(chat, create_place):
    await create_place(name="Zimborio", category=Category.LANDMARK)
    await create_place(category=Category.PHARMACY)

    reply = await chat.get_reply("lunch near zimborio", "i need a pharmacy")

    assert "near you" in reply["text"]


async def test_question_about_an_unlisted_feature_says_so(chat, create_place):
    await create_place(name="Tasquinha")

    reply = await chat.get_reply("dinner", "do they have an english menu")

    assert reply["text"].startswith("The listing of Tasquinha doesn’t say.")


async def test_widened_search_prefers_near_places_to_better_ones(chat, create_place):
    for number in range(5):
        await create_place(name=f"Near {number}", lat=38.74, quality_score=0.3)
    await create_place(name="Far", lat=38.79, quality_score=0.9)

    assert "Far" not in await chat.get_place_names("restaurants")


async def test_shop_is_found_by_its_name(chat, create_place):
    await create_place(name="Zimborio Outlet", category=Category.SHOPPING)
    await create_place(name="Loja", category=Category.SHOPPING)

    assert await chat.get_place_names("is there a zimborio store") == ["Zimborio Outlet"]


async def test_unknown_word_does_not_hide_a_new_time(chat, create_place):
    await create_place()

    card = await chat.get_card("dinner tonight", "9pm would be grand")

    assert card["visitAt"] == "2027-05-14T21:00:00+01:00"


async def test_unknown_dish_is_looked_for_in_names(chat, create_place):
    await create_place(name="Casa dos Arancini")
    await create_place(name="Tasquinha")

    assert await chat.get_place_names("where can i get arancini") == ["Casa dos Arancini"]


async def test_local_name_outranks_a_district_of_an_uncovered_city(chat, create_place):
    kyoto = {"lat": 35.0037, "lng": 135.7788}
    await create_place(name="Gion Corner", category=Category.THEATRE, **kyoto)
    await create_place(name="Izuju", **kyoto)

    assert await chat.get_place_names("dinner in gion", position=kyoto) == ["Izuju"]


async def test_new_subject_drops_the_conditions_of_the_last_search(chat, create_place):
    await create_place(name="Tasquinha", tags=["wifi"])
    await create_place(name="Bica", category=Category.CAFE, tags=["wifi"])

    assert await chat.get_place_names("im starving", "somewhere to sit with wifi") == ["Bica"]


async def test_first_kind_of_a_compound_is_a_condition(chat, create_place):
    await create_place(category=Category.BAR)

    assert "nothing listed as “beach bars”" in (await chat.get_reply("beach bars"))["text"]


async def test_thanks_does_not_hide_a_question(chat):
    assert "earn Stars" in (await chat.get_reply("thx. how do i get stars"))["text"]


async def test_directions_show_the_place_and_not_a_ride(chat, create_place):
    await create_place(name="Tasquinha")

    assert await chat.get_place_names("dinner", "how do i get there") == ["Tasquinha"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [("the history museum", "I couldn’t find"), ("Zimborio", "That’s in Porto.")],
)
async def test_only_a_distinctive_name_leaves_the_city(chat, create_place, name, expected):
    await create_place()
    await create_place(
        name="Zimborio History Museum", category=Category.MUSEUM, quality_score=0.9, **PORTO
    )

    assert (await chat.get_reply(f"is {name} open"))["text"].startswith(expected)
