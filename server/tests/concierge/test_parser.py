from datetime import date, time

import pytest

from roamlark.concierge.understanding.gazetteer import list_holiday_area_cities
from roamlark.concierge.understanding.intents import Intent, classify_intent
from roamlark.concierge.understanding.parser import parse_message, parse_request
from roamlark.concierge.understanding.vocabulary import load_vocabulary
from roamlark.concierge.understanding.vocabulary.terms import get_terms_by_phrase
from roamlark.places.tags import TAGS

FRIDAY = date(2027, 5, 14)


def parse_text(text):
    return parse_request(text, FRIDAY)


@pytest.mark.parametrize(
    ("text", "expected_intents"),
    [
        ("resturant near the louvre", [Intent.FIND_PLACES]),
        ("tabel for 2 tmrw", [Intent.BOOK_TABLE]),
        ("my flight is at 9", [Intent.BOOK_RIDE]),
        ("how much is a grab to the marble mountains", [Intent.BOOK_RIDE]),
        ("rome in 3 days", [Intent.PLAN_TRIP]),
        ("data for my trip", [Intent.FIND_ESIM]),
        ("data running low", [Intent.FIND_ESIM]),
        ("athens in 48 hrs", [Intent.PLAN_TRIP]),
        ("pocket wifi for japan", [Intent.FIND_ESIM]),
        ("need to tether my laptop in colombia", [Intent.FIND_ESIM]),
        ("intrnet for my trip to tunisia", [Intent.FIND_ESIM]),
        ("📶 for greece", [Intent.FIND_ESIM]),
        ("a plan that covers asia", [Intent.FIND_ESIM]),
        ("a plan that covers rome and naples in 5 days", [Intent.PLAN_TRIP]),
        ("hotel is booked, need wifi for oman", [Intent.FIND_ESIM]),
        ("booked flights to warsaw for the weekend", [Intent.PLAN_TRIP]),
        ("got a hotel in rome?", [Intent.FIND_PLACES]),
        ("3 days in cairo, getting around by taxi", [Intent.PLAN_TRIP]),
        ("whats the plan for 3 days in oslo", [Intent.PLAN_TRIP]),
        ("2 days in paris, we have dinner reservations", [Intent.PLAN_TRIP]),
        ("plan 4 days in lisbon, i work remotely", [Intent.PLAN_TRIP]),
        ("do i need a visa for 10 days in india", [None]),
        ("hiking in nepal, which provider has coverage", [Intent.FIND_ESIM]),
        ("10 days, sicily", [Intent.PLAN_TRIP]),
        ("we arrive in osaka on the 3rd and fly home on the 9th", [Intent.PLAN_TRIP]),
        ("somewhere with wifi in lisbon", [Intent.FIND_PLACES]),
        ("sort out my saturday in porto", [Intent.PLAN_TRIP]),
        ("new york may 20-23, bars and pizza", [Intent.PLAN_TRIP]),
        ("ride in 20 mins to the market", [Intent.BOOK_RIDE]),
        ("halal food within 10 min walk", [Intent.FIND_PLACES]),
        ("coffee by sao bento", [Intent.FIND_PLACES]),
        ("tapas bcn 2nite", [Intent.FIND_PLACES]),
        ("what am i doing on sunday", [Intent.SHOW_PLAN]),
        ("find me a pizza recipe", [None]),
        ("5 days in tokyo and an esim for japan", [Intent.PLAN_TRIP, Intent.FIND_ESIM]),
        ("lunch then a museum", [Intent.FIND_PLACES, Intent.FIND_PLACES]),
        ("3 days in paris and some museums", [Intent.PLAN_TRIP]),
    ],
)
def test_intents(text, expected_intents):
    assert list(map(classify_intent, parse_message(text, FRIDAY))) == expected_intents


@pytest.mark.parametrize(
    ("text", "start", "end"),
    [
        ("tonight", FRIDAY, None),
        ("the day after tomorrow", date(2027, 5, 16), None),
        ("next friday", date(2027, 5, 21), None),
        ("next saturday", date(2027, 5, 22), None),
        ("fri-sun with mates", FRIDAY, date(2027, 5, 16)),
        ("on the 3rd", date(2027, 6, 3), None),
        ("march twenty-second", date(2028, 3, 22), None),
        ("12/06", date(2027, 6, 12), None),
        ("this weekend", date(2027, 5, 15), date(2027, 5, 16)),
        ("June 12-15", date(2027, 6, 12), date(2027, 6, 15)),
        ("thursday to monday", date(2027, 5, 20), date(2027, 5, 24)),
        ("30 february", None, None),
    ],
)
def test_dates(text, start, end):
    mention = parse_text(text).timing.date

    assert (mention.start, mention.end) == (start, end)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("dinner at half seven", time(19, 30)),
        ("quarter to 8 in the morning", time(7, 45)),
        ("7.15pm", time(19, 15)),
        ("lunch at 12", time(12)),
        ("dinner at like 9", time(21)),
        ("12am", time(0)),
        ("tonight at 1", time(1)),
        ("20h30", time(20, 30)),
    ],
)
def test_times(text, expected):
    [mention] = parse_text(text).timing.times

    assert (mention.value, mention.is_ambiguous) == (expected, False)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("for me and my wife", 2),
        ("me and 3 friends", 4),
        ("2 adults and 2 kids", 4),
        ("me, husband + 2 kids", 4),
        ("table for 6 at 8", 6),
        ("table for 8pm", None),
        ("rome for 3 days", None),
        ("one of us is gluten free", None),
    ],
)
def test_party_sizes(text, expected):
    assert parse_text(text).party_size == expected


def test_words_inside_a_landmarks_name_are_not_conditions():
    place = parse_text("coffee near the British Museum").place

    assert (place.location.near, place.list_categories()) == ("the British Museum", ["cafe"])


@pytest.mark.parametrize(
    "text",
    [
        "from Madrid, 2 days in Rome and 3 in Paris",
        "Rome for 2 days then Paris for 3, 4 of us",
        "Rome 2 days, Paris 3",
        "2 days Rome then 3 Paris",
    ],
)
def test_each_city_of_a_trip_keeps_its_own_length(text):
    trip = parse_text(text).trip

    assert [(item.name, item.day_count) for item in trip.destinations] == [
        ("Rome", 2),
        ("Paris", 3),
    ]


def test_esim_request_has_destinations_days_and_data():
    request = parse_text("5gb esim for japan and south korea, two weeks")

    assert [item.name for item in request.trip.destinations] == ["japan", "south korea"]
    assert (request.day_count, request.data_gb) == (14, 5)


def test_vocabulary_uses_only_catalogue_tags():
    assert {term.tag for term in get_terms_by_phrase().values() if term.tag} <= TAGS


def test_rejected_food_is_not_read_as_an_area():
    assert parse_text("we dont eat pork").place.trailing_name is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a haunted pub", ["haunted"]),
        ("a restaurant that takes amex", ["amex"]),
        ("pizza, no pineapple", ["no pineapple"]),
        ("bar with darts or snooker", ["darts", "snooker"]),
        ("im drunk and need a kebab", []),
        ("my feet hurt, need a cafe", []),
        ("dinner with Sarah tonight", []),
        ("lunch with colleagues", []),
        ("wheelchair friendly restaurant", []),
    ],
)
def test_unknown_place_conditions(text, expected):
    assert parse_text(text).place.unknown_conditions == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3 days in rome, lunch at 1", ["lunch at 1"]),
        ("3 days in rome, nothing after 8pm", []),
        ("3 days in rome, no queues", ["no queues"]),
        ("kyoto, 3 days, pottery and temples", ["pottery"]),
        ("3 days in rome with the kids, relaxed pace, no museums", []),
        ("3 days in rome, my mother cannot walk far", []),
        ("nice, looks fab", []),
    ],
)
def test_unsupported_trip_conditions(text, expected):
    assert parse_text(text).trip.unsupported_conditions == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("which is better, MoMA or the Guggenheim?", ["MoMA", "the Guggenheim"]),
        ("moma, the met or the whitney tomorrow", ["moma", "the met", "the whitney"]),
        ("tea or coffee", []),
        ("porto or kyoto", []),
        ("bar with darts or snooker", []),
    ],
)
def test_compared_names(text, expected):
    assert parse_text(text).place.compared_names == expected


def test_in_laws_are_not_an_area():
    assert parse_text("dinner with my in-laws").place.location.area is None


@pytest.mark.parametrize(("city", "qualifier"), [("palermo", "sicily"), ("porto", "portugal")])
def test_qualifier_of_a_city_is_not_a_second_destination(city, qualifier):
    trip = parse_text(f"3 days in {city}, {qualifier}").trip

    assert [item.name for item in trip.destinations] == [city]


def test_booked_hotel_keeps_its_name():
    assert parse_text("we booked a hotel called Bairro Alto").trip.hotel_name == "Bairro Alto"


def test_every_city_of_a_holiday_area_is_in_the_city_list():
    areas = load_vocabulary("regions")["holiday_areas"]

    counts = {name: len(list_holiday_area_cities(name)) for name in areas}

    assert counts == {name: len(area["cities"]) for name, area in areas.items()}


def test_meal_that_gives_the_time_is_not_the_kind_of_place():
    assert parse_text("a walk after lunch").place.list_categories() == ["park"]


def test_every_food_that_someone_does_not_eat_is_ruled_out():
    mention = parse_text("he doesnt eat pork and seafood").place.terms[-1]

    assert (mention.term.tag, mention.is_negated) == ("seafood", True)
