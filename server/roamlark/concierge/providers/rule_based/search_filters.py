"""Converts a request's terms and price into the filters of a search."""

from typing import Any

from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.understanding.quantities import Price, convert_amount_to_price
from roamlark.concierge.understanding.request import ParsedRequest, Refinement
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import SIGHT_CATEGORIES

PRICE_LEVELS: dict[Price, tuple[int | None, int | None]] = {
    Price.ANY: (None, None),
    Price.FREE: (None, 0),
    Price.CHEAP: (None, 1),
    Price.MODERATE: (2, 2),
    Price.EXPENSIVE: (3, None),
}


def read_subject(base: PlaceSearch, request: ParsedRequest) -> dict[str, Any]:
    place = request.place
    negated_tags = {item.term.tag for item in place.terms if item.is_negated and item.term.tag}
    requested_tags = {term.tag for term in place.list_terms() if term.tag}
    feature_tags = {term.tag for term in place.list_terms(TermKind.FEATURE) if term.tag}
    foods, kinds = place.list_terms(TermKind.FOOD, TermKind.DISH), place.list_kinds()
    if (foods or kinds) and request.utterance.contains("child_subject"):
        feature_tags.discard("family_friendly")
    subject: dict[str, Any] = {
        "tags": sorted({*base.tags, *feature_tags} - negated_tags),
        "any_tags": [tag for tag in base.any_tags if tag not in negated_tags],
        "excluded_tags": sorted({*base.excluded_tags, *negated_tags} - requested_tags),
    }
    if foods or kinds:
        tags = [term.tag for term in foods or kinds]
        subject["any_tags"] = list(dict.fromkeys(tags)) if all(tags) else []
        subject["keyword"] = next((term.label for term in place.list_terms(TermKind.DISH)), None)
    is_general = base.categories == list(SIGHT_CATEGORIES)
    is_feature_only = (
        is_general and feature_tags and not request.utterance.contains("place_request")
    )
    if foods or kinds or (is_feature_only and place.list_categories()):
        subject["categories"] = place.list_categories()

    negated_kinds = [item.term for item in place.terms if item.is_negated and not item.term.tag]
    negated_categories = {category for term in negated_kinds for category in term.categories}
    categories = subject.get("categories", base.categories)
    remaining_categories = [item for item in categories if item not in negated_categories]
    return subject | {"categories": remaining_categories or categories}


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
