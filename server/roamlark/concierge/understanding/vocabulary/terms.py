"""The words for kinds of places, with their catalogue categories and tags."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from roamlark.concierge.understanding.vocabulary import load_vocabulary
from roamlark.places.categories import Category
from roamlark.places.tags import FOOD_AND_DRINK_CATEGORIES

DIET_TAGS = frozenset({"vegan", "vegetarian", "gluten_free", "halal", "kosher"})
FOOD_CATEGORIES = (Category.RESTAURANT, Category.CAFE)


class TermKind(StrEnum):
    VENUE = "venue"
    ACTIVITY = "activity"
    FEATURE = "feature"
    FOOD = "food"
    DISH = "dish"


@dataclass(frozen=True)
class Term:
    kind: TermKind
    label: str
    categories: tuple[Category, ...] = ()
    """For a feature, the categories to search when the message names no other."""
    tag: str | None = None

    @property
    def is_kind(self) -> bool:
        return self.kind in (TermKind.VENUE, TermKind.ACTIVITY)

    @property
    def is_food_or_drink(self) -> bool:
        return any(category in FOOD_AND_DRINK_CATEGORIES for category in self.categories)


@cache
def get_terms_by_phrase() -> dict[str, Term]:
    return dict(_list_phrases())


def _list_phrases() -> Iterator[tuple[str, Term]]:
    vocabulary = load_vocabulary("terms")
    for tag, words in vocabulary[TermKind.FOOD].items():
        label = tag.replace("_", " ")
        # "local" alone more often describes the area than the food.
        for phrase in _split_phrases(words if tag == "local" else f"{label}, {words}"):
            yield phrase, Term(TermKind.FOOD, label, FOOD_CATEGORIES, tag)
    for tag, words in vocabulary[TermKind.DISH].items():
        for phrase in _split_phrases(words):
            yield phrase, Term(TermKind.DISH, phrase, FOOD_CATEGORIES, tag or None)
    for kind in (TermKind.FEATURE, TermKind.ACTIVITY, TermKind.VENUE):
        for label, entry in vocabulary[kind].items():
            categories = tuple(map(Category, entry.get("categories", [Category.RESTAURANT])))
            for phrase in _split_phrases(entry["words"]):
                yield phrase, Term(kind, label, categories, entry.get("tag"))


def _split_phrases(words: str) -> list[str]:
    return [phrase.strip() for phrase in words.split(",") if phrase.strip()]
