"""What the tools of one turn know about the user, and what they add to the reply."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.adapters.ai import ToolResult
from roamlark.concierge.card_references import CardReference, TripReference, parse_card_references
from roamlark.concierge.models import Message
from roamlark.concierge.schemas import MessageCreate
from roamlark.concierge.trips import Trip, find_unsaved_draft, list_trips
from roamlark.core.errors import NotFoundError
from roamlark.core.geometry import Coordinates
from roamlark.core.runtime import Runtime
from roamlark.places.cities import City, find_nearest_city, get_city
from roamlark.plans.agenda import Stay, find_current_stay
from roamlark.trip_planner.itinerary import Day
from roamlark.trip_planner.models import TripDraft
from roamlark.users.models import User


@dataclass(kw_only=True)
class TurnContext:
    runtime: Runtime
    user: User
    now: datetime
    position: Coordinates | None
    discussed_city: City | None
    fallback_city: City | None
    """The city of the position, else of the current Plan, else of the Map."""
    draft_id: UUID | None
    """The trip draft under discussion."""
    trips: list[Trip]
    """As they were at the start of the turn, the one under discussion first."""
    trip_day: Day | None = None
    """The day of a trip that the request is about, if it names a date."""
    cards: list[CardReference] = field(default_factory=list)
    tool_results: list[ToolResult] = field(default_factory=list)
    answer_options: list[str] = field(default_factory=list)
    """The answers to the question that the last tool call raised."""

    @property
    def default_city(self) -> City | None:
        return self.discussed_city or self.fallback_city

    @property
    def remembered_city(self) -> City | None:
        """The city for the next turn. The user's own city is left out, because they may move on."""
        is_own_city = self.position is not None and self.discussed_city == self.fallback_city
        return None if is_own_city else self.discussed_city


async def load_turn_context(
    db: AsyncSession,
    runtime: Runtime,
    *,
    user: User,
    message: MessageCreate,
    replies: Sequence[Message],
) -> TurnContext:
    """`replies` are the recent replies of the thread, oldest first."""
    now = runtime.clock.now()
    stay = await find_current_stay(db, runtime, user_id=user.id)
    draft = await _find_discussed_draft(db, replies)
    if draft is None and not (stay and stay.is_in_progress):
        draft = await find_unsaved_draft(db, user_id=user.id, now=now)
    return TurnContext(
        runtime=runtime,
        user=user,
        now=now,
        position=message.position,
        discussed_city=_find_city_by_id(replies[-1].city_id) if replies else None,
        fallback_city=_find_fallback_city(message, stay),
        draft_id=draft.id if draft else None,
        trips=await list_trips(db, draft=draft, plan=stay.plan if stay else None, now=now),
    )


async def _find_discussed_draft(db: AsyncSession, replies: Sequence[Message]) -> TripDraft | None:
    cards = [card for reply in replies for card in parse_card_references(reply.cards)]
    draft_ids = [card.draft_id for card in cards if isinstance(card, TripReference)]
    return await db.get(TripDraft, draft_ids[-1]) if draft_ids else None


def _find_fallback_city(message: MessageCreate, stay: Stay | None) -> City | None:
    if message.position:
        return find_nearest_city(message.position)
    return (stay.city if stay else None) or _find_city_by_id(message.map_city_id)


def _find_city_by_id(city_id: int | None) -> City | None:
    with suppress(NotFoundError):
        return get_city(city_id) if city_id else None
    return None
