"""Decides which one place a name in a sentence means."""

import math
from collections.abc import Sequence

from rapidfuzz import fuzz
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import HasCoordinates, compute_distance_meters
from roamlark.places.categories import Category
from roamlark.places.models import Place
from roamlark.places.name_search import search_places_by_name
from roamlark.places.names import build_name_key, normalize_name

CANDIDATE_COUNT = 10
MIN_WORD_SIMILARITY = 82
# A landmark below this score is meant only by the start of its name, which rules out replicas.
OBSCURE_QUALITY_SCORE = 0.2
# An exact name outranks a nearby partial match whose score is higher by at most this margin.
EXACT_NAME_MARGIN = 0.25
EXACT_NAME_RADIUS_METERS = 40_000
CATEGORIES_BY_SUFFIX = {
    "bar": Category.BAR,
    "cafe": Category.CAFE,
    "church": Category.WORSHIP,
    "hotel": Category.HOTEL,
    "museum": Category.MUSEUM,
    "restaurant": Category.RESTAURANT,
    "station": Category.STATION,
}


async def find_named_place(
    db: AsyncSession,
    *,
    name: str,
    center: HasCoordinates | None,
    categories: Sequence[Category] = (),
    max_meters: float = math.inf,
) -> Place | None:
    async def find_match(text: str, categories: Sequence[Category]) -> Place | None:
        places = await search_places_by_name(
            db, text=text, center=center, categories=categories, limit=CANDIDATE_COUNT
        )
        if center:
            places = [
                item for item in places if compute_distance_meters(center, item) <= max_meters
            ]
        return _select_match(places, text)

    text = build_name_key(name)
    place = await find_match(text, categories)
    if place and _has_exact_name(place, text):
        return place

    # One word is searched near `center` first, which can miss a place called "The Plaza".
    if place and " " not in text and normalize_name(name) != text:
        other = await find_match(f"the {text}", categories)
        is_exact = other and _has_exact_name(other, text)
        if other and is_exact and other.quality_score >= place.quality_score:
            return other

    # In "the Plaza hotel", the last word is the kind of place and not a part of its name.
    short_text, _, suffix = text.rpartition(" ")
    category = CATEGORIES_BY_SUFFIX.get(suffix)
    if not (short_text and category) or (categories and category not in categories):
        return place
    matches = filter(None, [place, await find_match(short_text, [category])])
    return max(
        matches, key=lambda match: (match.category == category, match.quality_score), default=None
    )


def _select_match(ranked_places: Sequence[Place], text: str) -> Place | None:
    matches = [place for place in ranked_places if _is_called(place, text)]
    if not matches:
        return None
    exact_matches = (
        place
        for place in matches
        if _has_exact_name(place, text)
        and place.quality_score >= matches[0].quality_score - EXACT_NAME_MARGIN
        and compute_distance_meters(place, matches[0]) <= EXACT_NAME_RADIUS_METERS
    )
    return next(exact_matches, matches[0])


def _has_exact_name(place: Place, text: str) -> bool:
    return build_name_key(place.name) == text


def _is_called(place: Place, text: str) -> bool:
    """Name search also returns prefixes and loose spellings, which are too weak to act on."""
    is_obscure = place.category == Category.LANDMARK and place.quality_score < OBSCURE_QUALITY_SCORE
    if is_obscure and not build_name_key(place.name).startswith(text):
        return False
    place_words = place.search_name.split()
    return all(
        any(
            word[0] == place_word[0] and fuzz.ratio(word, place_word) >= MIN_WORD_SIMILARITY
            for place_word in place_words
        )
        for word in text.split()
    )
