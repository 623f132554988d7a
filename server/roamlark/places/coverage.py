"""Which cities, districts and sources the catalogue holds."""

import math

from sqlalchemy import Text, cast, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import HasCoordinates, compute_distance_meters
from roamlark.places.cities import City, get_city
from roamlark.places.expressions import IS_VISIBLE
from roamlark.places.grid import METERS_PER_DEGREE
from roamlark.places.models import CityCoverage, District, Place
from roamlark.places.names import normalize_name
from roamlark.places.sources import CITY_LIST_CREDIT, SOURCE_CREDITS, SourceCredit

# Suggestions near a position are chosen from this many best-covered cities.
SUGGESTED_CITY_POOL_SIZE = 500
# A city with under this share of the best-covered city's places is the edge of an extract.
MIN_SUGGESTED_SHARE = 0.25
SUFFICIENT_PLACE_COUNT = 50
MIN_DISTRICT_RADIUS_METERS = 600
MAX_DISTRICT_RADIUS_METERS = 10_000
DISTRICT_RADIUS_IN_DEVIATIONS = 1.5


async def list_covered_cities(
    db: AsyncSession, *, limit: int = 12, near: HasCoordinates | None = None
) -> list[City]:
    """Return cities worth suggesting: the nearest to `near`, or else those with most places."""
    result = await db.execute(
        select(CityCoverage.city_id, CityCoverage.place_count)
        .order_by(CityCoverage.place_count.desc(), CityCoverage.city_id)
        .limit(SUGGESTED_CITY_POOL_SIZE if near else limit)
    )
    rows = result.all()
    if not rows:
        return []
    min_place_count = min(SUFFICIENT_PLACE_COUNT, MIN_SUGGESTED_SHARE * rows[0].place_count)
    cities = [get_city(row.city_id) for row in rows if row.place_count >= min_place_count]
    if near:
        cities.sort(key=lambda city: compute_distance_meters(near, city))
    return cities[:limit]


async def is_city_covered(db: AsyncSession, *, city_id: int) -> bool:
    return await db.get(CityCoverage, city_id) is not None


async def list_source_credits(db: AsyncSession) -> list[SourceCredit]:
    sources = set(await db.scalars(select(func.unnest(CityCoverage.sources)).distinct()))
    credits = [credit for source, credit in SOURCE_CREDITS.items() if source in sources]
    return [*credits, CITY_LIST_CREDIT]


async def refresh_coverage(db: AsyncSession) -> None:
    """Rebuild the city and district summaries from the visible places."""
    await _refresh_cities(db)
    await _refresh_districts(db)


async def _refresh_cities(db: AsyncSession) -> None:
    all_sources = func.array_append(Place.merged_sources, cast(Place.source, Text))
    groups = (
        select(Place.city_id, all_sources.label("sources"), func.count().label("place_count"))
        .where(IS_VISIBLE, Place.city_id.is_not(None))
        .group_by(Place.city_id, Place.source, Place.merged_sources)
    )
    rows: dict[int | None, CityCoverage] = {}
    for city_id, sources, place_count in await db.execute(groups):
        row = rows.setdefault(city_id, CityCoverage(city_id=city_id, place_count=0, sources=[]))
        row.place_count += place_count
        row.sources = sorted({*row.sources, *sources})
    await db.execute(delete(CityCoverage))
    db.add_all(rows.values())
    await db.flush()


async def _refresh_districts(db: AsyncSession) -> None:
    groups = await db.execute(
        select(
            Place.city_id,
            Place.district,
            func.count().label("place_count"),
            func.avg(Place.lat).label("lat"),
            func.avg(Place.lng).label("lng"),
            func.stddev_pop(Place.lat).label("lat_deviation"),
            func.stddev_pop(Place.lng).label("lng_deviation"),
        )
        .where(IS_VISIBLE, Place.city_id.is_not(None), Place.district.is_not(None))
        .group_by(Place.city_id, Place.district)
    )
    await db.execute(delete(District))
    db.add_all(
        District(
            city_id=group.city_id,
            name=group.district,
            normalized_name=normalize_name(group.district),
            lat=group.lat,
            lng=group.lng,
            radius_meters=_estimate_radius(group.lat, group.lat_deviation, group.lng_deviation),
            place_count=group.place_count,
        )
        for group in groups
    )
    await db.flush()


def _estimate_radius(lat: float, lat_deviation: float, lng_deviation: float) -> int:
    deviation = math.hypot(lat_deviation, lng_deviation * math.cos(math.radians(lat)))
    radius_meters = round(DISTRICT_RADIUS_IN_DEVIATIONS * deviation * METERS_PER_DEGREE)
    return min(max(radius_meters, MIN_DISTRICT_RADIUS_METERS), MAX_DISTRICT_RADIUS_METERS)
