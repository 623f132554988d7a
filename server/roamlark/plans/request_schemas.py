import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from roamlark.core.schemas import RequestModel
from roamlark.places.schemas import CityId, PlaceId
from roamlark.plans.models import (
    MAX_DAY_COUNT,
    MAX_ITEM_COUNT,
    MAX_NOTE_LENGTH,
    MAX_TITLE_LENGTH,
    ItemKind,
    Rsvp,
)
from roamlark.users.schemas import Name


def validate_clock_time(time: dt.time) -> dt.time:
    if time.tzinfo or time.second or time.microsecond:
        raise ValueError("must have the form HH:mm")
    return time


PlanTitle = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
PlanDate = Annotated[dt.date, Field(ge=dt.date(2000, 1, 1), le=dt.date(2100, 1, 1))]
DayNumber = Annotated[int, Field(ge=1, le=MAX_DAY_COUNT)]
ItemIndex = Annotated[int, Field(ge=0, le=MAX_ITEM_COUNT)]
ClockTime = Annotated[dt.time, AfterValidator(validate_clock_time)]
DurationMinutes = Annotated[int, Field(ge=1, le=24 * 60)]
NoteText = Annotated[str, Field(min_length=1, max_length=MAX_NOTE_LENGTH)]
RsvpAnswer = Literal[Rsvp.GOING, Rsvp.MAYBE, Rsvp.DECLINED]


class PlanCreate(RequestModel):
    id: UUID
    title: PlanTitle
    city_id: CityId | None = None
    start_date: PlanDate
    end_date: PlanDate


class PlanUpdate(RequestModel):
    """An absent or null field keeps its value."""

    title: PlanTitle | None = None
    city_id: CityId | None = None
    start_date: PlanDate | None = None
    end_date: PlanDate | None = None


class PlanDayUpdate(RequestModel):
    city_id: CityId


class PlanItemCreate(RequestModel):
    """Without `index`, a timed item goes where its time belongs and an untimed one goes last."""

    id: UUID
    day: DayNumber
    index: ItemIndex | None = None
    kind: ItemKind
    place_id: PlaceId | None = None
    ride_id: UUID | None = None
    time: ClockTime | None = None
    duration_minutes: DurationMinutes | None = None
    note: NoteText | None = None

    @model_validator(mode="after")
    def require_fields_of_kind(self) -> Self:
        if (self.place_id is not None) != (self.kind == ItemKind.PLACE):
            raise ValueError("placeId must be set if and only if kind is place")
        if (self.ride_id is not None) != (self.kind == ItemKind.RIDE):
            raise ValueError("rideId must be set if and only if kind is ride")
        if self.kind == ItemKind.NOTE and self.note is None:
            raise ValueError("note must be set if kind is note")
        return self


class PlanItemUpdate(RequestModel):
    """An absent field keeps its value. Null clears `time`, `durationMinutes` or `note`."""

    day: DayNumber | None = None
    index: ItemIndex | None = None
    time: ClockTime | None = None
    duration_minutes: DurationMinutes | None = None
    note: NoteText | None = None


class GuestCreate(RequestModel):
    id: UUID
    name: Name


class RsvpUpdate(RequestModel):
    rsvp: RsvpAnswer


class InvitationAnswer(RequestModel):
    rsvp: RsvpAnswer
    guest_id: UUID | None = None
    """With the Plan's link: the unanswered invitation that the user says is theirs."""
