from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, String, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roamlark.core.database import Base


class EsimDestination(Base):
    """A country or region in the copy of the provisioner's catalogue."""

    __tablename__ = "esim_destinations"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    country_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_popular: Mapped[bool]
    synced_at: Mapped[datetime]

    @property
    def country_code(self) -> str | None:
        """None for a region."""
        return self.country_codes[0] if len(self.country_codes) == 1 else None


class EsimPackage(Base):
    __tablename__ = "esim_packages"

    id: Mapped[str] = mapped_column(primary_key=True)
    destination_id: Mapped[str] = mapped_column(
        ForeignKey(EsimDestination.id, ondelete="CASCADE"), index=True
    )
    data_gb: Mapped[float]
    days: Mapped[int]
    prices: Mapped[dict[str, int]] = mapped_column(JSONB)
    """Minor units by currency."""

    destination: Mapped[EsimDestination] = relationship(lazy="raise", viewonly=True)


class OrderStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    INSTALLED = "installed"
    ACTIVE = "active"
    EXPIRED = "expired"
    FAILED = "failed"
    REFUNDED = "refunded"


class OrderStep(StrEnum):
    CHARGE = "charge"
    PROVISION = "provision"
    REVOKE = "revoke"
    REFUND = "refund"


class OrderFailure(StrEnum):
    PAYMENT_DECLINED = "payment_declined"
    PAYMENT_CANCELLED = "payment_cancelled"
    PROVISIONING_FAILED = "provisioning_failed"


class EsimOrder(Base):
    """One payment attempt. It copies its package, which can leave the catalogue."""

    __tablename__ = "esim_orders"
    __table_args__ = (
        CheckConstraint("step IS NULL OR due_at IS NOT NULL", name="step_is_scheduled"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    """Null while the order of a deleted account is being cancelled or refunded."""
    package_id: Mapped[str]
    destination_id: Mapped[str]
    destination_name: Mapped[str]
    country_code: Mapped[str | None]
    data_gb: Mapped[float]
    days: Mapped[int]
    price_minor: Mapped[int]
    currency: Mapped[str] = mapped_column(String(3))
    status: Mapped[OrderStatus]
    failure: Mapped[OrderFailure | None]
    created_at: Mapped[datetime]

    step: Mapped[OrderStep | None]
    """The provider call whose outcome is not recorded yet. Null once the order is settled."""
    step_started_at: Mapped[datetime]
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    """When the worker retries `step` or, without a step, reads the usage. Null means never."""
    is_cancel_requested: Mapped[bool] = mapped_column(default=False)
    charge_key: Mapped[UUID] = mapped_column(default=uuid4)
    provision_key: Mapped[UUID] = mapped_column(default=uuid4)
    refund_key: Mapped[UUID] = mapped_column(default=uuid4)
    encrypted_payment_token: Mapped[str | None]
    action_url: Mapped[str | None]

    iccid: Mapped[str | None]
    encrypted_activation_code: Mapped[str | None]
    confirmation_code: Mapped[str | None]
    used_mb: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime | None]
