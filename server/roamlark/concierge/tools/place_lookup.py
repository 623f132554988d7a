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
from roamlark.concierge.tools.schedule import resolve_schedule
from roamlark.core.geometry import HasCoordinates
from roamlark.places.cities import find_nearest_city
from roamlark.places.hours_schemas import build_hours_status
from roamlark.places.models import Place
from roamlark.places.named_places import find_named_place
from roamlark.places.schemas import PlaceId


class PlaceLookup(Visit):
    place_id: PlaceId | None = Field(default=None, description="An id from an earlier result")
    name: NameText | None = None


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


async def get_place(
    db: AsyncSession, context: TurnContext, lookup: PlaceLookup
) -> PlaceLookupResult:
    """Get one place by id or by name: its hours, price and address, or a table there."""
    place = await _find_place(db, context, lookup)
    if place is None:
        raise ToolProblemError(ProblemCode.PLACE_NOT_FOUND, subject=lookup.name or "that place")

    city = context.discussed_city = find_nearest_city(place)
    local_now = context.now.astimezone(ZoneInfo(place.time_zone))
    moment = resolve_schedule(lookup.schedule, local_now)
    is_table = lookup.is_table_request
    add_places_card(
        context, [place], moment, party_size=lookup.party_size, is_table_request=is_table
    )
    status = build_hours_status(place, get_card_time([place], moment, context.now) or context.now)
    return PlaceLookupResult(
        place=build_place_facts(place, moment, get_visit_duration(is_table), context.now),
        city=city.name,
        district=place.district,
        address=place.address,
        description=place.description,
        tags=place.tags,
        local_now=local_now,
        visit_date=moment.date,
        visit_at=moment.start,
        next_opening=status.upcoming[0].start if status.opens_at else None,
    )


async def _find_place(db: AsyncSession, context: TurnContext, lookup: PlaceLookup) -> Place | None:
    if lookup.place_id:
        return await db.get(Place, lookup.place_id)

    center: HasCoordinates | None = None
    if lookup.location != Location() or context.default_city:
        scope = await resolve_scope(db, context, lookup.location)
        center = scope.center or scope.city
    is_local = lookup.location.area or lookup.is_table_request
    return await find_named_place(
        db,
        name=lookup.name or "",
        center=center,
        max_meters=MAX_LOCAL_DISTANCE_METERS if is_local else math.inf,
    )
