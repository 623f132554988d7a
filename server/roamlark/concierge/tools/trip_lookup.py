import datetime as dt
from itertools import pairwise

from pydantic import BaseModel, Field
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.card_references import TripReference
from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.base import NameText, ProblemCode, ToolProblemError
from roamlark.concierge.tools.place_facts import add_places_card
from roamlark.concierge.tools.plan_defaults import find_trip_day
from roamlark.concierge.tools.schedule import DayInput, Moment
from roamlark.concierge.trips import get_local_time
from roamlark.core.schemas import RequestModel
from roamlark.places.cities import get_city
from roamlark.places.models import Place
from roamlark.places.names import build_name_key, build_search_name
from roamlark.places.travel import TravelMode, estimate_travel
from roamlark.trip_planner.inputs import find_stop_name
from roamlark.trip_planner.itinerary import Day, Role, Stop
from roamlark.trip_planner.minutes import MINUTES_PER_DAY, convert_to_time
from roamlark.trip_planner.requests import Label, Meal
from roamlark.trip_planner.wording import describe_transfer


class TripLookup(RequestModel):
    """Leave every field out for the whole trip."""

    date: DayInput | None = None
    meal: Meal | None = None
    stop_name: NameText | None = None
    label: Label | None = Field(default=None, description="A category or tag, such as museum")
    shows_card: bool = Field(default=False, description="Show the draft's card again")

    @property
    def is_about_stops(self) -> bool:
        return bool(self.meal or self.stop_name or self.label)


class StopFacts(BaseModel):
    place_id: str
    name: str
    role: Role
    time: dt.time | None = None
    end_time: dt.time | None = None
    has_entry_fee: bool = False
    is_free: bool = False


class DayFacts(BaseModel):
    date: dt.date
    city: str
    stops: list[StopFacts]
    walking_meters: int
    """Between the day's stops, without the way from and to the hotel."""
    transfer: str | None = None
    transfer_destination: str | None = None


class TripFacts(BaseModel):
    today: dt.date
    days: list[DayFacts]

    @property
    def stops(self) -> list[StopFacts]:
        return [stop for day in self.days for stop in day.stops]


async def get_trip(db: AsyncSession, context: TurnContext, lookup: TripLookup) -> TripFacts:
    """Get the stops, meals, walking and entry fees of the trip under discussion, saved or not."""
    days = _select_days(context, lookup.date)
    if not days:
        raise ToolProblemError(ProblemCode.NO_TRIP_ON_DATE, options=["Plan a trip"])
    if lookup.date:
        context.discussed_city = get_city(days[0].city.id)

    if lookup.stop_name and not any(_select_stops(day, lookup) for day in days):
        name = await find_stop_name(db, itinerary=context.trips[0].itinerary, name=lookup.stop_name)
        lookup = lookup.model_copy(update={"stop_name": name or lookup.stop_name})
    matches = [(day, stop) for day in days for stop in _select_stops(day, lookup)]
    if lookup.shows_card and context.draft_id:
        context.cards.append(TripReference(draft_id=context.draft_id))
    elif len(matches) == 1:
        day, stop = matches[0]
        place = await db.get_one(Place, stop.place.id)
        moment = Moment(day.date, get_stop_start(day, stop, context.now))
        add_places_card(context, [place], moment, party_size=None, is_table_request=False)
    return TripFacts(
        today=get_local_time(days[0], context.now).date(),
        days=[_build_day_facts(day, lookup) for day in days],
    )


def find_next_stop(
    context: TurnContext, day_input: DayInput | None, meal: Meal | None
) -> tuple[Day, Stop] | None:
    """Return the first stop of the day, or its `meal`, that has not started."""
    for day in _select_days(context, day_input or "today"):
        minute = day.get_minute(context.now)
        for stop in _select_stops(day, TripLookup(meal=meal)):
            # A traveller who is late for a meal still goes there.
            if stop.span and (stop.span.end if meal else stop.span.start) >= minute:
                return day, stop
    return None


def get_stop_start(day: Day, stop: Stop, now: dt.datetime) -> dt.datetime | None:
    zone = get_local_time(day, now).tzinfo
    if stop.span is None:
        return None
    return dt.datetime.combine(day.date, convert_to_time(stop.span.start), zone)


def _select_days(context: TurnContext, day_input: DayInput | None) -> list[Day]:
    if day_input is None:
        return context.trips[0].list_remaining_days(context.now) if context.trips else []
    match = find_trip_day(context, day_input)
    return [match[1]] if match else []


def _select_stops(day: Day, lookup: TripLookup) -> list[Stop]:
    name_key = build_name_key(lookup.stop_name or "")
    return [
        stop
        for stop in day.stops
        if (lookup.meal is None or lookup.meal.value == stop.role.value)
        and (lookup.label is None or lookup.label in stop.place.labels)
        and f" {name_key}" in build_search_name(stop.place.name)
    ]


def _build_day_facts(day: Day, lookup: TripLookup) -> DayFacts:
    legs = [estimate_travel(first.place, second.place) for first, second in pairwise(day.stops)]
    return DayFacts(
        date=day.date,
        city=day.city.name,
        stops=list(map(_build_stop_facts, _select_stops(day, lookup))),
        walking_meters=sum(leg.distance_meters for leg in legs if leg.mode == TravelMode.WALK),
        transfer=describe_transfer(day.transfer) if day.transfer else None,
        transfer_destination=day.transfer.destination_name if day.transfer else None,
    )


def _build_stop_facts(stop: Stop) -> StopFacts:
    return StopFacts(
        place_id=stop.place.id,
        name=stop.place.name,
        role=stop.role,
        time=convert_to_time(stop.span.start) if stop.span else None,
        end_time=convert_to_time(stop.span.end % MINUTES_PER_DAY) if stop.span else None,
        has_entry_fee=stop.place.has_entry_fee,
        is_free=stop.place.price_level == 0,
    )
