from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roamlark.core.database import Base


class Companion(Base):
    __tablename__ = "companions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    name: Mapped[str]
    stage: Mapped[int] = mapped_column(default=1)
