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
MAX_SPOKEN_HOUR = 12
DEFAULT_TABLE_TIME = dt.time(20)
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


def is_restated_hour(request: ParsedRequest, state: DialogueState) -> bool:
    """Whether the parsed party is the known hour, as in "a table there for 8" at 20:00 for two."""
    number, time = _find_unitless_party_size(request, state), _get_last_time(state)
    if number is None or time is None or request.utterance.contains("change_cue"):
        return False
    is_near_party = abs(number - get_last_party_size(state)) <= MAX_PARTY_CORRECTION
    is_same_hour = number <= MAX_SPOKEN_HOUR and _get_minutes_to_hour(time, number) == 0
    return is_same_hour and not is_near_party


def ask_about_bare_number(request: ParsedRequest, state: DialogueState) -> Reply | None:
    time = _get_last_time(state)
    if number := _find_unitless_party_size(request, state):
        if time is None and request.utterance.contains("unitless_table"):
            time = DEFAULT_TABLE_TIME
        is_ambiguous = time is not None and _is_ambiguous_party_size(number, time, request, state)
    else:
        number = request.bare_number
        is_ambiguous = classify_bare_number(request, state) == NumberMeaning.AMBIGUOUS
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


def _find_unitless_party_size(request: ParsedRequest, state: DialogueState) -> int | None:
    """Return the 9 of "book it for 9", which parses as a party although another is known."""
    utterance, known_size = request.utterance, get_last_party_size(state)
    is_same_table = (
        isinstance(state.last_query, Visit)
        and utterance.contains("unitless_table")
        and not (request.timing.is_stated or request.place.terms)
    )
    is_unitless = is_same_table or utterance.contains("unitless_booking")
    is_other_size = known_size > 1 and request.party_size != known_size
    return request.party_size if is_unitless and is_other_size else None


def _is_ambiguous_party_size(
    number: int, time: dt.time, request: ParsedRequest, state: DialogueState
) -> bool:
    place, utterance = request.place, request.utterance
    # The answer to the question applies to the last query, so a new place would be lost.
    has_new_place = place.reference.is_specific or place.location.is_stated
    if has_new_place and utterance.contains("unitless_table"):
        return False
    if _get_minutes_to_hour(time, number) == 0:
        return not (utterance.contains("change_cue") or is_restated_hour(request, state))
    return _is_near_hour(time, number)


def _get_last_time(state: DialogueState) -> dt.time | None:
    query = state.last_query
    return query.schedule.get_clock_time() if isinstance(query, RideQuery | Visit) else None


def _is_near_hour(time: dt.time, hour: int) -> bool:
    return 0 < abs(_get_minutes_to_hour(time, hour)) <= MAX_CORRECTION_MINUTES


def _get_minutes_to_hour(time: dt.time, hour: int) -> int:
    return build_hour_mention(hour, day_part=None).get_minutes_from(time)
