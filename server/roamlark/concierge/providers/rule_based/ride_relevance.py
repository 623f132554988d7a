"""Decides whether a message that follows a ride is still about that ride."""

from roamlark.concierge.providers.rule_based.schedules import changes_schedule
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.locations import Anchor
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import RideTopic
from roamlark.rides.airports import TERMINAL_PATTERN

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
# Many other things have a price, a distance or a size, so these allow fewer other words.
GENERAL_TOPICS = {
    RideTopic.FARE,
    RideTopic.DURATION,
    RideTopic.CHEAPER,
    RideTopic.WAIT,
    RideTopic.BOOKING,
}
# A ride that explains all their words, such as "driver" or "book", outranks these.
WEAKER_INTENTS = (None, Intent.FIND_PLACES, Intent.BOOK_TABLE)
MAX_UNEXPLAINED_WORD_COUNT = 2


def is_about_ride(request: ParsedRequest, intent: Intent | None, state: DialogueState) -> bool:
    route, utterance = request.route, request.utterance
    has_ride_noun = utterance.contains_any("ride_noun", "ride_reference")
    is_revision = state.outline and utterance.contains("revision_verb") and not has_ride_noun
    if is_revision and route.has_unexplained_clause:
        return False
    if intent == Intent.BOOK_RIDE:
        return True
    if route.has_place_term:
        return False
    is_explicit_question = (has_ride_noun and route.topics) or RideTopic.SUMMARY in route.topics
    if is_explicit_question and len(route.unexplained_words) <= 1:
        return True
    if intent not in WEAKER_INTENTS or _has_other_subject(request):
        return False
    return not route.has_unexplained_clause or len(route.unexplained_words) <= _get_word_tolerance(
        request
    )


def has_ride_change(request: ParsedRequest) -> bool:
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


def _get_word_tolerance(request: ParsedRequest) -> int:
    """Return how many unexplained words the message may have. A specific topic allows more."""
    route, utterance = request.route, request.utterance
    is_specific = request.timing.margin_minutes or not GENERAL_TOPICS.issuperset(route.topics)
    if is_specific or utterance.contains("ride_noun"):
        return 2 * MAX_UNEXPLAINED_WORD_COUNT
    if route.topics:
        # "How much is the Whitney?"
        has_subject = request.place.reference.name or _has_unexplained_word(
            request, "introduced_word"
        )
        return 0 if has_subject else MAX_UNEXPLAINED_WORD_COUNT
    if utterance.contains("general_question") or _has_unexplained_word(request, "leading_word"):
        return 0
    tolerance = MAX_UNEXPLAINED_WORD_COUNT if utterance.contains("change_cue") else 1
    return tolerance - 1 if route.pickup or route.dropoff else tolerance


def _has_unexplained_word(request: ParsedRequest, phrase_name: str) -> bool:
    matches = request.utterance.find_matches(phrase_name)
    return any(match["word"] in request.route.unexplained_words for match in matches)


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
