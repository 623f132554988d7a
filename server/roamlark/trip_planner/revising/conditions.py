"""Revisions that replace every stop that breaks a new condition."""

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Itinerary, Role, Stop, TripPlace
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.requests import MAX_LABEL_COUNT, Budget
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revising.replacement import replace_stops
from roamlark.trip_planner.revising.selection import select_days, select_one_day
from roamlark.trip_planner.revisions import AddPreferences, MakeCheaper, MoveIndoors
from roamlark.trip_planner.scheduling.eligibility import (
    is_acceptable,
    is_offered_by_default,
    is_unsuitable_for_children,
    list_offered_places,
    list_unused_places,
    suits_diets,
)
from roamlark.trip_planner.wording import describe_count, join_words

RAINY_DAY_CATEGORIES = (Category.SHOPPING,)
MIN_SHOP_QUALITY_SCORE = 0.4
# Beyond this distance, the fare to a cheaper place outweighs the saving.
MAX_SAVING_METERS = 2_500


def make_cheaper(itinerary: Itinerary, revision: MakeCheaper, context: RevisionContext) -> Outcome:
    replaced_count = 0
    for day in select_days(itinerary, revision.day):
        new_day = replace_stops(
            day,
            _list_costly_stops(day, keeps_sights=revision.keeps_sights),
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
    itinerary = itinerary.replace_preferences(
        exclusions=_merge_labels(preferences.exclusions, revision.exclusions),
        diets=_merge_labels(preferences.diets, revision.diets),
        budget=revision.budget or preferences.budget,
        has_children=revision.has_children or preferences.has_children,
        needs_wheelchair_access=(
            revision.needs_wheelchair_access or preferences.needs_wheelchair_access
        ),
    )
    changed_count = 0
    for day in select_days(itinerary, None):
        new_day = _replace_unsuitable_meals(
            itinerary, _replace_unacceptable_stops(itinerary, day, context), context
        )
        changed_count += len(day.list_stops_absent_from(new_day))
        itinerary = itinerary.replace_day(new_day)
    if not changed_count:
        return Outcome(itinerary, "Noted. The stops stay as they are.")
    return Outcome(itinerary, f"Noted. I changed {describe_count(changed_count, 'stop')} to suit.")


def _merge_labels(labels: list[str], new_labels: list[str]) -> list[str]:
    return list(dict.fromkeys([*labels, *new_labels]))[-MAX_LABEL_COUNT:]


def _replace_unacceptable_stops(itinerary: Itinerary, day: Day, context: RevisionContext) -> Day:
    preferences = itinerary.preferences
    old_stops = [
        stop
        for stop in day.upcoming_stops
        if is_unsuitable_for_children(stop.place, preferences)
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


def _list_costly_stops(day: Day, *, keeps_sights: bool) -> list[Stop]:
    """List food and drink, and the weakest paid sight unless it is the only one."""
    stops = [stop for stop in day.upcoming_stops if not stop.is_must_see]
    paid_sights = [stop for stop in stops if stop.role == Role.SIGHT and stop.place.has_entry_fee]
    paid_sights.sort(key=lambda stop: stop.place.quality_score)
    weakest_sights = paid_sights[:1] if len(paid_sights) > 1 and not keeps_sights else []
    return [stop for stop in stops if stop.role != Role.SIGHT or stop in weakest_sights]


def _is_cheaper(stop: Stop, place: TripPlace) -> bool:
    """A place with no listed price is replaced only by one of the lowest level."""
    if place.price_level is None or place.measure_distance([stop.place]) > MAX_SAVING_METERS:
        return False
    if stop.place.price_level is None:
        return place.price_level <= (0 if stop.role == Role.SIGHT else 1)
    return place.price_level < stop.place.price_level
