"""Builds the arguments of `search_places` from a request and the search before it."""

from datetime import time

from roamlark.concierge.providers.rule_based.schedules import (
    changes_schedule,
    is_clear_correction,
)
from roamlark.concierge.providers.rule_based.search_context import (
    FOOD_ONLY_TAGS,
    find_search_to_refine,
    get_previous_search,
)
from roamlark.concierge.providers.rule_based.search_filters import (
    read_price_levels,
    read_subject,
    serves_food,
)
from roamlark.concierge.providers.rule_based.search_occasions import inherit_occasion
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.visits import read_city_answer, update_visit
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import (
    MAX_EXCLUDED_PLACE_COUNT,
    PlaceSearch,
)
from roamlark.concierge.tools.schedule import Schedule
from roamlark.concierge.understanding.locations import extract_name
from roamlark.concierge.understanding.request import ParsedRequest, Refinement
from roamlark.concierge.understanding.utterance import is_content_word
from roamlark.concierge.understanding.vocabulary.terms import DIET_TAGS, TermKind
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.names import normalize_name
from roamlark.places.search import PlaceSort
from roamlark.places.tags import FOOD_AND_DRINK_CATEGORIES

MAX_KEYWORD_WORD_COUNT = 2
MAX_KEYWORD_LENGTH = 80
MIDDLE_OF_NIGHT = time(3, 30)


def build_search(request: ParsedRequest, state: DialogueState, *, is_table: bool) -> PlaceSearch:
    base = _build_default_search(request, is_table=is_table)
    new = base.model_copy(update=read_subject(base, request))
    if not base.keyword and (previous := find_search_to_refine(new, request, state)):
        is_table = is_table or previous.is_table_request
        base = previous.model_copy(update={"is_table_request": is_table})
    else:
        base = inherit_occasion(base, request, state)
        if base.schedule == Schedule() and request.utterance.contains("implies_now"):
            base.schedule = Schedule(minutes_from_now=0)
        is_meal = new.categories[:1] == [Category.RESTAURANT]
        base.tags = sorted(
            {*base.tags, *state.list_need_tags()} - (set() if is_meal else DIET_TAGS)
        )
    return _apply_request(base, request, state)


def _build_default_search(request: ParsedRequest, *, is_table: bool) -> PlaceSearch:
    place, utterance = request.place, request.utterance
    if is_table:
        return PlaceSearch(categories=[Category.RESTAURANT], is_table_request=True)
    is_about_sights = utterance.contains("place_request") and not FOOD_ONLY_TAGS.intersection(
        term.tag for term in place.list_terms()
    )
    if place.list_categories() and not is_about_sights:
        return PlaceSearch(categories=place.list_categories())
    if place.terms or is_about_sights:
        is_about_food = utterance.contains("anything_open")
        categories = FOOD_AND_DRINK_CATEGORIES if is_about_food else SIGHT_CATEGORIES
        return PlaceSearch(categories=list(categories))
    if utterance.contains("shopping_request"):
        keyword = extract_name(utterance.copy(), "purchase")
        return PlaceSearch(categories=[Category.SHOPPING, Category.MARKET], keyword=keyword)
    # "Nearest Zara" names no kind of place.
    return PlaceSearch(keyword=" ".join(_list_keywords(request))[:MAX_KEYWORD_LENGTH] or None)


def _list_keywords(request: ParsedRequest) -> list[str]:
    verbs = request.utterance.restore().consume_phrase("search_request")
    words = filter(is_content_word, request.place.unparsed_words)
    return [word for word in words if not (verbs and word in verbs[0].split())]


def refine_search(request: ParsedRequest, state: DialogueState) -> PlaceSearch | None:
    """Continue the last search with a message that has no intent of its own."""
    place = request.place
    previous = get_previous_search(state)
    if previous and state.search and state.is_awaiting_city and (area := read_city_answer(request)):
        is_other_city = state.is_awaiting(
            ProblemCode.LOCATION_NOT_COVERED, ProblemCode.LOCATION_IN_OTHER_CITY
        )
        location = Location(area=area, near=None if is_other_city else state.search.location.near)
        return _apply_request(previous, request, state).model_copy(update={"location": location})
    if previous and (airport_name := _read_airport_answer(request, state)):
        return previous.model_copy(update={"location": Location(near=airport_name)})
    if previous and request.utterance.contains("list_again") and not place.terms:
        return previous
    if (request.trip.day_count or 0) > 1 and not request.utterance.contains("weekend"):
        return None
    if _has_other_subject(request) and not is_clear_correction(request):
        adds_condition = _adds_unknown_condition(request)
        return _apply_request(previous, request, state) if previous and adds_condition else None
    has_condition = (
        changes_schedule(request)
        or place.location.is_stated
        or any([place.location.wants_nearest, place.terms, place.price, place.refinement])
        or any([place.is_indoor, request.money_amount, request.party_size, request.bare_number])
        or request.party_change
        or request.utterance.contains_any("any_cuisine", "any_area", "all_night")
        or place.unchecked_conditions
    )
    is_new_subject = request.utterance.contains("new_subject") and not (
        place.refinement or request.timing.is_relative
    )
    if previous and has_condition and not is_new_subject:
        return _apply_request(previous, request, state)
    if (place.location.is_stated or place.is_indoor) and not (
        place.unparsed_words or state.follows_trip_answer
    ):
        return _apply_request(PlaceSearch(categories=list(SIGHT_CATEGORIES)), request, state)
    if any(mention.term.kind == TermKind.FOOD for mention in place.terms):
        return _apply_request(PlaceSearch(categories=[Category.RESTAURANT]), request, state)
    return None


def guess_keyword_search(request: ParsedRequest, state: DialogueState) -> PlaceSearch | None:
    """Look for the unknown words of "where can I get arancini" in the names of places."""
    is_search = request.utterance.contains("search_request") and not request.place.terms
    has_keyword = 1 <= len(_list_keywords(request)) <= MAX_KEYWORD_WORD_COUNT
    return build_search(request, state, is_table=False) if is_search and has_keyword else None


def guess_search_area(
    request: ParsedRequest, search: PlaceSearch | None, state: DialogueState
) -> PlaceSearch | None:
    """Read the unknown words of "ramen east village" or "what about Tribeca?" as an area."""
    place, utterance = request.place, request.utterance
    name = place.possible_name
    if name is None or len(place.list_terms_outside(name)) < len(place.list_terms()[:1]):
        name = place.trailing_name if place.terms else None
    is_keyword = search and name and search.keyword and search.keyword.lower() in name.lower()
    if name is None or is_keyword or place.location.area or place.location.near or place.topics:
        return None
    if utterance.has_prefix(utterance.normalized.find(normalize_name(name)), "dish_prefix"):
        return None
    previous = get_previous_search(state)
    if search is None and place.list_kinds():
        search = build_search(request, state, is_table=False)
    elif search is None and previous and not utterance.contains("feature_question"):
        search = _apply_request(previous, request, state)
    location = Location(area=name, is_area_uncertain=True)
    return search and search.model_copy(update={"location": location})


def guess_search_at_venue(
    request: ParsedRequest, lookup: PlaceLookup, state: DialogueState
) -> PlaceSearch | None:
    """Return the search for "lunch at the Met", in case no restaurant has that name."""
    terms = request.place.list_terms_outside(lookup.name)
    if request.place.topics or not any(term.is_kind and term.is_food_or_drink for term in terms):
        return None
    search = build_search(request, state, is_table=lookup.is_table_request)
    return search.model_copy(
        update={"location": Location(area=lookup.location.area, near=lookup.name)}
    )


def guess_compound_search(request: ParsedRequest, search: PlaceSearch) -> PlaceSearch | None:
    """Look for "tea ceremony" in the names of all places before searching for tea."""
    compound = request.place.leftovers.compound
    if compound is None or search.keyword:
        return None
    return search.model_copy(update={"keyword": compound, "categories": [], "any_tags": []})


def _has_other_subject(request: ParsedRequest) -> bool:
    """Whether the words beside the conditions matter, as in "where do people go at night"."""
    words = request.place.unparsed_words
    is_question = request.utterance.contains_any("open_question", "crowds")
    return any(map(is_content_word, words)) or (is_question and bool(words))


def _adds_unknown_condition(request: ParsedRequest) -> bool:
    """Whether the message is like "somewhere with a fireplace", which the reply must refuse."""
    utterance = request.utterance
    is_about_list = utterance.contains_any("place_noun", "listed_places_reference", "requirement")
    return is_about_list and bool(request.place.unknown_conditions)


def _read_airport_answer(request: ParsedRequest, state: DialogueState) -> str | None:
    """Return "newark airport" if the answer to "Which airport?" is "newark"."""
    name = state.is_awaiting(ProblemCode.AIRPORT_REQUIRED) and read_city_answer(request)
    return f"{name} airport" if name else None


def _apply_request(base: PlaceSearch, request: ParsedRequest, state: DialogueState) -> PlaceSearch:
    place = request.place
    search = base.model_copy(update=read_subject(base, request))
    search = search.model_copy(update=update_visit(search, request, state))
    if request.utterance.contains("all_night"):
        search.schedule = Schedule(time=MIDDLE_OF_NIGHT)
    search.min_price_level, search.max_price_level = read_price_levels(search, request)
    if place.location.wants_nearest or place.location.is_stated:
        is_nearest = request.utterance.contains("nearest")
        search.sort = PlaceSort.DISTANCE if is_nearest else PlaceSort.BEST
    if place.is_indoor and not serves_food(search):
        search.is_indoor = True
    if "outdoor_seating" in search.tags and not serves_food(search):
        search.tags.remove("outdoor_seating")
        search.is_indoor = False

    if search.categories == [Category.SHOPPING] and place.unknown_conditions:
        # Shops have few tags, so "Apple store" and "toy shop" are looked for by name.
        search.keyword = place.unknown_conditions[0]

    has_time = search.schedule.time or search.schedule.day_part
    if search.party_size and has_time and Category.RESTAURANT in search.categories:
        search.is_table_request = True

    # "Any others nearby?" changes the location only in name.
    is_same_search = search.model_copy(update={"location": base.location}) == base
    is_same_kind = state.search and state.search.categories == search.categories
    is_next_page = place.refinement == Refinement.MORE and is_same_search and is_same_kind
    shown_ids = [*base.excluded_place_ids, *state.listed_place_ids] if is_next_page else []
    search.excluded_place_ids = shown_ids[-MAX_EXCLUDED_PLACE_COUNT:]
    return search
