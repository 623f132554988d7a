from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roamlark.core.database import Base
from roamlark.users.models import User


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"
    PHONE = "phone"
    EMAIL = "email"


class Identity(Base):
    __tablename__ = "identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    encrypted_refresh_token: Mapped[str | None]
    """Apple's token, kept only to revoke it when the account is deleted."""


class SignInChallenge(Base):
    """The newest one-time code of an address, and its failures since the last sign-in."""

    __tablename__ = "sign_in_challenges"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    address: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(unique=True)
    """Changes with each code, which binds the code to the request that caused it."""
    code_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="raise")
