"""Reads a message as a change to the dates or the length of a trip."""

import calendar
import datetime as dt

from roamlark.adapters.ai import TripOutline
from roamlark.concierge.providers.rule_based.new_trip_dates import read_day_count
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_references import list_clauses
from roamlark.concierge.providers.rule_based.wording import Reply
from roamlark.concierge.understanding.quantities import DAYS_BY_UNIT, parse_amount
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.utterance import Utterance
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT
from roamlark.trip_planner.revisions import AddDays, MoveDates, RemoveDay, Revision
from roamlark.trip_planner.wording import describe_date


def read_length_difference(utterance: Utterance) -> int:
    """Return 2 for "two more days", -1 for "a day less" or "we leave a day early", or else 0."""
    if (
        utterance.contains("trip_end_word")
        and not utterance.contains("trip_start_word")
        and (shift := _read_shift(utterance))
    ):
        return shift
    return _read_day_count(utterance, "revision_add_days") - _read_day_count(
        utterance, "revision_remove_days"
    )


def read_date_revisions(
    request: ParsedRequest, outline: TripOutline, state: DialogueState
) -> list[Revision]:
    dates = outline.list_dates()
    if difference := read_length_difference(request.utterance):
        return change_length(difference, dates[-1])
    if not (state.is_trip_topic or request.utterance.contains_any("whole_trip", "own_start")):
        return []
    start, end = _read_dates(request, outline, state)
    day_count = (end - (start or dates[0])).days + 1 if end else _read_length(request, state)
    revisions = change_length(day_count - len(dates)) if day_count and day_count > 0 else []
    return [*revisions, MoveDates(start_date=start)] if start else revisions


def ask_about_arrival(
    request: ParsedRequest, outline: TripOutline, state: DialogueState
) -> Reply | None:
    """A new arrival day alone leaves open whether the departure moves too."""
    dates, utterance = outline.list_dates(), request.utterance
    if not utterance.contains("trip_start_word") or request.trip.day_count or request.timing.times:
        return None
    start, end = _read_dates(request, outline, state)
    if end or start is None or not 0 < abs((start - dates[0]).days) < len(dates):
        return None
    first_day, last_day = (f"{day.day} {day:%B}" for day in (start, dates[-1]))
    return Reply(
        f"Do you still leave on {describe_date(dates[-1])}, or does the whole trip move?",
        [f"Make it {first_day} to {last_day}", f"Move the trip to {first_day}"],
    )


def change_length(difference: int, last_date: dt.date | None = None) -> list[Revision]:
    """Add days, or remove those up to `last_date`, which defaults to the end of the trip."""
    day_count = min(abs(difference), MAX_TRIP_DAY_COUNT)
    if difference < 0:
        return [RemoveDay(day=last_date or -1, day_count=day_count)]
    return [AddDays(day_count=day_count)] if difference else []


def _read_day_count(utterance: Utterance, phrase_name: str) -> int:
    match = utterance.restore().find_match(phrase_name)
    if match is None:
        return 0
    groups = match.groupdict()
    return parse_amount(groups.get("amount")) * DAYS_BY_UNIT[groups.get("unit", "day")]


def _read_shift(utterance: Utterance) -> int:
    return _read_day_count(utterance, "date_shift") * (
        -1 if utterance.contains("earlier_date") else 1
    )


def _read_length(request: ParsedRequest, state: DialogueState) -> int | None:
    """A length that goes with a place, as in "a day at the beach", is not that of the trip."""
    is_command = request.utterance.contains("stay_change")
    is_plain = not (request.place.terms or request.place.unparsed_words)
    is_rate = request.trip.day_count == 1 and not request.utterance.contains("single_day_length")
    return (
        read_day_count(request, state)
        if (is_command or is_plain) and not (is_rate or request.utterance.contains("day_number"))
        else None
    )


def _read_dates(
    request: ParsedRequest, outline: TripOutline, state: DialogueState
) -> tuple[dt.date | None, dt.date | None]:
    """Return the new first and last day."""
    mention, utterance, dates = request.timing.date, request.utterance, outline.list_dates()
    if shift := _read_shift(utterance):
        return dates[0] + dt.timedelta(days=shift), None
    clauses = list_clauses(request, state)
    days = [
        day
        for clause in clauses
        for day in clause.days
        if not clause.utterance.has_prefix(day.span[0], "rejected_day_prefix")
    ]
    has_other_subject = request.place.list_kinds() or any(clause.names_stop for clause in clauses)
    if (
        days
        and not has_other_subject
        and utterance.contains("day_addition")
        and days[0].date not in dates
    ):
        return min(days[0].date, dates[0]), max(days[-1].date, dates[-1])
    if utterance.contains("trip_weekend"):
        saturday = dates[0] + dt.timedelta(days=calendar.SATURDAY - dates[0].weekday())
        return saturday, saturday + dt.timedelta(days=1)
    if has_other_subject or any(day.is_trip_relative for day in days) or clauses[0].is_question:
        return None, None
    if len(days) > 1:
        if len({day.date for day in days}) < len(days) or not (
            utterance.contains("date_range_word") or len(days) > 2
        ):
            return None, None
        start, end = days[0].date, days[-1].date
        if utterance.contains("date_replacement") and start == dates[0]:
            return end, None
        return start, end if end >= start else end + dt.timedelta(weeks=1)
    if mention and mention.end and not utterance.contains("weekend"):
        return mention.start, mention.end
    day = days[0].date if days else (mention.start if mention else None)
    if not set(request.trip.list_city_names()) <= set(outline.city_names_by_date.values()):
        # "Leaving Denver on the 12th" is the start of a trip to Tokyo.
        return (day if utterance.contains("origin") else None), None
    return _read_single_date(request, day, dates) if day else (None, None)


def _read_single_date(
    request: ParsedRequest, day: dt.date, dates: list[dt.date]
) -> tuple[dt.date | None, dt.date | None]:
    """Return `day` as the new first day or the new last day of `dates`, or as neither."""
    utterance = request.utterance
    if (
        utterance.contains("trip_end_word")
        and day >= dates[0]
        and not utterance.contains("trip_start_word")
    ):
        return None, day
    is_plain = not (
        request.place.terms or request.place.unparsed_words or utterance.contains("search_cue")
    )
    is_move = is_plain or utterance.contains("revision_move_dates")
    # "What about Saturday?" asks about a day of the trip.
    if day in dates:
        is_move = utterance.contains("explicit_date_move")
    return (day if is_move else None), None
