"""Decides what a request asks for, without the conversation's context."""

from collections.abc import Callable
from enum import StrEnum

from roamlark.concierge.tools.locations import Anchor
from roamlark.concierge.understanding.gazetteer import is_destination
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.ride_evidence import is_ride_request
from roamlark.concierge.understanding.trip_intent import is_planning_request
from roamlark.concierge.understanding.utterance import is_content_word
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import Category

TABLE_CATEGORIES = {Category.RESTAURANT, Category.CAFE, Category.BAR}
WEEKEND_DAY_COUNT = 2


class Intent(StrEnum):
    FIND_ESIM = "find_esim"
    SHOW_PLAN = "show_plan"
    PLAN_TRIP = "plan_trip"
    BOOK_RIDE = "book_ride"
    BOOK_TABLE = "book_table"
    FIND_PLACES = "find_places"


def classify_intent(request: ParsedRequest) -> Intent | None:
    """Return None for a follow-up, small talk or an off-topic message."""
    return next((intent for intent, applies_to in RULES if applies_to(request)), None)


def _is_esim_request(request: ParsedRequest) -> bool:
    utterance = request.utterance
    if not utterance.contains_any("esim_request", "esim_topic"):
        return False
    has_destination = _has_known_destination(request) or is_destination(
        request.place.location.area or ""
    )
    is_abroad = has_destination or utterance.contains("abroad")
    if utterance.contains("esim_not_needed") or (utterance.contains("off_topic") and not is_abroad):
        return False
    if utterance.contains("esim_request"):
        return True
    is_about_trip = utterance.contains_any("planning_command", "going_offline")
    is_about_place = utterance.contains_any("place_noun", "ride_request", "table_request") or bool(
        request.place.list_terms(TermKind.VENUE, TermKind.ACTIVITY, TermKind.FOOD)
    )
    is_about_network = utterance.contains("network_topic") or not is_about_place
    return is_abroad and is_about_network and not is_about_trip


def _is_described_stay(request: ParsedRequest) -> bool:
    """A destination with a length outranks the words for a ride, a table or the agenda."""
    utterance = request.utterance
    if (request.trip.day_count or 0) < WEEKEND_DAY_COUNT or not _has_known_destination(request):
        return False
    if utterance.contains("agenda_request"):
        return not utterance.contains("saved_plan")
    if utterance.contains("existing_booking"):
        return not utterance.contains_any("ride_request", "booking_command", "off_topic")
    return utterance.contains_any("travel_mode", "trip_interest")


def _is_agenda_request(request: ParsedRequest) -> bool:
    return request.utterance.contains("agenda_request")


def _is_explicit_trip_request(request: ParsedRequest) -> bool:
    utterance = request.utterance
    is_about_booking = utterance.contains_any("table_request", "ride_request")
    return utterance.contains("trip_request") and (bool(request.day_count) or not is_about_booking)


def _is_table_request(request: ParsedRequest) -> bool:
    utterance, place = request.utterance, request.place
    kinds = place.list_terms(TermKind.VENUE, TermKind.ACTIVITY)
    is_about_food = bool(place.list_terms(TermKind.FOOD, TermKind.DISH)) or any(
        TABLE_CATEGORIES.issuperset(term.categories[:1] or [None]) for term in kinds
    )
    if is_about_food:
        is_meal_for_party = request.party_size is not None and (
            utterance.contains("meal_for_party") or bool(request.timing.times)
        )
        is_booking = utterance.contains_any("table_request", "booking_verb")
        return is_booking or (is_meal_for_party and not request.trip.day_count)
    if utterance.contains_any("other_booking", "off_topic"):
        return False
    if utterance.contains("table_request"):
        return not any(Category.HOTEL in term.categories for term in kinds)
    has_details = bool(place.reference.name or request.party_size)
    is_stay = (request.day_count or 0) >= WEEKEND_DAY_COUNT
    return utterance.contains("booking_command") and has_details and not (kinds or is_stay)


def _is_implicit_trip_request(request: ParsedRequest) -> bool:
    utterance, trip = request.utterance, request.trip
    if utterance.contains_any("off_topic", "weather", "travel_advice"):
        return False
    is_hotel = any(Category.HOTEL in term.categories for term in request.place.list_terms()[:1])
    if is_hotel and not (utterance.contains("place_request") or trip.hotel_name):
        return False
    if trip.day_count or (trip.must_see_names and request.day_count):
        is_plain = bool(trip.destinations) and len(request.place.unparsed_words) <= 1
        return _has_known_destination(request) or is_plain
    if utterance.contains("other_booking"):
        return False
    if (request.day_count or 0) > WEEKEND_DAY_COUNT and _has_known_destination(request):
        return True
    if request.place.list_terms(TermKind.VENUE):
        return False
    if utterance.contains("place_request") or request.place.list_terms():
        return utterance.contains("trip_word") and _has_known_destination(request)
    is_trip_like = utterance.contains("trip_topic") or bool(request.day_count)
    return (
        is_trip_like and _has_known_destination(request) and len(request.place.unparsed_words) < 4
    )


def _is_place_request(request: ParsedRequest) -> bool:
    utterance, place = request.utterance, request.place
    if utterance.contains_any("off_topic", "emergency", "custom_question", "item_left_behind"):
        return False
    if not place.terms and utterance.contains_any(
        "weather", "transport_booking", "unlisted_service", "travel_advice"
    ):
        return utterance.contains("place_request")
    if utterance.contains("shopping_request") and not utterance.contains("topic_price"):
        return True
    if place.reference.name and QuestionTopic.HOURS in place.topics:
        return True
    location = place.location
    is_nearby = bool(location.anchor or location.wants_nearest)
    is_located = is_nearby or bool(location.near) or is_destination(location.area or "")
    has_context = is_located or utterance.contains_any("place_context", "whole_party")
    # The weaker the evidence, the fewer unknown words the message may have.
    unparsed_count = sum(map(is_content_word, place.unparsed_words))
    if place.list_terms(TermKind.VENUE) or utterance.contains("place_request"):
        return has_context or unparsed_count <= 2 or utterance.contains("unmistakable_venue")
    if place.list_terms():
        is_question = utterance.contains("general_question")
        if is_question and place.list_terms() == place.list_terms(TermKind.FEATURE):
            return unparsed_count == 0
        is_plain = unparsed_count <= 1 and not is_question
        is_explicit = is_located and utterance.contains("place_context")
        return (
            unparsed_count == 0 or is_plain or is_explicit or (has_context and unparsed_count <= 3)
        )
    # A brand or an unlisted kind of place, as in "nearest Zara" or "launderette in Porto".
    is_in_city = is_destination(location.area or "") and utterance.contains("name_in_area")
    is_near = (is_nearby and location.anchor != Anchor.CENTRE) or utterance.contains(
        "name_near_place"
    )
    return (is_in_city or is_near) and unparsed_count in (1, 2)


def _is_about_connectivity(request: ParsedRequest) -> bool:
    utterance = request.utterance
    is_other_topic = utterance.contains_any("off_topic", "esim_not_needed", "other_data_topic")
    return utterance.contains("connectivity") and not is_other_topic


def _has_known_destination(request: ParsedRequest) -> bool:
    return any(is_destination(destination.name) for destination in request.trip.destinations)


RULES: list[tuple[Intent, Callable[[ParsedRequest], bool]]] = [
    (Intent.FIND_ESIM, _is_esim_request),
    (Intent.PLAN_TRIP, _is_described_stay),
    (Intent.SHOW_PLAN, _is_agenda_request),
    (Intent.PLAN_TRIP, _is_explicit_trip_request),
    (Intent.BOOK_RIDE, is_ride_request),
    (Intent.BOOK_TABLE, _is_table_request),
    (Intent.PLAN_TRIP, _is_implicit_trip_request),
    (Intent.PLAN_TRIP, is_planning_request),
    (Intent.FIND_PLACES, _is_place_request),
    (Intent.FIND_ESIM, _is_about_connectivity),
]
