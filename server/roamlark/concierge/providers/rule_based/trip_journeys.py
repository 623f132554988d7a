"""Reads when the travellers arrive and leave."""

import datetime as dt
from collections.abc import Collection

from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.times import TimeRole
from roamlark.trip_planner.minutes import MINUTES_PER_DAY, convert_to_minute, convert_to_time

# The earliest hour that a time without "am" or "pm" can mean.
FIRST_ARRIVAL_HOUR = 7
FIRST_DEPARTURE_HOUR = 9
CHECK_IN_MINUTES = 120
ASSUMED_TIMES = {
    "early": dt.time(9),
    "morning": dt.time(10),
    "afternoon": dt.time(15),
    "evening": dt.time(19),
    "night": dt.time(21),
    "late": dt.time(21),
}


def read_arrival_time(request: ParsedRequest) -> dt.time | None:
    if request.utterance.contains("airport_deadline"):
        return None
    stated_time = _find_time(request, [TimeRole.ARRIVAL], FIRST_ARRIVAL_HOUR)
    if request.utterance.contains("trip_start_word") and len(request.timing.times) == 1:
        stated_time = stated_time or _find_time(request, [None], FIRST_ARRIVAL_HOUR)
    return stated_time or _assume_time(request, "arrival_part")


def read_departure_time(request: ParsedRequest, *, includes_flights: bool = True) -> dt.time | None:
    """Without `includes_flights`, the time of a flight or train is not the trip's end."""
    utterance = request.utterance
    if utterance.contains("airport_deadline") and (
        deadline := _find_time(request, list(TimeRole), FIRST_DEPARTURE_HOUR)
    ):
        return convert_to_time(
            min(convert_to_minute(deadline) + CHECK_IN_MINUTES, MINUTES_PER_DAY - 1)
        )
    roles = [TimeRole.DEPARTURE, *([TimeRole.FLIGHT, TimeRole.TRAIN] if includes_flights else [])]
    return _find_time(request, roles, FIRST_DEPARTURE_HOUR) or _assume_time(
        request, "departure_part"
    )


def _find_time(
    request: ParsedRequest, roles: Collection[TimeRole | None], first_hour: int
) -> dt.time | None:
    mentions = (mention for mention in request.timing.times if mention.role in roles)
    return next((mention.resolve(first_hour=first_hour) for mention in mentions), None)


def _assume_time(request: ParsedRequest, phrase_name: str) -> dt.time | None:
    match = request.utterance.restore().find_match(phrase_name)
    return ASSUMED_TIMES[match["part"]] if match else None
