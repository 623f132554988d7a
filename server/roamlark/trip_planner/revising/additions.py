"""Revisions that add a place."""

from collections.abc import Sequence
from itertools import islice

from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Itinerary, Stop, TripPlace
from roamlark.trip_planner.minutes import Span
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.requests import MAX_PLACE_NAME_LENGTH
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revising.moves import describe_insertion, move_stop, schedule_stop
from roamlark.trip_planner.revising.selection import select_days
from roamlark.trip_planner.revisions import AddPlace, MoveStop, StopSelector
from roamlark.trip_planner.scheduling.eligibility import (
    is_unsuitable_for_children,
    list_offered_places,
    list_unused_places,
)
from roamlark.trip_planner.scheduling.insertion import (
    MAX_ATTEMPT_COUNT,
    insert_on_best_day,
    list_open_roles,
    measure_day_distance,
)
from roamlark.trip_planner.scheduling.scoring import DETOUR_COST_PER_METER, score_place
from roamlark.trip_planner.wording import describe_label, describe_slot, summarize_names

MIN_NON_MEAL_SHARE = 0.3


def add_place(itinerary: Itinerary, revision: AddPlace, context: RevisionContext) -> Outcome:
    start_span = revision.start_range.span if revision.start_range else None
    place = context.named_place
    if place is None:
        return _add_best_places(itinerary, revision, context, start_span)
    is_upcoming = any(
        stop.place.name_key == place.name_key
        for day in itinerary.days
        for stop in day.upcoming_stops
    )
    if is_upcoming and (revision.day or start_span):
        selector = StopSelector(name=place.name_key[:MAX_PLACE_NAME_LENGTH])
        move = MoveStop(stop=selector, day=revision.day, start_range=revision.start_range)
        return move_stop(itinerary, move, context)
    require_addable(itinerary, place)
    stop = Stop(place, place.roles[0], is_must_see=True)
    new_day = schedule_stop(itinerary, stop, select_days(itinerary, revision.day), start_span)
    summary = f"I added {place.name} on {describe_insertion(itinerary, new_day)}."
    return Outcome(itinerary.replace_day(new_day), summary, subject=place)


def require_addable(
    itinerary: Itinerary, place: TripPlace, suggestions: Sequence[str] = ()
) -> None:
    """`suggestions` accompany the refusal of a place that the trip already has."""
    if is_unsuitable_for_children(place, itinerary.preferences):
        raise RefusalError(f"{place.name} isn’t a place for children, so I’ve left it out.")
    for number, day in enumerate(itinerary.days, start=1):
        for stop in day.upcoming_stops:
            if stop.place.name_key == place.name_key:
                slot = describe_slot(number, stop)
                raise RefusalError(f"{place.name} is already on {slot}.", suggestions)


def list_addable_places(
    itinerary: Itinerary, day: Day, context: RevisionContext, label: str | None
) -> list[TripPlace]:
    if label is None:
        return list_offered_places(itinerary, day, context.candidates)
    places = list_unused_places(itinerary, day, context.candidates)
    return [place for place in places if label in place.labels]


def _add_best_places(
    itinerary: Itinerary, revision: AddPlace, context: RevisionContext, start_span: Span | None
) -> Outcome:
    """Add `revision.place_count` places, each on another day while the days last."""
    exclusions = [label for label in itinerary.preferences.exclusions if label != revision.label]
    itinerary = itinerary.replace_preferences(exclusions=exclusions)
    descriptions: list[str] = []
    changed_day_ids = set()
    for _ in range(revision.place_count):
        days = select_days(itinerary, revision.day)
        days = [day for day in days if day.city.name == revision.city_name] or days
        days = [day for day in days if day.id not in changed_day_ids] or days
        addition = _insert_best_place(itinerary, days, context, revision.label, start_span)
        if addition is None:
            break
        place, new_day = addition
        descriptions.append(f"I added {place.name} on {describe_insertion(itinerary, new_day)}.")
        changed_day_ids.add(new_day.id)
        itinerary = itinerary.replace_day(new_day)
    if not descriptions:
        raise RefusalError(_explain_shortage(itinerary, revision.label))
    return Outcome(
        itinerary, " ".join(descriptions), subject=place if len(descriptions) == 1 else None
    )


def _insert_best_place(
    itinerary: Itinerary,
    days: Sequence[Day],
    context: RevisionContext,
    label: str | None,
    start_span: Span | None,
) -> tuple[TripPlace, Day] | None:
    preferences = itinerary.preferences

    def compute_net_score(choice: tuple[TripPlace, Day]) -> float:
        detour_cost = DETOUR_COST_PER_METER * measure_day_distance(*choice)
        return score_place(choice[0], preferences) - detour_cost

    choices = [
        (place, day)
        for day in days
        for place in list_addable_places(itinerary, day, context, label)
        if label or place.roles != MEAL_ROLES
    ]
    # "View" means a sight and "wine" a bar, although some restaurants have those tags too.
    other_choices = [choice for choice in choices if choice[0].roles != MEAL_ROLES]
    if len(other_choices) >= MIN_NON_MEAL_SHARE * len(choices):
        choices = [
            choice for choice in choices if choice[0].is_sight and not start_span
        ] or other_choices
    open_choices = (
        (place, day)
        for place, day in sorted(choices, key=compute_net_score, reverse=True)
        if list_open_roles(place, day, preferences, start_span)
    )
    fallback = None
    for place, day in islice(open_choices, MAX_ATTEMPT_COUNT):
        stop = Stop(place, place.roles[0])
        if new_day := insert_on_best_day(stop, [day], preferences, start_span):
            if len(new_day.stops) > len(day.stops) or place.roles == MEAL_ROLES:
                return place, new_day
            fallback = fallback or (place, new_day)
    return fallback


def _explain_shortage(itinerary: Itinerary, label: str | None) -> str:
    if label is None:
        return "I know nothing else that’s open and fits then."
    names = [stop.place.name for stop in itinerary.stops if label in stop.place.labels]
    shortage = f"for {describe_label(label)} that’s open and fits"
    if not names:
        return f"I know nothing {shortage}, so I haven’t added anything."
    return f"The trip has {summarize_names(names)}, and I know nothing else {shortage}."
