"""Reads a name without "from" or "to" as an answer about a ride, or as a correction to it."""

from roamlark.concierge.providers.rule_based.ride_history import is_airport, is_airport_ride
from roamlark.concierge.providers.rule_based.ride_locations import (
    HOTEL,
    build_location_input,
    find_ride_city,
)
from roamlark.concierge.providers.rule_based.ride_relevance import (
    MAX_UNEXPLAINED_WORD_COUNT,
    has_ride_change,
)
from roamlark.concierge.providers.rule_based.rides import update_ride
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.visits import read_city_answer
from roamlark.concierge.providers.rule_based.wording import Reply
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.understanding.endpoints import build_endpoint
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.spelling import is_known_word
from roamlark.concierge.understanding.terms import is_generic_name
from roamlark.concierge.understanding.utterance import Utterance
from roamlark.rides.airports import (
    list_city_airports,
    split_words,
)
from roamlark.rides.quote_schemas import LocationField, RideLocationKind
from roamlark.rides.schemas import MAX_LOCATION_TEXT_LENGTH

PICKUP_PROBLEMS = (
    ProblemCode.PICKUP_REQUIRED,
    ProblemCode.PICKUP_AIRPORT_REQUIRED,
    ProblemCode.PICKUP_EQUALS_DROPOFF,
)
DROPOFF_PROBLEMS = (ProblemCode.DROPOFF_REQUIRED, ProblemCode.DROPOFF_AIRPORT_REQUIRED)


def read_name_answer(
    ride: RideQuery, request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> RideQuery | Reply | None:
    """Read a city or place that the last reply asked for, or that corrects the ride."""
    text, name = request.utterance.text, request.route.lone_name
    if state.is_awaiting_city and intent is None and (city := read_city_answer(request)):
        return ride.model_copy(update={"city": city})
    if state.problem and _find_awaited_field(state):
        is_address = request.utterance.contains("bare_name") and not has_ride_change(request)
        if text in state.problem.options:
            return _apply_lone_name(ride, text, request, state)
        if name and is_address and "," in text and not request.utterance.contains("small_talk"):
            name = text[:MAX_LOCATION_TEXT_LENGTH].rstrip(".!")
    is_correction = (
        is_airport_ride(ride)
        and intent is None
        and len(request.route.unexplained_words) <= MAX_UNEXPLAINED_WORD_COUNT
    )
    if is_correction and (airport_name := _find_airport_word(request, state)):
        name = airport_name
    elif name is None or not _is_place_name(name, request, intent):
        return None
    changed_ride = _apply_lone_name(ride, name, request, state)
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


def _find_awaited_field(state: DialogueState) -> LocationField | None:
    if state.is_awaiting(*PICKUP_PROBLEMS):
        return "pickup"
    return "dropoff" if state.is_awaiting(*DROPOFF_PROBLEMS) else None


def _apply_lone_name(
    ride: RideQuery, name: str, request: ParsedRequest, state: DialogueState
) -> RideQuery | None:
    """Put a name with no "from" or "to" at the end that it answers or corrects, if there is one."""
    location = build_location_input(build_endpoint(name), request, state)
    field = _find_awaited_field(state)
    if is_airport(location) and is_airport_ride(ride):
        field = (
            "pickup"
            if is_airport(ride.pickup) and not is_airport(ride.dropoff)
            else field or "dropoff"
        )
    elif field is None and Utterance(name).contains("street_address"):
        field = "dropoff"
    elif field is None and request.utterance.contains_any("name_correction", "proposal_opening"):
        field = None if is_generic_name(Utterance(name).normalized) else "dropoff"
    if field is None or location is None:
        return None
    if getattr(ride, field) == HOTEL and location.kind == RideLocationKind.TEXT:
        location = HOTEL.model_copy(update={"text": name})
    return ride.model_copy(update={field: location})


def _find_airport_word(request: ParsedRequest, state: DialogueState) -> str | None:
    """Return "Itami airport" for "stick with Itami", if one nearby airport has that word."""
    city = find_ride_city(state)
    if city is None:
        return None
    airports = list_city_airports(city, city.country_code)
    for word in request.route.unexplained_words:
        match_count = sum(word in split_words(airport.search_text) for airport in airports)
        if match_count == 1 and not (is_known_word(word) or word in split_words(city.name)):
            return f"{word} airport"
    return None
