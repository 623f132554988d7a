from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from roamlark.concierge.card_schemas import Card
from roamlark.concierge.models import MessageRole, MessageStatus
from roamlark.core.geometry import Coordinates
from roamlark.core.schemas import ResponseModel

MAX_MESSAGE_LENGTH = 2000


class MessagePreviewCreate(BaseModel):
    """Not a `RequestModel`: `validate_message_text` gives each cause its own error code."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")

    text: Annotated[str, Field(json_schema_extra={"minLength": 1, "maxLength": MAX_MESSAGE_LENGTH})]


class MessageCreate(MessagePreviewCreate):
    id: UUID
    position: Coordinates | None = None
    map_city_id: Annotated[int, Field(ge=0, lt=2**31)] | None = None


class MessagePreviewRead(ResponseModel):
    recipient: str
    is_built_in: bool
    masked_text: str


class MessageRead(ResponseModel):
    id: UUID
    role: MessageRole
    status: MessageStatus
    text: str
    cards: list[Card]
    suggestions: list[str]
    created_at: datetime


class MessagePage(ResponseModel):
    items: list[MessageRead]
    """Newest first."""
    next_cursor: int | None


class ChatUsageRead(ResponseModel):
    limit: int | None
    """Null means unlimited."""
    remaining: int | None
    resets_at: datetime


class ChatTurnRead(ResponseModel):
    message: MessageRead
    reply: MessageRead | None
    """Null when `message` failed."""
    usage: ChatUsageRead
