"""Reads the pickup and drop-off of a ride."""

import re

from roamlark.concierge.providers.rule_based.schedules import (
    changes_schedule,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_questions import find_meal
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.rides import RideQuery, StopInput
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.locations import extract_name
from roamlark.concierge.understanding.questions import extract_position
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import Endpoint, EndpointKind, build_endpoint
from roamlark.concierge.understanding.utterance import MAX_NAME_LENGTH, Utterance
from roamlark.rides.airports import TERMINAL_PATTERN
from roamlark.rides.quote_schemas import RideLocationInput, RideLocationKind
from roamlark.rides.schemas import MAX_LOCATION_TEXT_LENGTH

PICKUP_PROBLEMS = (
    ProblemCode.PICKUP_REQUIRED,
    ProblemCode.PICKUP_AIRPORT_REQUIRED,
    ProblemCode.PICKUP_EQUALS_DROPOFF,
)
DROPOFF_PROBLEMS = (ProblemCode.DROPOFF_REQUIRED, ProblemCode.DROPOFF_AIRPORT_REQUIRED)


def answer_location_question(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> RideQuery | None:
    """Take the whole message as the pickup or drop-off that the last reply asked for."""
    previous, text = state.last_query, request.utterance.text
    is_asked = state.is_awaiting(*PICKUP_PROBLEMS, *DROPOFF_PROBLEMS)
    if not (is_asked and state.problem and isinstance(previous, RideQuery)):
        return None
    if text not in state.problem.options and not _is_location_answer(request, intent):
        return None
    endpoint = build_endpoint(text[:MAX_LOCATION_TEXT_LENGTH].rstrip(".!"))
    location = build_location_input(endpoint, request, state)
    field_name = "pickup" if state.is_awaiting(*PICKUP_PROBLEMS) else "dropoff"
    return previous.model_copy(update={field_name: location})


def correct_location(
    ride: RideQuery, request: ParsedRequest, state: DialogueState
) -> RideQuery | None:
    """Apply "wait, it's Stansted" or "terminal 2" to the airport, or else to the drop-off."""
    is_from_airport = ride.pickup is not None and ride.pickup.kind == RideLocationKind.AIRPORT
    field_name, location = ("pickup", ride.pickup) if is_from_airport else ("dropoff", ride.dropoff)
    name = extract_name(request.utterance.copy(), "corrected_name")
    if location and (terminal := TERMINAL_PATTERN.search(request.utterance.text)):
        airport_name = TERMINAL_PATTERN.sub("", location.text or "")[:MAX_NAME_LENGTH]
        name = f"{airport_name} airport {terminal[0]}"
    elif request.utterance.contains_any("personal_statement", "ride_vehicle"):
        # "Actually we'll walk" and "make it 2 cars" name no place.
        return None
    if name is None:
        return None
    location = build_location_input(build_endpoint(name.strip()), request, state)
    return ride.model_copy(update={field_name: location})


def read_dropoff_stop(request: ParsedRequest, state: DialogueState) -> StopInput | None:
    """Read "to the next stop", and "to dinner" unless places for it were just listed."""
    dropoff = request.route.dropoff
    if dropoff and dropoff.kind == EndpointKind.NEXT_STOP:
        return "next"
    is_reference = dropoff and dropoff.kind == EndpointKind.REFERENCE
    if dropoff and is_reference and not isinstance(state.last_query, Visit):
        return find_meal(dropoff.text)
    return None


def build_location_input(
    endpoint: Endpoint | None, request: ParsedRequest, state: DialogueState
) -> RideLocationInput | None:
    if endpoint is None:
        return None
    match endpoint.kind:
        case EndpointKind.POSITION:
            return RideLocationInput(kind=RideLocationKind.CURRENT_POSITION)
        case EndpointKind.HOTEL:
            return RideLocationInput(kind=RideLocationKind.HOTEL)
        case EndpointKind.AIRPORT:
            name = re.sub(r"(my|our|the) (flight|plane)", "", endpoint.text, flags=re.IGNORECASE)
            return RideLocationInput(kind=RideLocationKind.AIRPORT, text=name.strip() or None)
        case EndpointKind.NEXT_STOP:
            return None
        case EndpointKind.REFERENCE:
            is_stop = endpoint == request.route.dropoff and read_dropoff_stop(request, state)
            position = extract_position(Utterance(endpoint.text))
            return None if is_stop else build_place_input(request, state, position)
        case None:
            return RideLocationInput(kind=RideLocationKind.TEXT, text=endpoint.text)


def build_place_input(
    request: ParsedRequest, state: DialogueState, position: int | None = None
) -> RideLocationInput | None:
    place_id = state.get_listed_place_id(position) if position else state.find_place_id(request)
    return RideLocationInput(kind=RideLocationKind.PLACE, place_id=place_id) if place_id else None


def _is_location_answer(request: ParsedRequest, intent: Intent | None) -> bool:
    utterance, place = request.utterance, request.place
    if build_endpoint(utterance.text).kind in (EndpointKind.POSITION, EndpointKind.HOTEL):
        return True
    if not utterance.contains("bare_name") or utterance.contains("small_talk"):
        return False
    # "Hotel Miradouro" is a name, but "museums" is a new request.
    is_name = intent is None or bool(place.unparsed_words) or len(place.terms) > 1
    return intent in (None, Intent.FIND_PLACES) and is_name and not changes_schedule(request)
