from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from roamlark.core.database import Base


class RideStatus(StrEnum):
    DRAFT = "draft"
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class RideRequest(Base):
    __tablename__ = "ride_requests"
    __table_args__ = (Index(None, "user_id", "pickup_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    status: Mapped[RideStatus] = mapped_column(default=RideStatus.DRAFT)
    pickup: Mapped[str]
    pickup_address: Mapped[str | None]
    pickup_lat: Mapped[float | None]
    pickup_lng: Mapped[float | None]
    dropoff: Mapped[str]
    dropoff_address: Mapped[str | None]
    dropoff_lat: Mapped[float | None]
    dropoff_lng: Mapped[float | None]
    pickup_at: Mapped[datetime]
    time_zone: Mapped[str]
    passenger_count: Mapped[int] = mapped_column(default=1)
    city_id: Mapped[int]
    hotel_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"))
    """The hotel of the user's Plan at the time of the quote, offered when the ride is changed."""
    booking_reference: Mapped[UUID | None] = mapped_column(unique=True)
    """Identifies one hand-off in the provider's link and reply. Each hand-off has a new value."""
    provider_name: Mapped[str | None]
    """The provider or catalogue driver that the ride was handed to. Null for a draft."""
    driver_phone: Mapped[str | None]
    """Set if the hand-off is a phone call instead of the provider's link."""
    external_ref: Mapped[str | None]
    provider_note: Mapped[str | None]
    is_declined: Mapped[bool] = mapped_column(default=False)
    """Whether the provider, not the user, cancelled the ride."""
    created_at: Mapped[datetime]

    @property
    def local_pickup_at(self) -> datetime:
        return self.pickup_at.astimezone(ZoneInfo(self.time_zone))
