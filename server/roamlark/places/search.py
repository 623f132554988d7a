"""Search by category, tags, price and opening time, around a position or in a city."""

from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import replace

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.cities import get_city
from roamlark.places.expressions import Filters
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.models import Place
from roamlark.places.query import PlaceQuery, PlaceSort, bind_query, list_tiers
from roamlark.places.statements import iterate_statements
from roamlark.places.trip_candidates import list_trip_candidates

__all__ = ["PlaceQuery", "PlaceSort", "list_trip_candidates", "search_places"]

# Some rows that the weekly index admits are closed on the date itself.
HOURS_OVERFETCH_FACTOR = 2
REFETCH_FACTOR = 4


async def search_places(db: AsyncSession, query: PlaceQuery) -> list[Place]:
    """Return known matches first, then places whose hours or price are unknown."""
    if query.center is None and query.city_id is not None:
        query = replace(query, city_id=get_city(query.city_id).id)
    places: list[Place] = []
    async with aclosing(_iterate_matches(db, query)) as matches:
        async for place in matches:
            places.append(place)
            if len(places) >= query.offset + query.limit:
                break
    return places[query.offset :]


async def _iterate_matches(db: AsyncSession, query: PlaceQuery) -> AsyncGenerator[Place]:
    # Places that list hours, but not definite ones for this time, such as "by appointment".
    uncertain_places: list[Place] = []
    for tier in list_tiers(query):
        while uncertain_places and not tier.has_known_hours:
            yield uncertain_places.pop(0)
        async with aclosing(_iterate_rows(db, query, tier.filters)) as places:
            async for place in places:
                state = OpenState.OPEN
                if query.open_at and tier.has_known_hours:
                    state = get_open_state(place, query.open_at, query.open_until)
                if state == OpenState.OPEN:
                    yield place
                elif state == OpenState.UNKNOWN:
                    uncertain_places.append(place)


async def _iterate_rows(
    db: AsyncSession, query: PlaceQuery, filters: Filters
) -> AsyncGenerator[Place]:
    first_limit = (query.offset + query.limit) * (HOURS_OVERFETCH_FACTOR if query.open_at else 1)
    query_parameters = bind_query(query)
    for statement, area_parameters in iterate_statements(query, filters):
        read_count, limit = 0, max(first_limit, 1)
        while True:
            parameters = {**query_parameters, **area_parameters, "limit": limit}
            places = (await db.scalars(statement, parameters)).all()
            for place in places[read_count:]:
                yield place
            if len(places) < limit:
                break
            read_count, limit = limit, limit * REFETCH_FACTOR
