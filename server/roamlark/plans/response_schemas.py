"""Each date-time carries the UTC offset of its destination."""

import datetime as dt
from uuid import UUID

from pydantic import Field

from roamlark.core.schemas import ResponseModel
from roamlark.places.schemas import CityRead, PlaceSummary, TravelRead
from roamlark.plans.item_warnings import ItemWarning
from roamlark.plans.models import MAX_GUEST_COUNT, ItemKind, Rsvp
from roamlark.rides.models import RideStatus


class PlanRideRead(ResponseModel):
    """Only the ride's own user receives the names, which can be a home address."""

    id: UUID
    status: RideStatus
    pickup_at: dt.datetime
    pickup_name: str | None
    dropoff_name: str | None


class PlanLegRead(TravelRead):
    from_item_id: UUID


class PlanItemRead(ResponseModel):
    id: UUID
    kind: ItemKind
    time: str | None
    starts_at: dt.datetime | None
    duration_minutes: int | None
    note: str | None
    place: PlaceSummary | None
    """Its `hours` describe the item's date and time, not the present."""
    ride: PlanRideRead | None
    leg: PlanLegRead | None
    warning: ItemWarning | None
    late_minutes: int


class PlanDayRead(ResponseModel):
    day: int
    date: dt.date
    title: str | None
    city: CityRead | None
    starts_at: dt.datetime
    ends_at: dt.datetime
    items: list[PlanItemRead]


class GuestRead(ResponseModel):
    id: UUID
    name: str
    rsvp: Rsvp
    is_viewer: bool
    is_invited_by_name: bool
    invitation_url: str | None
    """The personal link, for the owner, until the guest has joined."""


class PlanSummary(ResponseModel):
    id: UUID
    title: str
    start_date: dt.date
    end_date: dt.date
    starts_at: dt.datetime
    ends_at: dt.datetime
    city: CityRead | None
    owner_name: str
    is_owner: bool
    rsvp: Rsvp | None
    """The viewer's answer. Null for the owner and for a viewer who has not joined."""
    guest_names: list[str]
    """The guests who have not declined."""
    stop_count: int
    updated_at: dt.datetime


class PlanDetail(PlanSummary):
    version: int
    share_url: str | None
    days: list[PlanDayRead]
    guests: list[GuestRead] = Field(max_length=MAX_GUEST_COUNT)


class PlanPage(ResponseModel):
    items: list[PlanSummary]
    next_offset: int | None


class InviteeRead(ResponseModel):
    id: UUID
    name: str


class InvitationRead(ResponseModel):
    plan: PlanSummary
    invitees: list[InviteeRead]
    """The unanswered invitations that the viewer can take with this link."""
    suggested_guest_id: UUID | None


class TodayRead(ResponseModel):
    plans: list[PlanSummary]
    """Current and upcoming Plans, earliest first."""
    rides: list[PlanRideRead]
