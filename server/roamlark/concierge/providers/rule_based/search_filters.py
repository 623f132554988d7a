"""Converts a request's terms and price into the filters of a search."""

from typing import Any

from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.understanding.quantities import Price, convert_amount_to_price
from roamlark.concierge.understanding.request import ParsedRequest, Refinement
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.tags import (
    CUISINE_TAGS,
    DISH_TAGS,
    FOOD_AND_DRINK_CATEGORIES,
    REGIONAL_CUISINE_TAGS,
)

# Negating any other feature only waives it, as in "it doesn't have to be vegan".
AVOIDABLE_FEATURE_TAGS = {"chain", "fine_dining", "live_music", "rooftop"}
PRICE_LEVELS: dict[Price, tuple[int | None, int | None]] = {
    Price.ANY: (None, None),
    Price.FREE: (None, 0),
    Price.CHEAP: (None, 1),
    Price.MODERATE: (2, 2),
    Price.EXPENSIVE: (3, None),
}


def serves_food(search: PlaceSearch) -> bool:
    return not set(FOOD_AND_DRINK_CATEGORIES).isdisjoint(search.categories)


def read_subject(base: PlaceSearch, request: ParsedRequest) -> dict[str, Any]:
    place = request.place
    negated_terms = [mention.term for mention in place.terms if mention.is_negated]
    negated_tags = {term.tag for term in negated_terms if term.tag}
    waived_tags = {term.tag for term in negated_terms if term.kind == TermKind.FEATURE}
    requested_tags = {term.tag for term in place.list_terms() if term.tag}
    feature_tags = {term.tag for term in place.list_terms(TermKind.FEATURE) if term.tag}
    foods, kinds = place.list_terms(TermKind.FOOD, TermKind.DISH), place.list_kinds()
    if any(term.tag not in (None, "local") for term in [*foods, *kinds]):
        # In "a traditional pub", the first word is no cuisine.
        foods = [term for term in foods if term.tag != "local"]
    if (foods or kinds) and (request.utterance.contains("child_subject") or request.party_size):
        feature_tags.discard("family_friendly")
    if place.list_categories() == [Category.VIEWPOINT] and not serves_food(base):
        feature_tags.discard("view")
    excluded_tags = {*base.excluded_tags, *negated_tags} - (waived_tags - AVOIDABLE_FEATURE_TAGS)
    subject: dict[str, Any] = {
        "tags": sorted({*base.tags, *feature_tags} - negated_tags),
        "any_tags": [tag for tag in base.any_tags if tag not in negated_tags],
        # Asking for one cuisine already rules out the others.
        "excluded_tags": sorted(
            excluded_tags - (CUISINE_TAGS if foods else set()) - requested_tags
        ),
    }
    if request.utterance.contains("any_cuisine") or negated_tags.intersection(base.any_tags):
        subject |= {"any_tags": [], "keyword": None}
    if (foods or kinds) and not _repeats_kind(base, request):
        tags = [term.tag for term in foods or kinds]
        subject["any_tags"] = list(dict.fromkeys(tags)) if all(tags) else []
        # A name search for one dish would hide the alternative in "tonkatsu or curry".
        dishes = [] if any(item.is_alternative for item in place.terms) else foods
        subject["keyword"] = next(
            (term.label for term in dishes if term.kind == TermKind.DISH), None
        )
        subject["categories"] = place.list_categories()
        subject["tags"] = [tag for tag in subject["tags"] if tag not in DISH_TAGS]
        if dish_tag := _find_dish_of_cuisine(request):
            subject |= {"any_tags": tags[:1], "tags": [*subject["tags"], dish_tag]}

    negated_kinds = [term for term in negated_terms if not term.tag]
    negated_categories = {category for term in negated_kinds for category in term.categories}
    categories = subject.get("categories", base.categories)
    remaining_categories = [item for item in categories if item not in negated_categories]
    if not remaining_categories and set(SIGHT_CATEGORIES).issuperset(categories) and categories:
        remaining_categories = [item for item in SIGHT_CATEGORIES if item not in negated_categories]
    return subject | {"categories": remaining_categories or categories}


def _find_dish_of_cuisine(request: ParsedRequest) -> str | None:
    """The phrase "Korean barbecue" needs both tags, unlike "Korean or barbecue"."""
    foods = [item for item in request.place.terms if item.term.kind == TermKind.FOOD]
    if len(foods) != 2 or f"{foods[0].text} {foods[1].text}" not in request.utterance.text:
        return None
    cuisine_tag, dish_tag = (item.term.tag for item in foods)
    return (
        dish_tag
        if cuisine_tag in REGIONAL_CUISINE_TAGS - {"local"} and dish_tag in DISH_TAGS
        else None
    )


def _repeats_kind(base: PlaceSearch, request: ParsedRequest) -> bool:
    """In "cheaper restaurants" after a search for sushi, the kind does not replace the cuisine."""
    place, utterance = request.place, request.utterance
    if any(term.tag for term in place.list_terms() if term.kind != TermKind.FEATURE):
        return False
    is_reference = place.refinement or utterance.contains_any("earlier_search", "meal")
    is_same_kind = set(base.categories).issuperset(place.list_categories())
    return bool(is_reference and base.any_tags and is_same_kind and place.list_kinds())


def read_price_levels(base: PlaceSearch, request: ParsedRequest) -> tuple[int | None, int | None]:
    if request.place.refinement == Refinement.CHEAPER:
        # Sights have an admission fee in place of a price level, so cheaper means free.
        is_sight = set(SIGHT_CATEGORIES).issuperset(base.categories)
        return None, 0 if is_sight else (base.min_price_level or 2) - 1
    if request.place.refinement == Refinement.FANCIER:
        return min((base.min_price_level or base.max_price_level or 2) + 1, 4), None
    if price := request.place.price or convert_amount_to_price(request.money_amount):
        min_level, max_level = PRICE_LEVELS[price]
        return None if request.money_amount else min_level, max_level
    return base.min_price_level, base.max_price_level
