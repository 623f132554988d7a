"""Converts the parsed words about time into a tool's `Schedule`."""

import datetime as dt

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.schedule import (
    END_OF_NIGHT,
    MAX_MINUTES_FROM_NOW,
    TIMES_BY_DAY_PART,
    DayInput,
    Schedule,
)
from roamlark.concierge.understanding.dates import DateMention
from roamlark.concierge.understanding.request import ParsedRequest, Refinement
from roamlark.concierge.understanding.times import TimeMention, TimeRole

DEFAULT_SHIFT_MINUTES = 60
VISIT_MINUTES = 90
# How long before a closing time or a train the traveller must be there.
LEAD_MINUTES_BY_ROLE: dict[TimeRole | None, int] = {TimeRole.CLOSING: 15, TimeRole.TRAIN: 15}
MAX_CORRECTION_HOURS = 2
NIGHT_FIRST_HOUR = 19
SHIFT_DIRECTIONS: dict[Refinement | None, int] = {Refinement.LATER: 1, Refinement.EARLIER: -1}
RELATIVE_DAYS: dict[int, DayInput] = {0: "today", 1: "tomorrow"}


def build_day_input(mention: DateMention | None, state: DialogueState) -> DayInput | None:
    if mention is None or mention.start is None:
        return None
    day_offset = (mention.start - state.local_time.date()).days
    return RELATIVE_DAYS.get(day_offset, mention.start) if mention.is_relative else mention.start


def changes_schedule(request: ParsedRequest) -> bool:
    return request.timing.is_stated or request.place.refinement in SHIFT_DIRECTIONS


def is_clear_correction(request: ParsedRequest) -> bool:
    """Whether a new time, party or price is clear despite an unknown word: "8pm would be grand"."""
    place = request.place
    is_comparison = place.refinement not in (None, Refinement.MORE)
    has_change = request.timing.times or request.party_size or is_comparison
    is_question = request.utterance.contains("general_question")
    return bool(has_change) and len(place.unparsed_words) <= 1 and not is_question


def read_party_size(request: ParsedRequest, state: DialogueState) -> int | None:
    return request.party_size or (None if _is_bare_hour(request, state) else request.bare_number)


def update_schedule(
    previous: Schedule, request: ParsedRequest, state: DialogueState, *, first_hour: int
) -> Schedule:
    """Apply the message to `previous`. A time such as "at 7" is read as `first_hour` or later."""
    timing = request.timing
    date = build_day_input(timing.date, state)
    if timing.is_unrestricted:
        return Schedule()
    if mention := _find_time_mention(request, state):
        lead_minutes = LEAD_MINUTES_BY_ROLE.get(mention.role, 0)
        # "At 8 instead" stays in the same half of the day.
        if not lead_minutes and (previous_time := _get_clock_time(previous)):
            is_night = previous_time < END_OF_NIGHT
            first_hour = NIGHT_FIRST_HOUR if is_night else min(max(previous_time.hour - 6, 0), 12)
        schedule = Schedule(date=date or previous.date, time=mention.resolve(first_hour=first_hour))
        return _shift_schedule(schedule, -lead_minutes)
    if timing.offset and (timing.offset.minutes or not date):
        return Schedule(minutes_from_now=min(timing.offset.minutes, MAX_MINUTES_FROM_NOW))
    if timing.day_part:
        return Schedule(date=date or previous.date, day_part=timing.day_part)
    if date:
        return Schedule(date=date, time=previous.time, day_part=previous.day_part)
    if direction := SHIFT_DIRECTIONS.get(request.place.refinement):
        return _shift_schedule(
            previous, direction * (timing.shift_minutes or DEFAULT_SHIFT_MINUTES)
        )
    return previous


def build_following_schedule(previous: Schedule) -> Schedule:
    """Return the time of "drinks after", given that of the dinner."""
    if _get_clock_time(previous) is None:
        return Schedule(date=previous.date)
    return _shift_schedule(previous, VISIT_MINUTES)


def _find_time_mention(request: ParsedRequest, state: DialogueState) -> TimeMention | None:
    if request.timing.times:
        return request.timing.times[0]
    hour = request.bare_number
    if hour and _is_bare_hour(request, state):
        return TimeMention(str(hour), dt.time(hour), is_ambiguous=hour < 12, role=None)
    return None


def _is_bare_hour(request: ParsedRequest, state: DialogueState) -> bool:
    """Whether "make it 7" answers a question about the time, or corrects the only number given."""
    number = request.bare_number
    if number is None or number >= 24:
        return False
    match state.last_query:
        case RideQuery(passenger_count=1) | Visit(party_size=None) as query if query.schedule.time:
            hour_difference = (number - query.schedule.time.hour) % 12
            return min(hour_difference, 12 - hour_difference) <= MAX_CORRECTION_HOURS
    return state.is_awaiting(ProblemCode.TIME_REQUIRED)


def _get_clock_time(schedule: Schedule) -> dt.time | None:
    if schedule.time is None and schedule.day_part:
        return TIMES_BY_DAY_PART[schedule.day_part].usual
    return schedule.time


def _shift_schedule(schedule: Schedule, minutes: int) -> Schedule:
    if time := _get_clock_time(schedule):
        minute_of_day = (time.hour * 60 + time.minute + minutes) % (24 * 60)
        return Schedule(date=schedule.date, time=dt.time(*divmod(minute_of_day, 60)))
    minutes_from_now = (schedule.minutes_from_now or 0) + minutes
    return Schedule(minutes_from_now=min(max(minutes_from_now, 0), MAX_MINUTES_FROM_NOW))
