"""Reads a message as a question about the last ride, or as a change to it."""

from dataclasses import replace

from roamlark.concierge.providers.rule_based.bare_numbers import ask_about_bare_number
from roamlark.concierge.providers.rule_based.ride_history import (
    find_earlier_ride,
    find_last_ride,
    is_airport,
)
from roamlark.concierge.providers.rule_based.ride_locations import (
    apply_lone_name,
    find_airport_word,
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
from roamlark.concierge.tools.locations import Anchor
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
from roamlark.concierge.understanding.spelling import is_known_word
from roamlark.concierge.understanding.utterance import Utterance
from roamlark.rides.airports import TERMINAL_PATTERN
from roamlark.rides.schemas import MAX_LOCATION_TEXT_LENGTH

OTHER_SUBJECT_PHRASES = (
    "agenda_request",
    "indoors",
    "masked_value",
    "meal_question",
    "nearest",
    "off_topic",
    "opening_word",
    "place_noun",
    "place_request",
    "save_request",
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
# The "later" in "can I change it later?" changes nothing.
HYPOTHETICAL_TOPICS = {RideTopic.AMENDMENT, RideTopic.CANCELLATION, RideTopic.SUMMARY}
# A ride that explains all their words, such as "driver" or "book", outranks these.
WEAKER_INTENTS = (None, Intent.FIND_PLACES, Intent.BOOK_TABLE)
MAX_UNEXPLAINED_WORD_COUNT = 2


def continue_ride(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> RideQuery | PlaceLookup | Reply | None:
    """Return None unless `request` is certainly about the last ride."""
    ride, utterance = find_last_ride(state), request.utterance
    if ride is None:
        is_status = RideTopic.STATUS in request.route.topics and utterance.contains("ride_noun")
        return get_fixed_reply("ride_topic_status") if is_status else None
    if utterance.contains("earlier_ride") and (earlier_ride := find_earlier_ride(ride, state)):
        ride, state = (
            earlier_ride,
            replace(state, last_query=earlier_ride, problem=None, ride_quote=None),
        )
    elif ride is not state.last_query:
        has_route = request.route.pickup and request.route.dropoff and request.timing.times
        if not (has_route or utterance.contains("ride_resumption")) or (
            state.is_trip_topic and not utterance.contains("ride_noun")
        ):
            return None
        state = replace(state, last_query=ride, problem=None)
    if answer := ask_about_bare_number(request, state) or _read_name(ride, request, intent, state):
        return answer
    if lookup := _build_dropoff_lookup(ride, request, state):
        return lookup
    is_revision = (
        state.outline
        and request.route.has_unexplained_clause
        and utterance.contains("revision_verb")
    )
    if (is_revision and not utterance.contains("ride_noun")) or not _is_about_ride(request, intent):
        return None
    if _has_change(request) and HYPOTHETICAL_TOPICS.isdisjoint(request.route.topics):
        query = build_ride_query(request, state)
        if query != ride or not request.route.topics:
            return query
    is_question = utterance.contains("ride_noun") and utterance.contains("ride_fact_question")
    default = get_fixed_reply("ride_question") if is_question and not state.problem else None
    return answer_ride_questions(request, ride, state) or default


def _has_change(request: ParsedRequest) -> bool:
    route, utterance = request.route, request.utterance
    has_number = request.party_size or request.party_change or request.bare_number
    has_location = route.pickup or route.dropoff or route.hotel_name
    timing = request.timing
    # "What time is the pickup now?" asks about the ride as it is.
    is_now = timing.offset is not None and timing.offset.minutes == 0
    is_status_question = is_now and not {RideTopic.BOOKING}.issuperset(route.topics)
    has_time = (changes_schedule(request) or timing.margin_minutes) and not is_status_question
    is_other_leg = utterance.contains("return_ride") or TERMINAL_PATTERN.search(utterance.text)
    return bool(has_number or has_location or has_time or is_other_leg)


def _is_about_ride(request: ParsedRequest, intent: Intent | None) -> bool:
    route, utterance = request.route, request.utterance
    is_recall = RideTopic.SUMMARY in route.topics or utterance.contains_any(
        "ride_reference", "ride_noun"
    )
    if intent == Intent.BOOK_RIDE or (
        is_recall
        and route.topics
        and len(route.unexplained_words) <= 1
        and not route.has_place_term
    ):
        return True
    if intent not in WEAKER_INTENTS or route.has_place_term or _has_other_subject(request):
        return False
    word_count = len(route.unexplained_words)
    if not route.has_unexplained_clause:
        return True
    is_specific = request.timing.margin_minutes or not GENERAL_TOPICS.issuperset(route.topics)
    if is_specific or utterance.contains("ride_noun"):
        return word_count <= 2 * MAX_UNEXPLAINED_WORD_COUNT
    # "How much is the Whitney?" and "wake me at 6" have subjects of their own.
    verbs = {match["word"] for match in utterance.find_matches("leading_word")}
    nouns = {match["word"] for match in utterance.find_matches("introduced_word")}
    if route.topics:
        is_short = word_count <= MAX_UNEXPLAINED_WORD_COUNT
        return (
            is_short
            and nouns.isdisjoint(route.unexplained_words)
            and not request.place.reference.name
        )
    if utterance.contains("general_question") or not verbs.isdisjoint(route.unexplained_words):
        return False
    has_location = bool(route.pickup or route.dropoff)
    return (
        word_count
        <= (MAX_UNEXPLAINED_WORD_COUNT if utterance.contains("change_cue") else 1) - has_location
    )


def _has_other_subject(request: ParsedRequest) -> bool:
    """Whether the message is about something else, although its words could describe a ride."""
    utterance, place, route = request.utterance, request.place, request.route
    is_table = utterance.contains("table_request") and not utterance.contains("known_booking")
    is_about_entry = utterance.contains("entry_word") and not (
        request.timing.times or RideTopic.MARGIN in route.topics
    )
    is_listed_place = place.reference.position and not (route.pickup or route.dropoff)
    is_about_place = is_listed_place and {RideTopic.CANCELLATION, RideTopic.BOOKING}.isdisjoint(
        route.topics
    )
    is_nearby = place.location.wants_nearest or place.location.anchor == Anchor.USER
    is_search = is_table or (is_nearby and not route.pickup)
    return bool(is_search or is_about_entry or is_about_place) or utterance.contains_any(
        *OTHER_SUBJECT_PHRASES
    )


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
    has_airport = is_airport(ride.pickup) or is_airport(ride.dropoff)
    is_correction = (
        has_airport
        and intent is None
        and len(request.route.unexplained_words) <= MAX_UNEXPLAINED_WORD_COUNT
    )
    if is_correction and (airport_name := find_airport_word(request, state)):
        name = airport_name
    elif name is None or not _is_place_name(name, request, intent):
        return None
    changed_ride = apply_lone_name(ride, name, request, state)
    return update_ride(changed_ride, request, state) if changed_ride else None


def _is_place_name(name: str, request: ParsedRequest, intent: Intent | None) -> bool:
    """Accept "Hotel Miradouro", but neither a new request such as "museums" nor "thanks"."""
    place, words = request.place, set(Utterance(name).normalized.split())
    unexplained_words = request.route.unexplained_words
    if request.utterance.contains_any("personal_statement", "opening_word") or not words.issuperset(
        unexplained_words
    ):
        return False
    if build_endpoint(name).kind:
        return True
    if name.islower() and all(map(is_known_word, words)) and not place.terms:
        return False
    is_proper = place.unparsed_words or len(place.terms) > 1 or "the" in words
    return bool(
        unexplained_words and (intent is None or (intent == Intent.FIND_PLACES and is_proper))
    )


def _build_dropoff_lookup(
    ride: RideQuery, request: ParsedRequest, state: DialogueState
) -> PlaceLookup | None:
    """Read "when does it close?" as a question about the drop-off."""
    place, dropoff, quote = request.place, ride.dropoff, state.ride_quote
    has_topic = request.utterance.contains_any("opening_word", "walking_question")
    is_question = (
        has_topic
        and place.reference.is_pronoun
        and not request.utterance.contains("personal_statement")
    )
    if not (is_question and dropoff and quote) or is_airport(dropoff) or place.reference.name:
        return None
    if not (dropoff.text or dropoff.place_id):
        return None
    date = build_day_input(request.timing.date, state) or quote.pickup_at.date()
    return PlaceLookup(name=dropoff.text, place_id=dropoff.place_id, schedule=Schedule(date=date))
