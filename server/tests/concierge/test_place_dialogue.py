"""How earlier place answers decide the reading of a message. It is Friday 14 May 2027."""

from datetime import time

import pytest

from roamlark.adapters.ai import PastTurn, ToolCall, ToolResult
from roamlark.concierge.providers.rule_based.actions import list_actions
from roamlark.concierge.providers.rule_based.requests import list_requests
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.state_updates import record_turn
from roamlark.concierge.providers.rule_based.wording import get_fixed_reply
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.schedule import Schedule
from tests.fixtures.api import START_TIME

DINNER = "italian for 4 in Trastevere tomorrow at 8"
MUSEUMS = "museums tomorrow"
PLACES = [
    ("osm:n1", "Uno", "restaurant", ["italian"], 3),
    ("osm:n2", "Sushi Park", "restaurant", ["sushi", "vegan"], 1),
    ("osm:n3", "Maxxi", "museum", [], None),
    ("osm:n4", "Macro", "museum", [], None),
]


def build_search_turn(text, state):
    search = list_actions(*list_requests(text, state), state)[-1]
    field_names = ("id", "name", "category", "tags", "price_level")
    places = [
        dict(zip(field_names, place, strict=True), kind="Place", open_state="open")
        for place in PLACES
        if place[2] in search.categories
    ]
    call = ToolCall(id="", name="search_places", arguments=search.model_dump_json())
    return PastTurn(text, [ToolResult(call=call, content={"places": places})], "")


def list_answers(*texts):
    """Return the last action of each request in the last text. The earlier texts are searches."""
    state = DialogueState(START_TIME, city_name="Rome")
    for text in texts[:-1]:
        record_turn(state, build_search_turn(text, state))
    return [list_actions(request, state)[-1] for request in list_requests(texts[-1], state)]


def read_action(*texts):
    [action] = list_answers(*texts)
    return action


@pytest.mark.parametrize(
    "text",
    [
        "the cheaper one",
        "is the sushi place open",
        "not the first one, the second",
        "does Sushi Park have wifi",
        "tell me about the last one",
    ],
)
def test_reference_selects_a_listed_place(text):
    assert read_action(DINNER, text).place_id == "osm:n2"


def test_kind_in_a_reference_reaches_an_earlier_list():
    assert read_action(DINNER, MUSEUMS, "where is the second restaurant").place_id == "osm:n2"


def test_plural_question_is_about_the_whole_list():
    assert read_action(MUSEUMS, "are they open on monday").other_place_ids == ["osm:n4"]


def test_feature_that_no_listed_place_has_is_searched_for():
    assert read_action(DINNER, "do any of them have a terrace").tags == ["outdoor_seating"]


@pytest.mark.parametrize(
    "text",
    [
        "we just left the museum, where can we eat",
        "lunch after the museum",
        "a restaurant by the beach",
        "my flight is at 9, where can I eat",
    ],
)
def test_background_is_not_what_is_asked_for(text):
    assert read_action(text).categories == ["restaurant"]


def test_meal_comes_before_a_stated_appointment():
    search = read_action("we have theatre tickets at 8, where can we eat beforehand")

    assert search.schedule.time == time(18)


def test_food_of_yesterday_is_ruled_out():
    assert read_action("we had sushi yesterday, where can we eat").excluded_tags == ["sushi"]


def test_visited_place_asks_for_other_places():
    search = read_action(MUSEUMS, "we've already seen the first one")

    assert "osm:n3" in search.excluded_place_ids


def test_access_need_keeps_the_kind_of_place():
    assert read_action(MUSEUMS, "she uses a wheelchair").categories == ["museum"]


def test_stated_diet_lasts_for_later_meals():
    assert read_action(DINNER, "my wife is vegan", MUSEUMS, "lunch on sunday").tags == ["vegan"]


def test_snack_does_not_inherit_the_table():
    search = read_action(DINNER, "where can we get gelato")

    assert (search.schedule, search.party_size) == (Schedule(), None)


def test_search_can_be_resumed_after_another():
    assert read_action(DINNER, MUSEUMS, "back to the restaurants").any_tags == ["italian"]


def test_hotel_is_the_one_that_the_user_named():
    search = read_action("we're staying at the Hassler, any museums?", "a bar near our hotel")

    assert search.location == Location(near="the Hassler")


def test_message_is_split_if_no_reading_meets_every_demand():
    actions = list_answers(DINNER, "book the second one and get us a taxi")

    assert list(map(type, actions)) == [PlaceLookup, RideQuery]


def test_unlisted_condition_is_refused_without_repeating_the_list():
    assert "“parking”" in read_action(DINNER, "with parking").text


def test_open_question_does_not_refine_the_search():
    assert "didn’t follow" in read_action(DINNER, "where does everybody end up at night").text


@pytest.mark.parametrize("text", ["that's it for now", "thanks, see you tomorrow", "nothing else"])
def test_closing_changes_no_search(text):
    assert read_action(DINNER, text) == get_fixed_reply("farewell")


@pytest.mark.parametrize("text", ["do we need to book ahead", "how much are tickets"])
def test_everyday_word_is_no_name(text):
    assert read_action(MUSEUMS, text).name is None


@pytest.mark.parametrize(
    "text", ["how much does the Pantheon cost", "is the pantheon usually open late"]
)
def test_name_ends_before_what_is_asked(text):
    assert read_action(text).name.lower() == "the pantheon"


def test_statement_is_found_without_punctuation():
    assert read_action(DINNER, "not pizza we had that yesterday").schedule.date == "tomorrow"


def test_new_area_keeps_the_day():
    assert read_action(DINNER, "upscale french cuisine in Monti").schedule.date == "tomorrow"


def test_spelled_position_is_no_date():
    assert read_action(DINNER, "more on the second").place_id == "osm:n2"


@pytest.mark.parametrize("text", ["we'd rather not sit outside", "we don't want anything fancy"])
def test_negation_reaches_across_everyday_words(text):
    search = read_action(DINNER, text)

    assert (search.tags, search.min_price_level) == ([], None)


def test_question_about_a_named_sight_is_no_search():
    assert read_action("nishiki market closes what time").name == "nishiki market"


def test_unknown_description_asks_for_the_place():
    reply = read_action(MUSEUMS, "how much is the one with the reclining buddha")

    assert reply.suggestions == ["Maxxi", "Macro"]


def test_word_of_a_ride_blocks_a_place_reading():
    assert read_action(DINNER, "is the driver indoors") == get_fixed_reply("new_ride_hint")


def test_praise_is_no_search():
    assert read_action("the pizza was amazing") == get_fixed_reply("praise")


def test_mentioned_city_locates_a_search_without_another_city():
    state = DialogueState(START_TIME)
    [request] = list_requests("running the Barcelona marathon, need a pasta place", state)

    assert request.place.location.area == "Barcelona"


def test_dictionary_word_is_not_corrected_to_a_term():
    [request] = list_requests("is it surging", DialogueState(START_TIME))

    assert request.place.terms == []


@pytest.mark.parametrize("text", ["I'm from Chicago, find pizza", "we did Rome, now find pizza"])
def test_earlier_city_locates_no_search(text):
    [request] = list_requests(text, DialogueState(START_TIME))

    assert request.place.location.area is None
