"""Reads the start and the length of a new trip."""

import datetime as dt
from dataclasses import replace

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.schedule import DayInput
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.trip_clauses import parse_trip_clauses


def read_day_count(request: ParsedRequest, state: DialogueState) -> int | None:
    """A number alone is a length only in "make it 5", or as the answer to a question."""
    is_length = state.problem or request.utterance.contains("continuation")
    return request.day_count or (request.bare_number if is_length else None)


def read_new_trip_length(request: ParsedRequest, state: DialogueState) -> int | None:
    dates, utterance = request.timing.date, request.utterance
    if dates and dates.start and dates.end and utterance.contains("vague_length"):
        return (dates.end - dates.start).days + 1
    is_one_date = dates and utterance.contains("day_plan_request")
    is_one_day = utterance.contains("layover") or (
        is_one_date and not utterance.contains("first_day_marker")
    )
    return read_day_count(request, state) or (1 if is_one_day else None)


def get_default_start(base: TripQuery, request: ParsedRequest, state: DialogueState) -> DayInput:
    """A weekend with no date is the next one that ends on a Sunday."""
    if request.timing.offset or (state.is_user_in_city and request.utterance.contains("whole_day")):
        return "today"
    visit = state.last_query
    if (
        isinstance(visit, Visit)
        and isinstance(visit.schedule.date, dt.date)
        and request.day_count == 1
    ):
        return visit.schedule.date
    if not request.utterance.contains("weekend"):
        return base.start_date
    today = state.local_time.date()
    return today + dt.timedelta(days=(-(request.day_count or 2) - today.weekday() - 1) % 7 + 1)


def apply_last_day(request: ParsedRequest, state: DialogueState) -> ParsedRequest:
    """Find the end in "I'm here until Sunday" and in "from 10 April, and we leave on the 14th"."""
    mention = request.timing.date
    if mention is None or mention.start is None:
        return request
    today = state.local_time.date()
    clauses = parse_trip_clauses(request.utterance.text, today, ((mention.start, ""),), ())
    days = [day for clause in clauses for day in clause.days if not day.is_trip_relative]
    first_clause = next((clause for clause in clauses if set(days[:1]) & set(clause.days)), None)
    if first_clause and first_clause.utterance.has_prefix(days[0].span[0], "last_day_prefix"):
        start, end = days[1].date if len(days) > 1 else today, days[0].date
    elif len(days) == 2 and mention.end is None:
        start, end = days[0].date, days[1].date
    else:
        return request
    date = replace(mention, start=start, end=end, is_relative=False)
    is_range = start < end and not request.utterance.contains("correction")
    return replace(request, timing=replace(request.timing, date=date)) if is_range else request
