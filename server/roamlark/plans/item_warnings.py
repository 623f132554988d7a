"""The reasons why an item will not work on its date and at its time."""

from datetime import date, datetime
from enum import StrEnum

from roamlark.places.hours import OpenState, get_open_state, list_open_intervals
from roamlark.places.models import Place, PlaceState
from roamlark.plans.models import PlanItem
from roamlark.plans.schedule import add_minutes
from roamlark.rides.models import RideStatus


class ItemWarning(StrEnum):
    PERMANENTLY_CLOSED = "permanently_closed"
    CLOSED_ALL_DAY = "closed_all_day"
    CLOSED_AT_TIME = "closed_at_time"
    CLOSES_DURING_VISIT = "closes_during_visit"
    RIDE_ON_OTHER_DATE = "ride_on_other_date"


def find_warning(item: PlanItem, day_date: date, starts_at: datetime | None) -> ItemWarning | None:
    if item.place:
        return _find_closure(item.place, day_date, starts_at, item.duration_minutes or 0)
    ride = item.ride
    if ride and ride.status != RideStatus.CANCELLED and ride.local_pickup_at.date() != day_date:
        return ItemWarning.RIDE_ON_OTHER_DATE
    return None


def _find_closure(
    place: Place, day_date: date, starts_at: datetime | None, duration_minutes: int
) -> ItemWarning | None:
    if place.state == PlaceState.CLOSED:
        return ItemWarning.PERMANENTLY_CLOSED
    if starts_at:
        ends_at = add_minutes(starts_at, duration_minutes)
        if get_open_state(place, starts_at, ends_at) != OpenState.CLOSED:
            return None
        if get_open_state(place, starts_at) == OpenState.OPEN:
            return ItemWarning.CLOSES_DURING_VISIT
    if list_open_intervals(place, day_date) == []:
        return ItemWarning.CLOSED_ALL_DAY
    return ItemWarning.CLOSED_AT_TIME if starts_at else None
