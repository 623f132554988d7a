from datetime import time

import pytest

from roamlark.places.categories import Category
from roamlark.plans.items import NewItem
from roamlark.plans.models import ItemKind


@pytest.fixture
async def sights(create_place):
    categories = [Category.MUSEUM, Category.PARK, Category.LANDMARK, Category.RESTAURANT] * 4
    for index, category in enumerate(categories):
        await create_place(
            name=f"Sight {index}", category=category, lat=38.71 + index / 1000, quality_score=0.8
        )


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
