"""Finds the earlier search that a message refines.

A search has a subject (kind, cuisine, features, price) and an occasion (where, when, who).
"""

from roamlark.concierge.providers.rule_based.schedules import build_day_input
from roamlark.concierge.providers.rule_based.search_filters import serves_food
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_search_schemas import PlaceSearch, Visit
from roamlark.concierge.tools.schedule import TIMES_BY_DAY_PART, Schedule
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.vocabulary.terms import DIET_TAGS, TermKind
from roamlark.places.categories import SIGHT_CATEGORIES, Category

SNACK_TAGS = frozenset(
    ["bagel", "bakery", "breakfast", "bubble_tea", "dessert", "donut", "ice_cream", "juice", "tea"]
)
FOOD_ONLY_TAGS = DIET_TAGS | {"delivery", "fine_dining", "live_music", "takeaway"}
STANDALONE_TAGS = frozenset(["live_music", "rooftop", "view", "wifi"])
MAX_SAME_MEAL_HOURS = 3
UNUSABLE_LOCATION_PROBLEMS = (
    ProblemCode.LOCATION_NOT_FOUND,
    ProblemCode.LOCATION_NOT_COVERED,
    ProblemCode.LOCATION_IN_OTHER_CITY,
    ProblemCode.AIRPORT_REQUIRED,
)


def get_previous_search(state: DialogueState) -> PlaceSearch | None:
    """Return the search that a follow-up changes, without a location that could not be used."""
    visit, search = state.last_query, _build_search_like_named_place(state) or state.search
    if search is None or not isinstance(visit, Visit):
        return None
    search = search.model_copy()
    if state.is_awaiting(*UNUSABLE_LOCATION_PROBLEMS):
        search.location = Location()
    if visit.is_table_request and serves_food(search):
        search.schedule, search.party_size = visit.schedule, visit.party_size
    if state.is_awaiting(ProblemCode.TIME_IN_PAST):
        search.schedule = search.schedule.model_copy(update={"date": None})
    return search


def _build_search_like_named_place(state: DialogueState) -> PlaceSearch | None:
    """After "a table at Carbone", "anywhere cheaper?" is about restaurants whatever came before."""
    shown_places, place_id = state.shown_places, state.focused_place_id
    place = shown_places.places_by_id[place_id] if place_id in shown_places.named_ids else None
    if (
        place is None
        or place.category is None
        or (state.search and place.category in state.search.categories)
    ):
        return None
    return PlaceSearch(categories=[place.category], excluded_place_ids=[place.id])


def find_search_to_refine(
    new: PlaceSearch, request: ParsedRequest, state: DialogueState
) -> PlaceSearch | None:
    """Return the search whose subject and occasion `request` keeps. `new` has only its own."""
    if earlier := _find_earlier_search(new, request, state):
        return earlier
    previous = get_previous_search(state)
    if previous is None or state.is_mid_message or request.utterance.contains("afterwards"):
        return None
    return previous if _keeps_subject(new, previous, request, state) else None


def _find_earlier_search(
    new: PlaceSearch, request: ParsedRequest, state: DialogueState
) -> PlaceSearch | None:
    """Return the search that "back to the bars" or "move the table to 9" is about."""
    if not request.utterance.contains("earlier_search"):
        return None
    searches = reversed(state.list_answered_queries(PlaceSearch))
    return next(
        (
            search
            for search in searches
            if get_family(search) == get_family(new)
            and set(search.categories) & set(new.categories)
            and _is_same_day_part(search.schedule, request)
        ),
        None,
    )


def _keeps_subject(
    new: PlaceSearch, previous: PlaceSearch, request: ParsedRequest, state: DialogueState
) -> bool:
    place, utterance = request.place, request.utterance
    is_linked = bool(place.refinement) or utterance.contains_any("continuation", "replacement")
    is_table_at_pub = new.is_table_request and not place.terms and "pub" in previous.any_tags
    is_same_family = is_table_at_pub or get_family(new) == get_family(previous)
    is_same_time = has_same_time(previous, request, state)
    if place.list_kinds():
        is_correction = utterance.contains_any("replacement", "change_command")
        # "Dinner should be at 9" only restates the meal.
        is_linked |= (
            utterance.contains("meal")
            and bool(request.timing.times or request.party_size)
            and not place.location.is_stated
        )
        is_same_kind = is_same_family and bool(set(new.categories) & set(previous.categories))
        return is_same_kind and (is_correction or (is_linked and is_same_time))
    if new.is_table_request or place.list_terms(TermKind.FOOD, TermKind.DISH):
        return is_same_family and (is_linked or (is_same_time and not place.location.area))
    if utterance.contains("new_subject") or (
        utterance.contains("place_request") and not utterance.contains("vague_request")
    ):
        return new.categories == previous.categories and place.refinement is not None
    if utterance.contains("open_question") and place.terms and not is_same_family:
        return False
    if place.is_indoor and not place.terms:
        return is_same_family or not utterance.contains("place_request")
    # "With a view" narrows a search for restaurants, but "we want to see the view" is a new one.
    if not is_same_family and STANDALONE_TAGS.intersection(term.tag for term in place.list_terms()):
        return serves_food(previous) and not utterance.contains("own_activity")
    return serves_food(previous) or FOOD_ONLY_TAGS.isdisjoint(new.tags)


def has_same_time(previous: Visit, request: ParsedRequest, state: DialogueState) -> bool:
    schedule, date = previous.schedule, build_day_input(request.timing.date, state)
    is_same_day = date is None or schedule == Schedule() or date == (schedule.date or "today")
    is_now = request.utterance.contains("hunger") and schedule != Schedule()
    return is_same_day and _is_same_day_part(schedule, request) and not is_now


def _is_same_day_part(schedule: Schedule, request: ParsedRequest) -> bool:
    day_part = request.timing.day_part
    time = schedule.time or (
        TIMES_BY_DAY_PART[schedule.day_part].usual if schedule.day_part else None
    )
    if day_part is None or time is None:
        return True
    return abs(time.hour - TIMES_BY_DAY_PART[day_part].usual.hour) <= MAX_SAME_MEAL_HOURS


def get_family(search: PlaceSearch) -> Category | None:
    """Return one category for all the searches that can stand in for each other."""
    category = next(iter(search.categories), None)
    if search.any_tags and SNACK_TAGS.issuperset(search.any_tags):
        return Category.CAFE
    if category in SIGHT_CATEGORIES:
        return Category.LANDMARK
    return Category.BAR if category == Category.NIGHTLIFE else category
