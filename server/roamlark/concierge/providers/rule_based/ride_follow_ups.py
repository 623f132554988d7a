"""Reads a message as a question about the last ride, or as a change to it."""

from dataclasses import replace

from roamlark.concierge.providers.rule_based.ride_history import find_last_ride, is_airport
from roamlark.concierge.providers.rule_based.ride_locations import (
    apply_lone_name,
    find_awaited_field,
)
from roamlark.concierge.providers.rule_based.ride_questions import answer_ride_questions
from roamlark.concierge.providers.rule_based.rides import build_ride_query, update_ride
from roamlark.concierge.providers.rule_based.schedules import build_day_input, changes_schedule
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.visits import read_city_answer
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    get_fixed_reply,
)
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.rides import (
    RideQuery,
)
from roamlark.concierge.tools.schedule import Schedule
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import (
    RideTopic,
    build_endpoint,
)
from roamlark.concierge.understanding.utterance import Utterance
from roamlark.rides.airports import TERMINAL_PATTERN
from roamlark.rides.schemas import MAX_LOCATION_TEXT_LENGTH

# A message with one of these has another subject, although all its words fit a ride.
OTHER_SUBJECT_PHRASES = (
    "agenda_request",
    "masked_value",
    "place_noun",
    "place_request",
    "save_request",
    "travel_advice",
    "unlisted_service",
    "weather",
)
# Many other things have a price, a distance or a size, so these need every word to fit.
GENERAL_TOPICS = {
    RideTopic.FARE,
    RideTopic.DURATION,
    RideTopic.CHEAPER,
    RideTopic.WAIT,
    RideTopic.BOOKING,
}
MAX_UNEXPLAINED_WORD_COUNT = 2


def continue_ride(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> RideQuery | PlaceLookup | Reply | None:
    """Return None unless `request` is certainly about the last ride."""
    ride, utterance = find_last_ride(state), request.utterance
    if ride is None:
        is_status = RideTopic.STATUS in request.route.topics and utterance.contains("ride_noun")
        return get_fixed_reply("ride_topic_status") if is_status else None
    if ride is not state.last_query:
        if not utterance.contains("ride_reference"):
            return None
        state = replace(state, last_query=ride, problem=None)
    if answer := _read_name(ride, request, intent, state):
        return answer
    if lookup := _build_dropoff_lookup(ride, request, state):
        return lookup
    if not _is_about_ride(request, intent):
        return None
    if _has_change(request):
        query = build_ride_query(request, state)
        if query != ride or not request.route.topics:
            return query
    return answer_ride_questions(request, ride, state)


def _has_change(request: ParsedRequest) -> bool:
    route, utterance = request.route, request.utterance
    has_number = request.party_size or request.party_change or request.bare_number
    has_location = route.pickup or route.dropoff or route.hotel_name
    has_time = changes_schedule(request) or request.timing.margin_minutes
    is_other_leg = utterance.contains("return_ride") or TERMINAL_PATTERN.search(utterance.text)
    return bool(has_number or has_location or has_time or is_other_leg)


def _is_about_ride(request: ParsedRequest, intent: Intent | None) -> bool:
    route, utterance = request.route, request.utterance
    if utterance.contains("cancel_request"):
        return False
    if intent == Intent.BOOK_RIDE:
        return True
    if utterance.contains_any(*OTHER_SUBJECT_PHRASES, "opening_word"):
        return False
    if intent is not None:
        is_search = request.place.location.wants_nearest or request.place.location.anchor
        is_table = utterance.contains("table_request") and not utterance.contains("known_booking")
        is_weak = intent in (Intent.FIND_PLACES, Intent.BOOK_TABLE) and not (is_search or is_table)
        return is_weak and not route.unexplained_words
    is_clear = utterance.contains_any(
        "ride_noun", "name_correction"
    ) or not GENERAL_TOPICS.issuperset(route.topics)
    is_short = len(route.unexplained_words) <= MAX_UNEXPLAINED_WORD_COUNT
    return not route.has_unexplained_clause or (is_clear and is_short)


def _read_name(
    ride: RideQuery, request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> RideQuery | Reply | None:
    """Read a city or place that the last reply asked for, or that corrects the ride."""
    text, name = request.utterance.text, request.route.lone_name
    if state.is_awaiting_city and intent is None and (city := read_city_answer(request)):
        return ride.model_copy(update={"city": city})
    if state.problem and find_awaited_field(state):
        is_address = request.utterance.contains("bare_name") and not _has_change(request)
        if text in state.problem.options:
            return apply_lone_name(ride, text, request, state)
        if name and is_address and "," in text and not request.utterance.contains("small_talk"):
            name = text[:MAX_LOCATION_TEXT_LENGTH].rstrip(".!")
    if name is None or not _is_place_name(name, request, intent):
        return None
    changed_ride = apply_lone_name(ride, name, request, state)
    return update_ride(changed_ride, request, state) if changed_ride else None


def _is_place_name(name: str, request: ParsedRequest, intent: Intent | None) -> bool:
    """Accept "Hotel Miradouro", but neither a new request such as "museums" nor "thanks"."""
    place, words = request.place, set(Utterance(name).normalized.split())
    unexplained_words = request.route.unexplained_words
    if request.utterance.contains("personal_statement") or not words.issuperset(unexplained_words):
        return False
    if build_endpoint(name).kind:
        return True
    is_proper = place.unparsed_words or len(place.terms) > 1 or "the" in words
    return bool(
        unexplained_words and (intent is None or (intent == Intent.FIND_PLACES and is_proper))
    )


def _build_dropoff_lookup(
    ride: RideQuery, request: ParsedRequest, state: DialogueState
) -> PlaceLookup | None:
    """Read "when does it close?" as a question about the drop-off."""
    place, dropoff, quote = request.place, ride.dropoff, state.ride_quote
    is_question = request.utterance.contains("opening_word") and place.reference.is_pronoun
    if not (is_question and dropoff and quote) or is_airport(dropoff) or place.reference.name:
        return None
    if not (dropoff.text or dropoff.place_id):
        return None
    date = build_day_input(request.timing.date, state) or quote.pickup_at.date()
    return PlaceLookup(name=dropoff.text, place_id=dropoff.place_id, schedule=Schedule(date=date))
