from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from roamlark.core.database import Base


class AuthMethod(StrEnum):
    PLATFORM = "platform"
    PHONE = "phone"
    EMAIL = "email"


class Tier(StrEnum):
    FREE = "free"
    PLUS = "plus"
    PLATINUM = "platinum"


class DistanceUnit(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_method: Mapped[AuthMethod]
    contact: Mapped[str | None]
    """The e-mail address or phone number that Profile shows. Sign-in uses `Identity` instead."""
    display_name: Mapped[str] = mapped_column(default="")
    currency: Mapped[str] = mapped_column(String(3), default="USD")
    distance_unit: Mapped[DistanceUnit] = mapped_column(default=DistanceUnit.METRIC)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    star_balance: Mapped[int] = mapped_column(default=0)
    referral_code: Mapped[str] = mapped_column(unique=True)
    referred_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    onboarded_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)
    """Set from the deletion request until the erasure task deletes the row."""

    @property
    def is_onboarded(self) -> bool:
        return self.onboarded_at is not None
