from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import ConflictError, NotFoundError
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.places.cities import find_nearest_city
from roamlark.rides import rules
from roamlark.rides.drivers import get_driver
from roamlark.rides.errors import NoRideProviderError, RideAlreadyBookedError
from roamlark.rides.models import RideRequest, RideStatus
from roamlark.rides.schemas import RideLocation, RideUpdate

BOOKED_STATUSES = (RideStatus.REQUESTED, RideStatus.CONFIRMED)


async def get_ride(
    db: AsyncSession, *, ride_id: UUID, user_id: UUID, for_update: bool = False
) -> RideRequest:
    ride = await db.get(RideRequest, ride_id, with_for_update=for_update)
    if ride is None or ride.user_id != user_id:
        raise NotFoundError(f"ride_id={ride_id} not found for user_id={user_id}")
    return ride


async def list_booked_rides(
    db: AsyncSession, *, user_id: UUID, since: datetime
) -> list[RideRequest]:
    rides = await db.scalars(
        select(RideRequest)
        .where(
            RideRequest.user_id == user_id,
            RideRequest.status.in_(BOOKED_STATUSES),
            RideRequest.pickup_at >= since,
        )
        .order_by(RideRequest.pickup_at)
    )
    return list(rides)


async def update_ride(
    db: AsyncSession, runtime: Runtime, *, ride_id: UUID, user_id: UUID, changes: RideUpdate
) -> RideRequest:
    """Change a draft, or make a cancelled ride a draft again."""
    ride = await get_ride(db, ride_id=ride_id, user_id=user_id, for_update=True)
    if ride.status in BOOKED_STATUSES:
        raise RideAlreadyBookedError(f"ride_id={ride_id} has status={ride.status}")
    rules.validate_route(changes.pickup, changes.dropoff)
    set_route(ride, pickup=changes.pickup, dropoff=changes.dropoff)
    ride.pickup_at = rules.convert_to_utc(changes.pickup_at, ride.time_zone)
    rules.validate_pickup_time(ride.pickup_at, runtime.clock.now())
    ride.passenger_count = changes.passenger_count
    _clear_booking(ride)
    notify_ride_change(db, runtime, ride)
    return ride


async def book_ride(
    db: AsyncSession, runtime: Runtime, *, ride_id: UUID, user_id: UUID, driver_id: str | None
) -> RideRequest:
    """Record the hand-off to the provider or to `driver_id`. A repeated call changes nothing."""
    ride = await get_ride(db, ride_id=ride_id, user_id=user_id, for_update=True)
    if ride.status in BOOKED_STATUSES:
        return ride
    if ride.status == RideStatus.CANCELLED:
        raise ConflictError(f"ride_id={ride_id} is cancelled")
    rules.validate_pickup_time(ride.pickup_at, runtime.clock.now())

    if driver_id is not None:
        driver = await get_driver(db, driver_id=driver_id, pickup_at=ride.pickup_at)
        ride.provider_name = driver.name
        ride.driver_phone = driver.phone
    elif provider := runtime.adapters.ride_provider:
        ride.provider_name = provider.name
        ride.booking_reference = uuid4()
    else:
        raise NoRideProviderError("driver_id is required because no ride provider is configured")
    ride.status = RideStatus.REQUESTED
    notify_ride_change(db, runtime, ride)
    return ride


async def cancel_ride(
    db: AsyncSession, runtime: Runtime, *, ride_id: UUID, user_id: UUID
) -> RideRequest:
    ride = await get_ride(db, ride_id=ride_id, user_id=user_id, for_update=True)
    ride.status = RideStatus.CANCELLED
    notify_ride_change(db, runtime, ride)
    return ride


def set_route(ride: RideRequest, *, pickup: RideLocation, dropoff: RideLocation) -> None:
    """Store both locations. The time zone follows the pickup if it has coordinates."""
    ride.pickup, ride.pickup_address = pickup.name, pickup.address
    ride.pickup_lat, ride.pickup_lng = pickup.lat, pickup.lng
    ride.dropoff, ride.dropoff_address = dropoff.name, dropoff.address
    ride.dropoff_lat, ride.dropoff_lng = dropoff.lat, dropoff.lng
    if pickup.coordinates:
        ride.time_zone = find_nearest_city(pickup.coordinates).time_zone


def notify_ride_change(db: AsyncSession, runtime: Runtime, ride: RideRequest) -> None:
    topics = [Topic.RIDES, Topic.CHAT, Topic.PLANS, Topic.TODAY]
    notify_after_commit(db, runtime, user_ids=[ride.user_id], topics=topics)


def _clear_booking(ride: RideRequest) -> None:
    ride.status = RideStatus.DRAFT
    ride.is_declined = False
    ride.booking_reference = None
    ride.provider_name = ride.driver_phone = ride.external_ref = ride.provider_note = None
