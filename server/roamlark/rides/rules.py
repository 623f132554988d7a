"""Rules for a ride's route and pickup time."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from roamlark.core.geometry import compute_distance_meters
from roamlark.places.travel import TravelEstimate, TravelMode, estimate_travel
from roamlark.rides.errors import PickupInPastError, PickupTooFarAheadError, SameLocationError
from roamlark.rides.quote_schemas import RideQuoteInput
from roamlark.rides.schemas import RideLocation

DEFAULT_LEAD_TIME = timedelta(minutes=15)
CHECK_IN_TIME = timedelta(hours=2)
DISEMBARKING_TIME = timedelta(minutes=45)
UNKNOWN_DRIVE_MINUTES = 60
MAX_DAYS_AHEAD = 365
MIN_DISTANCE_METERS = 50


def estimate_drive(pickup: RideLocation, dropoff: RideLocation) -> TravelEstimate | None:
    if pickup.coordinates is None or dropoff.coordinates is None:
        return None
    return estimate_travel(pickup.coordinates, dropoff.coordinates, TravelMode.DRIVE)


def convert_to_utc(local_time: datetime, time_zone: str) -> datetime:
    return local_time.replace(tzinfo=ZoneInfo(time_zone)).astimezone(UTC)


def compute_pickup_time(
    request: RideQuoteInput,
    *,
    drive: TravelEstimate | None,
    is_from_airport: bool,
    time_zone: str,
    now: datetime,
) -> datetime:
    """Return the pickup time in UTC, where arithmetic is unaffected by a clock change."""
    drive_time = timedelta(minutes=drive.duration_minutes if drive else UNKNOWN_DRIVE_MINUTES)
    if request.pickup_at:
        return convert_to_utc(request.pickup_at, time_zone)
    margin = timedelta(minutes=request.margin_minutes or 0)
    if request.arrive_by:
        return _round_down(convert_to_utc(request.arrive_by, time_zone) - margin - drive_time)
    if request.flight_at:
        margin = margin or (DISEMBARKING_TIME if is_from_airport else CHECK_IN_TIME)
        offset = margin if is_from_airport else -margin - drive_time
        return _round_down(convert_to_utc(request.flight_at, time_zone) + offset)
    return _round_down(now + DEFAULT_LEAD_TIME)


def validate_pickup_time(pickup_at: datetime, now: datetime) -> None:
    if pickup_at < now.replace(second=0, microsecond=0):
        raise PickupInPastError(f"pickup_at={pickup_at} is before now={now}")
    if pickup_at > now + timedelta(days=MAX_DAYS_AHEAD):
        raise PickupTooFarAheadError(
            f"pickup_at={pickup_at} exceeds {MAX_DAYS_AHEAD=}", max_days=MAX_DAYS_AHEAD
        )


def validate_route(pickup: RideLocation, dropoff: RideLocation) -> None:
    if pickup.coordinates and dropoff.coordinates:
        distance_meters = compute_distance_meters(pickup.coordinates, dropoff.coordinates)
        is_same_location = distance_meters < MIN_DISTANCE_METERS
    else:
        is_same_location = pickup.name.casefold() == dropoff.name.casefold()
    if is_same_location:
        raise SameLocationError("pickup and dropoff are the same location")


def _round_down(time: datetime) -> datetime:
    return time.replace(minute=time.minute // 5 * 5, second=0, microsecond=0)
