"""Builds the arguments of `quote_ride` from a request and the conversation before it."""

from roamlark.concierge.providers.rule_based.ride_defaults import (
    build_trip_ride,
    build_visit_ride,
    find_origin,
)
from roamlark.concierge.providers.rule_based.ride_history import (
    find_last_ride,
    get_dropoff,
    is_airport,
    is_airport_ride,
    is_return_ride,
)
from roamlark.concierge.providers.rule_based.ride_locations import (
    HOTEL,
    build_location_input,
    read_dropoff_stop,
    update_route,
)
from roamlark.concierge.providers.rule_based.ride_times import update_ride_time
from roamlark.concierge.providers.rule_based.schedules import read_party_size
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import (
    EVENING_START_HOUR,
    Reply,
    get_fixed_reply,
)
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.schedule import DayPart, Schedule
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.understanding.endpoints import EndpointKind
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.times import TimeRole
from roamlark.rides.quote_schemas import RideLocationInput
from roamlark.rides.schemas import MAX_PASSENGER_COUNT


def build_ride_query(request: ParsedRequest, state: DialogueState) -> RideQuery | Reply:
    return update_ride(_select_base_ride(request, state), request, state)


def update_ride(base: RideQuery, request: ParsedRequest, state: DialogueState) -> RideQuery | Reply:
    passenger_count = read_party_size(request, state) or base.passenger_count
    if passenger_count > MAX_PASSENGER_COUNT:
        return get_fixed_reply("too_many_passengers", subject=str(MAX_PASSENGER_COUNT))
    ride = update_ride_time(update_route(base, request, state), request, state)
    ride.passenger_count = passenger_count
    # "Back to the hotel" means where the last ride started, if no hotel is known.
    if ride.dropoff == HOTEL and base.dropoff and base.dropoff.text and not state.outline:
        is_return = request.utterance.contains("return_ride") and not is_airport(base.dropoff)
        ride.dropoff = base.dropoff if is_return else HOTEL
    return ride


def _select_base_ride(request: ParsedRequest, state: DialogueState) -> RideQuery:
    """Return the ride that supplies whatever the message leaves out."""
    previous, visit = find_last_ride(state), state.last_query
    new_ride = build_trip_ride(request, state)
    new_ride.passenger_count = _find_known_party_size(request, state) or new_ride.passenger_count
    if state.outline and read_dropoff_stop(request, state):
        date = state.discussed_date or state.outline.list_dates()[0]
        new_ride.schedule = Schedule(date=date if date > state.local_time.date() else None)
    is_about_last_ride = previous and request.utterance.contains("ride_reference")
    if isinstance(visit, Visit) and not is_about_last_ride:
        passenger_count = min(visit.party_size or new_ride.passenger_count, MAX_PASSENGER_COUNT)
        if ride := build_visit_ride(request, visit, state):
            return ride.model_copy(update={"passenger_count": passenger_count})
    dropoff = request.route.dropoff
    is_to_last_stop = dropoff is None or dropoff.kind == EndpointKind.REFERENCE
    if isinstance(visit, TripLookup) and visit.meal and is_to_last_stop:
        changes = {"dropoff_stop": visit.meal, "schedule": Schedule(date=visit.date)}
        return new_ride.model_copy(update=changes)
    if previous is None:
        return new_ride
    if _is_way_back(request, previous, state):
        ride = _build_next_leg(previous, find_origin(previous, state), state)
        is_correction = request.utterance.contains("reversed_route")
        return ride.model_copy(update={"schedule": previous.schedule}) if is_correction else ride
    if _is_onward_ride(request, previous, state):
        return _build_next_leg(previous, None, state)
    return previous if _is_same_ride(request, previous, state) else new_ride


def _find_known_party_size(request: ParsedRequest, state: DialogueState) -> int | None:
    """Return the party of the last ride, or of the last table if the message says "we"."""
    is_plural = request.utterance.contains("plural_speaker")
    for query in reversed([*state.answered_queries, state.last_query]):
        if isinstance(query, RideQuery) and (query.passenger_count > 1 or not is_plural):
            return query.passenger_count
        if isinstance(query, Visit) and query.party_size and is_plural:
            return min(query.party_size, MAX_PASSENGER_COUNT)
    return None


def _is_way_back(request: ParsedRequest, previous: RideQuery, state: DialogueState) -> bool:
    utterance = request.utterance
    if get_dropoff(previous, state) is None or state.problem or is_return_ride(previous, state):
        return False
    is_landing_again = is_airport(previous.dropoff) and utterance.contains("landing")
    is_flying_home = is_airport(previous.pickup) and utterance.contains("homeward")
    is_return = utterance.contains("return_ride") and not utterance.contains("homeward")
    pickup = build_location_input(request.route.pickup, request, state)
    is_collection = pickup == get_dropoff(previous, state) and not (
        request.route.dropoff or is_airport(pickup)
    )
    return is_landing_again or is_flying_home or is_return or is_collection


def _is_onward_ride(request: ParsedRequest, previous: RideQuery, state: DialogueState) -> bool:
    route, last_dropoff = request.route, get_dropoff(previous, state)
    if route.dropoff is None or last_dropoff is None or state.problem:
        return False
    if route.pickup:
        return build_location_input(route.pickup, request, state) == last_dropoff
    return request.utterance.contains("sequel") and previous is state.last_query


def _is_same_ride(request: ParsedRequest, previous: RideQuery, state: DialogueState) -> bool:
    """A request for a car with its own drop-off is a new ride, unless it corrects or answers."""
    utterance = request.utterance
    dropoff = build_location_input(request.route.dropoff, request, state)
    if utterance.contains("new_ride") or (utterance.contains("homeward") and not state.problem):
        return False
    if utterance.contains("ride_reference"):
        return True
    has_flight = any(mention.role == TimeRole.FLIGHT for mention in request.timing.times)
    if (has_flight or utterance.contains_any("flight_mention", "landing")) and not (
        dropoff or state.problem
    ):
        return is_airport_ride(previous)
    if previous is not state.last_query:
        return False
    if request.route.dropoff is None or state.is_awaiting(ProblemCode.DROPOFF_REQUIRED):
        return not (request.route.loose_name and utterance.contains("next_route"))
    if state.is_awaiting(ProblemCode.DROPOFF_AIRPORT_REQUIRED):
        return is_airport(dropoff)
    is_complete = utterance.contains("ride_request") or request.timing.date
    return utterance.contains("same_ride") or not is_complete


def _build_next_leg(
    previous: RideQuery, dropoff: RideLocationInput | None, state: DialogueState
) -> RideQuery:
    """Return a ride from the end of `previous`, later that day. The tool asks for its time."""
    schedule = Schedule(date=previous.schedule.date)
    if quote := state.ride_quote:
        is_evening = quote.pickup_at.hour >= EVENING_START_HOUR
        is_same_outing = not is_airport_ride(previous)
        day_part = DayPart.LATE if is_evening and is_same_outing else None
        schedule = Schedule(date=quote.pickup_at.date(), day_part=day_part)
    return RideQuery(
        city=previous.city,
        pickup=get_dropoff(previous, state),
        dropoff=dropoff,
        schedule=schedule,
        passenger_count=previous.passenger_count,
    )
