import datetime as dt
from enum import StrEnum
from uuid import UUID

from roamlark.core.schemas import ResponseModel
from roamlark.places.schemas import CityRead, PlaceSummary, TravelRead
from roamlark.trip_planner.requests import Meal


class TripDraftStatus(StrEnum):
    DRAFT = "draft"
    SAVED = "saved"
    SUPERSEDED = "superseded"
    PROPOSED = "proposed"
    APPLIED = "applied"
    OUTDATED = "outdated"
    """A proposal whose Plan has since been changed or deleted."""


class TripChange(StrEnum):
    ADDED = "added"
    CHANGED = "changed"
    REMOVED = "removed"


class TripStopRead(ResponseModel):
    place: PlaceSummary
    """Its hours are those of the stop's date."""
    meal: Meal | None
    time: str | None
    duration_minutes: int | None
    travel: TravelRead | None
    """From the previous stop, or from the hotel."""
    free_minutes: int
    """The time before this stop that neither a visit nor travel takes."""
    change: TripChange | None
    previous_time: str | None


class TripTransferRead(ResponseModel):
    origin_name: str
    destination_name: str
    time: str
    duration_minutes: int
    is_flight: bool
    is_overnight: bool
    """An overnight transfer follows the day's stops. Any other precedes them."""


class TripDayRead(ResponseModel):
    id: int
    number: int
    previous_number: int | None
    """Set if the revision swapped this day with another."""
    date: dt.date
    title: str | None
    city_name: str
    transfer: TripTransferRead | None
    arrival_time: str | None
    """When a transfer that left on an earlier day reaches the city."""
    stops: list[TripStopRead]
    removed_stops: list[TripStopRead]
    highlight_place_id: str | None
    note: str | None
    change: TripChange | None


class TripDraftRead(ResponseModel):
    id: UUID
    status: TripDraftStatus
    is_proposal: bool
    plan_id: UUID | None
    title: str
    city: CityRead
    start_date: dt.date
    end_date: dt.date
    previous_start_date: dt.date | None
    previous_end_date: dt.date | None
    stop_count: int
    needs_wheelchair_access: bool
    typical_price: str | None
    """The commonest price level of the meals, such as "€€", if most of them list one."""
    days: list[TripDayRead]
    """Empty in the chat card of a superseded draft. `GET /trip-drafts/{id}` has them."""
    removed_days: list[TripDayRead]


class TidyResultRead(ResponseModel):
    saved_travel_minutes: int
    unscheduled_names: list[str]
    """The stops that are closed or do not fit. They end the day, without a time."""
    undo_draft_id: UUID | None
    """Applying this draft restores the day. Null if nothing changed."""
