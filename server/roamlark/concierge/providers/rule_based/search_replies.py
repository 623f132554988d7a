"""Words the result of `search_places`: what was found, its prices, then its hours."""

from roamlark.concierge.providers.rule_based.search_filters import serves_food
from roamlark.concierge.providers.rule_based.search_subjects import (
    describe_features,
    describe_price,
    describe_subject,
    describe_venues,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    describe_priced_place,
    describe_visit,
    join_list,
    join_phrases,
    join_sentences,
    quote_conditions,
    spell_number,
)
from roamlark.concierge.tools.locations import Anchor
from roamlark.concierge.tools.place_facts import PlaceFacts
from roamlark.concierge.tools.place_matches import AMBIENCE_TAGS
from roamlark.concierge.tools.place_search_schemas import Condition, PlaceSearch, PlaceSearchResult
from roamlark.concierge.understanding.quantities import convert_amount_to_price
from roamlark.concierge.understanding.request import ParsedRequest, Refinement
from roamlark.places.categories import Category
from roamlark.places.hours import OpenState
from roamlark.places.search import PlaceSort

MAX_SUGGESTION_COUNT = 4
LODGING_AND_MEAL_CATEGORIES = frozenset([Category.HOTEL, Category.RESTAURANT])


def describe_search(
    request: ParsedRequest, search: PlaceSearch, result: PlaceSearchResult, state: DialogueState
) -> Reply:
    when = describe_visit(result.visit_date, result.visit_at, result.local_now)
    location_note = _describe_location_problem(search, result)
    if not result.places:
        text = join_sentences(location_note, _describe_shortfall(search, result, when))
        return Reply(text, _suggest_alternatives(search, result))

    is_repeat = {place.id for place in result.places} == set(state.listed_place_ids)
    is_cheapest = is_repeat and request.place.refinement == Refinement.CHEAPER
    if is_cheapest and not any(place.price for place in result.places):
        return _describe_incomparable_prices(search)
    ambience_note = None
    if result.unmet_conditions == [Condition.AMBIENCE]:
        tags = sorted(AMBIENCE_TAGS.intersection(search.tags))
        ambience_note = f"Their listings don’t say which are good {describe_features(tags)}."
        search = search.model_copy(update={"tags": sorted({*search.tags} - AMBIENCE_TAGS)})
        result = result.model_copy(update={"unmet_conditions": []})
    shortfall = _describe_shortfall(search, result, when) if result.unmet_conditions else None
    if not shortfall and (compound := _find_missing_compound(request, search)):
        shortfall = f"I found nothing listed as “{compound}”."
        result = result.model_copy(update={"unmet_conditions": [Condition.KEYWORD]})
    text = join_sentences(
        location_note,
        shortfall,
        "That’s as cheap as it gets." if is_cheapest else None,
        _describe_matches(search, result),
        _describe_unknown_prices(search, result),
        _describe_hours(search, result.places, when) if when or not result.is_user_away else None,
        ambience_note,
        _describe_unused_budget(request),
        _describe_unchecked_conditions(request),
        _describe_reservation(search),
    )
    suggestions = _suggest_refinements(search, result)
    if state.has_unsaved_draft and LODGING_AND_MEAL_CATEGORIES.isdisjoint(search.categories):
        suggestions.insert(0, "Add the first one to the trip")
    return Reply(text, suggestions[:MAX_SUGGESTION_COUNT])


def _find_missing_compound(request: ParsedRequest, search: PlaceSearch) -> str | None:
    """Return "tea ceremony" if `search` is for any tea house."""
    is_area = bool(search.location.area) and not request.place.location.area
    return None if search.keyword or is_area else request.place.leftovers.compound


def _describe_incomparable_prices(search: PlaceSearch) -> Reply:
    text = "None of these lists a price, so I can’t tell which is cheaper."
    if Category.RESTAURANT in search.categories:
        return Reply(f"{text} Counter food usually costs less.", ["A quick bite", "Pizza"])
    return Reply(text)


def _describe_location_problem(search: PlaceSearch, result: PlaceSearchResult) -> str | None:
    if search.location.anchor == Anchor.HOTEL and result.unresolved_location:
        return "There’s no hotel on your Plan yet."
    if result.unresolved_location:
        return f"I couldn’t find “{result.unresolved_location}”."
    if search.location.anchor == Anchor.USER and not result.is_position_known:
        return "I can’t see where you are until you allow location on the Map tab."
    return None


def _describe_shortfall(search: PlaceSearch, result: PlaceSearchResult, when: str | None) -> str:
    quantifier = "no more" if search.excluded_place_ids else "no"
    hours = when and _describe_opening(search, when)
    subject = join_phrases(quantifier, describe_subject(search), result.requested_where, hours)
    return f"I found {subject}."


def _describe_matches(search: PlaceSearch, result: PlaceSearchResult) -> str:
    places, dropped = result.places, set(result.unmet_conditions)
    if not all(place.price_level is not None for place in places):
        dropped.add(Condition.PRICE)
    exclusions = list(map(describe_venues, search.excluded_tags))
    headline = join_phrases(
        ("Here’s" if len(places) == 1 else "Here are") if result.unmet_conditions else None,
        spell_number(len(places)),
        "more" if search.excluded_place_ids and not result.unmet_conditions else None,
        describe_subject(search, dropped, is_singular=len(places) == 1),
        f"(no {join_list(exclusions, 'or')})" if exclusions else None,
        result.where,
        "instead" if result.unmet_conditions else None,
    )
    return f"{headline}{_describe_order(search, places)}."


def _describe_order(search: PlaceSearch, places: list[PlaceFacts]) -> str:
    first = places[0]
    name = describe_priced_place(first)
    levels = [place.price_level for place in places if place.price_level is not None]
    if len(places) == 1:
        return f": {name}"
    if search.sort == PlaceSort.DISTANCE:
        return f". {name} is the nearest"
    if first.price_level is not None and first.price_level == min(levels) < max(levels):
        return f", lowest price first, from {name}"
    return f", starting with {name}"


def _describe_unknown_prices(search: PlaceSearch, result: PlaceSearchResult) -> str | None:
    adjective = describe_price(search)
    unknown_count = sum(place.price is None for place in result.places)
    if not adjective or not unknown_count or Condition.PRICE in result.unmet_conditions:
        return None
    if unknown_count == len(result.places):
        return f"No prices are listed, so I can’t confirm which are {adjective}."
    known_count = len(result.places) - unknown_count
    return (
        f"{_describe_counted_subject(known_count)} listed as {adjective}; the rest list no price."
    )


def _describe_counted_subject(count: int) -> str:
    return f"{spell_number(count)} {'is' if count == 1 else 'are'}"


def _describe_hours(search: PlaceSearch, places: list[PlaceFacts], when: str | None) -> str | None:
    open_count = sum(place.open_state == OpenState.OPEN for place in places)
    if open_count == 0 and when:
        return f"No hours are listed, so I can’t confirm what’s open {when}."
    if open_count == 0:
        are_closed = all(place.open_state == OpenState.CLOSED for place in places)
        return f"{_describe_all(len(places))} closed right now." if are_closed else None

    state = _describe_opening(search, when or "now")
    if open_count == len(places):
        return f"{_describe_all(open_count)} {state}."
    subject = _describe_counted_subject(open_count)
    others = "the other lists" if len(places) - open_count == 1 else "the others list"
    return f"{subject} {state}; {others} no hours." if when else f"{subject} {state}."


def _describe_opening(search: PlaceSearch, when: str) -> str:
    is_meal = search.is_table_request and Category.RESTAURANT in search.categories
    return f"open for a full meal {when}" if is_meal else f"open {when}"


def _describe_all(place_count: int) -> str:
    return {1: "It’s", 2: "Both are"}.get(place_count, "All are")


def _describe_reservation(search: PlaceSearch) -> str | None:
    party = f" for {spell_number(search.party_size)}" if search.party_size else ""
    is_reservable = search.is_table_request or (party and serves_food(search))
    return f"Contact them to reserve{party}." if is_reservable else None


def _describe_unused_budget(request: ParsedRequest) -> str | None:
    is_unused = request.money_amount and not convert_amount_to_price(request.money_amount)
    return "Listings have no exact prices, so I can’t check your budget." if is_unused else None


def _describe_unchecked_conditions(request: ParsedRequest) -> str | None:
    conditions = request.place.unchecked_conditions
    return (
        f"Listings don’t let me check for {quote_conditions(conditions)}." if conditions else None
    )


def _suggest_refinements(search: PlaceSearch, result: PlaceSearchResult) -> list[str]:
    is_today = result.visit_date == result.local_now.date()
    is_now = result.visit_at == result.local_now
    can_be_cheaper = any((place.price_level or 0) > 1 for place in result.places)
    are_all_open = all(place.open_state == OpenState.OPEN for place in result.places)
    is_for_hotels = search.categories == [Category.HOTEL]
    suggestions = {
        "More": result.has_more,
        "Cheaper": can_be_cheaper and Condition.PRICE not in result.unmet_conditions,
        "Open now": result.visit_date is None and not (are_all_open or is_for_hotels),
        "For two people": search.is_table_request and search.party_size is None,
        "Tomorrow instead": is_today and not is_now,
        "A car to the first one": len(result.places) > 1,
        "A car there": len(result.places) == 1,
    }
    return [suggestion for suggestion, applies in suggestions.items() if applies]


def _suggest_alternatives(search: PlaceSearch, result: PlaceSearchResult) -> list[str]:
    if search.is_table_request:
        return ["Tomorrow at 13:00", "Tomorrow at 20:00"]
    if result.visit_date:
        return ["Any time", "Things to see"]
    return ["Things to see", "Places to eat"]
