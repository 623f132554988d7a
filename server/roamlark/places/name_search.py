"""Search by name as the user types: word prefixes first, then similar spellings."""

from collections.abc import Sequence
from functools import lru_cache
from itertools import product

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    Select,
    Text,
    any_,
    bindparam,
    case,
    cast,
    func,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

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
from roamlark.places.typos import list_similarity_thresholds, list_transpositions

CELL_RADII_METERS = {"neighborhood_cell_ids": 1_000, "region_cell_ids": 25_000}
MIN_WORLDWIDE_QUERY_LENGTH = 3
MIN_TYPO_QUERY_LENGTH = 4
MAX_WORD_COUNT = 8
# Fixed, so that every page of one search comes from the same scope.
SUFFICIENT_MATCH_COUNT = 20
SIMILARITY_WEIGHT = 0.6
WHOLE_WORD_SIMILARITY = 0.25
DISTANCE_WEIGHT = 0.05

NAME = bindparam("name", type_=Text)
HAS_WORD_PREFIXES = tuple(
    Place.search_name.like(bindparam(f"pattern_{index}")) for index in range(MAX_WORD_COUNT)
)
HAS_SIMILAR_NAME = Place.search_name.bool_op("%>")(NAME)
HAS_ONLY_TRANSPOSED_NAME = (
    Place.search_name.like(any_(bindparam("transposed_patterns", type_=ARRAY(Text))))
    & ~HAS_SIMILAR_NAME
)
SET_SIMILARITY_THRESHOLD = select(
    func.set_config("pg_trgm.word_similarity_threshold", bindparam("threshold", type_=Text), True)
)

# A scope is a tuple of disjoint conditions, of which a place must satisfy one.
IS_NOTABLE = Place.quality_score >= NOTABLE_SCORE
IN_NEIGHBORHOOD = build_cell_filter("neighborhood_cell_ids")
IN_REGION = build_cell_filter("region_cell_ids")
NARROW_SCOPE = (IN_NEIGHBORHOOD, IS_NOTABLE & IN_REGION & ~IN_NEIGHBORHOOD)
WIDE_SCOPE = (IN_REGION, IS_NOTABLE & ~IN_REGION)

TEXT = bindparam("text", type_=Text)
HAS_EXACT_NAME = (func.lower(Place.name) == func.lower(TEXT)) | (Place.local_name == TEXT)
# A short prefix matches thousands of rows, too many to compare their trigrams.
TYPED_SHARE = cast(func.length(NAME), Double) / cast(func.length(Place.search_name), Double)
HAS_WHOLE_WORDS = Place.search_name.concat(" ").like(bindparam("whole_word_pattern"))
PREFIX_SIMILARITY = (1 - WHOLE_WORD_SIMILARITY) * TYPED_SHARE + case(
    (HAS_WHOLE_WORDS, WHOLE_WORD_SIMILARITY), else_=0.0
)
TRIGRAM_SIMILARITY = func.similarity(NAME, Place.search_name, type_=Double)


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
        "limit": limit,
        **_bind_words(words),
        **bind_categories(categories),
        **(_bind_scopes(center) if center else {}),
    }
    filters = (IS_VISIBLE, HAS_CATEGORY_UNINDEXED) if categories else (IS_VISIBLE,)
    has_center = center is not None

    scopes = _list_scopes(words, has_center=has_center)
    for scope in scopes:
        branches = tuple((*filters, area, *HAS_WORD_PREFIXES[: len(words)]) for area in scope)
        statement = _build_statement(branches, PREFIX_SIMILARITY, has_center=has_center)
        places = list(await db.scalars(statement, parameters))
        if len(places) >= min(limit, SUFFICIENT_MATCH_COUNT):
            break
    if places or len(name) < MIN_TYPO_QUERY_LENGTH:
        return places

    spellings: Filters = (HAS_SIMILAR_NAME,)
    if parameters["transposed_patterns"]:
        spellings += (HAS_ONLY_TRANSPOSED_NAME,)
    branches = tuple((*filters, *conditions) for conditions in product(scopes[-1], spellings))
    statement = _build_statement(branches, TRIGRAM_SIMILARITY, has_center=has_center)
    for threshold in list_similarity_thresholds(name):
        await db.execute(SET_SIMILARITY_THRESHOLD, {"threshold": str(threshold)})
        if places := list(await db.scalars(statement, parameters)):
            break
    return places


def _list_scopes(words: list[str], *, has_center: bool) -> list[Filters]:
    """Return widening scopes. A common word or prefix fills its page in the narrow one."""
    if not has_center:
        return [(IS_NOTABLE,)]
    if len(words) > 1:
        return [WIDE_SCOPE]
    is_worldwide = len(words[0]) >= MIN_WORLDWIDE_QUERY_LENGTH
    return [NARROW_SCOPE, WIDE_SCOPE if is_worldwide else (IN_REGION,)]


def _bind_words(words: list[str]) -> Parameters:
    name = " ".join(words)
    return {
        "name": name,
        "whole_word_pattern": f"% {name} %",
        "transposed_patterns": [f"% {word}%" for word in list_transpositions(name)],
        **{f"pattern_{index}": f"% {word}%" for index, word in enumerate(words)},
    }


def _bind_scopes(center: HasCoordinates) -> Parameters:
    return bind_center(center) | {
        parameter_name: list_covering_cell_ids(compute_circle_box(center, radius_meters))
        for parameter_name, radius_meters in CELL_RADII_METERS.items()
    }


@lru_cache(maxsize=256)
def _build_statement(
    branches: tuple[Filters, ...], similarity: ColumnElement[float], *, has_center: bool
) -> Select[Place]:
    """Each branch is one index scan. Joined by OR, they may become a worldwide scan of names."""
    rank = Place.quality_score + SIMILARITY_WEIGHT * case((HAS_EXACT_NAME, 1.0), else_=similarity)
    if has_center:
        rank -= DISTANCE_WEIGHT * func.ln(1 + DISTANCE * 0.001, type_=Double)
    rank = rank.label("rank")
    best_first = select(Place, rank).order_by(rank.desc(), Place.id).limit(LIMIT)
    matches = union_all(*(best_first.where(*filters) for filters in branches)).subquery()
    place = aliased(Place, matches)
    return select(place).order_by(matches.c.rank.desc(), place.id).limit(LIMIT)
