import datetime as dt
import math
from functools import partial
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.base import NameText, ProblemCode, ToolProblemError
from roamlark.concierge.tools.locations import Location, resolve_scope
from roamlark.concierge.tools.named_areas import leaves_active_city
from roamlark.concierge.tools.place_facts import (
    PlaceFacts,
    add_places_card,
    build_place_facts,
    get_card_time,
    get_visit_duration,
)
from roamlark.concierge.tools.place_kinds import find_kind_term, find_place_of_kind
from roamlark.concierge.tools.place_matches import RESULT_COUNT
from roamlark.concierge.tools.place_search_schemas import Categories, Visit
from roamlark.concierge.tools.plan_defaults import add_arrival_date
from roamlark.concierge.tools.schedule import Moment, resolve_schedule
from roamlark.concierge.tools.scopes import MAX_LOCAL_DISTANCE_METERS, Scope, get_local_position
from roamlark.concierge.understanding.spelling import is_everyday_word
from roamlark.concierge.understanding.terms import is_generic_name
from roamlark.core.geometry import HasCoordinates, compute_distance_meters
from roamlark.places.areas import AreaKind, resolve_area
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.cities import find_nearest_city
from roamlark.places.hours_schemas import build_hours_status, build_week_hours
from roamlark.places.models import NOTABLE_SCORE, Place
from roamlark.places.named_places import find_named_place
from roamlark.places.names import build_name_key
from roamlark.places.schemas import PlaceId
from roamlark.places.tags import FOOD_AND_DRINK_CATEGORIES
from roamlark.places.travel import TravelMode, estimate_travel

MAX_OTHER_NAME_COUNT = 2


class PlaceLookup(Visit):
    place_id: PlaceId | None = Field(default=None, description="An id from an earlier result")
    other_place_ids: list[PlaceId] = Field(
        default_factory=list,
        max_length=RESULT_COUNT - 1,
        description="Places to compare with `place_id`",
    )
    name: NameText | None = None
    other_names: list[NameText] = Field(
        default_factory=list,
        max_length=MAX_OTHER_NAME_COUNT,
        description="Places to compare with `name`",
    )
    categories: Categories = Field(default_factory=list, description="Limits what `name` can be")
    is_name_uncertain: bool = Field(
        default=False, description="`name` may be no name at all, so accept only a close match"
    )


class Approach(BaseModel):
    """The way from the place in `location`. There is none from the user or their hotel."""

    origin: str
    walking_minutes: int
    driving_minutes: int


class PlaceLookupResult(BaseModel):
    place: PlaceFacts
    city: str
    is_in_other_city: bool = False
    district: str | None = None
    address: str | None = None
    description: str | None = None
    admission: str | None = None
    visit_minutes: int | None = None
    closed_weekdays: list[str] = Field(default_factory=list)
    approach: Approach | None = None
    nearest_name: str | None = None
    """Of `place` and `others`, the nearest to the user. None if their position is unknown."""
    local_now: dt.datetime
    visit_date: dt.date | None = None
    visit_at: dt.datetime | None = None
    next_opening: dt.datetime | None = None
    others: list["PlaceLookupResult"] = Field(default_factory=list)
    unknown_names: list[str] = Field(default_factory=list)


async def get_place(
    db: AsyncSession, context: TurnContext, lookup: PlaceLookup
) -> PlaceLookupResult:
    """Get places by id or by name: hours, price, address, the way from `location`, or a table."""
    needs_scope = lookup.location != Location() or (lookup.name and context.default_city)
    scope = await resolve_scope(db, context, lookup.location) if needs_scope else None
    center = (scope.center or scope.city) if scope else None
    places, unknown_names = await _find_places(db, lookup, center)
    if not places:
        raise ToolProblemError(ProblemCode.PLACE_NOT_FOUND, subject=lookup.name or "that place")
    city = find_nearest_city(places[0])
    is_elsewhere = (
        lookup.name and not lookup.location.area and await leaves_active_city(db, context, city)
    )
    if is_elsewhere and not _is_distinctive(str(lookup.name), places[0]):
        options = [f"Tell me about {places[0].name} in {city.name}"]
        raise ToolProblemError(
            ProblemCode.PLACE_NOT_FOUND, subject=str(lookup.name), options=options
        )

    context.discussed_city = city
    local_now = context.now.astimezone(ZoneInfo(places[0].time_zone))
    moment = resolve_schedule(add_arrival_date(context, lookup.schedule, city), local_now)
    is_table = lookup.is_table_request
    add_places_card(
        context, places, moment, party_size=lookup.party_size, is_table_request=is_table
    )
    duration = get_visit_duration(is_table)
    result, *others = (_build_result(place, moment, duration, context.now) for place in places)
    result.others, result.unknown_names = others, unknown_names
    result.is_in_other_city = bool(is_elsewhere)
    result.approach = _build_approach(places[0], lookup.location, scope) if scope else None
    if position := get_local_position(context, places[0]):
        result.nearest_name = min(places, key=partial(compute_distance_meters, position)).name
    return result


def _is_distinctive(name: str, place: Place) -> bool:
    """There is one Louvre, but many cities have a natural history museum."""
    key = build_name_key(name)
    return key == build_name_key(place.name) or not all(map(is_everyday_word, key.split()))


def _build_approach(place: Place, location: Location, scope: Scope) -> Approach | None:
    is_from_place = (location.near or location.near_place_id) and not location.anchor
    # An unknown `near_place_id` resolves to the user's position, which is not requested.
    if not (is_from_place and scope.is_requested) or scope.center is None or scope.unresolved_name:
        return None
    return Approach(
        origin=scope.label.partition(" ")[2],
        walking_minutes=estimate_travel(scope.center, place, TravelMode.WALK).duration_minutes,
        driving_minutes=estimate_travel(scope.center, place, TravelMode.DRIVE).duration_minutes,
    )


def _build_result(
    place: Place, moment: Moment, duration: dt.timedelta, now: dt.datetime
) -> PlaceLookupResult:
    status = build_hours_status(place, get_card_time([place], moment, now) or now)
    week_hours = build_week_hours(place, status.date) or []
    return PlaceLookupResult(
        place=build_place_facts(place, moment, duration, now),
        city=find_nearest_city(place).name,
        district=place.district,
        address=place.address,
        description=place.description,
        admission=place.admission,
        visit_minutes=place.visit_minutes,
        closed_weekdays=[f"{day.date:%A}" for day in week_hours if day.intervals == []],
        local_now=now.astimezone(ZoneInfo(place.time_zone)),
        visit_date=moment.date,
        visit_at=moment.start,
        next_opening=status.upcoming[0].start if status.opens_at else None,
    )


async def _find_places(
    db: AsyncSession, lookup: PlaceLookup, center: HasCoordinates | None
) -> tuple[list[Place], list[str]]:
    """Return the places that `lookup` identifies, and its names that match no place."""
    if lookup.place_id:
        place_ids = dict.fromkeys([lookup.place_id, *lookup.other_place_ids])
        return list(filter(None, [await db.get(Place, place_id) for place_id in place_ids])), []

    places: list[Place] = []
    unknown_names = []
    for name in filter(None, [lookup.name, *lookup.other_names]):
        place = await _find_place(db, lookup, name, center)
        if place is None:
            unknown_names.append(name)
        elif place not in places:
            places.append(place)
            center = center or place
    return places, unknown_names


async def _find_place(
    db: AsyncSession, lookup: PlaceLookup, name: str, center: HasCoordinates | None
) -> Place | None:
    if find_kind_term(name):
        return await find_place_of_kind(db, name, center) if center else None
    is_local = lookup.location.area or lookup.is_table_request or lookup.is_name_uncertain
    max_meters = MAX_LOCAL_DISTANCE_METERS if is_local else math.inf
    find_place = partial(find_named_place, db, center=center, max_meters=max_meters)
    place = await find_place(name=name, categories=lookup.categories)
    # The catalogue has "Bolhão market" as "Mercado do Bolhão".
    short_name, _, last_word = build_name_key(name).rpartition(" ")
    term = find_kind_term(last_word)
    if place is None and term and not all(map(is_everyday_word, short_name.split())):
        place = await find_place(name=short_name, categories=term.categories)
    if place is None or _is_named_after_sight(place, name):
        return None
    is_everyday_noun = name.islower() and is_everyday_word(build_name_key(name))
    is_strict = lookup.other_names or lookup.is_name_uncertain or is_everyday_noun
    return None if is_strict and not await _is_confident_match(db, place, name) else place


def _is_named_after_sight(place: Place, name: str) -> bool:
    """ "Nijo Castle" does not mean the hotel Rinn Nijo Castle North."""
    key = build_name_key(name)
    term = find_kind_term(key.rpartition(" ")[2])
    is_sight = term is not None and not set(SIGHT_CATEGORIES).isdisjoint(term.categories)
    is_business = place.category in (*FOOD_AND_DRINK_CATEGORIES, Category.HOTEL)
    return is_sight and is_business and build_name_key(place.name) != key


async def _is_confident_match(db: AsyncSession, place: Place, name: str) -> bool:
    """Almost any word occurs in the name of some bar, and a district's in that of some sight."""
    place_key, key = build_name_key(place.name), build_name_key(name)
    if place_key == key:
        return True
    if name.islower() and is_everyday_word(key) and place.quality_score < NOTABLE_SCORE:
        return False
    is_full_name = " " in key or is_generic_name(place_key.removeprefix(key))
    if place.category not in SIGHT_CATEGORIES and not (place_key.startswith(key) and is_full_name):
        return False
    area = await resolve_area(db, text=name, near=place)
    if area is None or area.kind == AreaKind.PLACE or build_name_key(area.name) != key:
        return True
    return compute_distance_meters(area, place) > MAX_LOCAL_DISTANCE_METERS
