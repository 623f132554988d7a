"""Reads a clause as a place to add to a trip."""

import datetime as dt

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_moves import find_anchor_day
from roamlark.concierge.providers.rule_based.trip_references import find_discussed_date
from roamlark.concierge.providers.rule_based.trip_times import (
    MEAL_START_RANGES,
    read_start_range,
)
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb
from roamlark.concierge.understanding.trip_subjects import Subject
from roamlark.concierge.understanding.vocabulary.terms import DIET_TAGS
from roamlark.places.categories import Category
from roamlark.trip_planner.requests import TimeRange
from roamlark.trip_planner.revisions import (
    MAX_ADDED_PLACE_COUNT,
    AddPlace,
)

SEVERAL_PLACES_COUNT = 2


def is_addition(clause: TripClause, subject: Subject) -> bool:
    utterance = clause.utterance
    if not (subject.name or subject.label):
        return subject.meal is not None and clause.verb == Verb.ADD
    if clause.verb == Verb.MOVE:
        return subject.is_pronoun and not subject.stops and bool(clause.dates)
    if clause.verb == Verb.ADD or utterance.has_prefix(subject.span[0], "more_prefix"):
        return subject.label not in (*DIET_TAGS, Category.RESTAURANT) or clause.verb == Verb.ADD
    is_planned = bool(clause.dates) or utterance.contains_any("some_time", "each_day")
    if subject.is_pronoun and subject.stops:
        return False
    if subject.label == "romantic":
        return clause.verb == Verb.WISH and not utterance.contains("place_noun")
    # "We want sushi" and "we want a bar at 9" are searches.
    is_refreshment = subject.term and subject.term.is_food_or_drink
    is_meal = subject.term and Category.RESTAURANT in subject.term.categories[:1]
    return (
        clause.verb == Verb.WISH
        and (not is_meal or utterance.contains("some_time"))
        and (is_planned or not is_refreshment)
    )


def build_addition(
    clause: TripClause, subject: Subject, day: dt.date | None, state: DialogueState
) -> AddPlace:
    utterance = clause.utterance
    count = (
        SEVERAL_PLACES_COUNT
        if subject.is_plural or utterance.normalized.endswith("more ", 0, subject.span[0])
        else 1
    )
    if match := utterance.find_match("kind_count"):
        count = int(match["count"])
    elif utterance.contains("each_day") and state.outline:
        count = len(state.outline.list_dates())
    if utterance.contains("discussed_day") or (clause.anchor and clause.anchor.meal):
        day = day or find_discussed_date(state)
    if (
        subject.is_pronoun
        and not (day or clause.times)
        and (addition := _build_searched_addition(subject, state))
    ):
        return addition
    return AddPlace(
        name=subject.name,
        label=Category.RESTAURANT if subject.meal else subject.label,
        day=day
        or find_anchor_day(clause, state)
        or (None if subject.name else state.discussed_date),
        start_range=MEAL_START_RANGES[subject.meal]
        if subject.meal
        else read_start_range(clause, state),
        city_name=None if subject.name else clause.city_name,
        place_count=1 if subject.name else min(count, MAX_ADDED_PLACE_COUNT),
    )


def _build_searched_addition(subject: Subject, state: DialogueState) -> AddPlace | None:
    """After "a table on Saturday at 9", the message "add it" means that day and time."""
    query, outline = state.last_query, state.outline
    if not (isinstance(query, Visit) and outline):
        return None
    day, time = query.schedule.date, query.schedule.time
    if not (isinstance(day, dt.date) and day in outline.city_names_by_date):
        return None
    meal_range = next(
        (item for meal, item in MEAL_START_RANGES.items() if meal.value == query.schedule.day_part),
        None,
    )
    return AddPlace(
        name=subject.name,
        day=day,
        start_range=TimeRange(start=time, end=time) if time else meal_range,
    )
