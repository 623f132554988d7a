"""Reads statements about the travellers or their logistics as changes to a trip."""

from collections.abc import Iterator

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_preferences import (
    FOOD_LABEL,
    find_trip_time,
    update_preferences,
)
from roamlark.concierge.providers.rule_based.trips import (
    read_day_count,
)
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.times import TimeRole
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import Category
from roamlark.trip_planner.requests import MAX_PARTY_SIZE, MAX_TRIP_DAY_COUNT, TripPreferences
from roamlark.trip_planner.revisions import (
    AddDays,
    AddPlace,
    AddPreferences,
    ChangeLogistics,
    ChangePace,
    Revision,
    StopSelector,
    SwapStop,
)

MAX_UNPARSED_WORD_COUNT = 2


def iterate_implied_revisions(request: ParsedRequest, state: DialogueState) -> Iterator[Revision]:
    """Read "we land at 3", "no churches" or "make it five days" as changes to the draft."""
    preferences = update_preferences(TripPreferences(), request)
    logistics = read_logistics(request, state)
    if logistics != ChangeLogistics():
        yield logistics
    if not request.revisions:
        yield from (AddPlace(name=name) for name in request.trip.must_see_names)
    if _needs_less_walking(request):
        yield ChangePace(direction="slower")
    place = request.place
    if len(place.unparsed_words) > MAX_UNPARSED_WORD_COUNT or place.location.is_stated:
        return

    if swap := _read_meal_swap(request, state):
        yield swap
        return
    day_count = (
        0 if request.revisions or logistics.party_size else read_day_count(request, state) or 0
    )
    current_count = state.trip.day_count if state.trip else None
    if current_count and current_count < day_count <= MAX_TRIP_DAY_COUNT:
        yield AddDays(day_count=day_count - current_count)
    conditions = AddPreferences(
        exclusions=preferences.exclusions,
        diets=preferences.diets,
        budget=preferences.budget,
        has_children=preferences.has_children,
        needs_wheelchair_access=preferences.needs_wheelchair_access,
    )
    # In "swap lunch for something vegan", the condition is that of one stop.
    is_about_stop = request.revisions and request.utterance.contains_any(
        "revision_verb", "continuation"
    )
    is_liking = _states_interest(request, state) and not request.revisions
    is_statement = is_liking or request.revisions or request.utterance.contains("diet_statement")
    is_search = preferences.interests and not is_statement
    if conditions != AddPreferences() and not (is_search or is_about_stop):
        yield conditions
    if is_liking:
        day = request.timing.date.start if request.timing.date else None
        labels = (label for label in preferences.interests if label != FOOD_LABEL)
        yield from (AddPlace(label=label, day=day) for label in labels)


def _states_interest(request: ParsedRequest, state: DialogueState) -> bool:
    """Tell "we want a spa" from the searches "we want sushi" and "we want a bar at 9"."""
    utterance = request.utterance
    is_search = request.timing.times or Category.RESTAURANT in request.place.list_categories()
    is_wish = utterance.contains("wish") and state.has_unsaved_draft and not is_search
    return is_wish or utterance.contains("liking")


def _read_meal_swap(request: ParsedRequest, state: DialogueState) -> SwapStop | None:
    """After "where's dinner?", the message "something Thai instead" replaces that dinner."""
    lookup, foods = state.last_query, request.place.list_terms(TermKind.FOOD)
    is_replacement = request.place.refinement or request.utterance.contains("continuation")
    if not (isinstance(lookup, TripLookup) and lookup.meal and foods and is_replacement):
        return None
    return SwapStop(stop=StopSelector(meal=lookup.meal), replacement_label=foods[0].tag)


def _needs_less_walking(request: ParsedRequest) -> bool:
    has_pace_change = any(isinstance(revision, ChangePace) for revision in request.revisions)
    is_about_access = request.utterance.contains("wheelchair_access")
    return request.trip.has_limited_mobility and not (has_pace_change or is_about_access)


def read_logistics(request: ParsedRequest, state: DialogueState) -> ChangeLogistics:
    preferences = update_preferences(TripPreferences(), request)
    # "My flight is at 9" asks for a ride, so `TimeRole.FLIGHT` counts only for a flight home.
    departure_roles = [TimeRole.FLIGHT] if request.utterance.contains("homeward") else []
    if state.has_unsaved_draft and request.utterance.contains("departure_verb"):
        departure_roles = [TimeRole.FLIGHT, TimeRole.TRAIN]
    is_hotel_chosen = request.utterance.contains("stay_reference")
    return ChangeLogistics(
        arrival_time=find_trip_time(request, TimeRole.ARRIVAL),
        departure_time=find_trip_time(request, TimeRole.DEPARTURE, *departure_roles),
        earliest_start_time=preferences.earliest_start_time,
        latest_end_time=preferences.latest_end_time,
        hotel_name=state.find_place_name(request) if is_hotel_chosen else request.trip.hotel_name,
        party_size=min(_read_new_party_size(request, state) or 0, MAX_PARTY_SIZE) or None,
    )


def _read_new_party_size(request: ParsedRequest, state: DialogueState) -> int | None:
    known_size = state.outline and state.outline.party_size
    if known_size and (match := request.utterance.restore().consume_phrase("party_increase")):
        return known_size + int(match["count"])
    query = state.last_query
    last_revisions = query.revisions if isinstance(query, TripQuery) else []
    if any(isinstance(item, ChangeLogistics) and item.party_size for item in last_revisions):
        return request.party_size or request.bare_number
    is_about_party = state.is_trip_topic or request.utterance.contains("party_change")
    return request.party_size if is_about_party else None
