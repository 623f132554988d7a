import datetime as dt
import math
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.base import NameText, ProblemCode, ToolProblemError
from roamlark.concierge.tools.locations import MAX_LOCAL_DISTANCE_METERS, Location, resolve_scope
from roamlark.concierge.tools.place_facts import (
    PlaceFacts,
    add_places_card,
    build_place_facts,
    get_card_time,
    get_visit_duration,
)
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.schedule import Moment, resolve_schedule
from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import SIGHT_CATEGORIES
from roamlark.places.cities import find_nearest_city
from roamlark.places.hours_schemas import build_hours_status
from roamlark.places.models import Place
from roamlark.places.named_places import find_named_place
from roamlark.places.names import build_name_key
from roamlark.places.schemas import PlaceId

MAX_OTHER_NAME_COUNT = 2


class PlaceLookup(Visit):
    place_id: PlaceId | None = Field(default=None, description="An id from an earlier result")
    name: NameText | None = None
    other_names: list[NameText] = Field(
        default_factory=list,
        max_length=MAX_OTHER_NAME_COUNT,
        description="Places to compare with `name`",
    )
    is_name_uncertain: bool = Field(
        default=False, description="`name` may be no name at all, so accept only a close match"
    )


class PlaceLookupResult(BaseModel):
    place: PlaceFacts
    city: str
    district: str | None = None
    address: str | None = None
    description: str | None = None
    tags: list[str] = Field(default_factory=list)
    local_now: dt.datetime
    visit_date: dt.date | None = None
    visit_at: dt.datetime | None = None
    next_opening: dt.datetime | None = None
    others: list["PlaceLookupResult"] = Field(default_factory=list)
    unknown_names: list[str] = Field(default_factory=list)


async def get_place(
    db: AsyncSession, context: TurnContext, lookup: PlaceLookup
) -> PlaceLookupResult:
    """Get a place by id or by name: its hours, price and address, or a table there."""
    places, unknown_names = await _find_places(db, context, lookup)
    if not places:
        raise ToolProblemError(ProblemCode.PLACE_NOT_FOUND, subject=lookup.name or "that place")

    context.discussed_city = find_nearest_city(places[0])
    local_now = context.now.astimezone(ZoneInfo(places[0].time_zone))
    moment = resolve_schedule(lookup.schedule, local_now)
    is_table = lookup.is_table_request
    add_places_card(
        context, places, moment, party_size=lookup.party_size, is_table_request=is_table
    )
    duration = get_visit_duration(is_table)
    result, *others = (_build_result(place, moment, duration, context.now) for place in places)
    return result.model_copy(update={"others": others, "unknown_names": unknown_names})


def _build_result(
    place: Place, moment: Moment, duration: dt.timedelta, now: dt.datetime
) -> PlaceLookupResult:
    status = build_hours_status(place, get_card_time([place], moment, now) or now)
    return PlaceLookupResult(
        place=build_place_facts(place, moment, duration, now),
        city=find_nearest_city(place).name,
        district=place.district,
        address=place.address,
        description=place.description,
        tags=place.tags,
        local_now=now.astimezone(ZoneInfo(place.time_zone)),
        visit_date=moment.date,
        visit_at=moment.start,
        next_opening=status.upcoming[0].start if status.opens_at else None,
    )


async def _find_places(
    db: AsyncSession, context: TurnContext, lookup: PlaceLookup
) -> tuple[list[Place], list[str]]:
    """Return the places that `lookup` identifies, and its names that match no place."""
    if lookup.place_id:
        place = await db.get(Place, lookup.place_id)
        return [place] if place else [], []

    center: HasCoordinates | None = None
    if lookup.location != Location() or context.default_city:
        scope = await resolve_scope(db, context, lookup.location)
        center = scope.center or scope.city
    is_local = lookup.location.area or lookup.is_table_request or lookup.is_name_uncertain
    is_strict = lookup.other_names or lookup.is_name_uncertain
    max_meters = MAX_LOCAL_DISTANCE_METERS if is_local else math.inf
    places: list[Place] = []
    unknown_names = []
    for name in filter(None, [lookup.name, *lookup.other_names]):
        place = await find_named_place(db, name=name, center=center, max_meters=max_meters)
        if place is None or (is_strict and not _is_confident_match(place, name)):
            unknown_names.append(name)
        elif place not in places:
            places.append(place)
            center = center or place
    return places, unknown_names


def _is_confident_match(place: Place, name: str) -> bool:
    """Almost any word occurs in the name of some bar, so "heads or tails" would find two."""
    is_prefix = build_name_key(place.name).startswith(build_name_key(name))
    return is_prefix or place.category in SIGHT_CATEGORIES
