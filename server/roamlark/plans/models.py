import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from roamlark.core.database import Base
from roamlark.places.models import Place
from roamlark.rides.models import RideRequest
from roamlark.users.models import User

MAX_TITLE_LENGTH = 80
MAX_NOTE_LENGTH = 1000
MAX_DAY_COUNT = 30
MAX_ITEM_COUNT = 500
MAX_GUEST_COUNT = 50


class ItemKind(StrEnum):
    PLACE = "place"
    RIDE = "ride"
    NOTE = "note"


class Rsvp(StrEnum):
    INVITED = "invited"
    GOING = "going"
    MAYBE = "maybe"
    DECLINED = "declined"


class PlanDay(Base):
    __tablename__ = "plan_days"

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[int] = mapped_column(primary_key=True)
    """The day number. Day 1 is the Plan's `start_date`."""
    title: Mapped[str | None]
    city_id: Mapped[int | None]
    time_zone: Mapped[str]


class PlanItem(Base):
    __tablename__ = "plan_items"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"), index=True)
    day: Mapped[int]
    order: Mapped[int]
    """The index within the day. It alone orders items; `time` never does."""
    kind: Mapped[ItemKind]
    place_id: Mapped[str | None] = mapped_column(ForeignKey(Place.id))
    ride_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(RideRequest.id, ondelete="CASCADE"), index=True
    )
    time: Mapped[dt.time | None]
    """The wall-clock time at the destination. A ride item uses its ride's pickup time instead."""
    duration_minutes: Mapped[int | None]
    note: Mapped[str | None]

    place: Mapped[Place | None] = relationship(lazy="raise", viewonly=True)
    ride: Mapped[RideRequest | None] = relationship(lazy="raise", viewonly=True)


class Guest(Base):
    __tablename__ = "guests"
    __table_args__ = (UniqueConstraint("plan_id", "user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    rsvp: Mapped[Rsvp]
    invitation_token: Mapped[str | None] = mapped_column(unique=True)
    """The token of the personal link. Null for a guest who was not invited by name."""
    created_at: Mapped[dt.datetime]

    account_name: Mapped[str | None] = column_property(
        select(User.display_name).where(User.id == user_id).scalar_subquery(), expire_on_flush=False
    )

    @property
    def display_name(self) -> str:
        return self.account_name or self.name


class Plan(Base):
    __tablename__ = "plans"
    __table_args__ = (
        CheckConstraint(
            f"end_date - start_date BETWEEN 0 AND {MAX_DAY_COUNT - 1}", name="day_count"
        ),
        Index(None, "owner_id", "ends_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    ends_at: Mapped[dt.datetime]
    """The midnight after `end_date` in the last day's time zone. A Plan is past from then."""
    share_token: Mapped[str] = mapped_column(unique=True)
    version: Mapped[int]
    """Increases with each change to the title, dates, cities or items, but not to the guests."""
    created_at: Mapped[dt.datetime]
    updated_at: Mapped[dt.datetime]

    owner: Mapped[User] = relationship(lazy="raise", viewonly=True)
    days: Mapped[list[PlanDay]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by=PlanDay.day
    )
    items: Mapped[list[PlanItem]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by=(PlanItem.day, PlanItem.order)
    )
    guests: Mapped[list[Guest]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by=(Guest.created_at, Guest.name)
    )

    @property
    def day_count(self) -> int:
        return self.get_day_number(self.end_date)

    def get_day_number(self, date: dt.date) -> int:
        return (date - self.start_date).days + 1

    def get_date(self, day: int) -> dt.date:
        return self.start_date + dt.timedelta(days=day - 1)

    def list_day_items(self, day: int) -> list[PlanItem]:
        return sorted((item for item in self.items if item.day == day), key=lambda item: item.order)

    def find_guest(self, user_id: UUID) -> Guest | None:
        return next((guest for guest in self.guests if guest.user_id == user_id), None)
