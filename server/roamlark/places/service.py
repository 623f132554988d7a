from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import NotFoundError
from roamlark.places.models import Place


async def get_place(db: AsyncSession, *, place_id: str) -> Place:
    """Return the place in any state, because a Plan may refer to one that has since closed."""
    place = await db.get(Place, place_id)
    if place is None:
        raise NotFoundError("place_id not found")
    return place


async def get_places_by_id(db: AsyncSession, *, place_ids: Iterable[str]) -> dict[str, Place]:
    places = await db.scalars(select(Place).where(Place.id.in_(list(place_ids))))
    return {place.id: place for place in places}
