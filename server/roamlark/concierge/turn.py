"""The exchange between the provider and the tools that produces one reply."""

from dataclasses import replace
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from roamlark.adapters.ai import (
    AiProviderError,
    Completion,
    Conversation,
    PastTurn,
    ToolResult,
    ToolRound,
)
from roamlark.concierge.context import TurnContext, load_turn_context
from roamlark.concierge.models import Message, MessageRole, MessageStatus
from roamlark.concierge.schemas import MAX_MESSAGE_LENGTH, MessageCreate
from roamlark.concierge.tools.base import MAX_ROUND_COUNT
from roamlark.concierge.tools.registry import list_tool_definitions, run_tool_call
from roamlark.concierge.tools.scopes import get_local_position
from roamlark.consents.service import require_ai_consent
from roamlark.core.runtime import Runtime
from roamlark.core.schemas import UNSTORABLE_CHARACTER_PATTERN
from roamlark.users.models import User

MAX_CALLS_PER_ROUND = 6
MAX_HISTORY_TURN_COUNT = 10
MAX_HISTORY_AGE = timedelta(hours=12)


async def generate_reply(runtime: Runtime, *, user: User, message: MessageCreate) -> Message:
    """Return the unsaved reply to `message`, whose text is already masked."""
    async with runtime.open_transaction() as db:
        past_exchanges = await _list_past_exchanges(db, runtime, user)
        replies = [reply for _, reply in past_exchanges]
        context = await load_turn_context(db, runtime, user=user, message=message, replies=replies)

    city = context.default_city
    conversation = Conversation(
        user_text=message.text,
        local_time=context.now.astimezone(ZoneInfo(city.time_zone if city else user.time_zone)),
        city_name=city.name if city else None,
        tools=list_tool_definitions(),
        history=[_build_past_turn(*exchange) for exchange in past_exchanges],
        trip=context.trips[0].build_outline() if context.trips else None,
        is_user_in_city=bool(city and get_local_position(context, city)),
    )
    completion = await _run_rounds(context, conversation)
    reply_text = UNSTORABLE_CHARACTER_PATTERN.sub("", completion.text[:MAX_MESSAGE_LENGTH])
    return Message(
        user_id=user.id,
        reply_to_id=message.id,
        role=MessageRole.ASSISTANT,
        status=MessageStatus.SENT,
        text=reply_text,
        cards=[card.model_dump(mode="json") for card in context.cards],
        suggestions=completion.suggestions or context.answer_options,
        tool_results=[result.model_dump(mode="json") for result in context.tool_results],
        city_id=context.remembered_city.id if context.remembered_city else None,
        created_at=runtime.clock.now(),
    )


async def _run_rounds(context: TurnContext, conversation: Conversation) -> Completion:
    provider = context.runtime.adapters.ai_provider
    while (completion := await provider.complete(conversation)).tool_calls:
        if len(conversation.rounds) == MAX_ROUND_COUNT:
            raise AiProviderError(f"provider exceeded {MAX_ROUND_COUNT=}")
        if len(completion.tool_calls) > MAX_CALLS_PER_ROUND:
            raise AiProviderError(f"provider exceeded {MAX_CALLS_PER_ROUND=}")
        async with context.runtime.open_transaction() as db:
            results = [await run_tool_call(db, context, call) for call in completion.tool_calls]
            # Consent can be revoked in the middle of a turn.
            await require_ai_consent(db, context.runtime, user_id=context.user.id)
        rounds = [*conversation.rounds, ToolRound(completion, results)]
        conversation = replace(conversation, rounds=rounds)
    return completion


async def _list_past_exchanges(
    db: AsyncSession, runtime: Runtime, user: User
) -> list[tuple[str, Message]]:
    """Return the text of recent user messages with their replies, oldest first."""
    user_message = aliased(Message)
    result = await db.execute(
        select(user_message.text, Message)
        .join(user_message, Message.reply_to_id == user_message.id)
        .where(Message.user_id == user.id)
        .order_by(Message.sequence.desc())
        .limit(MAX_HISTORY_TURN_COUNT)
    )
    earliest_time = runtime.clock.now() - MAX_HISTORY_AGE
    return [(text, reply) for text, reply in result.all()[::-1] if reply.created_at > earliest_time]


def _build_past_turn(user_text: str, reply: Message) -> PastTurn:
    return PastTurn(user_text, list(map(ToolResult.model_validate, reply.tool_results)), reply.text)
