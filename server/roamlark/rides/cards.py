"""Builds what the app, and what an AI provider, may see of a ride."""

import re
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.adapters.ride import RideProvider
from roamlark.core.runtime import Runtime
from roamlark.places.cities import find_nearest_city, get_city
from roamlark.places.travel import TravelEstimate
from roamlark.rides.fares import FareEstimate, estimate_fare
from roamlark.rides.models import RideRequest, RideStatus
from roamlark.rides.rules import estimate_drive
from roamlark.rides.schemas import RideLocation, RideRead

MAX_METERED_DISTANCE_METERS = 200_000


def build_ride_read(ride: RideRequest, runtime: Runtime) -> RideRead:
    provider = runtime.adapters.ride_provider
    pickup, dropoff = _get_route(ride)
    drive = estimate_drive(pickup, dropoff)
    arrival_at = ride.pickup_at + timedelta(minutes=drive.duration_minutes) if drive else None
    return RideRead(
        id=ride.id,
        status=ride.status,
        pickup=pickup,
        dropoff=dropoff,
        pickup_at=ride.local_pickup_at,
        arrival_at=arrival_at.astimezone(ZoneInfo(ride.time_zone)) if arrival_at else None,
        duration_minutes=drive.duration_minutes if drive else None,
        passenger_count=ride.passenger_count,
        estimate=_estimate_ride_fare(ride, drive, provider) if drive and provider else None,
        provider_name=ride.provider_name or (provider.name if provider else None),
        handoff_url=_build_handoff_url(ride, provider),
        driver_phone=ride.driver_phone,
        external_ref=ride.external_ref,
        provider_note=ride.provider_note,
        is_declined=ride.is_declined,
    )


async def load_ride_reads(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, ride_ids: Iterable[UUID]
) -> dict[UUID, RideRead]:
    rides = await db.scalars(
        select(RideRequest).where(RideRequest.user_id == user_id, RideRequest.id.in_(ride_ids))
    )
    return {ride.id: build_ride_read(ride, runtime) for ride in rides}


def _get_route(ride: RideRequest) -> tuple[RideLocation, RideLocation]:
    pickup = RideLocation(
        name=ride.pickup, address=ride.pickup_address, lat=ride.pickup_lat, lng=ride.pickup_lng
    )
    dropoff = RideLocation(
        name=ride.dropoff, address=ride.dropoff_address, lat=ride.dropoff_lat, lng=ride.dropoff_lng
    )
    return pickup, dropoff


def _estimate_ride_fare(
    ride: RideRequest, drive: TravelEstimate, provider: RideProvider
) -> FareEstimate | None:
    """The provider's rates say nothing about a catalogue driver or a long-distance ride."""
    table, coordinates = provider.fare_table, _get_route(ride)[0].coordinates
    if table is None or coordinates is None:
        return None
    if ride.driver_phone or drive.distance_meters > MAX_METERED_DISTANCE_METERS:
        return None
    fare = table.find_fare(
        country_code=find_nearest_city(coordinates).country_code,
        city_name=get_city(ride.city_id).name,
    )
    if fare is None:
        return None
    return estimate_fare(
        table,
        fare,
        distance_meters=drive.distance_meters,
        duration_minutes=drive.duration_minutes,
        passenger_count=ride.passenger_count,
    )


def _build_handoff_url(ride: RideRequest, provider: RideProvider | None) -> str | None:
    if ride.status == RideStatus.CANCELLED:
        return None
    if ride.driver_phone:
        return "tel:" + re.sub(r"[^+\d]", "", ride.driver_phone)
    if provider is None or ride.booking_reference is None:
        return None
    pickup, dropoff = _get_route(ride)
    return provider.build_link(
        reference=ride.booking_reference,
        pickup=pickup,
        dropoff=dropoff,
        pickup_at=ride.local_pickup_at,
        passenger_count=ride.passenger_count,
    )
