"""Runs a place search, dropping conditions one at a time until something matches."""

from collections.abc import Iterator, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.tools.place_facts import get_visit_duration, get_visit_state
from roamlark.concierge.tools.place_search_schemas import Condition, PlaceSearch
from roamlark.concierge.tools.schedule import Moment
from roamlark.concierge.tools.scopes import MAX_LOCAL_DISTANCE_METERS, Scope
from roamlark.concierge.understanding.vocabulary.terms import DIET_TAGS
from roamlark.core.geometry import compute_distance_meters
from roamlark.places import search as catalogue
from roamlark.places.areas import Area, AreaKind
from roamlark.places.hours import OpenState
from roamlark.places.models import Place
from roamlark.places.name_search import search_places_by_name
from roamlark.places.names import normalize_name
from roamlark.places.query import may_satisfy_query

RESULT_COUNT = 5
MIN_NEARBY_RESULT_COUNT = 3
# Searches that are filtered after the query read this many rows.
CANDIDATE_COUNT = 30
WIDENED_RADIUS_METERS = 20_000
# The catalogue files these under drivers.
SELF_DRIVE_KIND = "Car hire"
FAMILY_TAGS = ["aquarium", "family_friendly", "science", "zoo"]
COUNTER_SERVICE_TAGS = ["fast_food", "street_food"]
CASUAL_TAGS = [*COUNTER_SERVICE_TAGS, "burger", "chain", "diner", "kebab", "pizza", "sandwich"]
NEED_TAGS = DIET_TAGS | {"wheelchair"}
# Most places that suit these are not tagged so, which makes a distant match no better.
AMBIENCE_TAGS = frozenset(["family_friendly", "romantic"])


async def find_best_matches(
    db: AsyncSession, search: PlaceSearch, scope: Scope, moment: Moment
) -> tuple[list[Place], list[Condition]]:
    """Return the places that meet the most conditions, and the conditions that were dropped."""
    places = await _find_places(db, search, scope, moment, dropped=[])
    if scope.center and not scope.is_requested and len(places) < MIN_NEARBY_RESULT_COUNT:
        city_places = await _find_places(db, search, scope, moment, [Condition.LOCATION])
        if len(city_places) > len(places):
            return city_places, [Condition.LOCATION]

    dropped: list[Condition] = []
    relaxations = _iterate_relaxations(search, scope)
    while not places and (relaxation := next(relaxations, None)):
        dropped = relaxation
        places = await _find_places(db, search, scope, moment, dropped)
    return places, dropped


def _iterate_relaxations(search: PlaceSearch, scope: Scope) -> Iterator[list[Condition]]:
    """Yield each condition alone, then ever more of them. The time is never dropped."""
    tag_conditions = set(map(get_tag_condition, search.tags))
    is_active = {
        Condition.KEYWORD: search.keyword and search.categories,
        Condition.AMBIENCE: Condition.AMBIENCE in tag_conditions,
        Condition.LOCATION: scope.center,
        Condition.INDOOR: search.is_indoor is not None,
        Condition.FEATURES: Condition.FEATURES in tag_conditions,
        Condition.PRICE: (search.min_price_level, search.max_price_level) != (None, None),
        Condition.ANY_TAGS: search.any_tags and search.categories,
        Condition.NEEDS: Condition.NEEDS in tag_conditions and not search.excluded_place_ids,
    }
    conditions = [condition for condition in Condition if is_active[condition]]
    # A diet or an access need goes only after everything else.
    for condition in conditions:
        if condition != Condition.NEEDS or len(conditions) == 1:
            yield [condition]
    yield from (conditions[:count] for count in range(2, len(conditions) + 1))


async def _find_places(
    db: AsyncSession,
    search: PlaceSearch,
    scope: Scope,
    moment: Moment,
    dropped: Sequence[Condition],
) -> list[Place]:
    duration = get_visit_duration(search.is_table_request)
    query = _build_query(search, scope, moment, dropped)
    if search.keyword and Condition.KEYWORD not in dropped:
        places = await _find_by_keyword(db, search.keyword, query, scope)
    else:
        places = await catalogue.search_places(db, query)
    places = [place for place in places if place.kind != SELF_DRIVE_KIND]
    states = {place.id: get_visit_state(place, moment, duration) for place in places}
    places = [place for place in places if states[place.id] != OpenState.CLOSED]
    return sorted(places, key=lambda place: states[place.id] == OpenState.UNKNOWN)


def _build_query(
    search: PlaceSearch, scope: Scope, moment: Moment, dropped: Sequence[Condition]
) -> catalogue.PlaceQuery:
    has_price = Condition.PRICE not in dropped
    area = scope.center if isinstance(scope.center, Area) else None
    center_ids = filter(None, [area.place_id if area else None, search.location.near_place_id])
    is_district = area is not None and area.kind == AreaKind.DISTRICT
    is_widened = Condition.LOCATION in dropped
    sort = catalogue.PlaceSort.TOP if is_district else search.sort
    tags = [tag for tag in search.tags if get_tag_condition(tag) not in dropped]
    any_tags = [] if Condition.ANY_TAGS in dropped else search.any_tags
    if "family_friendly" in tags and not any_tags:
        tags.remove("family_friendly")
        any_tags = FAMILY_TAGS
    unsuitable_tags = _list_unsuitable_tags(search) if has_price else []
    return catalogue.PlaceQuery(
        center=scope.center,
        radius_meters=WIDENED_RADIUS_METERS if is_widened else scope.radius_meters,
        city_id=scope.city.id,
        categories=search.categories,
        tags=tags,
        any_tags=any_tags,
        excluded_tags=[*search.excluded_tags, *unsuitable_tags],
        min_price_level=search.min_price_level if has_price else None,
        max_price_level=search.max_price_level if has_price else None,
        open_at=moment.start,
        open_until=moment.start and moment.start + get_visit_duration(search.is_table_request),
        is_indoor=None if Condition.INDOOR in dropped else search.is_indoor,
        # The best match of a whole city can be an hour away.
        sort=catalogue.PlaceSort.DISTANCE if is_widened else sort,
        excluded_ids=[*search.excluded_place_ids, *center_ids],
        limit=CANDIDATE_COUNT if moment.date and not moment.start else RESULT_COUNT + 1,
    )


def _list_unsuitable_tags(search: PlaceSearch) -> list[str]:
    """Few places list a price, but fine dining is not cheap and fast food takes no bookings."""
    if search.max_price_level == 1:
        tags = ["fine_dining"]
    elif (search.min_price_level or 0) >= 3:
        tags = CASUAL_TAGS
    else:
        tags = COUNTER_SERVICE_TAGS if search.is_table_request else []
    return [] if set(tags) & {*search.tags, *search.any_tags} else tags


def get_tag_condition(tag: str) -> Condition:
    if tag in AMBIENCE_TAGS:
        return Condition.AMBIENCE
    return Condition.NEEDS if tag in NEED_TAGS else Condition.FEATURES


async def _find_by_keyword(
    db: AsyncSession, keyword: str, query: catalogue.PlaceQuery, scope: Scope
) -> list[Place]:
    center = query.center or scope.city
    radius_meters = query.radius_meters if query.center else MAX_LOCAL_DISTANCE_METERS
    candidates = await search_places_by_name(
        db, text=keyword, center=center, categories=query.categories, limit=CANDIDATE_COUNT
    )
    places = [
        place
        for place in candidates
        if f" {normalize_name(keyword)}" in f" {normalize_name(place.name)}"
        and compute_distance_meters(center, place) <= radius_meters
        and may_satisfy_query(place, query)
    ]
    if query.sort == catalogue.PlaceSort.DISTANCE:
        places.sort(key=lambda place: compute_distance_meters(center, place))
    return places
