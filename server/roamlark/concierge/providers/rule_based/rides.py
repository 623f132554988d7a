"""Builds the arguments of `quote_ride` from a request and the ride before it."""

from roamlark.adapters.ai import TripOutline
from roamlark.concierge.providers.rule_based.ride_locations import (
    build_location_input,
    build_place_input,
    correct_location,
    read_dropoff_stop,
)
from roamlark.concierge.providers.rule_based.schedules import (
    SHIFT_DIRECTIONS,
    changes_schedule,
    is_clear_correction,
    read_party_size,
    update_schedule,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.visits import read_city_answer
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.rides import RideQuery, TimeKind
from roamlark.concierge.tools.schedule import Schedule
from roamlark.concierge.understanding.locations import extract_name
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import EndpointKind, build_endpoint
from roamlark.concierge.understanding.times import TimeRole
from roamlark.rides.quote_schemas import RideLocationInput, RideLocationKind
from roamlark.rides.schemas import MAX_PASSENGER_COUNT

TIME_KINDS: dict[TimeRole | None, TimeKind] = {
    TimeRole.FLIGHT: "flight_at",
    TimeRole.ARRIVAL: "arrive_by",
    TimeRole.DEADLINE: "arrive_by",
    TimeRole.LATEST: "arrive_by",
    TimeRole.TRAIN: "arrive_by",
}
FIRST_HOUR_ON_LATER_DAY = 5


def build_ride_query(request: ParsedRequest, state: DialogueState) -> RideQuery | Reply:
    previous = state.last_query
    base = _build_trip_ride(request, state)
    if isinstance(previous, RideQuery) and _is_same_ride(request, state):
        base = previous
    elif isinstance(previous, Visit):
        ride = _build_visit_ride(request, previous, state) or base
        party_size = previous.party_size or base.passenger_count
        base = ride.model_copy(update={"passenger_count": min(party_size, MAX_PASSENGER_COUNT)})
    return _apply_request(base, request, state)


def refine_ride_query(
    request: ParsedRequest, previous: RideQuery, state: DialogueState
) -> RideQuery | Reply | None:
    if state.is_awaiting_city and (city := read_city_answer(request)):
        return previous.model_copy(update={"city": city})
    route = request.route
    if request.utterance.contains("return_ride") and not route.dropoff:
        dropoff = previous.pickup or RideLocationInput(kind=RideLocationKind.CURRENT_POSITION)
        swapped_ends = {"pickup": previous.dropoff, "dropoff": dropoff, "time_kind": "pickup_at"}
        return _apply_request(previous.model_copy(update=swapped_ends), request, state)
    if name := extract_name(request.utterance.copy(), "onward_ride"):
        ends = {
            "pickup": previous.dropoff,
            "dropoff": build_location_input(build_endpoint(name), request, state),
            "time_kind": "pickup_at",
        }
        return _apply_request(previous.model_copy(update=ends), request, state)
    if request.place.refinement in SHIFT_DIRECTIONS and state.ride_quote and not state.problem:
        pickup_at = state.ride_quote.pickup_at
        # "Earlier" moves the pickup, even if the time that was given is that of a flight.
        schedule = Schedule(date=pickup_at.date(), time=pickup_at.time())
        previous = previous.model_copy(update={"schedule": schedule, "time_kind": "pickup_at"})
    has_change = changes_schedule(request) or request.party_size or request.bare_number
    is_understood = route.is_whole_message or is_clear_correction(request)
    if is_understood and (has_change or route.pickup or route.dropoff):
        return _apply_request(previous, request, state)
    return correct_location(previous, request, state)


def _build_trip_ride(request: ParsedRequest, state: DialogueState) -> RideQuery:
    """Return a ride with the party, and the flight if `request` mentions it, of the user's trip."""
    ride = RideQuery(passenger_count=min(state.find_party_size(request) or 1, MAX_PASSENGER_COUNT))
    outline = state.find_outline(request)
    flight = _find_trip_flight(request, outline, state) if outline else None
    mention = request.timing.date
    if flight and (mention is None or mention.start == flight.date):
        ride.schedule, ride.time_kind = flight, "flight_at"
    return ride


def _find_trip_flight(
    request: ParsedRequest, outline: TripOutline, state: DialogueState
) -> Schedule | None:
    utterance, dates, today = request.utterance, outline.list_dates(), state.local_time.date()
    if utterance.contains("landing"):
        return Schedule(date=dates[0], time=outline.arrival_time) if today <= dates[0] else None
    dropoff, timing = request.route.dropoff, request.timing
    is_to_airport = dropoff is not None and dropoff.kind == EndpointKind.AIRPORT
    is_for_later = timing.date is not None or utterance.contains("departure_question")
    lacks_time = is_for_later and not timing.times and outline.departure_time is not None
    if utterance.contains("homeward") or (is_to_airport and lacks_time):
        return Schedule(date=dates[-1], time=outline.departure_time)
    return None


def _is_same_ride(request: ParsedRequest, state: DialogueState) -> bool:
    """A new drop-off starts a new ride, unless the last reply asked for it."""
    dropoff = request.route.dropoff
    if request.utterance.contains("homeward") and not state.problem:
        return False
    if dropoff is None or state.is_awaiting(ProblemCode.DROPOFF_REQUIRED):
        return True
    options = "".join(state.problem.options if state.problem else []).lower().replace(" ", "")
    is_listed = any(word in options for word in dropoff.text.lower().split())
    return state.is_awaiting(ProblemCode.DROPOFF_AIRPORT_REQUIRED) and is_listed


def _build_visit_ride(
    request: ParsedRequest, visit: Visit, state: DialogueState
) -> RideQuery | None:
    """Return the ride to or back from the place under discussion, if `request` asks for one."""
    if request.utterance.contains("between_references") and (place_ids := state.list_place_pair()):
        ends = [RideLocationInput(kind=RideLocationKind.PLACE, place_id=item) for item in place_ids]
        return RideQuery(pickup=ends[0], dropoff=ends[1])
    dropoff, place = request.route.dropoff, build_place_input(request, state)
    has_time = bool(visit.schedule.time or visit.schedule.day_part)
    pickup = request.route.pickup
    is_from_place = (
        pickup.kind == EndpointKind.REFERENCE
        if pickup
        else request.utterance.contains("return_ride")
    )
    if is_from_place and has_time and request.timing.times:
        return RideQuery(pickup=place, schedule=visit.schedule)
    is_to_place = dropoff.kind == EndpointKind.REFERENCE if dropoff else state.is_mid_message
    if is_to_place and has_time:
        return RideQuery(dropoff=place, schedule=visit.schedule, time_kind="arrive_by")
    return RideQuery(dropoff=place) if is_to_place else None


def _apply_request(
    base: RideQuery, request: ParsedRequest, state: DialogueState
) -> RideQuery | Reply:
    route, timing = request.route, request.timing
    passenger_count = read_party_size(request, state) or base.passenger_count
    if passenger_count > MAX_PASSENGER_COUNT:
        return get_fixed_reply("too_many_passengers", subject=str(MAX_PASSENGER_COUNT))

    time_kind = base.time_kind
    if timing.times:
        is_correction = request.utterance.contains("continuation") or state.problem is not None
        default_kind = time_kind if is_correction else "pickup_at"
        time_kind = TIME_KINDS.get(timing.times[0].role, default_kind)
    elif timing.offset:
        time_kind = "pickup_at"
    pickup = build_location_input(route.pickup, request, state) or base.pickup
    dropoff = build_location_input(route.dropoff, request, state) or base.dropoff
    airport = RideLocationInput(kind=RideLocationKind.AIRPORT)
    if request.utterance.contains("landing"):
        pickup, time_kind = pickup or airport, "flight_at"
    elif (
        time_kind == "flight_at"
        and route.pickup
        and request.utterance.contains("flight_correction")
    ):
        pickup, dropoff = base.pickup, airport.model_copy(update={"text": route.pickup.text})
    elif time_kind == "flight_at":
        dropoff = dropoff or airport
    first_hour = _get_first_hour(request, state)
    return RideQuery(
        city=route.city or (None if state.is_awaiting_city else base.city),
        pickup=pickup,
        dropoff=dropoff,
        dropoff_stop=read_dropoff_stop(request, state) or base.dropoff_stop,
        schedule=update_schedule(base.schedule, request, state, first_hour=first_hour),
        time_kind=time_kind,
        passenger_count=passenger_count,
    )


def _get_first_hour(request: ParsedRequest, state: DialogueState) -> int:
    """Read "at 6" as its next occurrence, or on a later day as a time from 05:00 to 16:59."""
    timing, now = request.timing, state.local_time
    if not timing.times or (timing.date and timing.date.start != now.date()):
        return FIRST_HOUR_ON_LATER_DAY
    mention = timing.times[0]
    is_evening_next = mention.value <= now.time() < mention.resolve(first_hour=12)
    return 12 if is_evening_next or (timing.date and now.hour >= 12) else 0
