"""Reads the named places, daily hours and earlier needs of a new trip."""

import datetime as dt
from collections.abc import Sequence

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_times import read_daily_hours, read_free_range
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.trips import MAX_MUST_SEE_COUNT
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb, parse_trip_clauses
from roamlark.concierge.understanding.utterance import Utterance, contains_phrase
from roamlark.concierge.understanding.vocabulary.terms import DIET_TAGS
from roamlark.trip_planner.requests import TripPreferences


def list_new_trip_clauses(request: ParsedRequest, state: DialogueState) -> Sequence[TripClause]:
    today, city_names = (
        state.local_time.date(),
        request.trip.list_city_names() or [state.city_name or ""],
    )
    trip_days = tuple(
        (today + dt.timedelta(days=index), name) for index, name in enumerate(city_names)
    )
    return parse_trip_clauses(request.utterance.text, today, trip_days, ())


def list_place_names(clauses: Sequence[TripClause], *verbs: Verb) -> list[str]:
    """Return the places that directly follow one of `verbs`, or continue such a list."""
    names = []
    for clause in (clause for clause in clauses if clause.verb in verbs):
        for subject in clause.subjects:
            if not clause.utterance.has_prefix(subject.span[0], "sight_prefix"):
                break
            if subject.name and not contains_phrase(subject.name.lower(), "unnamed_sights"):
                names.append(subject.name)
    return names


def merge_names(names: list[str], new_names: list[str]) -> list[str]:
    unseen_names = [
        new
        for new in new_names
        if not any(new.lower() in name.lower() or name.lower() in new.lower() for name in names)
    ]
    return [*names, *unseen_names][:MAX_MUST_SEE_COUNT]


def apply_daily_hours(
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


def get_known_preferences(state: DialogueState) -> TripPreferences:
    """Return the party and the needs that earlier searches of the conversation stated."""
    visits = state.list_answered_queries(Visit)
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
