from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roamlark.core.database import Base


class ConsentPurpose(StrEnum):
    AI = "ai"
    SPEECH = "speech"


class Consent(Base):
    __tablename__ = "consents"
    __table_args__ = (
        Index(
            "ix_consents_active",
            "user_id",
            "purpose",
            "recipient",
            unique=True,
            postgresql_where=text("revoked_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[ConsentPurpose]
    recipient: Mapped[str]
    granted_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
