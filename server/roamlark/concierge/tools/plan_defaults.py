"""The city and hotel that the user's trips imply for a request."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.schedule import ONE_DAY, DayInput, Schedule, resolve_day
from roamlark.concierge.trips import Trip, get_local_time
from roamlark.places.cities import City, find_nearest_city, get_city
from roamlark.places.models import Place
from roamlark.trip_planner.itinerary import Day


async def find_plan_hotel(db: AsyncSession, context: TurnContext) -> Place | None:
    """Return the hotel of the requested day, else of the next day in the default city."""
    days = [day for trip in context.trips for day in trip.list_remaining_days(context.now)]
    city = context.default_city
    local_days = [day for day in days if city and day.city.id == city.id]
    day = context.trip_day or next(iter(local_days or days), None)
    return await db.get(Place, day.hotel.id) if day and day.hotel else None


def find_trip_day(context: TurnContext, day_input: DayInput) -> tuple[Trip, Day] | None:
    for trip in context.trips:
        local_now = get_local_time(trip.list_remaining_days(context.now)[0], context.now)
        if day := trip.find_day(resolve_day(day_input, local_now)):
            return trip, day
    return None


def select_trip_day(context: TurnContext, day_input: DayInput | None) -> None:
    """Make a trip's city and hotel on that day the defaults, unless the topic is another city."""
    match = find_trip_day(context, day_input) if day_input and day_input != "today" else None
    if match is None:
        return
    trip, day = match
    city_ids = [city.id for city in trip.itinerary.cities]
    if context.discussed_city and context.discussed_city.id not in city_ids:
        return
    # A day of transfer starts in the previous city, so it keeps that city if it is the default.
    previous_day, city = trip.find_day(day.date - ONE_DAY), context.default_city
    if previous_day and city and previous_day.city.id == city.id != day.city.id:
        day = previous_day
    context.discussed_city, context.trip_day = get_city(day.city.id), day


def find_arrival_date(context: TurnContext, city: City) -> date | None:
    """Return the first day of a trip to `city`, unless the user is already there."""
    if context.position and find_nearest_city(context.position) == city:
        return None
    days = (day for trip in context.trips for day in trip.list_remaining_days(context.now))
    day = next((day for day in days if day.city.id == city.id), None)
    return day.date if day and day.date > get_local_time(day, context.now).date() else None


def add_arrival_date(context: TurnContext, schedule: Schedule, city: City) -> Schedule:
    """Before a trip, "breakfast" or "when does it open?" is not about today."""
    if schedule.date or schedule.minutes_from_now is not None:
        return schedule
    return schedule.model_copy(update={"date": find_arrival_date(context, city)})
