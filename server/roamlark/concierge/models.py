from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, column
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roamlark.core.database import Base

RESERVATION_LIFETIME = timedelta(seconds=15)
"""A message that is still `sending` after this long belongs to a process that crashed."""


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(StrEnum):
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "user_id", "sequence"),
        Index(None, "user_id", "created_at"),
        Index("ix_messages_sending", "created_at", postgresql_where=column("status") == "sending"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    """The order of the thread, and the paging cursor."""
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    reply_to_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    role: Mapped[MessageRole]
    status: Mapped[MessageStatus]
    text: Mapped[str]
    """Always masked."""
    cards: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    """Serialised `CardReference` values."""
    suggestions: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    tool_results: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    """Serialised `ToolResult` values, from which later turns take their context."""
    city_id: Mapped[int | None]
    """The city under discussion after this reply."""
    created_at: Mapped[datetime]


class QuotaWindow(Base):
    """The period in which a user's messages count towards one daily limit."""

    __tablename__ = "chat_quota_windows"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    time_zone: Mapped[str]
