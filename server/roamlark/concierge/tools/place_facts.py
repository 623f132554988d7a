"""What a provider may know of a place, and the card that shows places."""

import datetime as dt
from collections.abc import Sequence
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field

from roamlark.concierge.card_references import PlacesReference
from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.schedule import Moment
from roamlark.concierge.tools.scopes import get_local_position
from roamlark.core.geometry import compute_distance_meters
from roamlark.places.categories import Category
from roamlark.places.hours import OpenState, get_open_state, list_open_intervals
from roamlark.places.hours_schemas import HoursIntervalRead, build_hours_status
from roamlark.places.models import Place
from roamlark.places.prices import format_price

MEAL_DURATION = dt.timedelta(minutes=90)
MIN_VISIT_DURATION = dt.timedelta(minutes=15)


class PlaceFacts(BaseModel):
    id: str
    name: str
    kind: str
    category: Category | None = None
    tags: list[str] = Field(default_factory=list)
    price: str | None = None
    price_level: int | None = None
    open_state: OpenState
    """For the whole visit that was asked about, or else at this moment."""
    hours: list[HoursIntervalRead] | None = None
    """On the day of the visit, or else today. Empty when closed all day."""
    closes_at: str | None = None
    has_phone: bool = False
    has_website: bool = False


def get_visit_duration(is_table_request: bool) -> dt.timedelta:
    return MEAL_DURATION if is_table_request else MIN_VISIT_DURATION


def get_visit_state(place: Place, moment: Moment, duration: dt.timedelta) -> OpenState | None:
    """Return None if no visit time was given."""
    if moment.start:
        return get_open_state(place, moment.start, moment.start + duration)
    if moment.date is None:
        return None
    intervals = list_open_intervals(place, moment.date)
    if intervals is None:
        return OpenState.UNKNOWN
    return OpenState.OPEN if intervals else OpenState.CLOSED


def build_place_facts(
    place: Place, moment: Moment, duration: dt.timedelta, now: dt.datetime
) -> PlaceFacts:
    status = build_hours_status(place, get_card_time([place], moment, now) or now)
    return PlaceFacts(
        id=place.id,
        name=place.name,
        kind=place.kind,
        category=place.category,
        tags=place.tags,
        price=format_price(place),
        price_level=place.effective_price_level,
        open_state=get_visit_state(place, moment, duration) or status.state,
        hours=status.intervals,
        closes_at=status.closes_at,
        has_phone=bool(place.phone),
        has_website=bool(place.website),
    )


def get_card_time(places: Sequence[Place], moment: Moment, now: dt.datetime) -> dt.datetime | None:
    """Return the time for which cards show hours, or None for the current time."""
    if moment.start:
        return None if moment.start == now else moment.start
    zone = ZoneInfo(places[0].time_zone)
    if moment.date is None or moment.date == now.astimezone(zone).date():
        return None
    # With a date alone, use the first hour from noon at which most of the places are open.
    hours = [*range(12, 24), *range(6, 12)]
    times = [dt.datetime.combine(moment.date, dt.time(hour), zone) for hour in hours]
    return max(
        times,
        key=lambda time: sum(get_open_state(place, time) == OpenState.OPEN for place in places),
    )


def add_places_card(
    context: TurnContext,
    places: Sequence[Place],
    moment: Moment,
    *,
    party_size: int | None,
    is_table_request: bool,
) -> None:
    position = get_local_position(context, places[0])
    distances_meters = {
        place.id: round(compute_distance_meters(position, place)) for place in places if position
    }
    context.cards.append(
        PlacesReference(
            place_ids=[place.id for place in places],
            distances_meters=distances_meters,
            visit_at=get_card_time(places, moment, context.now),
            party_size=party_size,
            is_table_request=is_table_request,
        )
    )
