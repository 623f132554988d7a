import asyncio
import traceback
from collections.abc import Sequence
from uuid import UUID

import structlog
from sqlalchemy import literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from roamlark.concierge.cards import build_cards
from roamlark.concierge.models import RESERVATION_LIFETIME, Message, MessageRole, MessageStatus
from roamlark.concierge.quota import get_usage, require_quota
from roamlark.concierge.schemas import (
    ChatTurnRead,
    MessageCreate,
    MessagePage,
    MessagePreviewRead,
    MessageRead,
)
from roamlark.concierge.turn import generate_reply
from roamlark.concierge.validation import validate_message_text
from roamlark.consents.service import require_ai_consent
from roamlark.core.errors import AppError, ConflictError, NotFoundError
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.masking import mask_text
from roamlark.core.runtime import Runtime
from roamlark.users.models import User
from roamlark.users.service import lock_user

logger = structlog.get_logger()


class MessageInProgressError(ConflictError):
    code = "message_in_progress"


def preview_message(runtime: Runtime, *, text: str) -> MessagePreviewRead:
    return MessagePreviewRead(
        recipient=runtime.adapters.ai_provider.recipient,
        is_built_in=runtime.settings.ai_base_url is None,
        masked_text=mask_text(validate_message_text(text)),
    )


async def list_messages(
    db: AsyncSession, runtime: Runtime, *, user: User, before: int | None, limit: int
) -> MessagePage:
    query = select(Message).where(Message.user_id == user.id).options(defer(Message.tool_results))
    if before is not None:
        query = query.where(Message.sequence < before)
    messages = (await db.scalars(query.order_by(Message.sequence.desc()).limit(limit + 1))).all()
    return MessagePage(
        items=await _build_message_reads(db, runtime, user, messages[:limit]),
        next_cursor=messages[limit - 1].sequence if len(messages) > limit else None,
    )


async def send_message(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, body: MessageCreate
) -> ChatTurnRead:
    body = body.model_copy(update={"text": mask_text(validate_message_text(body.text))})
    # The row lock makes the limit exact under parallel sends.
    user = await lock_user(db, user_id=user_id)
    message = await db.get(Message, body.id)
    if message and (message.user_id != user.id or message.role != MessageRole.USER):
        raise NotFoundError(f"message_id={body.id} not found")

    reply = None
    if message is None or message.status != MessageStatus.SENT:
        message = await _reserve_message(db, runtime, user, body, message)
        reply = await _try_generate_reply(runtime, user, body)
        # If this attempt outlived its reservation, a retry can have answered the message.
        await db.refresh(message, with_for_update=True)

    if message.status == MessageStatus.SENT:
        reply = await db.scalar(select(Message).where(Message.reply_to_id == message.id))
    else:
        message.status = MessageStatus.SENT if reply else MessageStatus.FAILED
        db.add_all([reply] if reply else [])
        await db.flush()
        notify_after_commit(db, runtime, user_ids=[user.id], topics=[Topic.CHAT])

    reads = await _build_message_reads(db, runtime, user, [message, reply] if reply else [message])
    return ChatTurnRead(
        message=reads[0],
        reply=reads[1] if reply else None,
        usage=await get_usage(db, user=user, now=runtime.clock.now()),
    )


async def _reserve_message(
    db: AsyncSession, runtime: Runtime, user: User, body: MessageCreate, message: Message | None
) -> Message:
    """Commit the user's message as `sending`. `message` is the row of an earlier attempt."""
    now = runtime.clock.now()
    is_sending = message is not None and message.status == MessageStatus.SENDING
    if message and is_sending and now - message.created_at < RESERVATION_LIFETIME:
        raise MessageInProgressError(f"message_id={message.id} is still being answered")
    await require_ai_consent(db, runtime, user_id=user.id)
    await require_quota(db, user=user, now=now)

    if message:
        # A new sequence number moves the message to the end of the thread, next to its reply.
        message.sequence = literal_column("DEFAULT")
    else:
        message = Message(id=body.id, user_id=user.id, role=MessageRole.USER)
        db.add(message)
    message.text = body.text
    message.status = MessageStatus.SENDING
    message.created_at = now
    # The reservation must outlive a failure, and the provider call must hold no connection.
    await db.commit()
    return message


async def _try_generate_reply(runtime: Runtime, user: User, body: MessageCreate) -> Message | None:
    try:
        async with asyncio.timeout(runtime.settings.chat_turn_timeout_seconds):
            return await generate_reply(runtime, user=user, message=body)
    except TimeoutError:
        logger.warning("chat_turn_timed_out")
    except AppError as error:
        logger.warning("chat_turn_failed", code=error.code, detail=error.detail)
    except Exception as error:
        # The exception's message can quote the user's text, so only its type and stack are logged.
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("chat_turn_crashed", error_type=type(error).__name__, stack=stack)
    return None


async def _build_message_reads(
    db: AsyncSession, runtime: Runtime, user: User, messages: Sequence[Message]
) -> list[MessageRead]:
    card_lists = await build_cards(db, runtime, user=user, messages=messages)
    return [
        MessageRead(
            id=message.id,
            role=message.role,
            status=message.status,
            text=message.text,
            cards=cards,
            suggestions=message.suggestions,
            created_at=message.created_at,
        )
        for message, cards in zip(messages, card_lists, strict=True)
    ]
