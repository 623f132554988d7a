"""The search field, in which a user types either a name or a kind of place."""

import re
from dataclasses import replace
from functools import cache

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.categories import Category
from roamlark.places.kinds import derive_kind
from roamlark.places.models import Place
from roamlark.places.name_search import search_places_by_name
from roamlark.places.names import normalize_name
from roamlark.places.query import PlaceQuery, may_satisfy_query
from roamlark.places.search import search_places
from roamlark.places.tags import CUISINE_TAGS, TAGS, expand_tags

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
    return [place for place in places if may_satisfy_query(place, query)][query.offset : end]


def _apply_kind(text: str, query: PlaceQuery) -> PlaceQuery | None:
    word = normalize_name(text).replace(" ", "_")
    for form in (word, word.removesuffix("s"), word.removesuffix("es"), re.sub("ies$", "y", word)):
        if form in list(Category):
            return replace(query, categories=[Category(form)])
        if form in TAGS:
            return replace(
                query, tags=[*query.tags, form], demoted_kinds=_list_other_cuisines(form)
            )
    return None


@cache
def _list_other_cuisines(tag: str) -> tuple[str, ...]:
    """Return the kinds of restaurant at which the cuisine `tag` is only a part of the menu."""
    if tag not in CUISINE_TAGS:
        return ()
    return tuple(
        derive_kind(Category.RESTAURANT, [cuisine])
        for cuisine in CUISINE_TAGS
        if not _implies_tag(cuisine, tag) and not _implies_tag(tag, cuisine)
    )


def _implies_tag(tag: str, implied_tag: str) -> bool:
    return implied_tag in expand_tags([tag], Category.RESTAURANT, search_name="")
