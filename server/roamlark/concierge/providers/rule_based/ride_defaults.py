"""Builds the ride that the user's trip, or the place under discussion, implies."""

import datetime as dt

from roamlark.adapters.ai import TripOutline
from roamlark.concierge.providers.rule_based.ride_history import (
    find_last_ride,
    find_named_location,
    is_airport,
)
from roamlark.concierge.providers.rule_based.ride_locations import (
    HOTEL,
    POSITION,
    build_location_input,
    build_place_input,
)
from roamlark.concierge.providers.rule_based.schedules import build_following_schedule
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.rides import HOTEL_ALIAS, RideQuery
from roamlark.concierge.tools.schedule import Schedule
from roamlark.concierge.understanding.endpoints import EndpointKind
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import RideTopic
from roamlark.rides.quote_schemas import RideLocationInput, RideLocationKind
from roamlark.rides.schemas import MAX_PASSENGER_COUNT

# A fare does not depend on the time, so a question about one needs no flight.
ENQUIRY_TIME = dt.time(12)


def find_origin(previous: RideQuery | None, state: DialogueState) -> RideLocationInput:
    """Return where "back" leads: the last ride's pickup, or the default that the tool chose."""
    hotel = find_named_location(state, RideLocationKind.HOTEL)
    is_from_hotel = state.ride_quote.pickup == HOTEL_ALIAS if state.ride_quote else state.outline
    default = HOTEL if is_from_hotel or not state.is_user_in_city else POSITION
    return (previous.pickup if previous else None) or hotel or default


def build_trip_ride(request: ParsedRequest, state: DialogueState) -> RideQuery:
    """Return a ride with the party, and the flight if `request` mentions it, of the user's trip."""
    ride = RideQuery(passenger_count=min(state.find_party_size(request) or 1, MAX_PASSENGER_COUNT))
    outline = state.find_outline(request)
    flight = _find_trip_flight(request, outline, state) if outline else None
    mention = request.timing.date
    is_enquiry = RideTopic.FARE in request.route.topics and flight and flight.time is None
    if flight and is_enquiry and not request.timing.is_stated:
        ride.schedule = Schedule(date=flight.date, time=ENQUIRY_TIME)
    elif flight and (mention is None or mention.start == flight.date):
        ride.schedule, ride.time_kind = flight, "flight_at"
    return ride


def _find_trip_flight(
    request: ParsedRequest, outline: TripOutline, state: DialogueState
) -> Schedule | None:
    utterance, dates, today = request.utterance, outline.list_dates(), state.local_time.date()
    is_from_airport = is_airport(build_location_input(request.route.pickup, request, state))
    if utterance.contains("landing") or (is_from_airport and today < dates[0]):
        return Schedule(date=dates[0], time=outline.arrival_time) if today <= dates[0] else None
    dropoff, timing = request.route.dropoff, request.timing
    is_to_airport = is_airport(build_location_input(dropoff, request, state))
    is_for_later = timing.date is not None or utterance.contains("departure_question")
    lacks_time = is_for_later and not timing.times and outline.departure_time is not None
    is_before_trip = today < dates[0] and not state.is_user_in_city
    if utterance.contains("homeward") or (is_to_airport and (lacks_time or is_before_trip)):
        return Schedule(date=dates[-1], time=outline.departure_time)
    return None


def build_visit_ride(
    request: ParsedRequest, visit: Visit, state: DialogueState
) -> RideQuery | None:
    """Return the ride to or back from the place under discussion, if `request` asks for one."""
    utterance, pickup, dropoff = request.utterance, request.route.pickup, request.route.dropoff
    if utterance.contains("between_references") and (place_ids := state.list_place_pair()):
        ends = [RideLocationInput(kind=RideLocationKind.PLACE, place_id=item) for item in place_ids]
        return RideQuery(pickup=ends[0], dropoff=ends[1])
    place, schedule = build_place_input(request, state), visit.schedule
    is_planned = schedule.get_clock_time() is not None or schedule.date not in (None, "today")
    is_later = bool(request.timing.times) or utterance.contains_any("afterwards", "sequel")
    is_back = (
        utterance.contains_any("return_ride", "afterwards", "sequel") and is_planned and is_later
    )
    is_from_place = pickup.kind == EndpointKind.REFERENCE if pickup else is_back
    if is_from_place:
        home = (
            find_origin(find_last_ride(state), state) if utterance.contains("return_ride") else None
        )
        return RideQuery(pickup=place, dropoff=home, schedule=build_following_schedule(schedule))
    name = request.route.loose_name
    is_elsewhere = utterance.contains_any("flight_cue", "landing", "homeward") or (
        name and (name == request.place.possible_name or not name.islower())
    )
    is_to_place = dropoff.kind == EndpointKind.REFERENCE if dropoff else place and not is_elsewhere
    if not is_to_place:
        return None
    if schedule.get_clock_time():
        return RideQuery(dropoff=place, schedule=schedule, time_kind="arrive_by")
    return RideQuery(dropoff=place, schedule=schedule if is_planned else Schedule())
