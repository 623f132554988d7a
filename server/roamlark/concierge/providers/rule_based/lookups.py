"""Builds the arguments of `get_place` for a request about particular places."""

from roamlark.concierge.providers.rule_based.lookup_subjects import (
    asks_for_other_places,
    find_subject,
)
from roamlark.concierge.providers.rule_based.schedules import (
    changes_schedule,
    is_clear_correction,
    read_party_size,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.visits import read_city_answer, update_visit
from roamlark.concierge.providers.rule_based.wording import Reply
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.schedule import DayPart, Schedule
from roamlark.concierge.understanding.endpoints import EndpointKind
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.times import TimeRole
from roamlark.places.categories import Category
from roamlark.places.tags import FOOD_AND_DRINK_CATEGORIES

TICKETED_CATEGORIES = sorted({*Category} - {*FOOD_AND_DRINK_CATEGORIES, Category.HOTEL})


def build_lookup(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> PlaceLookup | Reply | None:
    place, utterance = request.place, request.utterance
    if intent not in (None, Intent.FIND_PLACES, Intent.BOOK_TABLE):
        return None
    if utterance.contains_any("off_topic", "travel_advice"):
        return None
    is_booking = intent == Intent.BOOK_TABLE or utterance.contains_any(
        "booking_verb", "availability", "ticket_request"
    )
    is_table = is_booking and QuestionTopic.BOOKING not in place.topics
    is_question = (
        bool(place.topics) or is_table or utterance.contains_any("any_question", "selection")
    )
    if place.reference.name and (intent or is_question):
        lookup = PlaceLookup(name=place.reference.name, is_table_request=is_table)
        lookup.categories = TICKETED_CATEGORIES if utterance.contains("ticket_request") else []
        return apply_request(lookup, request, state)
    subject = find_subject(request, state, is_question=is_question)
    if not isinstance(subject, PlaceLookup):
        return subject
    subject.is_table_request = is_table
    return apply_request(subject, request, state)


def build_directions_lookup(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Answer "how do I get there?" with the place's card. It is often within walking distance."""
    dropoff, utterance = request.route.dropoff, request.utterance
    is_to_last_place = dropoff is not None and dropoff.kind == EndpointKind.REFERENCE
    place_id = state.find_place_id(request) if is_to_last_place else None
    is_question = utterance.contains("directions_question") and not utterance.contains("ride_noun")
    return PlaceLookup(place_id=place_id) if place_id and is_question else None


def refine_lookup(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Repeat the last question about a place for another day, party or city."""
    previous = state.last_query
    if not isinstance(previous, PlaceLookup) or request.place.is_indoor:
        return None
    if previous.other_place_ids and (request.party_size or request.timing.times):
        return None
    if state.is_awaiting_city and (area := read_city_answer(request)):
        return previous.model_copy(update={"location": Location(area=area)})
    has_change = changes_schedule(request) or read_party_size(request, state) or request.place.topic
    has_other_words = request.place.unparsed_words and not is_clear_correction(request)
    if has_other_words or asks_for_other_places(request, state):
        return None
    lookup = previous.model_copy(update=update_visit(previous, request, state))
    lookup.is_table_request |= _gives_party_for_table(lookup, request, state)
    return lookup if has_change else None


def apply_request(lookup: PlaceLookup, request: ParsedRequest, state: DialogueState) -> PlaceLookup:
    """Add the time and party of `request`, or those of the visit that it continues."""
    previous, utterance, timing = state.last_query, request.utterance, request.timing
    if lookup.place_id and not (
        isinstance(previous, Visit) and _is_current(lookup.place_id, state)
    ):
        previous = state.find_visit_to(lookup.place_id)
    is_about_hours = QuestionTopic.HOURS in request.place.topics
    is_same_visit = lookup.place_id or lookup.is_table_request or utterance.contains("continuation")
    # "Is it open on Sunday?" is about the whole day, not about the time of the last search.
    if isinstance(previous, Visit) and is_same_visit and not (is_about_hours and timing.date):
        is_question = request.place.topics or utterance.contains("feature_question")
        lookup.party_size = previous.party_size
        lookup.schedule = Schedule() if state.problem else previous.schedule
        lookup.is_table_request |= previous.is_table_request and not is_question
    lookup = lookup.model_copy(update=update_visit(lookup, request, state))
    lookup.is_table_request |= _gives_party_for_table(lookup, request, state)
    is_late = (timing.day_part == DayPart.LATE or timing.shift_minutes) and not timing.times
    if is_about_hours and (is_late or any(time.role == TimeRole.CLOSING for time in timing.times)):
        # The day's hours answer "is it open late?" and "is it open until 2?".
        lookup.schedule = Schedule(date=lookup.schedule.date or "today")
    return lookup


def _gives_party_for_table(
    lookup: PlaceLookup, request: ParsedRequest, state: DialogueState
) -> bool:
    place = state.shown_places.places_by_id.get(lookup.place_id or state.focused_place_id or "")
    has_tables = place is not None and place.category in FOOD_AND_DRINK_CATEGORIES
    return has_tables and bool(request.party_size) and not request.place.topics


def _is_current(place_id: str, state: DialogueState) -> bool:
    return place_id == state.focused_place_id or place_id in state.listed_place_ids
