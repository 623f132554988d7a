import datetime as dt
import re
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.card_references import RideReference
from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.base import NameText, ProblemCode, ToolProblemError
from roamlark.concierge.tools.plan_defaults import find_plan_hotel, select_trip_day
from roamlark.concierge.tools.ride_cities import resolve_ride_city
from roamlark.concierge.tools.schedule import DayPart, Schedule, resolve_schedule
from roamlark.concierge.tools.trip_lookup import find_next_stop, get_stop_start
from roamlark.core.masking import mask_text
from roamlark.core.schemas import RequestModel
from roamlark.places.models import Place
from roamlark.rides import quotes
from roamlark.rides.cards import build_ride_read
from roamlark.rides.locations import is_near_city
from roamlark.rides.quote_schemas import (
    RideContext,
    RideLocationInput,
    RideLocationKind,
    RideProblem,
    RideQuestion,
    RideQuoteInput,
)
from roamlark.rides.schemas import PassengerCount, RideLocation, RideRead
from roamlark.trip_planner.requests import Meal

TimeKind = Literal["pickup_at", "arrive_by", "flight_at"]
StopInput = Literal["next"] | Meal

AIRPORT_CODE_PATTERN = re.compile(r"\([A-Z]{3}\)")
HOTEL_ALIAS = "your hotel"
MAX_MARGIN_MINUTES = 360
DEFAULT_OPTION_HOURS = (6, 9, 13, 18)
OPTION_HOURS_BY_DAY_PART: dict[DayPart | None, tuple[int, ...]] = {
    DayPart.BREAKFAST: (5, 6, 7, 8),
    DayPart.MORNING: (6, 7, 8, 9, 10),
    DayPart.LUNCH: (12, 13, 14),
    DayPart.AFTERNOON: (13, 14, 15, 16, 17),
    DayPart.EVENING: (18, 19, 20, 21, 22),
    DayPart.LATE: (21, 22, 23),
}
# A ride to a stop that starts sooner than this leaves at once.
MIN_STOP_LEAD_TIME = dt.timedelta(hours=1)


class RideQuery(RequestModel):
    city: NameText | None = None
    pickup: RideLocationInput | None = Field(
        default=None, description="Defaults to the user's position or hotel"
    )
    dropoff: RideLocationInput | None = None
    dropoff_stop: StopInput | None = Field(
        default=None, description="A stop of the user's trip on that day, instead of `dropoff`"
    )
    schedule: Schedule = Field(default_factory=Schedule)
    time_kind: TimeKind = Field(default="pickup_at", description="What `schedule` is the time of")
    margin_minutes: Annotated[int, Field(ge=0, le=MAX_MARGIN_MINUTES)] | None = Field(
        default=None, description="Time to spare before an arrival or a flight, or after a landing"
    )
    passenger_count: PassengerCount = 1


class RideQuote(BaseModel):
    pickup: str
    dropoff: str
    pickup_at: dt.datetime
    local_now: dt.datetime
    stop_place_id: str | None = None
    """The place that `dropoff_stop` meant."""
    unlocated_address: str | None = None
    has_estimate: bool
    vehicle_count: int | None = None
    estimate: str | None = None
    arrival_at: dt.datetime | None = None
    """Like `estimate`, left out for a ride from or to the user's position or hotel."""

    def mark_airports(self, query: RideQuery) -> None:
        """Set the kind of each end of `query` whose name resolved to an airport."""
        for end, name in ((query.pickup, self.pickup), (query.dropoff, self.dropoff)):
            if end and AIRPORT_CODE_PATTERN.search(name):
                end.kind = RideLocationKind.AIRPORT


async def quote_ride(db: AsyncSession, context: TurnContext, query: RideQuery) -> RideQuote:
    """Draft a ride with a fare estimate. The user books it by tapping the card."""
    query = _resolve_dropoff_stop(context, query)
    select_trip_day(context, query.schedule.date)
    city = context.discussed_city = await resolve_ride_city(
        db, context, city_name=query.city, pickup=query.pickup, dropoff=query.dropoff
    )
    local_now = context.now.astimezone(ZoneInfo(city.time_zone))
    moment = resolve_schedule(query.schedule, local_now)
    if _lacks_time(query):
        hours = OPTION_HOURS_BY_DAY_PART.get(query.schedule.day_part, DEFAULT_OPTION_HOURS)
        options = [f"At {hour:02}:00" for hour in hours]
        raise ToolProblemError(ProblemCode.TIME_REQUIRED, options=options)

    request = RideQuoteInput(
        pickup=query.pickup,
        dropoff=query.dropoff,
        margin_minutes=query.margin_minutes,
        passenger_count=query.passenger_count,
    )
    if moment.start and (moment.start > local_now or query.time_kind != "pickup_at"):
        request = request.model_copy(update={query.time_kind: moment.start.replace(tzinfo=None)})
    hotel = await find_plan_hotel(db, context)
    local_hotel = hotel if hotel and is_near_city(hotel, city) else None
    # Where the user stands now says little about where they will be on a later day.
    is_later_day = moment.date is not None and moment.date > local_now.date()
    is_to_hotel = query.dropoff is not None and query.dropoff.kind == RideLocationKind.HOTEL
    if is_later_day and local_hotel and not (query.pickup or is_to_hotel):
        request.pickup = RideLocationInput(kind=RideLocationKind.HOTEL)
    ride = await quotes.quote_ride(
        db,
        context.runtime,
        user_id=context.user.id,
        request=request,
        context=RideContext(city, context.position, local_hotel),
    )
    if isinstance(ride, RideQuestion):
        raise _convert_question(ride, hotel)
    context.cards.append(RideReference(ride_id=ride.id))
    quote = _build_quote(build_ride_read(ride, context.runtime), context, hotel, local_now)
    quote.stop_place_id = query.dropoff.place_id if query.dropoff and query.dropoff_stop else None
    return quote


def _lacks_time(query: RideQuery) -> bool:
    """A car needs a clock time. Only the arrival at a meal can use the meal's usual time."""
    schedule = query.schedule
    if schedule.time or schedule.minutes_from_now is not None:
        return False
    if schedule.day_part:
        return query.time_kind != "arrive_by"
    return schedule.date is not None or query.time_kind == "flight_at"


def _resolve_dropoff_stop(context: TurnContext, query: RideQuery) -> RideQuery:
    if query.dropoff or query.dropoff_stop is None:
        return query
    meal = query.dropoff_stop if isinstance(query.dropoff_stop, Meal) else None
    match = find_next_stop(context, query.schedule.date, meal)
    if match is None:
        return query
    day, stop = match
    dropoff = RideLocationInput(kind=RideLocationKind.PLACE, place_id=stop.place.id)
    query = query.model_copy(update={"dropoff": dropoff})
    start = get_stop_start(day, stop, context.now)
    has_time = query.schedule.time or query.schedule.minutes_from_now is not None
    if not has_time and start and start - context.now >= MIN_STOP_LEAD_TIME:
        query.schedule, query.time_kind = Schedule(date=day.date, time=start.time()), "arrive_by"
    elif not has_time:
        query.schedule = Schedule()
    return query


def _convert_question(question: RideQuestion, hotel: Place | None) -> ToolProblemError:
    match question.problem:
        case RideProblem.PICKUP_IN_PAST:
            return ToolProblemError(ProblemCode.PICKUP_IN_PAST, options=["Now", "Tomorrow instead"])
        case RideProblem.PICKUP_TOO_FAR_AHEAD:
            return ToolProblemError(ProblemCode.TOO_FAR_AHEAD, options=["Tomorrow instead"])
        case RideProblem.TOO_FAR_TO_DRIVE:
            return ToolProblemError(ProblemCode.TOO_FAR_TO_DRIVE, options=["A car to the airport"])
        case RideProblem.SAME_LOCATION:
            return ToolProblemError(ProblemCode.PICKUP_EQUALS_DROPOFF)
    is_airport = question.problem != RideProblem.MISSING_LOCATION and bool(question.options)
    code = ProblemCode(f"{question.field}{'_airport' if is_airport else ''}_required")
    options = ["My hotel" if hotel and name == hotel.name else name for name in question.options]
    return ToolProblemError(code, options=options)


def _build_quote(
    ride: RideRead, context: TurnContext, hotel: Place | None, local_now: dt.datetime
) -> RideQuote:
    ends = (ride.pickup, ride.dropoff)
    pickup_alias, dropoff_alias = (_get_private_alias(end, context, hotel) for end in ends)
    unlocated_names = [end.name for end in ends if end.coordinates is None]
    quote = RideQuote(
        pickup=pickup_alias or mask_text(ride.pickup.name),
        dropoff=dropoff_alias or mask_text(ride.dropoff.name),
        pickup_at=ride.pickup_at,
        local_now=local_now,
        unlocated_address=mask_text(unlocated_names[0]) if unlocated_names else None,
        has_estimate=ride.estimate is not None,
        vehicle_count=ride.estimate.vehicle_count if ride.estimate else None,
    )
    if not (pickup_alias or dropoff_alias):
        quote.estimate = ride.estimate.text if ride.estimate else None
        quote.arrival_at = ride.arrival_at
    return quote


def _get_private_alias(end: RideLocation, context: TurnContext, hotel: Place | None) -> str | None:
    """Return the words that stand in for an end of the ride that would locate the user."""
    if context.position and end.coordinates == context.position:
        return "where you are"
    return HOTEL_ALIAS if hotel and (end.lat, end.lng) == (hotel.lat, hotel.lng) else None
