"""The interface between a chat turn and the provider that understands and words it.

Every user-written string in these types is masked. They carry no coordinates, no distances, and
neither the name nor the id of a user.
"""

from dataclasses import dataclass, field
from datetime import date, datetime, time
from typing import Any, Protocol

from pydantic import BaseModel

from roamlark.core.errors import UnavailableError


class AiProviderError(UnavailableError):
    code = "ai_provider_failed"


@dataclass(frozen=True)
class ToolDefinition:
    name: str
    description: str
    parameters: dict[str, Any]
    """A JSON Schema."""


class ToolCall(BaseModel):
    id: str
    name: str
    arguments: str
    """JSON text, not yet validated."""


class ToolResult(BaseModel):
    call: ToolCall
    content: dict[str, Any]


@dataclass(frozen=True)
class Completion:
    """Either tool calls to run, or the reply."""

    text: str = ""
    suggestions: list[str] = field(default_factory=list)
    tool_calls: list[ToolCall] = field(default_factory=list)
    raw_message: dict[str, Any] = field(default_factory=dict)
    """The provider's own form of this completion, which it gets back in the next round."""


@dataclass(frozen=True)
class ToolRound:
    completion: Completion
    results: list[ToolResult]


@dataclass(frozen=True)
class PastTurn:
    user_text: str
    tool_results: list[ToolResult]
    reply_text: str


@dataclass(frozen=True)
class OutlineStop:
    name: str
    date: date
    labels: frozenset[str] = frozenset()
    """The place's category and tags, and "lunch" or "dinner" for a meal."""
    start_minute: int | None = None
    visit_minutes: int = 0


@dataclass(frozen=True)
class TripOutline:
    """The draft under discussion, or else the user's current or next Plan."""

    city_names_by_date: dict[date, str]
    is_saved: bool
    party_size: int | None = None
    arrival_time: time | None = None
    departure_time: time | None = None
    stops: tuple[OutlineStop, ...] = ()

    def list_dates(self, city_name: str | None = None) -> list[date]:
        return [day for day, name in self.city_names_by_date.items() if city_name in (None, name)]


@dataclass(frozen=True)
class Conversation:
    user_text: str
    local_time: datetime
    """The current time in `city_name`, or else in the user's time zone."""
    city_name: str | None
    """The city that tools use when a call names none."""
    tools: list[ToolDefinition]
    history: list[PastTurn]
    """Oldest first."""
    trip: TripOutline | None = None
    is_user_in_city: bool = False
    """Whether the user's position is in or around `city_name`."""
    rounds: list[ToolRound] = field(default_factory=list)
    """The tool rounds of the current turn."""


class AiProvider(Protocol):
    @property
    def recipient(self) -> str:
        """The name that the consent sheet shows, and the key of the Consent row."""

    async def complete(self, conversation: Conversation) -> Completion:
        """Return the next step of the turn. Raise `AiProviderError` on failure."""
