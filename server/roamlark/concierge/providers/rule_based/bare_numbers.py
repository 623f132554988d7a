"""Decides whether the number in "make it 7" is an hour or the size of the party."""

import datetime as dt
from enum import Enum, auto

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, spell_number
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.times import build_hour_mention
from roamlark.concierge.understanding.utterance import Utterance

MAX_CORRECTION_MINUTES = 120
MAX_PARTY_CORRECTION = 2
TIME_PROBLEMS = (ProblemCode.TIME_REQUIRED, ProblemCode.TIME_IN_PAST, ProblemCode.PICKUP_IN_PAST)


class NumberMeaning(Enum):
    HOUR = auto()
    PARTY_SIZE = auto()
    AMBIGUOUS = auto()


def classify_bare_number(request: ParsedRequest, state: DialogueState) -> NumberMeaning | None:
    number, timing = request.bare_number, request.timing
    if number is None:
        return None
    if number >= 24 or timing.times or timing.offset or request.party_change:
        return NumberMeaning.PARTY_SIZE
    is_about_time = timing.is_stated or timing.shift_minutes or state.is_awaiting(*TIME_PROBLEMS)
    if is_about_time or request.party_size or request.utterance.contains("hour_cue"):
        return NumberMeaning.HOUR

    time, party_size = _get_last_time(state), get_last_party_size(state)
    if request.utterance.contains("kept_number"):
        return NumberMeaning.PARTY_SIZE if number == party_size else NumberMeaning.HOUR
    # The parser has discarded the 7 of "not 7, 8".
    if match := Utterance(request.utterance.text).consume_phrase("retracted_number"):
        is_party = int(match["count"]) == party_size
        return NumberMeaning.PARTY_SIZE if is_party else NumberMeaning.HOUR
    if time is None or not _is_near_hour(time, number):
        return NumberMeaning.PARTY_SIZE
    is_party = party_size > 1 and 0 < abs(number - party_size) <= MAX_PARTY_CORRECTION
    return NumberMeaning.AMBIGUOUS if is_party else NumberMeaning.HOUR


def ask_about_bare_number(request: ParsedRequest, state: DialogueState) -> Reply | None:
    number, time = request.bare_number, _get_last_time(state)
    is_ambiguous = classify_bare_number(request, state) == NumberMeaning.AMBIGUOUS
    if request.utterance.contains("unitless_booking") and get_last_party_size(state) > 1:
        # The parser reads "book it for 9" as a party, although this one is already known.
        number = request.party_size
        is_ambiguous = bool(time and number and _is_near_hour(time, number))
    if number is None or time is None or not is_ambiguous:
        return None
    hour = (time.hour + (time.minute + _get_minutes_to_hour(time, number)) // 60) % 24
    party = f"{spell_number(number)} {'person' if number == 1 else 'people'}"
    return Reply(
        f"Do you mean {hour:02}:00, or {party}?", [f"At {hour:02}:00 instead", f"For {party}"]
    )


def get_last_party_size(state: DialogueState) -> int:
    """Return 0 if the last answer had no party."""
    match state.last_query:
        case RideQuery(passenger_count=party_size) | Visit(party_size=int(party_size)):
            return party_size
    return 0


def _get_last_time(state: DialogueState) -> dt.time | None:
    query = state.last_query
    return query.schedule.get_clock_time() if isinstance(query, RideQuery | Visit) else None


def _is_near_hour(time: dt.time, hour: int) -> bool:
    return 0 < abs(_get_minutes_to_hour(time, hour)) <= MAX_CORRECTION_MINUTES


def _get_minutes_to_hour(time: dt.time, hour: int) -> int:
    return build_hour_mention(hour, day_part=None).get_minutes_from(time)
