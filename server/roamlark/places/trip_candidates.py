"""The best places of a city, in the proportions that a trip needs."""

import math
from collections.abc import Collection, Sequence

from sqlalchemy import Double, Integer, Text, bindparam, column, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import Category
from roamlark.places.expressions import IS_VISIBLE
from roamlark.places.models import Place
from roamlark.places.search import PlaceQuery, search_places

CATEGORY_SHARES = {
    Category.RESTAURANT: 0.22,
    Category.LANDMARK: 0.17,
    Category.MUSEUM: 0.12,
    Category.CAFE: 0.08,
    Category.PARK: 0.08,
    Category.BAR: 0.06,
    Category.WORSHIP: 0.05,
    Category.VIEWPOINT: 0.04,
    Category.MARKET: 0.03,
    Category.SHOPPING: 0.03,
    Category.BEACH: 0.02,
    Category.NIGHTLIFE: 0.02,
    Category.SPA: 0.02,
    Category.THEATRE: 0.02,
    Category.THEME_PARK: 0.02,
    Category.TOUR: 0.02,
}
TAGGED_SHARE = 0.25
# About 900 m of latitude.
WALK_DEGREES = 0.008
RESTAURANT_COUNT_PER_POINT = 4

QUOTAS = (
    func.unnest(
        bindparam("categories", list(CATEGORY_SHARES), ARRAY(Text)),
        bindparam("quotas", type_=ARRAY(Integer)),
    )
    .table_valued(column("category", Text), column("quota", Integer))
    .render_derived()
)
BEST_OF_CATEGORY = (
    select(Place)
    .where(IS_VISIBLE, Place.city_id == bindparam("city_id"), Place.category == QUOTAS.c.category)
    .order_by(Place.quality_score.desc())
    .limit(QUOTAS.c.quota)
    .lateral()
)
CANDIDATE_STATEMENT = (
    select(aliased(Place, BEST_OF_CATEGORY)).select_from(QUOTAS).join(BEST_OF_CATEGORY, true())
)

POINTS = (
    func.unnest(bindparam("lats", type_=ARRAY(Double)), bindparam("lngs", type_=ARRAY(Double)))
    .table_valued(column("lat", Double), column("lng", Double))
    .render_derived()
)
BEST_RESTAURANTS_AT_POINT = (
    select(Place)
    .where(
        IS_VISIBLE,
        Place.category == Category.RESTAURANT,
        Place.lat.between(POINTS.c.lat - WALK_DEGREES, POINTS.c.lat + WALK_DEGREES),
        Place.lng.between(POINTS.c.lng - WALK_DEGREES, POINTS.c.lng + WALK_DEGREES),
    )
    .order_by(Place.quality_score.desc(), Place.id)
    .limit(RESTAURANT_COUNT_PER_POINT)
    .lateral()
)
NEARBY_RESTAURANT_STATEMENT = (
    select(aliased(Place, BEST_RESTAURANTS_AT_POINT))
    .select_from(POINTS)
    .join(BEST_RESTAURANTS_AT_POINT, true())
)


async def list_trip_candidates(
    db: AsyncSession, *, city_id: int, limit: int = 200, tags: Collection[str] = ()
) -> list[Place]:
    """Return about `limit` places, best first, plus the best that have any of `tags`."""
    quotas = [math.ceil(share * limit) for share in CATEGORY_SHARES.values()]
    places = set(await db.scalars(CANDIDATE_STATEMENT, {"city_id": city_id, "quotas": quotas}))
    if tags:
        query = PlaceQuery(
            city_id=city_id,
            categories=list(CATEGORY_SHARES),
            any_tags=tags,
            limit=math.ceil(TAGGED_SHARE * limit),
        )
        places.update(await search_places(db, query))
    return sorted(places, key=lambda place: (-place.quality_score, place.id))


async def list_nearby_restaurants(
    db: AsyncSession, *, points: Sequence[HasCoordinates]
) -> list[Place]:
    """Return the best few restaurants within a walk of each of `points`."""
    parameters = {"lats": [point.lat for point in points], "lngs": [point.lng for point in points]}
    return list(dict.fromkeys(await db.scalars(NEARBY_RESTAURANT_STATEMENT, parameters)))
