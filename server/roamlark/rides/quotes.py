from dataclasses import replace
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.rides import rules
from roamlark.rides.errors import PickupInPastError, PickupTooFarAheadError, SameLocationError
from roamlark.rides.locations import find_airports, is_near_city, resolve_location
from roamlark.rides.models import RideRequest
from roamlark.rides.quote_schemas import (
    RideContext,
    RideLocationInput,
    RideLocationKind,
    RideProblem,
    RideQuestion,
    RideQuoteInput,
)
from roamlark.rides.service import set_route


async def quote_ride(
    db: AsyncSession,
    runtime: Runtime,
    *,
    user_id: UUID,
    request: RideQuoteInput,
    context: RideContext,
) -> RideRequest | RideQuestion:
    """Store a draft ride, or return what the user must settle first."""
    pickup_source = request.pickup or _select_default_pickup(context)
    dropoff = await resolve_location(db, field="dropoff", source=request.dropoff, context=context)
    if isinstance(dropoff, RideQuestion):
        is_from_airport = pickup_source and pickup_source.kind == RideLocationKind.AIRPORT
        return await _omit_airports(dropoff, context) if is_from_airport else dropoff
    pickup = await resolve_location(db, field="pickup", source=pickup_source, context=context)
    if isinstance(pickup, RideQuestion):
        return replace(pickup, options=[name for name in pickup.options if name != dropoff.name])

    now = runtime.clock.now()
    ride = RideRequest(
        user_id=user_id,
        city_id=context.city.id,
        hotel_id=context.hotel.id if context.hotel else None,
        time_zone=context.city.time_zone,
        passenger_count=request.passenger_count,
        created_at=now,
    )
    set_route(ride, pickup=pickup, dropoff=dropoff)
    pickup_airports = await find_airports(pickup.name, context.city) if request.flight_at else []
    ride.pickup_at = rules.compute_pickup_time(
        request,
        drive=rules.estimate_drive(pickup, dropoff),
        is_from_airport=any(airport.label in pickup.name for airport in pickup_airports),
        time_zone=ride.time_zone,
        now=now,
    )
    try:
        rules.validate_route(pickup, dropoff)
        rules.validate_pickup_time(ride.pickup_at, now)
    except SameLocationError:
        return RideQuestion(RideProblem.SAME_LOCATION, "pickup", [])
    except PickupInPastError:
        return RideQuestion(RideProblem.PICKUP_IN_PAST, "time", [])
    except PickupTooFarAheadError:
        return RideQuestion(RideProblem.PICKUP_TOO_FAR_AHEAD, "time", [])

    db.add(ride)
    await db.flush()
    return ride


async def _omit_airports(question: RideQuestion, context: RideContext) -> RideQuestion:
    labels = {airport.label for airport in await find_airports("", context.city)}
    options = [name for name in question.options if name not in labels]
    return replace(question, options=options or question.options)


def _select_default_pickup(context: RideContext) -> RideLocationInput | None:
    if context.position and is_near_city(context.position, context.city):
        return RideLocationInput(kind=RideLocationKind.CURRENT_POSITION)
    if context.hotel and is_near_city(context.hotel, context.city):
        return RideLocationInput(kind=RideLocationKind.HOTEL)
    return None
