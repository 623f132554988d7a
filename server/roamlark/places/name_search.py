"""Search by name as the user types: word prefixes first, then similar spellings."""

from collections.abc import Iterator, Sequence

from sqlalchemy import ColumnElement, Double, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import Category
from roamlark.places.expressions import IS_VISIBLE, build_cell_filter, build_distance
from roamlark.places.grid import compute_circle_box
from roamlark.places.models import NOTABLE_SCORE, Place
from roamlark.places.names import normalize_name
from roamlark.places.statements import build_unindexed_category_filter

NEIGHBORHOOD_RADIUS_METERS = 1_200
REGION_RADIUS_METERS = 25_000
MIN_WORLDWIDE_QUERY_LENGTH = 3
MIN_TYPO_QUERY_LENGTH = 4
SIMILARITY_WEIGHT = 0.6
DISTANCE_WEIGHT = 0.05
IS_NOTABLE = Place.quality_score >= NOTABLE_SCORE


async def search_places_by_name(
    db: AsyncSession,
    *,
    text: str,
    center: HasCoordinates | None = None,
    categories: Sequence[Category] = (),
    limit: int = 20,
) -> list[Place]:
    """Search all places within 25 km of `center`, and notable places worldwide."""
    name = normalize_name(text)
    if not name:
        return []
    statement = select(Place).where(IS_VISIBLE).order_by(_build_rank(text, center), Place.id)
    statement = statement.limit(limit)
    if categories:
        statement = statement.where(build_unindexed_category_filter(categories))

    prefix_statement = statement.where(*_list_prefix_filters(text))
    for scope in _iterate_scopes(name, center):
        places = list(await db.scalars(prefix_statement.where(scope)))
        if len(places) == limit:
            break
    if places or len(name) < MIN_TYPO_QUERY_LENGTH:
        return places
    return list(await db.scalars(statement.where(scope, Place.search_name.bool_op("%>")(name))))


def _list_prefix_filters(text: str) -> list[ColumnElement[bool]]:
    # Splitting before normalizing keeps the characters of a CJK or Thai word in sequence.
    words = filter(None, map(normalize_name, text.split()))
    return [Place.search_name.like(f"% {word}%") for word in words]


def _iterate_scopes(name: str, center: HasCoordinates | None) -> Iterator[ColumnElement[bool]]:
    """Yield widening scopes. A short or common prefix fills its page in the first one."""
    if center is None:
        yield IS_NOTABLE
        return
    in_neighborhood = build_cell_filter(compute_circle_box(center, NEIGHBORHOOD_RADIUS_METERS))
    in_region = build_cell_filter(compute_circle_box(center, REGION_RADIUS_METERS))
    yield in_neighborhood | (in_region & IS_NOTABLE)
    yield in_region | IS_NOTABLE if len(name) >= MIN_WORLDWIDE_QUERY_LENGTH else in_region


def _build_rank(text: str, center: HasCoordinates | None) -> ColumnElement[float]:
    similarity = func.similarity(normalize_name(text), Place.search_name, type_=Double)
    is_exact = func.lower(Place.name) == text.lower()
    rank = Place.quality_score + SIMILARITY_WEIGHT * case((is_exact, 1.0), else_=similarity)
    if center:
        rank -= DISTANCE_WEIGHT * func.ln(1 + build_distance(center) * 0.001, type_=Double)
    return rank.desc()
