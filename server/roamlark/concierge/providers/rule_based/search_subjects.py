"""Names what a search looked for, such as "cheap Italian restaurants with a view"."""

import re
from collections.abc import Collection
from functools import cache

from roamlark.concierge.providers.rule_based.wording import join_list, join_phrases
from roamlark.concierge.tools.place_matches import get_tag_condition
from roamlark.concierge.tools.place_search_schemas import Condition, PlaceSearch
from roamlark.concierge.understanding.request import GENERAL_SIGHTS_LABEL
from roamlark.concierge.understanding.vocabulary.terms import (
    FOOD_CATEGORIES,
    Term,
    TermKind,
    get_terms_by_phrase,
)
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.tags import REGIONAL_CUISINE_TAGS

PLURAL_SUFFIXES = dict.fromkeys(["bagel", "burger", "chain", "crepe", "donut", "kebab"], "s") | {
    "sandwich": "es"
}
MAX_NAMED_CATEGORY_COUNT = 2
PLURAL_NOUN_PATTERN = re.compile(r"(?<=\w{2})(ies|(?<=ch)es|(?<![su])s)\b")


def describe_subject(
    search: PlaceSearch, dropped: Collection[Condition] = (), *, is_singular: bool = False
) -> str:
    noun = _describe_kind(search, dropped)
    if is_singular:
        head, separator, tail = noun.partition(" for ")
        head = PLURAL_NOUN_PATTERN.sub(lambda match: "y" if match[0] == "ies" else "", head)
        noun = head.replace(" and ", " or ") + separator + tail
    tags = [tag for tag in search.tags if get_tag_condition(tag) not in dropped]
    is_indoor = None if Condition.INDOOR in dropped else search.is_indoor
    return join_phrases(
        None if Condition.PRICE in dropped else describe_price(search),
        {True: "indoor", False: "outdoor", None: None}[is_indoor],
        noun,
        describe_features(tags) if tags else None,
    )


def describe_price(search: PlaceSearch) -> str | None:
    if search.max_price_level is None:
        return None if search.min_price_level is None else "upmarket"
    if search.max_price_level <= 1:
        return ("free", "cheap")[search.max_price_level]
    return "mid-priced" if search.min_price_level else "affordable"


def describe_tag(tag: str) -> str:
    name = tag.replace("_", " ") + PLURAL_SUFFIXES.get(tag, "")
    return name.title() if tag in REGIONAL_CUISINE_TAGS - {"local"} else name


def describe_venues(label: str) -> str:
    """Return the plural words for a category or tag, such as "churches"."""
    return _get_labels(TermKind.VENUE).get(label) or describe_tag(label)


def describe_term(term: Term) -> str:
    """Return the plural words for the places that have `term`, such as "places with Wi-Fi"."""
    if term.is_kind:
        return term.label
    if term.kind == TermKind.FEATURE:
        return f"places {term.label}"
    return f"places for {term.label if term.kind == TermKind.DISH else describe_tag(str(term.tag))}"


def describe_features(tags: list[str]) -> str:
    labels = sorted(
        (_get_labels(TermKind.FEATURE).get(tag, f"with {describe_tag(tag)}") for tag in tags),
        reverse=True,
    )
    return join_list([labels[0], *(label.removeprefix("with ") for label in labels[1:])])


def _describe_kind(search: PlaceSearch, dropped: Collection[Condition]) -> str:
    if search.keyword and Condition.KEYWORD not in dropped:
        keyword = search.keyword
        return f"places for {keyword}" if search.categories else f"places for “{keyword}”"
    tags = [] if Condition.ANY_TAGS in dropped else search.any_tags
    kind_labels = _get_labels(TermKind.ACTIVITY) | _get_labels(TermKind.VENUE)
    if tags and REGIONAL_CUISINE_TAGS.issuperset(tags):
        noun = "bars" if search.categories == [Category.BAR] else "restaurants"
        return f"{join_list(map(describe_tag, tags), 'or')} {noun}"
    if tags and all(tag in kind_labels for tag in tags):
        return join_list(kind_labels[tag] for tag in tags)
    if tags:
        return f"places for {join_list(map(describe_tag, tags), 'or')}"
    if set(search.categories) == set(FOOD_CATEGORIES):
        return "places to eat"
    if 0 < len(search.categories) <= MAX_NAMED_CATEGORY_COUNT:
        return join_list(kind_labels[category] for category in search.categories)
    return GENERAL_SIGHTS_LABEL if set(search.categories) & set(SIGHT_CATEGORIES) else "places"


@cache
def _get_labels(kind: TermKind) -> dict[str, str]:
    """Return the labels of the terms of `kind`, by their tag or else their only category."""
    terms = [term for term in get_terms_by_phrase().values() if term.kind == kind]
    return {
        term.tag or term.categories[0]: term.label
        for term in terms
        if term.tag or len(term.categories) == 1
    }
