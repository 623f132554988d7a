"""Search by category, tags, price and opening time, around a position or in a city."""

from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import replace

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.cities import get_city
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.models import Place
from roamlark.places.query import PlaceQuery, PlaceSort, Tier, list_tiers
from roamlark.places.statements import iterate_statements

__all__ = ["PlaceQuery", "PlaceSort", "search_places"]

# No place of a city is further from its centre.
CITY_RADIUS_METERS = 70_000
# Some rows that the weekly index admits are closed on the date itself.
HOURS_OVERFETCH_COUNT = 6
REFETCH_FACTOR = 4


async def search_places(db: AsyncSession, query: PlaceQuery) -> list[Place]:
    """Return known matches first, then places whose hours or price are unknown."""
    if query.center is None and query.city_id is not None:
        query = _cover_city(query, query.city_id)
    places: list[Place] = []
    async with aclosing(_iterate_matches(db, query)) as matches:
        async for place in matches:
            places.append(place)
            if len(places) >= query.offset + query.limit:
                break
    return places[query.offset :]


def _cover_city(query: PlaceQuery, city_id: int) -> PlaceQuery:
    sort = PlaceSort.TOP if query.sort == PlaceSort.BEST else query.sort
    return replace(query, city_id=get_city(city_id).id, radius_meters=CITY_RADIUS_METERS, sort=sort)


async def _iterate_matches(db: AsyncSession, query: PlaceQuery) -> AsyncGenerator[Place]:
    # Places that list hours, but not definite ones for this time, such as "by appointment".
    uncertain_places: list[Place] = []
    for tier in list_tiers(query):
        while uncertain_places and not tier.has_known_hours:
            yield uncertain_places.pop(0)
        async with aclosing(_iterate_rows(db, query, tier)) as places:
            async for place in places:
                state = OpenState.OPEN
                if query.open_at and tier.has_known_hours:
                    state = get_open_state(place, query.open_at, query.open_until)
                if state == OpenState.OPEN:
                    yield place
                elif state == OpenState.UNKNOWN:
                    uncertain_places.append(place)


async def _iterate_rows(db: AsyncSession, query: PlaceQuery, tier: Tier) -> AsyncGenerator[Place]:
    first_limit = (
        query.offset + query.limit + (HOURS_OVERFETCH_COUNT if tier.has_known_hours else 0)
    )
    seen_ids = set()
    for statement, area_parameters in iterate_statements(query, tier.filters):
        limit = max(first_limit, 1)
        while True:
            parameters = {**tier.parameters, **area_parameters, "limit": limit}
            places = (await db.scalars(statement, parameters)).all()
            for place in places:
                if place.id not in seen_ids:
                    seen_ids.add(place.id)
                    yield place
            if len(places) < limit:
                break
            limit *= REFETCH_FACTOR
