"""The best places of a city, in the proportions that a trip needs."""

import math
from collections.abc import Collection

from sqlalchemy import Integer, Text, bindparam, column, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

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
