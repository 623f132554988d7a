from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Integer,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from roamlark.core.database import Base


class StarEventKind(StrEnum):
    VISIT = "visit"
    RECEIPT = "receipt"
    REFERRAL = "referral"


class ReceiptStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class RejectionReason(StrEnum):
    DUPLICATE = "duplicate"
    BLANK = "blank"
    UNREADABLE = "unreadable"
    WRONG_PLACE = "wrong_place"
    NOT_A_RECEIPT = "not_a_receipt"


class ReviewReason(StrEnum):
    """Why a receipt waits for an operator."""

    NAME_NOT_FOUND = "name_not_found"
    TOTAL_NOT_FOUND = "total_not_found"
    SAME_SALE = "same_sale"
    READ_FAILED = "read_failed"


class Companion(Base):
    __tablename__ = "companions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    name: Mapped[str]
    stage: Mapped[int] = mapped_column(default=1)
    celebrated_stage: Mapped[int] = mapped_column(default=1)


class StarEvent(Base):
    __tablename__ = "star_events"
    __table_args__ = (
        UniqueConstraint("user_id", "kind", "ref_id"),
        CheckConstraint("points > 0", name="points_positive"),
        Index(None, "user_id", "id"),
        Index(None, "user_id", "created_at", postgresql_where=text("kind = 'referral'")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[StarEventKind]
    points: Mapped[int]
    ref_id: Mapped[str]
    """The place and local date of a visit, or the id of a receipt or of a referred user."""
    place_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"))
    referred_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    created_at: Mapped[datetime]


class CheckIn(Base):
    """A verified visit. The user's position is not stored."""

    __tablename__ = "check_ins"
    __table_args__ = (
        UniqueConstraint("user_id", "request_id"),
        Index(None, "user_id", "occurred_at"),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"), primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    request_id: Mapped[UUID]
    occurred_at: Mapped[datetime]


class PassportStamp(Base):
    __tablename__ = "passport_stamps"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    city_id: Mapped[int] = mapped_column(primary_key=True)
    first_visit_date: Mapped[date]


class Receipt(Base):
    __tablename__ = "receipts"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "next_read_at", postgresql_where=text("status = 'pending'")),
        Index(None, "hash_bands", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(None, "total_digits", "printed_time"),
        Index(None, "place_id", "total_digits"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"))
    image_path: Mapped[str]
    """Relative to the `receipt_directory` setting."""
    status: Mapped[ReceiptStatus] = mapped_column(default=ReceiptStatus.PENDING)
    rejection_reason: Mapped[RejectionReason | None]
    review_reason: Mapped[ReviewReason | None]
    next_read_at: Mapped[datetime | None]
    read_attempt_count: Mapped[int] = mapped_column(default=0)
    image_hash: Mapped[str | None]
    hash_bands: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    total_digits: Mapped[str | None]
    """Like `printed_time`, a comparison key from `fold_digits`, not the printed value."""
    printed_time: Mapped[str | None]
    created_at: Mapped[datetime]

    @property
    def is_in_review(self) -> bool:
        return self.status is ReceiptStatus.PENDING and self.review_reason is not None


class PriceReport(Base):
    __tablename__ = "price_reports"
    __table_args__ = (CheckConstraint("price_level BETWEEN 1 AND 4", name="price_level_range"),)

    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    price_level: Mapped[int]
