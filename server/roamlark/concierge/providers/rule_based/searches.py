"""Builds the arguments of `search_places` from a request and the search before it."""

from roamlark.concierge.providers.rule_based.schedules import (
    build_following_schedule,
    changes_schedule,
    is_clear_correction,
)
from roamlark.concierge.providers.rule_based.search_filters import read_price_levels, read_subject
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.visits import read_city_answer, update_visit
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import (
    MAX_EXCLUDED_PLACE_COUNT,
    PlaceSearch,
    Visit,
)
from roamlark.concierge.tools.schedule import Schedule
from roamlark.concierge.understanding.locations import extract_name
from roamlark.concierge.understanding.request import ParsedRequest, Refinement
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.search import PlaceSort
from roamlark.places.tags import FOOD_AND_DRINK_CATEGORIES

MAX_KEYWORD_WORD_COUNT = 2


def build_search(request: ParsedRequest, state: DialogueState, *, is_table: bool) -> PlaceSearch:
    previous = _get_previous_search(state)
    if (
        previous
        and not state.is_mid_message
        and _is_refinement(request, previous, is_table=is_table)
    ):
        base = previous.model_copy(
            update={"is_table_request": is_table or previous.is_table_request}
        )
    else:
        base = PlaceSearch(
            categories=_list_default_categories(request, is_table=is_table),
            location=_inherit_location(request, previous, state),
            schedule=_inherit_schedule(request, previous, state),
            is_table_request=is_table,
        )
        if is_table and isinstance(lookup := state.last_query, PlaceLookup):
            base.schedule, base.party_size = lookup.schedule, lookup.party_size
        if not (is_table or request.place.terms or request.utterance.contains("place_request")):
            # "Nearest Zara" names no kind of place.
            base.categories, base.keyword = [], " ".join(request.place.unparsed_words)[:80] or None
            if request.utterance.contains("shopping_request"):
                base.categories = [Category.SHOPPING, Category.MARKET]
                base.keyword = extract_name(request.utterance.copy(), "purchase")
    return _apply_request(base, request, state)


def refine_search(request: ParsedRequest, state: DialogueState) -> PlaceSearch | None:
    """Continue the last search with a message that has no intent of its own."""
    place = request.place
    previous = _get_previous_search(state)
    if previous and state.search and state.is_awaiting_city and (area := read_city_answer(request)):
        is_other_city = state.is_awaiting(ProblemCode.LOCATION_NOT_COVERED)
        location = Location(area=area, near=None if is_other_city else state.search.location.near)
        return _apply_request(previous, request, state).model_copy(update={"location": location})
    if previous and (airport_name := _read_airport_answer(request, state)):
        return previous.model_copy(update={"location": Location(near=airport_name)})
    if (request.trip.day_count or 0) > 1 and not request.utterance.contains("weekend"):
        return None
    if place.unparsed_words and not is_clear_correction(request):
        return previous if _adds_unknown_condition(request) else None
    has_condition = (
        changes_schedule(request)
        or place.location.is_stated
        or any([place.location.wants_nearest, place.terms, place.price, place.refinement])
        or any([place.is_indoor, request.money_amount, request.party_size, request.bare_number])
        or place.unchecked_conditions
        or request.party_change
    )
    is_new_subject = request.utterance.contains("new_subject") and not place.refinement
    if previous and has_condition and not is_new_subject:
        return _apply_request(previous, request, state)
    if place.location.is_stated or place.is_indoor:
        return _apply_request(PlaceSearch(categories=list(SIGHT_CATEGORIES)), request, state)
    if any(mention.term.kind == TermKind.FOOD for mention in place.terms):
        return _apply_request(PlaceSearch(categories=[Category.RESTAURANT]), request, state)
    return None


def guess_keyword_search(request: ParsedRequest, state: DialogueState) -> PlaceSearch | None:
    """Look for the unknown words of "where can I get arancini" in the names of places."""
    is_search = request.utterance.contains("search_request") and not request.place.terms
    has_keyword = 1 <= len(request.place.unparsed_words) <= MAX_KEYWORD_WORD_COUNT
    return build_search(request, state, is_table=False) if is_search and has_keyword else None


def guess_search_area(request: ParsedRequest, search: PlaceSearch) -> PlaceSearch | None:
    name = request.place.trailing_name
    if name is None or not request.place.terms or request.place.location.is_stated:
        return None
    return search.model_copy(update={"location": Location(area=name)})


def guess_compound_search(request: ParsedRequest, search: PlaceSearch) -> PlaceSearch | None:
    """Look for "tea ceremony" in the names of all places before searching for tea."""
    compound = request.place.leftovers.compound
    if compound is None or search.keyword:
        return None
    return search.model_copy(update={"keyword": compound, "categories": [], "any_tags": []})


def _adds_unknown_condition(request: ParsedRequest) -> bool:
    """Whether the message is like "somewhere with a fireplace", which the reply must refuse."""
    is_about_list = request.utterance.contains_any("place_noun", "listed_places_reference")
    return is_about_list and bool(request.place.unknown_conditions)


def _read_airport_answer(request: ParsedRequest, state: DialogueState) -> str | None:
    """Return "newark airport" if the answer to "Which airport?" is "newark"."""
    name = state.is_awaiting(ProblemCode.AIRPORT_REQUIRED) and read_city_answer(request)
    return f"{name} airport" if name else None


def _get_previous_search(state: DialogueState) -> PlaceSearch | None:
    """Return the search that a follow-up changes, without a location that could not be used."""
    search = state.search if isinstance(state.last_query, Visit) else None
    if search and state.is_awaiting(
        ProblemCode.LOCATION_NOT_FOUND,
        ProblemCode.LOCATION_NOT_COVERED,
        ProblemCode.AIRPORT_REQUIRED,
    ):
        return search.model_copy(update={"location": Location()})
    return search


def _list_default_categories(request: ParsedRequest, *, is_table: bool) -> list[Category]:
    if is_table:
        return [Category.RESTAURANT]
    is_about_food = request.utterance.contains("anything_open")
    return list(FOOD_AND_DRINK_CATEGORIES if is_about_food else SIGHT_CATEGORIES)


def _is_refinement(request: ParsedRequest, previous: PlaceSearch, *, is_table: bool) -> bool:
    place, utterance = request.place, request.utterance
    if place.location.area and not utterance.contains("continuation"):
        return False
    if place.list_kinds():
        is_same_kind = place.list_categories() == previous.categories
        return is_same_kind and bool(place.refinement or utterance.contains("continuation"))
    if is_table or place.list_terms(TermKind.FOOD, TermKind.DISH):
        return Category.RESTAURANT in previous.categories
    if utterance.contains_any("place_request", "new_subject"):
        return place.refinement is not None
    is_food_feature = not set(FOOD_AND_DRINK_CATEGORIES).isdisjoint(place.list_categories())
    return bool(place.terms) and (_serves_food(previous) or not is_food_feature)


def _replaces_search(request: ParsedRequest, previous: PlaceSearch) -> bool:
    """Whether the message is like "a bar instead" or "drinks, not sights"."""
    rejected_terms = (mention.term for mention in request.place.terms if mention.is_negated)
    return request.utterance.contains("continuation") or any(
        set(term.categories).intersection(previous.categories) for term in rejected_terms
    )


def _inherit_location(
    request: ParsedRequest, previous: PlaceSearch | None, state: DialogueState
) -> Location:
    """A new search stays in the last one's area only if its words link the two."""
    is_sequel = state.is_mid_message or request.utterance.contains("sequence_word")
    is_linked = is_sequel or (previous and _replaces_search(request, previous))
    is_around_last_area = request.place.location.wants_nearest and not state.is_user_in_city
    if previous and not state.problem and (is_linked or is_around_last_area):
        return previous.location
    return Location()


def _inherit_schedule(
    request: ParsedRequest, previous: PlaceSearch | None, state: DialogueState
) -> Schedule:
    if previous and state.is_mid_message:
        return Schedule(date=previous.schedule.date)
    if previous and request.utterance.contains("afterwards"):
        return build_following_schedule(previous.schedule)
    if previous and _replaces_search(request, previous):
        return previous.schedule
    return Schedule(minutes_from_now=0) if request.utterance.contains("implies_now") else Schedule()


def _apply_request(base: PlaceSearch, request: ParsedRequest, state: DialogueState) -> PlaceSearch:
    place = request.place
    search = base.model_copy(update=read_subject(base, request))
    search = search.model_copy(update=update_visit(search, request, state))
    search.min_price_level, search.max_price_level = read_price_levels(search, request)
    if place.location.wants_nearest or place.location.is_stated:
        is_nearest = request.utterance.contains("nearest")
        search.sort = PlaceSort.DISTANCE if is_nearest else PlaceSort.BEST
    if place.is_indoor and not _serves_food(search):
        search.is_indoor = True
    if "outdoor_seating" in search.tags and not _serves_food(search):
        search.tags.remove("outdoor_seating")
        search.is_indoor = False

    if search.categories == [Category.SHOPPING] and place.unknown_conditions:
        # Shops have few tags, so "Apple store" and "toy shop" are looked for by name.
        search.keyword = place.unknown_conditions[0]

    has_time = search.schedule.time or search.schedule.day_part
    if search.party_size and has_time and Category.RESTAURANT in search.categories:
        search.is_table_request = True

    is_next_page = place.refinement == Refinement.MORE and search == base
    shown_ids = [*base.excluded_place_ids, *state.listed_place_ids] if is_next_page else []
    search.excluded_place_ids = shown_ids[-MAX_EXCLUDED_PLACE_COUNT:]
    return search


def _serves_food(search: PlaceSearch) -> bool:
    return not set(FOOD_AND_DRINK_CATEGORIES).isdisjoint(search.categories)
