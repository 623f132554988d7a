from collections.abc import Sequence
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.models import Message
from roamlark.core.runtime import Runtime
from roamlark.users.models import User

Card = dict[str, Any]


async def build_cards(
    db: AsyncSession, runtime: Runtime, *, user: User, messages: Sequence[Message]
) -> list[list[Card]]:
    return [message.cards for message in messages]
