"""Search by name as the user types: word prefixes first, then similar spellings."""

from collections.abc import Sequence
from functools import lru_cache

from sqlalchemy import ColumnElement, Double, Select, Text, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import Category
from roamlark.places.expressions import (
    DISTANCE,
    HAS_CATEGORY_UNINDEXED,
    IS_VISIBLE,
    LIMIT,
    Filters,
    Parameters,
    bind_categories,
    bind_center,
    build_cell_filter,
)
from roamlark.places.grid import compute_circle_box, list_covering_cell_ids
from roamlark.places.models import NOTABLE_SCORE, Place
from roamlark.places.names import normalize_name

CELL_RADII_METERS = {"neighborhood_cell_ids": 1_200, "region_cell_ids": 25_000}
MIN_WORLDWIDE_QUERY_LENGTH = 3
MIN_TYPO_QUERY_LENGTH = 4
MAX_WORD_COUNT = 8
# Fixed, so that every page of one search comes from the same scope.
SUFFICIENT_MATCH_COUNT = 20
TRIGRAMS_PER_TYPO = 4
MIN_SIMILARITY_THRESHOLD = 0.5
MAX_SIMILARITY_THRESHOLD = 0.7
SIMILARITY_WEIGHT = 0.6
DISTANCE_WEIGHT = 0.05

NAME = bindparam("name", type_=Text)
HAS_WORD_PREFIXES = tuple(
    Place.search_name.like(bindparam(f"pattern_{index}")) for index in range(MAX_WORD_COUNT)
)
HAS_SIMILAR_NAME = Place.search_name.bool_op("%>")(NAME)
SET_SIMILARITY_THRESHOLD = select(
    func.set_config("pg_trgm.word_similarity_threshold", bindparam("threshold", type_=Text), True)
)
HAS_EXACT_NAME = func.lower(Place.name) == func.lower(bindparam("text", type_=Text))

IS_NOTABLE = Place.quality_score >= NOTABLE_SCORE
IN_REGION = build_cell_filter("region_cell_ids")
IN_NARROW_SCOPE = build_cell_filter("neighborhood_cell_ids") | (IN_REGION & IS_NOTABLE)
IN_WIDE_SCOPE = IN_REGION | IS_NOTABLE

SIMILARITY = case((HAS_EXACT_NAME, 1.0), else_=func.similarity(NAME, Place.search_name))
WORLDWIDE_RANK = Place.quality_score + SIMILARITY_WEIGHT * SIMILARITY
LOCAL_RANK = WORLDWIDE_RANK - DISTANCE_WEIGHT * func.ln(1 + DISTANCE * 0.001, type_=Double)


async def search_places_by_name(
    db: AsyncSession,
    *,
    text: str,
    center: HasCoordinates | None = None,
    categories: Sequence[Category] = (),
    limit: int = 20,
) -> list[Place]:
    """Search all places within 25 km of `center`, and notable places worldwide."""
    # Splitting before normalizing keeps the characters of a CJK or Thai word in sequence.
    words = list(filter(None, map(normalize_name, text.split())))[:MAX_WORD_COUNT]
    if not words:
        return []
    name = " ".join(words)
    parameters = {
        "text": text,
        "name": name,
        "limit": limit,
        **{f"pattern_{index}": f"% {word}%" for index, word in enumerate(words)},
        **bind_categories(categories),
        **(_bind_scopes(center) if center else {}),
    }
    filters = (IS_VISIBLE, HAS_CATEGORY_UNINDEXED) if categories else (IS_VISIBLE,)

    async def find_places(*conditions: ColumnElement[bool]) -> list[Place]:
        statement = _build_statement((*filters, *conditions), has_center=center is not None)
        return list(await db.scalars(statement, parameters))

    scopes = _list_scopes(name, center)
    for scope in scopes:
        places = await find_places(scope, *HAS_WORD_PREFIXES[: len(words)])
        if len(places) >= min(limit, SUFFICIENT_MATCH_COUNT):
            break
    if places or len(name) < MIN_TYPO_QUERY_LENGTH:
        return places
    await db.execute(SET_SIMILARITY_THRESHOLD, {"threshold": str(_compute_threshold(name))})
    return await find_places(scopes[-1], HAS_SIMILAR_NAME)


def _compute_threshold(name: str) -> float:
    """A typo costs a long name less similarity, and a fixed limit would admit thousands of rows."""
    similarity = (len(name) - TRIGRAMS_PER_TYPO) / (len(name) + TRIGRAMS_PER_TYPO)
    return min(max(similarity, MIN_SIMILARITY_THRESHOLD), MAX_SIMILARITY_THRESHOLD)


def _list_scopes(name: str, center: HasCoordinates | None) -> Filters:
    """Return widening scopes. A short or common prefix fills its page in the first one."""
    if center is None:
        return (IS_NOTABLE,)
    return (
        IN_NARROW_SCOPE,
        IN_WIDE_SCOPE if len(name) >= MIN_WORLDWIDE_QUERY_LENGTH else IN_REGION,
    )


def _bind_scopes(center: HasCoordinates) -> Parameters:
    return bind_center(center) | {
        parameter_name: list_covering_cell_ids(compute_circle_box(center, radius_meters))
        for parameter_name, radius_meters in CELL_RADII_METERS.items()
    }


@lru_cache(maxsize=256)
def _build_statement(filters: Filters, *, has_center: bool) -> Select[Place]:
    rank = LOCAL_RANK if has_center else WORLDWIDE_RANK
    return select(Place).where(*filters).order_by(rank.desc(), Place.id).limit(LIMIT)
