from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roamlark.core.database import Base
from roamlark.users.models import Tier


class Subscription(Base):
    """A store subscription in force. Its primary key binds it to one account."""

    __tablename__ = "subscriptions"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    tier: Mapped[Tier]
    proof: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
