from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from roamlark.core.database import Base


class AppleTokenRevocation(Base):
    """A deleted account's token that Apple has yet to revoke. It names no user."""

    __tablename__ = "apple_token_revocations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    encrypted_refresh_token: Mapped[str]
    requested_at: Mapped[datetime]
