"""Reads the pickup and drop-off of a ride."""

import re

from roamlark.concierge.providers.rule_based.ride_history import (
    find_last_ride,
    find_named_location,
    get_dropoff,
    is_airport,
    is_airport_ride,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_questions import find_meal
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.rides import RideQuery, StopInput
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.understanding.destinations import extract_known_destinations
from roamlark.concierge.understanding.endpoints import (
    Endpoint,
    EndpointKind,
    is_city_or_country,
)
from roamlark.concierge.understanding.gazetteer import find_well_known_city_name
from roamlark.concierge.understanding.parser import parse_request
from roamlark.concierge.understanding.questions import extract_position
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.terms import is_generic_name
from roamlark.concierge.understanding.utterance import MAX_NAME_LENGTH, Utterance
from roamlark.places.cities import City, find_city
from roamlark.rides.airports import (
    TERMINAL_PATTERN,
    is_local_airport_name,
    split_words,
)
from roamlark.rides.quote_schemas import LocationField, RideLocationInput, RideLocationKind

AIRPORT = RideLocationInput(kind=RideLocationKind.AIRPORT)
HOTEL = RideLocationInput(kind=RideLocationKind.HOTEL)
POSITION = RideLocationInput(kind=RideLocationKind.CURRENT_POSITION)


def update_route(base: RideQuery, request: ParsedRequest, state: DialogueState) -> RideQuery:
    route, ride = request.route, base.model_copy()
    pickup = build_location_input(route.pickup, request, state)
    dropoff = build_location_input(route.dropoff, request, state)
    if is_airport(pickup) and is_airport(base.dropoff) and dropoff is None:
        # "It's from Newark" is said of the flight.
        pickup, dropoff = None, pickup
    elif base.dropoff == HOTEL and state.problem and pickup and pickup.text and dropoff is None:
        # "We're at the Savoy" answers the question about the hotel.
        dropoff, pickup = HOTEL.model_copy(update={"text": pickup.text}), None
    ride.pickup, ride.dropoff = pickup or base.pickup, dropoff or base.dropoff
    ride.dropoff_stop = read_dropoff_stop(request, state) or base.dropoff_stop
    ride.city = route.city or (None if state.is_awaiting_city else base.city)
    if not (ride.city or state.city_name or is_airport_ride(ride)):
        ride.city = _find_mentioned_city(request)
    if request.utterance.contains("landing") and not is_airport(ride.pickup):
        ride.pickup = AIRPORT.model_copy(update={"text": _name_city_airport(pickup)})
    if route.hotel_name:
        setattr(
            ride,
            _select_hotel_field(ride, state),
            HOTEL.model_copy(update={"text": route.hotel_name}),
        )
    if route.loose_name:
        _fill_missing_end(ride, route.loose_name, state)
    if terminal := TERMINAL_PATTERN.search(request.utterance.text):
        _set_terminal(ride, terminal[0])
    return ride


def read_dropoff_stop(request: ParsedRequest, state: DialogueState) -> StopInput | None:
    """Read "to the next stop", and "to dinner" unless places for it were just listed."""
    dropoff = request.route.dropoff
    if dropoff and dropoff.kind == EndpointKind.NEXT_STOP:
        return "next"
    is_reference = dropoff and dropoff.kind == EndpointKind.REFERENCE
    query = state.last_query
    if dropoff and is_reference and not isinstance(query, Visit):
        return find_meal(dropoff.text) or (query.meal if isinstance(query, TripLookup) else None)
    return None


def build_location_input(
    endpoint: Endpoint | None, request: ParsedRequest, state: DialogueState
) -> RideLocationInput | None:
    if endpoint is None:
        return None
    match endpoint.kind:
        case EndpointKind.POSITION:
            return POSITION
        case EndpointKind.HOTEL:
            return find_named_location(state, RideLocationKind.HOTEL) or HOTEL
        case EndpointKind.AIRPORT:
            name = re.sub(
                r"(my|our|the) (flight|plane)|^(the )?airport$",
                "",
                endpoint.text,
                flags=re.IGNORECASE,
            )
            return RideLocationInput(kind=RideLocationKind.AIRPORT, text=name.strip() or None)
        case EndpointKind.CENTRE:
            return RideLocationInput(kind=RideLocationKind.TEXT, text="the city centre")
        case EndpointKind.NEXT_STOP:
            return None
        case EndpointKind.REFERENCE:
            is_stop = endpoint == request.route.dropoff and read_dropoff_stop(request, state)
            return None if is_stop else _resolve_reference(endpoint, request, state)
        case None if place_id := _find_shown_place_id(endpoint, request, state):
            return RideLocationInput(kind=RideLocationKind.PLACE, place_id=place_id)
        case None:
            return RideLocationInput(kind=_classify_name(endpoint.text, state), text=endpoint.text)


def build_place_input(
    request: ParsedRequest, state: DialogueState, position: int | None = None
) -> RideLocationInput | None:
    place_id = state.get_listed_place_id(position) if position else state.find_place_id(request)
    if place_id:
        return RideLocationInput(kind=RideLocationKind.PLACE, place_id=place_id)
    name = None if position else state.focused_name
    return RideLocationInput(kind=RideLocationKind.TEXT, text=name) if name else None


def _resolve_reference(
    endpoint: Endpoint, request: ParsedRequest, state: DialogueState
) -> RideLocationInput | None:
    """Read "there" as the place under discussion, which after a ride is its drop-off."""
    position, ride = extract_position(Utterance(endpoint.text)), find_last_ride(state)
    place = build_place_input(request, state, position)
    is_after_ride = endpoint.text.lower() == "there" and not any(
        isinstance(query, Visit) for query in state.answered_queries[-1:]
    )
    if ride and not position and (is_after_ride or place is None):
        return get_dropoff(ride, state) or place
    return place


def _find_shown_place_id(
    endpoint: Endpoint, request: ParsedRequest, state: DialogueState
) -> str | None:
    """Return the listed place that "the sushi place", "the cheaper one" or its name means."""
    reference = parse_request(endpoint.text, state.local_time.date()).place.reference
    named_id = request.place.reference.place_id
    if named_id and split_words(endpoint.text) - {"the"} <= split_words(
        state.place_names_by_id[named_id]
    ):
        return named_id
    is_description = reference.ranking or is_generic_name(Utterance(endpoint.text).normalized)
    return (
        state.shown_places.find_place_id(reference, state.looked_up_place_ids)
        if is_description
        else None
    )


def find_ride_city(state: DialogueState) -> City | None:
    return find_city(state.city_name) if state.city_name else None


def _find_mentioned_city(request: ParsedRequest) -> str | None:
    """Return Barcelona for "our cruise leaves Barcelona, we need a car to the port"."""
    destinations = extract_known_destinations(request.utterance.copy())
    names = (
        item.name for item in destinations if item.name.istitle() and is_city_or_country(item.name)
    )
    return next(filter(None, map(find_well_known_city_name, names)), None)


def _classify_name(name: str, state: DialogueState) -> RideLocationKind:
    city = find_ride_city(state)
    if city and is_local_airport_name(name, city):
        return RideLocationKind.AIRPORT
    return RideLocationKind.HOTEL if "hotel" in name.lower().split() else RideLocationKind.TEXT


def _fill_missing_end(ride: RideQuery, name: str, state: DialogueState) -> None:
    kind = _classify_name(name, state)
    location = RideLocationInput(kind=kind, text=name, is_uncertain=True)
    if kind == RideLocationKind.AIRPORT and ride.pickup == AIRPORT:
        ride.pickup = location
    elif ride.dropoff is None or (kind == RideLocationKind.AIRPORT and is_airport(ride.dropoff)):
        ride.dropoff = None if ride.dropoff_stop else location


def _name_city_airport(location: RideLocationInput | None) -> str | None:
    """Return "Rome airport" for the pickup of "we land in Rome"."""
    return f"{location.text} airport" if location and location.text else None


def _select_hotel_field(ride: RideQuery, state: DialogueState) -> LocationField:
    is_to_hotel = ride.dropoff is not None and ride.dropoff.kind == RideLocationKind.HOTEL
    if is_to_hotel or is_airport(ride.pickup):
        return "dropoff"
    return "dropoff" if state.is_awaiting(ProblemCode.DROPOFF_REQUIRED) else "pickup"


def _set_terminal(ride: RideQuery, terminal: str) -> None:
    for field in ("pickup", "dropoff"):
        if is_airport(location := getattr(ride, field)):
            name = TERMINAL_PATTERN.sub("", location.text or "")[:MAX_NAME_LENGTH].strip()
            setattr(ride, field, AIRPORT.model_copy(update={"text": f"{name} {terminal}".strip()}))
            return
