"""Search by name as the user types: word prefixes first, then similar spellings."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import Category
from roamlark.places.expressions import IS_VISIBLE, build_cell_filter, build_distance
from roamlark.places.grid import compute_circle_box
from roamlark.places.models import NOTABLE_SCORE, Place
from roamlark.places.names import normalize_name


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
    scope: ColumnElement[bool] = Place.quality_score >= NOTABLE_SCORE
    rank = func.similarity(name, Place.search_name) + Place.quality_score
    if center:
        scope |= build_cell_filter(compute_circle_box(center, 25_000))
        rank -= 0.05 * func.ln(1 + build_distance(center) / 1000)
    statement = select(Place).where(IS_VISIBLE, scope).order_by(rank.desc()).limit(limit)
    if categories:
        statement = statement.where(Place.category.in_(categories))
    prefixes = [Place.search_name.like(f"% {word}%") for word in name.split()]
    return list(await db.scalars(statement.where(*prefixes))) or list(
        await db.scalars(statement.where(Place.search_name.bool_op("%>")(name)))
    )
