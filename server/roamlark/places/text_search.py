"""The search field, in which a user types either a name or a kind of place."""

from dataclasses import replace

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.categories import Category
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.models import Place
from roamlark.places.name_search import search_places_by_name
from roamlark.places.names import normalize_name
from roamlark.places.query import PlaceQuery
from roamlark.places.search import search_places
from roamlark.places.tags import TAGS

# Name matches are filtered after they are read, so a filtered search reads this many.
FILTERED_MATCH_COUNT = 200


async def search_places_by_text(db: AsyncSession, *, text: str, query: PlaceQuery) -> list[Place]:
    """Return places of the kind that `text` names ("museums", "vegan"), or else name matches."""
    has_area = query.center is not None or query.city_id is not None
    kind_query = _apply_kind(text, query) if has_area else None
    if kind_query and (places := await search_places(db, kind_query)):
        return places

    end = query.offset + query.limit
    is_filtered = bool(query.tags or query.open_at or query.max_price_level is not None)
    places = await search_places_by_name(
        db,
        text=text,
        center=query.get_center() if has_area else None,
        categories=query.categories,
        limit=FILTERED_MATCH_COUNT if is_filtered else end,
    )
    return [place for place in places if _may_satisfy(place, query)][query.offset : end]


def _apply_kind(text: str, query: PlaceQuery) -> PlaceQuery | None:
    word = normalize_name(text).replace(" ", "_")
    for form in (word, word.removesuffix("s"), word.removesuffix("es")):
        if form in list(Category):
            return replace(query, categories=[Category(form)])
        if form in TAGS:
            return replace(query, tags=[*query.tags, form])
    return None


def _may_satisfy(place: Place, query: PlaceQuery) -> bool:
    """Return False only if `place` is known to break a condition of `query`."""
    if query.open_at and get_open_state(place, query.open_at) == OpenState.CLOSED:
        return False
    if (
        query.max_price_level is not None
        and (place.effective_price_level or 0) > query.max_price_level
    ):
        return False
    return set(query.tags) <= set(place.tags)
