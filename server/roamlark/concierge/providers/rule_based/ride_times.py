"""Reads when a ride is, and what that time is the time of."""

from roamlark.concierge.providers.rule_based.ride_history import get_dropoff, is_airport, list_rides
from roamlark.concierge.providers.rule_based.ride_locations import AIRPORT
from roamlark.concierge.providers.rule_based.schedules import (
    find_time_mention,
    read_date,
    update_schedule,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import EVENING_START_HOUR
from roamlark.concierge.tools.rides import MAX_MARGIN_MINUTES, RideQuery, TimeKind
from roamlark.concierge.tools.schedule import END_OF_NIGHT, ONE_DAY, DayPart, Schedule, resolve_day
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.times import TimeMention, TimeRole

# The first role that a message has applies. None keeps the kind of a time that is corrected.
TIME_KINDS_BY_ROLE: dict[TimeRole | None, TimeKind | None] = {
    TimeRole.PICKUP: "pickup_at",
    TimeRole.DEPARTURE: "pickup_at",
    TimeRole.EARLIEST: "pickup_at",
    TimeRole.DEADLINE: "arrive_by",
    TimeRole.LATEST: "arrive_by",
    None: None,
    TimeRole.ARRIVAL: "arrive_by",
    TimeRole.ENDING: "pickup_at",
    TimeRole.FLIGHT: "flight_at",
    TimeRole.TRAIN: "arrive_by",
    TimeRole.APPOINTMENT: "arrive_by",
    TimeRole.MEAL: "arrive_by",
    TimeRole.RETURN: "pickup_at",
}
MARGIN_MINUTES_BY_ROLE: dict[TimeRole | None, int] = {TimeRole.TRAIN: 15, TimeRole.APPOINTMENT: 10}
FIRST_HOUR_ON_LATER_DAY = 5


def update_ride_time(base: RideQuery, request: ParsedRequest, state: DialogueState) -> RideQuery:
    """Apply the message to `base`, whose route is already up to date."""
    mention = find_time_mention(request, state, TIME_KINDS_BY_ROLE)
    ride = base.model_copy() if mention else _anchor_shift(base, request, state)
    _set_time_kind(ride, mention, request, state)
    if ride.time_kind == "flight_at" and not is_airport(ride.pickup):
        ride.dropoff = ride.dropoff or AIRPORT
    if minutes := min(request.timing.margin_minutes or 0, MAX_MARGIN_MINUTES):
        if not (mention or ride.schedule.time or ride.schedule.date):
            # After "in half an hour", the message "make it 45 minutes" is no margin.
            return ride.model_copy(update={"schedule": Schedule(minutes_from_now=minutes)})
        ride.time_kind = "arrive_by" if ride.time_kind == "pickup_at" else ride.time_kind
        ride.margin_minutes = minutes
    elif ride.time_kind == base.time_kind == "flight_at":
        ride.margin_minutes = base.margin_minutes

    first_hour = _get_first_hour(ride, mention, request, state)
    schedule = update_schedule(
        ride.schedule, request, state, first_hour=first_hour, roles=TIME_KINDS_BY_ROLE
    )
    if mention and schedule.date and _is_following_night(schedule, ride.schedule, request):
        schedule.date = resolve_day(schedule.date, state.local_time) + ONE_DAY
    ride.schedule = schedule
    return ride


def _set_time_kind(
    ride: RideQuery, mention: TimeMention | None, request: ParsedRequest, state: DialogueState
) -> None:
    timing, utterance = request.timing, request.utterance
    if mention and (time_kind := _read_time_kind(ride, mention, request, state)):
        ride.time_kind, ride.margin_minutes = time_kind, MARGIN_MINUTES_BY_ROLE.get(mention.role)
    elif timing.offset or utterance.contains("just_arrived"):
        is_flight = timing.offset and timing.offset.minutes and utterance.contains("flight_offset")
        ride.time_kind = "flight_at" if is_flight else "pickup_at"
    elif ride.schedule.time is None and utterance.contains_any("landing", "flight_cue"):
        ride.time_kind = "flight_at"


def _is_following_night(schedule: Schedule, previous: Schedule, request: ParsedRequest) -> bool:
    """Whether the ride is like the one "at 1" from a Friday dinner, which is on Saturday."""
    if schedule.date == "today" or schedule.time is None or schedule.time >= END_OF_NIGHT:
        return False
    if request.timing.date:
        return request.timing.day_part == DayPart.EVENING
    previous_time = previous.get_clock_time()
    return previous_time is not None and previous_time.hour >= EVENING_START_HOUR


def _anchor_shift(base: RideQuery, request: ParsedRequest, state: DialogueState) -> RideQuery:
    """Return `base` with the quoted date or pickup time that a relative change starts from."""
    ride, quote, timing = base.model_copy(), state.ride_quote, request.timing
    if quote is None or state.problem or not (timing.shift_minutes or timing.shift_days):
        return ride
    pickup_at = quote.pickup_at
    # "Earlier" moves the pickup, but "the flight is an hour later" moves the flight.
    moves_pickup = timing.shift_minutes and not request.utterance.contains("flight_word")
    if moves_pickup or ride.time_kind == "pickup_at":
        ride.schedule = Schedule(date=pickup_at.date(), time=pickup_at.time())
        ride.time_kind = "pickup_at"
    return ride


def _read_time_kind(
    ride: RideQuery, mention: TimeMention, request: ParsedRequest, state: DialogueState
) -> TimeKind | None:
    """Return None if the new time replaces the last one in its role."""
    utterance = request.utterance
    is_inbound = utterance.contains("inbound") or (
        is_airport(ride.pickup) and not utterance.contains("required_arrival")
    )
    if mention.role == TimeRole.ARRIVAL and is_inbound:
        return "flight_at" if is_airport(ride.pickup) else "pickup_at"
    if mention.role == TimeRole.DEPARTURE and utterance.contains("corrected_departure"):
        return None
    if mention.role is None and utterance.contains("landing"):
        return "flight_at"
    is_correction = state.problem is not None or _is_nearer_to_deadline(ride, mention, state)
    return TIME_KINDS_BY_ROLE[mention.role] or (None if is_correction else "pickup_at")


def _is_nearer_to_deadline(ride: RideQuery, mention: TimeMention, state: DialogueState) -> bool:
    """Whether "make it 9:30" is nearer to the time of the flight or arrival than to the pickup."""
    if ride.schedule.time is None or state.ride_quote is None:
        return False
    deadline_minutes, pickup_minutes = (
        abs(mention.get_minutes_from(time))
        for time in (ride.schedule.time, state.ride_quote.pickup_at.time())
    )
    return deadline_minutes <= pickup_minutes


def _get_first_hour(
    ride: RideQuery, mention: TimeMention | None, request: ParsedRequest, state: DialogueState
) -> int:
    """Read "at 6" as its next occurrence, or on a later day as a time from 05:00 to 16:59."""
    now, quote = state.local_time, state.ride_quote
    day = read_date(ride.schedule, request, state) or ride.schedule.date
    date = resolve_day(day or "today", now)
    is_next_leg = ride.pickup and any(
        get_dropoff(item, state) == ride.pickup for item in list_rides(state)
    )
    if quote and is_next_leg and quote.pickup_at.date() == date:
        return quote.pickup_at.hour
    if mention is None or date != now.date():
        return 0 if request.utterance.contains("early_hour") else FIRST_HOUR_ON_LATER_DAY
    is_evening_next = mention.value <= now.time() < mention.resolve(first_hour=12)
    # In the afternoon, "at 2" is tomorrow's 14:00 rather than the coming night.
    is_unlikely_night = (
        1 < mention.value.hour < END_OF_NIGHT.hour and 12 <= now.hour < EVENING_START_HOUR
    )
    return 12 if is_evening_next or is_unlikely_night or (day and now.hour >= 12) else 0
