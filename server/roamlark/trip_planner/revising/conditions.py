"""Revisions that replace every stop that breaks a new condition."""

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Itinerary, Role, Stop, TripPlace
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.requests import MAX_LABEL_COUNT, Budget
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revising.replacement import replace_stops
from roamlark.trip_planner.revising.selection import select_days, select_one_day, select_stops
from roamlark.trip_planner.revisions import (
    AddPreferences,
    LimitStops,
    MakeCheaper,
    MoveIndoors,
    StopSelector,
)
from roamlark.trip_planner.scheduling.eligibility import (
    is_acceptable,
    is_offered_by_default,
    is_unsuitable_for_children,
    list_offered_places,
    list_unused_places,
    suits_diets,
)
from roamlark.trip_planner.wording import (
    describe_count,
    describe_label,
    join_words,
    summarize_names,
)

RAINY_DAY_CATEGORIES = (Category.SHOPPING,)
MIN_SHOP_QUALITY_SCORE = 0.4
# Beyond this distance, the fare to a cheaper place outweighs the saving.
MAX_SAVING_METERS = 2_500


def make_cheaper(itinerary: Itinerary, revision: MakeCheaper, context: RevisionContext) -> Outcome:
    replaced_count = 0
    for day in select_days(itinerary, revision.day):
        new_day = replace_stops(
            day,
            _list_costly_stops(day, revision),
            list_offered_places(itinerary, day, context.candidates),
            itinerary.preferences,
            is_suitable=_is_cheaper,
            drops_unreplaced=False,
        )
        replaced_count += len(day.list_stops_absent_from(new_day))
        itinerary = itinerary.replace_day(new_day)
    if not replaced_count:
        raise RefusalError(
            "I found nothing nearby that’s listed as cheaper, so I’ve left the trip as it is."
        )
    if revision.day is None:
        is_luxury = itinerary.preferences.budget == Budget.LUXURY
        budget = Budget.MODERATE if is_luxury else Budget.CHEAP
        itinerary = itinerary.replace_preferences(budget=budget)
    return Outcome(
        itinerary, f"I found something cheaper for {describe_count(replaced_count, 'stop')}."
    )


def move_indoors(itinerary: Itinerary, revision: MoveIndoors, context: RevisionContext) -> Outcome:
    day = select_one_day(itinerary, revision.day, "Make day {} indoors")
    day_number = itinerary.get_day_number(day)
    outdoor_stops = [
        stop for stop in day.upcoming_stops if stop.role == Role.SIGHT and not stop.place.is_indoor
    ]
    if not outdoor_stops:
        raise RefusalError(f"Nothing that’s left on day {day_number} is outdoors.")
    places = [
        place
        for place in list_unused_places(itinerary, day, context.candidates)
        if (
            place.category in RAINY_DAY_CATEGORIES and place.quality_score >= MIN_SHOP_QUALITY_SCORE
        )
        or is_offered_by_default(place, day, itinerary.preferences)
    ]
    new_day = replace_stops(
        day,
        [stop for stop in outdoor_stops if not stop.is_must_see],
        places,
        itinerary.preferences,
        is_suitable=lambda _, place: bool(place.is_indoor),
        drops_unreplaced=True,
    )
    new_names = [stop.place.name for stop in new_day.list_stops_absent_from(day)]
    if not new_names:
        raise RefusalError(
            f"I know no other indoor sights in {day.city.name} that fit day {day_number}, "
            "so I’ve left it as it is."
        )
    kept_names = [stop.place.name for stop in outdoor_stops if stop.is_must_see]
    return Outcome(
        itinerary.replace_day(new_day),
        f"Here’s day {day_number} under a roof, with {join_words(new_names)}.",
        [f"I kept {join_words(kept_names)}, which you asked for."] if kept_names else [],
    )


def add_preferences(
    itinerary: Itinerary, revision: AddPreferences, context: RevisionContext
) -> Outcome:
    preferences = itinerary.preferences
    revised = itinerary.replace_preferences(
        exclusions=_merge_labels(preferences.exclusions, revision.exclusions),
        diets=_merge_labels(preferences.diets, revision.diets),
        budget=revision.budget or preferences.budget,
        has_children=revision.has_children or preferences.has_children,
        has_limited_mobility=revision.has_limited_mobility or preferences.has_limited_mobility,
        needs_wheelchair_access=(
            revision.needs_wheelchair_access or preferences.needs_wheelchair_access
        ),
    )
    for day in select_days(revised, None):
        new_day = _replace_unacceptable_stops(revised, day, context, revision.exclusions)
        revised = revised.replace_day(_replace_unsuitable_meals(revised, new_day, context))
    changes = _describe_replacements(itinerary, revised)
    return Outcome(revised, f"Noted. {changes or 'No stop had to change.'}")


def limit_stops(itinerary: Itinerary, revision: LimitStops, context: RevisionContext) -> Outcome:
    matches = select_stops(itinerary, StopSelector(day=revision.day, label=revision.label))
    matches.sort(key=lambda match: (not match[1].is_must_see, -match[1].place.quality_score))
    max_count = len(matches) // 2 if revision.max_count is None else revision.max_count
    revised = itinerary
    for day in select_days(itinerary, revision.day):
        if revision.is_per_day:
            old_stops = [stop for match_day, stop in matches if match_day.id == day.id][max_count:]
        else:
            old_stops = [stop for match_day, stop in matches[max_count:] if match_day.id == day.id]
        new_day = replace_stops(
            day,
            sorted(old_stops, key=day.stops.index),
            list_offered_places(revised, day, context.candidates),
            itinerary.preferences,
            is_suitable=lambda _, place: revision.label not in place.labels,
            drops_unreplaced=True,
        )
        revised = revised.replace_day(new_day).reject_stops(old_stops)
    if changes := _describe_replacements(itinerary, revised):
        return Outcome(revised, changes)
    raise RefusalError(f"There are already no more {describe_label(revision.label)} than that.")


def _describe_replacements(itinerary: Itinerary, revised: Itinerary) -> str | None:
    old_names = itinerary.list_names_absent_from(revised)
    new_names = revised.list_names_absent_from(itinerary)
    additions = f", and put in {summarize_names(new_names)}" if new_names else ""
    return f"I took out {summarize_names(old_names)}{additions}." if old_names else None


def _merge_labels(labels: list[str], new_labels: list[str]) -> list[str]:
    return list(dict.fromkeys([*labels, *new_labels]))[-MAX_LABEL_COUNT:]


def _replace_unacceptable_stops(
    itinerary: Itinerary, day: Day, context: RevisionContext, new_exclusions: list[str]
) -> Day:
    """A must-see gives way only to `new_exclusions`, which the traveller stated after it."""
    preferences = itinerary.preferences
    old_stops = [
        stop
        for stop in day.upcoming_stops
        if is_unsuitable_for_children(stop.place, preferences)
        or not stop.place.labels.isdisjoint(new_exclusions)
        or not (stop.is_must_see or is_acceptable(stop.place, preferences))
    ]
    places = list_offered_places(itinerary, day, context.candidates)
    return replace_stops(
        day, old_stops, places, preferences, is_suitable=lambda *_: True, drops_unreplaced=True
    )


def _replace_unsuitable_meals(itinerary: Itinerary, day: Day, context: RevisionContext) -> Day:
    preferences = itinerary.preferences
    old_stops = [
        stop
        for stop in day.upcoming_stops
        if stop.role in MEAL_ROLES
        and not (stop.is_must_see or suits_diets(stop.place, preferences))
    ]
    return replace_stops(
        day,
        old_stops,
        list_offered_places(itinerary, day, context.candidates),
        preferences,
        is_suitable=lambda _, place: suits_diets(place, preferences),
        drops_unreplaced=False,
    )


def _list_costly_stops(day: Day, revision: MakeCheaper) -> list[Stop]:
    """List food and drink, and the weakest paid sight unless it is the only one."""
    if revision.meal:
        return [stop for stop in day.upcoming_stops if stop.role.value == revision.meal.value]
    stops = [stop for stop in day.upcoming_stops if not stop.is_must_see]
    paid_sights = [stop for stop in stops if stop.role == Role.SIGHT and stop.place.has_entry_fee]
    paid_sights.sort(key=lambda stop: stop.place.quality_score)
    weakest_sights = paid_sights[:1] if len(paid_sights) > 1 and not revision.keeps_sights else []
    return [stop for stop in stops if stop.role != Role.SIGHT or stop in weakest_sights]


def _is_cheaper(stop: Stop, place: TripPlace) -> bool:
    """A place with no listed price is replaced only by one of the lowest level."""
    if place.price_level is None or place.measure_distance([stop.place]) > MAX_SAVING_METERS:
        return False
    if stop.place.price_level is None:
        return place.price_level <= (0 if stop.role == Role.SIGHT else 1)
    return place.price_level < stop.place.price_level
