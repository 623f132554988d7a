"""Reads statements about the travellers or their logistics as changes to a trip."""

from collections.abc import Iterator

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_journeys import (
    read_arrival_time,
    read_departure_time,
)
from roamlark.concierge.providers.rule_based.trip_preferences import (
    FOOD_LABEL,
    update_preferences,
)
from roamlark.concierge.providers.rule_based.trip_references import list_last_revisions
from roamlark.concierge.providers.rule_based.trip_relevance import follows_booking
from roamlark.concierge.providers.rule_based.wording import get_fixed_reply
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import Category
from roamlark.trip_planner.requests import MAX_PARTY_SIZE, TripPreferences
from roamlark.trip_planner.revisions import (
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
    """Read "we land at 3", "we're vegan" or "she loves gardens" as changes to the trip."""
    logistics = _read_logistics(request, state)
    if logistics != ChangeLogistics() and _allows_logistics(request, state):
        yield logistics
    place, utterance = request.place, request.utterance
    if not state.is_trip_topic or utterance.contains("factual_question"):
        return
    if request.trip.has_limited_mobility and not request.trip.needs_wheelchair_access:
        yield AddPreferences(has_limited_mobility=True)
        yield ChangePace(direction="slower")
    elif utterance.contains("relaxed_wish"):
        yield ChangePace(direction="slower")
    is_statement = utterance.contains("traveller_statement")
    if not is_statement and (
        len(place.unparsed_words) > MAX_UNPARSED_WORD_COUNT or place.location.is_stated
    ):
        return
    if swap := _read_meal_swap(request, state):
        yield swap
        return

    preferences = update_preferences(TripPreferences(), request)
    conditions = AddPreferences(
        exclusions=preferences.exclusions,
        diets=preferences.diets,
        budget=preferences.budget,
        has_children=preferences.has_children,
        needs_wheelchair_access=preferences.needs_wheelchair_access,
    )
    is_search = (
        preferences.interests
        or utterance.contains_any("place_request", "place_noun", "children_activity")
    ) and not is_statement
    if conditions != AddPreferences() and not is_search:
        yield conditions
    if utterance.contains("liking"):
        day = request.timing.date.start if request.timing.date else None
        labels = (label for label in preferences.interests if label != FOOD_LABEL)
        yield from (AddPlace(label=label, day=day) for label in labels)


def _allows_logistics(request: ParsedRequest, state: DialogueState) -> bool:
    """After a ride or a table, "we land at 6" or "we're 4 now" changes that and not the trip."""
    place = request.place
    # "We're staying at the Ritz hotel" is no search for hotels.
    kinds = [term for term in place.list_kinds() if Category.HOTEL not in term.categories]
    is_search = (kinds and not request.trip.hotel_name) or place.list_terms(
        TermKind.FOOD, TermKind.DISH
    )
    return not (follows_booking(state) or state.problem or is_search)


def _read_meal_swap(request: ParsedRequest, state: DialogueState) -> SwapStop | None:
    """After "where's dinner?", the message "something Thai instead" replaces that dinner."""
    lookup, foods = state.last_query, request.place.list_terms(TermKind.FOOD, TermKind.DISH)
    is_replacement = request.place.refinement or request.utterance.contains_any(
        "continuation", "verb_wish"
    )
    if not (isinstance(lookup, TripLookup) and lookup.meal and foods and is_replacement):
        return None
    return SwapStop(
        stop=StopSelector(meal=lookup.meal, day=state.discussed_date),
        replacement_label=foods[0].tag,
    )


def _read_logistics(request: ParsedRequest, state: DialogueState) -> ChangeLogistics:
    # Away from the draft, "my flight is at 9" asks for a ride, unless it is the flight home.
    mention, outline = request.timing.date, state.outline
    is_earlier_day = mention and outline and mention.start in outline.list_dates()[:-1]
    is_last_day = bool(
        mention and outline and not outline.is_saved and mention.start == outline.list_dates()[-1]
    )
    includes_flights = (
        is_last_day
        or request.utterance.contains("homeward")
        or (state.has_unsaved_draft and not is_earlier_day)
    )
    is_hotel_chosen = request.utterance.contains("stay_reference")
    return ChangeLogistics(
        arrival_time=read_arrival_time(request),
        departure_time=read_departure_time(request, includes_flights=includes_flights),
        hotel_name=state.find_place_name(request) if is_hotel_chosen else request.trip.hotel_name,
        party_size=min(_read_new_party_size(request, state) or 0, MAX_PARTY_SIZE) or None,
    )


def is_party_topic(state: DialogueState) -> bool:
    """Whether the last answer asked for the party size or changed it."""
    return state.last_reply_text == get_fixed_reply("party_size_required").text or any(
        isinstance(item, ChangeLogistics) and item.party_size for item in list_last_revisions(state)
    )


def _read_new_party_size(request: ParsedRequest, state: DialogueState) -> int | None:
    known_size = state.outline and state.outline.party_size
    if known_size and request.party_change and not request.party_size:
        return max(known_size + request.party_change, 1)
    if is_party_topic(state):
        return request.party_size or request.bare_number
    is_about_party = state.is_trip_topic or request.utterance.contains("party_change")
    is_restated = request.party_size == known_size and len(request.place.unparsed_words) > 0
    return request.party_size if is_about_party and not is_restated else None
