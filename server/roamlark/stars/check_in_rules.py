from datetime import datetime, timedelta

from roamlark.core.errors import InvalidRequestError
from roamlark.core.geometry import HasCoordinates, compute_distance_meters
from roamlark.stars.schemas import DevicePosition

CHECK_IN_RADIUS_METERS = 150
MAX_ACCURACY_METERS = 100
MAX_CHECK_IN_AGE = timedelta(hours=24)
# 1,200 km/h: an airliner's ground speed with a strong tailwind.
MAX_SPEED_METERS_PER_SECOND = 1200 / 3.6


class PositionMockedError(InvalidRequestError):
    code = "position_mocked"


class PositionImpreciseError(InvalidRequestError):
    code = "position_imprecise"


class TooFarError(InvalidRequestError):
    code = "check_in_too_far"


class TravelTooFastError(InvalidRequestError):
    code = "check_in_too_fast"


class CheckInExpiredError(InvalidRequestError):
    code = "check_in_expired"


def validate_position(position: DevicePosition, place: HasCoordinates) -> None:
    if position.is_mocked:
        raise PositionMockedError("position has is_mocked=True")
    if position.accuracy_meters > MAX_ACCURACY_METERS:
        raise PositionImpreciseError(f"accuracy_meters exceeds {MAX_ACCURACY_METERS=}")
    distance_meters = compute_distance_meters(position, place)
    if distance_meters > CHECK_IN_RADIUS_METERS:
        raise TooFarError(
            f"distance exceeds {CHECK_IN_RADIUS_METERS=}", distance_meters=round(distance_meters)
        )


def validate_age(occurred_at: datetime, now: datetime) -> None:
    if now - occurred_at > MAX_CHECK_IN_AGE:
        raise CheckInExpiredError(f"occurred_at is older than MAX_CHECK_IN_AGE={MAX_CHECK_IN_AGE}")


def validate_travel(
    origin: HasCoordinates, destination: HasCoordinates, duration: timedelta
) -> None:
    # A user between two places can be in range of both without moving.
    distance_meters = compute_distance_meters(origin, destination) - 2 * CHECK_IN_RADIUS_METERS
    if distance_meters > MAX_SPEED_METERS_PER_SECOND * duration.total_seconds():
        raise TravelTooFastError(f"speed exceeds {MAX_SPEED_METERS_PER_SECOND=:.0f}")
