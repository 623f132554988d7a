"""Converts the parsed words about time into a tool's `Schedule`."""

import datetime as dt
from collections.abc import Iterable

from roamlark.concierge.providers.rule_based.bare_numbers import (
    NumberMeaning,
    classify_bare_number,
    get_last_party_size,
    is_restated_hour,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.schedule import (
    END_OF_NIGHT,
    MAX_MINUTES_FROM_NOW,
    TIMES_BY_DAY_PART,
    DayInput,
    DayPart,
    Schedule,
    resolve_day,
)
from roamlark.concierge.understanding.dates import DateMention, move_weekday
from roamlark.concierge.understanding.request import ParsedRequest, Refinement
from roamlark.concierge.understanding.times import (
    PartialTime,
    TimeMention,
    TimeRole,
    build_hour_mention,
)

VISIT_MINUTES = 90
LANDING_MINUTES = 120
# The minutes from a time in each role to the visit. The first role that a message has applies.
VISIT_OFFSETS_BY_ROLE: dict[TimeRole | None, int] = {
    TimeRole.MEAL: 0,
    None: 0,
    TimeRole.CLOSING: -15,
    TimeRole.EARLIEST: 0,
    TimeRole.DEADLINE: 0,
    TimeRole.ENDING: 30,
    TimeRole.ARRIVAL: 0,
    TimeRole.RETURN: 0,
    TimeRole.PICKUP: 0,
    TimeRole.LATEST: -VISIT_MINUTES,
    TimeRole.APPOINTMENT: -120,
    TimeRole.DEPARTURE: -VISIT_MINUTES,
    TimeRole.TRAIN: -120,
    TimeRole.FLIGHT: -270,
}
NIGHT_FIRST_HOUR = 19
RELATIVE_DAYS: dict[int, DayInput] = {0: "today", 1: "tomorrow"}


def build_day_input(mention: DateMention | None, state: DialogueState) -> DayInput | None:
    if mention is None or mention.start is None:
        return None
    day_offset = (mention.start - state.local_time.date()).days
    return RELATIVE_DAYS.get(day_offset, mention.start) if mention.is_relative else mention.start


def changes_schedule(request: ParsedRequest) -> bool:
    return request.timing.is_stated or request.timing.is_relative


def is_clear_correction(request: ParsedRequest) -> bool:
    """Whether a new time, party or price is clear despite an unknown word: "8pm would be grand"."""
    place, timing = request.place, request.timing
    is_comparison = place.refinement not in (None, Refinement.MORE)
    changes_party = request.party_size or request.party_change
    is_new_date = timing.date and request.utterance.contains("change_cue")
    has_change = is_new_date or timing.times or timing.is_relative or changes_party or is_comparison
    is_question = request.utterance.contains("general_question") and not (
        changes_party and timing.times
    )
    return bool(has_change) and len(place.unparsed_words) <= 1 and not is_question


def read_party_size(request: ParsedRequest, state: DialogueState) -> int | None:
    if request.party_size and not is_restated_hour(request, state):
        return request.party_size
    if classify_bare_number(request, state) == NumberMeaning.PARTY_SIZE:
        return request.bare_number
    last_size = get_last_party_size(state)
    return max(last_size + request.party_change, 1) if last_size and request.party_change else None


def update_schedule(
    previous: Schedule,
    request: ParsedRequest,
    state: DialogueState,
    *,
    first_hour: int,
    roles: Iterable[TimeRole | None] | None = None,
) -> Schedule:
    """Apply the message to `previous`. A time such as "at 7" is read as `first_hour` or later.

    With `roles`, the result has the stated time whose role comes first. Without them, it has the
    time of a visit, which can precede a show or follow a landing.
    """
    timing = request.timing
    new_date = read_date(previous, request, state)
    date = new_date or previous.date
    if timing.is_unrestricted:
        return Schedule()
    if mention := find_time_mention(request, state, roles or VISIT_OFFSETS_BY_ROLE):
        if mention.role != TimeRole.CLOSING and (previous_time := previous.get_clock_time()):
            first_hour = _get_nearby_first_hour(previous_time, first_hour)
        schedule = Schedule(date=date, time=mention.resolve(first_hour=first_hour))
        return schedule if roles else _shift_schedule(schedule, _get_visit_offset(mention, request))
    if timing.offset and (timing.offset.minutes or not new_date):
        return Schedule(minutes_from_now=min(timing.offset.minutes, MAX_MINUTES_FROM_NOW))
    if timing.partial_time and previous.time:
        return Schedule(date=date, time=_correct_time(previous.time, timing.partial_time))
    schedule = previous
    if timing.day_part and not _is_in_day_part(previous, timing.day_part):
        return Schedule(date=date, day_part=timing.day_part)
    if new_date:
        schedule = Schedule(date=date, time=previous.time, day_part=previous.day_part)
    return _shift_schedule(schedule, timing.shift_minutes) if timing.shift_minutes else schedule


def read_date(previous: Schedule, request: ParsedRequest, state: DialogueState) -> DayInput | None:
    """Return the date that the message moves `previous` to, if any."""
    mention, today = request.timing.date, state.local_time.date()
    previous_date = resolve_day(previous.date or "today", state.local_time)
    if mention is None and request.utterance.contains("same_day") and not request.timing.shift_days:
        query = state.last_query
        return query.schedule.date if isinstance(query, RideQuery | Visit) else None
    if mention is None:
        shift = dt.timedelta(days=request.timing.shift_days)
        return previous_date + shift if shift else None
    if mention.start == previous.date and mention.text.lower().startswith("next"):
        is_correction = request.utterance.contains("time_correction")
        return previous_date + dt.timedelta(weeks=is_correction)
    if mention.start and mention.is_bare_weekday and (previous_date - today).days >= 7:
        # After "Thursday 20 May", "Friday" is the nearest one to that date.
        return previous_date + dt.timedelta(days=((mention.start - previous_date).days + 3) % 7 - 3)
    if state.ride_quote and previous.date is None and not state.is_user_in_city:
        # After a transfer on 12 March, "Saturday" is during that stay.
        mention = move_weekday(mention, state.ride_quote.pickup_at.date())
    return build_day_input(mention, state)


def find_time_mention(
    request: ParsedRequest, state: DialogueState, roles: Iterable[TimeRole | None]
) -> TimeMention | None:
    """Return the time of the message whose role comes first in `roles`."""
    timing, hour = request.timing, request.bare_number
    if hour and classify_bare_number(request, state) == NumberMeaning.HOUR:
        return build_hour_mention(hour, timing.day_part)
    return next((item for role in roles for item in timing.times if item.role == role), None)


def build_following_schedule(previous: Schedule) -> Schedule:
    """Return the time of "drinks after", given that of the dinner."""
    if previous.get_clock_time() is None:
        return Schedule(date=previous.date)
    return _shift_schedule(previous, VISIT_MINUTES)


def _get_nearby_first_hour(previous_time: dt.time, first_hour: int) -> int:
    """Read "at 8 instead" near `previous_time`, and before `first_hour` only within 3 hours."""
    if previous_time < END_OF_NIGHT:
        return NIGHT_FIRST_HOUR
    earliest_hour = max(previous_time.hour - 6, min(first_hour, previous_time.hour - 3))
    return min(max(earliest_hour, 0), 12)


def _get_visit_offset(mention: TimeMention, request: ParsedRequest) -> int:
    utterance = request.utterance
    if mention.role == TimeRole.ARRIVAL and utterance.contains("landing"):
        return LANDING_MINUTES
    # "We have tickets for 9:15" is the visit itself, unless the visit is to come before it.
    is_visit = utterance.contains("entry_word") and not utterance.contains("visit_before_event")
    return 0 if is_visit else VISIT_OFFSETS_BY_ROLE[mention.role]


def _is_in_day_part(schedule: Schedule, day_part: DayPart) -> bool:
    times = TIMES_BY_DAY_PART[day_part]
    if schedule.time is None:
        return schedule.day_part == day_part
    return times.earliest <= schedule.time <= times.latest


def _correct_time(time: dt.time, correction: PartialTime) -> dt.time:
    if correction.minutes_from_hour is None:
        return time.replace(hour=time.hour % 12 + 12 * bool(correction.is_afternoon))
    named_hour = time.hour + (time.minute > 30)
    return dt.time(*divmod((named_hour * 60 + correction.minutes_from_hour) % (24 * 60), 60))


def _shift_schedule(schedule: Schedule, minutes: int) -> Schedule:
    if time := schedule.get_clock_time():
        day_offset, minute_of_day = divmod(time.hour * 60 + time.minute + minutes, 24 * 60)
        date = schedule.date
        if isinstance(date, dt.date):
            date += dt.timedelta(days=day_offset)
        return Schedule(date=date, time=dt.time(*divmod(minute_of_day, 60)))
    if schedule.date not in (None, "today"):
        return schedule
    minutes_from_now = (schedule.minutes_from_now or 0) + minutes
    return Schedule(minutes_from_now=min(max(minutes_from_now, 0), MAX_MINUTES_FROM_NOW))
