"""Reads one clause as changes to the stops of a trip."""

import datetime as dt
from collections.abc import Iterator
from functools import partial

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_references import (
    build_selector,
    find_discussed_date,
    find_stop,
    list_matching_stops,
)
from roamlark.concierge.providers.rule_based.trip_times import (
    MEAL_START_RANGES,
    read_start_range,
)
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.understanding.request import GENERAL_SIGHTS_LABEL
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb
from roamlark.concierge.understanding.trip_subjects import Subject
from roamlark.concierge.understanding.vocabulary.terms import DIET_TAGS
from roamlark.places.categories import Category
from roamlark.trip_planner.requests import Meal, TimeRange
from roamlark.trip_planner.revisions import (
    MAX_ADDED_PLACE_COUNT,
    MAX_VISIT_MINUTES,
    AddPlace,
    AddPreferences,
    ExchangeStops,
    LimitStops,
    MoveStop,
    RemoveStop,
    ResizeStop,
    Revision,
    StopSelector,
    SwapStop,
)

# These say who travels or where they sleep.
NON_STOP_LABELS = {
    "wheelchair",
    "hostel",
    "metro",
    Category.HOTEL,
    Category.STATION,
    Category.DRIVER,
}
CHILDREN_LABEL = "family_friendly"
SEVERAL_PLACES_COUNT = 2
LONGER_VISIT_FACTOR = 1.5
MIN_VISIT_MINUTES = 15
MAX_DAILY_LIMIT = 9


def read_stop_revisions(clause: TripClause, state: DialogueState) -> list[Revision]:
    subjects = list_stop_subjects(clause)
    if exchange := _read_exchange(clause, state):
        return [exchange]
    if (
        subjects
        and all(item.stops for item in subjects)
        and clause.dates
        and clause.utterance.contains("only_stops")
    ):
        return _remove_other_sights(clause, state)
    if len(subjects) > 1 and clause.utterance.contains("shared_day") and not clause.dates:
        return _join_days(clause, subjects)
    if not subjects or clause.verb == Verb.KEEP:
        return []
    if swap := _read_swap(clause, subjects, state):
        return [swap]
    return [item for subject in subjects for item in _iterate_changes(clause, subject, state)]


def list_stop_subjects(clause: TripClause) -> list[Subject]:
    return [subject for subject in clause.subjects if _is_stop_subject(clause, subject)]


def _is_stop_subject(clause: TripClause, subject: Subject) -> bool:
    """An unknown word is a name only where the clause expects one."""
    utterance, offset = clause.utterance, subject.span[0]
    if subject.label == CHILDREN_LABEL:
        return utterance.contains("children_activity")
    if subject.term:
        return subject.label not in NON_STOP_LABELS and subject.term.label != GENERAL_SIGHTS_LABEL
    if subject.stops or subject.is_pronoun or not subject.name:
        return True
    is_capitalized = subject.name[0].isupper() and offset > 0
    is_marked = is_capitalized or utterance.has_prefix(offset, "known_stop_prefix")
    is_object = utterance.has_prefix(offset, "object_prefix")
    is_request = clause.is_command or (
        clause.verb == Verb.WISH and (bool(clause.dates) or utterance.contains("essential_word"))
    )
    is_main_subject = is_request and subject is clause.subjects[0]
    return (
        clause.verb is not None
        and (is_marked or is_object or is_main_subject)
        and not utterance.has_prefix(offset, "route_prefix")
    )


def _join_days(clause: TripClause, subjects: list[Subject]) -> list[Revision]:
    """Bring `subjects` to the day of the first that the trip has."""
    day = next((stop.date for subject in subjects for stop in subject.stops), None)
    if clause.verb == Verb.REJECT:
        return []
    return [AddPlace(name=subject.name, label=subject.label, day=day) for subject in subjects]


def _remove_other_sights(clause: TripClause, state: DialogueState) -> list[Revision]:
    kept_stops = [stop for subject in clause.subjects for stop in subject.stops]
    sights = list_matching_stops(StopSelector(day=clause.dates[0], label="sight"), state)
    return [
        RemoveStop(stop=StopSelector(name=stop.name)) for stop in sights if stop not in kept_stops
    ]


def _read_exchange(clause: TripClause, state: DialogueState) -> ExchangeStops | None:
    """Read "swap the Louvre and the Orsay", in which both are stops of the trip."""
    subjects = [subject for subject in [*clause.subjects, *clause.replacements] if subject.stops]
    if {subject.meal for subject in [*clause.subjects, *clause.replacements]} == set(Meal):
        subjects = [Subject(meal=meal) for meal in Meal]
    if clause.utterance.contains("first_two_stops"):
        subjects = [Subject(position=1), Subject(position=2)]
    has_other_replacement = any(
        not (subject.stops or subject.meal) for subject in clause.replacements
    )
    if len(subjects) != 2 or has_other_replacement or not clause.utterance.contains("day_exchange"):
        return None
    first, second = (
        build_selector(item, next(iter(clause.dates), None), state) for item in subjects
    )
    return ExchangeStops(first_stop=first, second_stop=second)


def _read_swap(
    clause: TripClause, subjects: list[Subject], state: DialogueState
) -> Revision | None:
    """Read "swap A for B", and "B for dinner", which replaces that meal."""
    old, new = subjects[0], next(iter(clause.replacements), None)
    meal = next((subject for subject in subjects if subject.meal), None)
    venue = next((subject for subject in subjects if _may_be_restaurant(subject)), None)
    day = next(iter(clause.dates), None)
    is_wish = clause.verb in (Verb.ADD, Verb.WISH, Verb.SWAP) or clause.utterance.contains(
        "replacement_marker"
    )
    is_search = clause.utterance.contains("open_choice") and not clause.is_command
    if meal and meal.meal and venue and is_wish and not (new or is_search):
        old, new = meal, venue
        if (
            clause.times
            or venue.stops
            or len(list_matching_stops(build_selector(meal, day, state), state)) != 1
        ):
            start_range = (
                read_start_range(clause, state) if clause.times else MEAL_START_RANGES[meal.meal]
            )
            return AddPlace(name=venue.name, label=venue.label, day=day, start_range=start_range)
    is_fancier = meal and (is_wish or meal.is_pronoun) and clause.utterance.contains("special_meal")
    if not (new or is_fancier):
        return None
    return SwapStop(
        stop=build_selector(old, day, state),
        replacement_name=new.name if new else None,
        replacement_label=new.label if new else "fine_dining",
    )


def _may_be_restaurant(subject: Subject) -> bool:
    if subject.term:
        return subject.term.tag is not None
    return subject.name is not None and all(
        Category.RESTAURANT in stop.labels for stop in subject.stops
    )


def _iterate_changes(
    clause: TripClause, subject: Subject, state: DialogueState
) -> Iterator[Revision]:
    days: list[dt.date | None] = [*clause.dates] or [None]
    if (
        subject.label
        and not subject.is_pronoun
        and (changes := _read_kind_changes(clause, subject, subject.label, days))
    ):
        yield from changes
    elif clause.verb == Verb.SWAP and _is_substitute(clause, subject):
        yield _build_addition(clause, subject, days[0], state)
    elif change := _read_resize(clause, subject, state) or _read_move(clause, subject, state):
        yield change
    elif clause.verb in (Verb.REMOVE, Verb.REJECT, Verb.SWAP, Verb.SEEN):
        if subject.is_pronoun and subject.name and not subject.stops:
            return
        for day in days:
            selector = build_selector(subject, day, state)
            is_meal = subject.meal or any(
                Category.RESTAURANT in stop.labels for stop in subject.stops
            )
            is_eaten = subject.meal and clause.verb == Verb.SEEN
            is_removal = (
                is_eaten
                or clause.verb == Verb.REMOVE
                or (
                    clause.verb == Verb.REJECT
                    and not (is_meal and clause.utterance.contains("dislike"))
                )
            )
            removal = RemoveStop(stop=selector, removes_every_match=subject.is_plural)
            yield removal if is_removal else SwapStop(stop=selector)
    elif _is_addition(clause, subject):
        yield from (_build_addition(clause, subject, day, state) for day in days)


def _is_substitute(clause: TripClause, subject: Subject) -> bool:
    """In "swap the afternoon for shopping", the only subject is the new one."""
    is_new = not (subject.stops or subject.meal or subject.position)
    return is_new and clause.utterance.has_prefix(subject.span[0], "substitute_prefix")


def _read_kind_changes(
    clause: TripClause, subject: Subject, label: str, days: list[dt.date | None]
) -> list[Revision]:
    """Read "fewer museums", "one museum a day" and "no museums"."""
    utterance, offset = clause.utterance, subject.span[0]
    if limit := next(utterance.restore().find_matches("daily_limit"), None):
        count = min(int(limit["count"]), MAX_DAILY_LIMIT)
        return [
            LimitStops(
                label=label, day=day, max_count=count, is_per_day=utterance.contains("per_day")
            )
            for day in days
        ]
    if utterance.has_prefix(offset, "fewer_prefix") or utterance.contains("excess"):
        return [LimitStops(label=label, day=day) for day in days]
    is_one_stop = not subject.is_plural and utterance.has_prefix(offset, "single_stop_prefix")
    is_negative = clause.verb in (Verb.REMOVE, Verb.REJECT) or (
        clause.verb == Verb.SWAP and subject.is_plural
    )
    if is_one_stop or not is_negative or label in (*DIET_TAGS, Category.RESTAURANT):
        return []
    if clause.dates:
        return [LimitStops(label=label, day=day, max_count=0) for day in days]
    return [AddPreferences(exclusions=[label])]


def _read_resize(clause: TripClause, subject: Subject, state: DialogueState) -> ResizeStop | None:
    utterance, minutes = clause.utterance, clause.visit_minutes
    direction = utterance.contains("longer_visit") - utterance.contains("shorter_visit")
    selector = build_selector(subject, next(iter(clause.dates), None), state)
    stops = list_matching_stops(selector, state)
    if not (stops and (direction or minutes)) or utterance.contains_any(
        "later_start", "earlier_start"
    ):
        return None
    if minutes is None or utterance.contains("length_complaint"):
        minutes = round(stops[0].visit_minutes * LONGER_VISIT_FACTOR**direction)
    elif direction and utterance.contains("length_difference"):
        minutes = stops[0].visit_minutes + direction * minutes
    return ResizeStop(
        stop=selector, visit_minutes=min(max(minutes, MIN_VISIT_MINUTES), MAX_VISIT_MINUTES)
    )


def _read_move(clause: TripClause, subject: Subject, state: DialogueState) -> MoveStop | None:
    utterance = clause.utterance
    is_new_kind = subject.term and not utterance.has_prefix(subject.span[0], "known_stop_prefix")
    if clause.verb in (Verb.REMOVE, Verb.REJECT, Verb.SEEN) or (
        is_new_kind and clause.verb != Verb.MOVE
    ):
        return None
    origin_day, target_day = _read_move_days(clause, subject, state)
    selector = build_selector(subject, origin_day, state)
    is_today = selector.day == state.local_time.date()
    is_one_day = origin_day or state.discussed_date or is_today or subject.is_pronoun
    if subject.meal and (utterance.contains("every_day") or not is_one_day):
        selector = selector.model_copy(update={"day": None})
    stops = list_matching_stops(selector, state)
    start_range = read_start_range(clause, state, next(iter(stops), None))
    if subject.meal and not (
        clause.times or utterance.contains_any("later_start", "earlier_start")
    ):
        start_range = None
    if not (start_range or target_day) or not (
        stops or (clause.verb == Verb.MOVE and not subject.is_pronoun)
    ):
        return None
    is_described = clause.verb is None and (
        len(clause.subjects) > 1
        or utterance.contains("nearby_word")
        or utterance.list_unparsed_words()
        or utterance.contains("stop_remark")
    )
    is_located = clause.verb == Verb.SWAP and not utterance.contains("move_destination")
    if is_located or (is_described and not utterance.contains("time_complaint")):
        return None
    return MoveStop(stop=selector, day=target_day, start_range=start_range)


def _read_move_days(
    clause: TripClause, subject: Subject, state: DialogueState
) -> tuple[dt.date | None, dt.date | None]:
    """Return the day that `subject` is on, and the day that it goes to."""
    origin_day = target_day = None
    for day in clause.days:
        has_prefix = partial(clause.utterance.has_prefix, day.span[0])
        is_origin = has_prefix("origin_day_prefix") or subject.meal or subject.position
        if has_prefix("target_day_prefix"):
            origin_day, target_day = origin_day or target_day, day.date
        elif is_origin or target_day:
            origin_day = day.date
        else:
            target_day = day.date
    return origin_day, target_day or _find_anchor_day(clause, state)


def _find_anchor_day(clause: TripClause, state: DialogueState) -> dt.date | None:
    anchor = find_stop(clause.anchor, clause, state)
    return anchor.date if anchor and clause.anchor and not clause.anchor.meal else None


def _is_addition(clause: TripClause, subject: Subject) -> bool:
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


def _build_addition(
    clause: TripClause, subject: Subject, day: dt.date | None, state: DialogueState
) -> AddPlace:
    utterance = clause.utterance
    count = (
        SEVERAL_PLACES_COUNT
        if subject.is_plural or utterance.normalized.endswith("more ", 0, subject.span[0])
        else 1
    )
    if match := next(utterance.find_matches("kind_count"), None):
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
        or _find_anchor_day(clause, state)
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
