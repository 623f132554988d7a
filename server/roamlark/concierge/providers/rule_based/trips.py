"""Builds the arguments of `plan_trip` for a new trip."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import replace

from roamlark.concierge.providers.rule_based.schedules import build_day_input
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_journeys import (
    read_arrival_time,
    read_departure_time,
)
from roamlark.concierge.providers.rule_based.trip_preferences import (
    update_preferences,
)
from roamlark.concierge.providers.rule_based.trip_times import read_daily_hours, read_free_range
from roamlark.concierge.providers.rule_based.visits import read_city_answer
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.schedule import DayInput
from roamlark.concierge.tools.trips import (
    MAX_MUST_SEE_COUNT,
    MAX_STAY_COUNT,
    Stay,
    TripQuery,
)
from roamlark.concierge.understanding.destinations import Destination
from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb, parse_trip_clauses
from roamlark.concierge.understanding.utterance import Utterance, contains_phrase
from roamlark.concierge.understanding.vocabulary.terms import DIET_TAGS
from roamlark.trip_planner.new_trip import DEFAULT_STAY_DAY_COUNT
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT, TripPreferences
from roamlark.trip_planner.wording import describe_count


def build_trip_query(request: ParsedRequest, state: DialogueState) -> TripQuery | Reply:
    names = request.trip.list_city_names()
    if (
        len(names) == 2
        and " or "
        in request.utterance.normalized[
            request.trip.destinations[0].span[1] : request.trip.destinations[-1].span[0]
        ]
    ):
        length = describe_count(request.day_count or DEFAULT_STAY_DAY_COUNT, "day")
        return Reply("Which city shall I plan?", [f"Plan {length} in {name}" for name in names])
    is_answer = state.problem is not None and state.last_query is state.trip
    # "5 days in Rome instead" keeps the dates and conditions of the Rome draft.
    is_draft = state.outline is not None and not state.outline.is_saved
    is_same_trip = is_draft and _names_only_trip_cities(request, state)
    base = state.trip if is_answer or is_same_trip else None
    return apply_request(
        base or TripQuery(preferences=_get_known_preferences(state)), request, state
    )


def refine_trip_query(request: ParsedRequest, state: DialogueState) -> TripQuery | Reply | None:
    """Plan the last trip again with the detail that it lacked."""
    if state.trip is None:
        return None
    if state.is_awaiting_city and (city := read_city_answer(request)):
        if len(request.trip.destinations) > 1:
            return apply_request(state.trip, request, state)
        return state.trip.model_copy(update={"stays": [Stay(destination=city)]})
    has_change = (
        request.timing.date or request.place.location.area or read_day_count(request, state)
    )
    is_pending = state.problem or (state.is_revision_refused and state.last_query is state.trip)
    if is_pending and has_change and not request.place.unparsed_words:
        return apply_request(state.trip, request, state)
    return None


def _names_only_trip_cities(request: ParsedRequest, state: DialogueState) -> bool:
    names = request.trip.list_city_names()
    trip_names = state.outline.city_names_by_date.values() if state.outline else []
    is_restart = request.utterance.contains("restart")
    return bool(names) and all(name in trip_names for name in names) and not is_restart


def apply_request(
    base: TripQuery, request: ParsedRequest, state: DialogueState
) -> TripQuery | Reply:
    request = _apply_last_day(request, state)
    trip = request.trip
    day_count = _read_new_trip_length(request, state)
    if day_count and day_count > MAX_TRIP_DAY_COUNT:
        return get_fixed_reply("trip_too_long", subject=str(MAX_TRIP_DAY_COUNT))
    unsplit_stays = [Stay(destination=stay.destination) for stay in base.stays]
    clauses = _list_clauses(request, state)
    must_see_names = _merge_names(
        [*base.must_see_names, *trip.must_see_names], _list_names(clauses, Verb.ADD, Verb.WISH)
    )
    avoided_names = _merge_names(
        base.avoided_names, _list_names(clauses, Verb.REMOVE, Verb.REJECT, Verb.SEEN)
    )
    return TripQuery(
        stays=_list_stays(request, state) or (unsplit_stays if day_count else base.stays),
        start_date=build_day_input(request.timing.date, state) or _get_start(base, request, state),
        day_count=day_count or base.day_count,
        preferences=_apply_daily_hours(update_preferences(base.preferences, request), clauses),
        must_see_names=[name for name in must_see_names if name not in avoided_names],
        avoided_names=avoided_names,
        arrival_time=read_arrival_time(request) or base.arrival_time,
        departure_time=read_departure_time(request) or base.departure_time,
        hotel_name=trip.hotel_name or base.hotel_name,
    )


def _apply_last_day(request: ParsedRequest, state: DialogueState) -> ParsedRequest:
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


def _get_known_preferences(state: DialogueState) -> TripPreferences:
    """Return the party and the needs that earlier searches of the conversation stated."""
    visits = [query for query in state.answered_queries if isinstance(query, Visit)]
    return TripPreferences(
        diets=sorted(DIET_TAGS.intersection(state.list_need_tags())),
        needs_wheelchair_access="wheelchair" in state.list_need_tags(),
        has_children=any(Utterance(text).contains("children") for text in state.past_texts),
        party_size=next(
            (
                query.party_size
                for query in reversed(visits)
                if query.party_size and not query.is_table_request
            ),
            None,
        ),
    )


def _list_clauses(request: ParsedRequest, state: DialogueState) -> Sequence[TripClause]:
    today, city_names = (
        state.local_time.date(),
        request.trip.list_city_names() or [state.city_name or ""],
    )
    trip_days = tuple(
        (today + dt.timedelta(days=index), name) for index, name in enumerate(city_names)
    )
    return parse_trip_clauses(request.utterance.text, today, trip_days, ())


def _list_names(clauses: Sequence[TripClause], *verbs: Verb) -> list[str]:
    """Return the places that directly follow one of `verbs`, or continue such a list."""
    names = []
    for clause in (clause for clause in clauses if clause.verb in verbs):
        for subject in clause.subjects:
            if not clause.utterance.has_prefix(subject.span[0], "sight_prefix"):
                break
            if subject.name and not contains_phrase(subject.name.lower(), "unnamed_sights"):
                names.append(subject.name)
    return names


def _merge_names(names: list[str], new_names: list[str]) -> list[str]:
    unseen_names = [
        new
        for new in new_names
        if not any(new.lower() in name.lower() or name.lower() in new.lower() for name in names)
    ]
    return [*names, *unseen_names][:MAX_MUST_SEE_COUNT]


def _apply_daily_hours(
    preferences: TripPreferences, clauses: Sequence[TripClause]
) -> TripPreferences:
    for clause in clauses:
        start, end = read_daily_hours(clause)
        is_free = clause.utterance.contains("daily_free_time")
        changes = {
            "earliest_start_time": start,
            "latest_end_time": end,
            "free_time": read_free_range(clause) if is_free else None,
        }
        preferences = preferences.model_copy(
            update={name: value for name, value in changes.items() if value}
        )
    return preferences


def read_day_count(request: ParsedRequest, state: DialogueState) -> int | None:
    """A number alone is a length only in "make it 5", or as the answer to a question."""
    is_length = state.problem or request.utterance.contains("continuation")
    return request.day_count or (request.bare_number if is_length else None)


def _read_new_trip_length(request: ParsedRequest, state: DialogueState) -> int | None:
    dates, utterance = request.timing.date, request.utterance
    if dates and dates.start and dates.end and utterance.contains("vague_length"):
        return (dates.end - dates.start).days + 1
    is_one_date = dates and utterance.contains("day_plan_request")
    is_one_day = utterance.contains("layover") or (
        is_one_date and not utterance.contains("first_day_marker")
    )
    return read_day_count(request, state) or (1 if is_one_day else None)


def _get_start(base: TripQuery, request: ParsedRequest, state: DialogueState) -> DayInput:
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


def _list_stays(request: ParsedRequest, state: DialogueState) -> list[Stay]:
    return [
        Stay(
            destination=item.name,
            day_count=item.day_count and min(item.day_count, MAX_TRIP_DAY_COUNT),
        )
        for item in request.trip.destinations[:MAX_STAY_COUNT]
        if not _is_default_city_meant(item, request, state)
    ]


def _is_default_city_meant(
    destination: Destination, request: ParsedRequest, state: DialogueState
) -> bool:
    """Whether `destination` is only where the user comes from, or the area that they are in."""
    offset, utterance = destination.span[0], request.utterance
    if state.city_name and utterance.has_prefix(offset, "origin_prefix"):
        return len(request.trip.destinations) == 1
    is_current_area = state.is_user_in_city and utterance.has_prefix(offset, "current_area_prefix")
    return is_current_area and not is_well_known_destination(destination.name)
