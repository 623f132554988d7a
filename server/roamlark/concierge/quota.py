"""The daily message limit. A user message counts while it is `sending` or `sent`."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.models import (
    RESERVATION_LIFETIME,
    Message,
    MessageRole,
    MessageStatus,
    QuotaWindow,
)
from roamlark.concierge.schemas import ChatUsageRead
from roamlark.core.errors import RateLimitError
from roamlark.users.models import Tier, User

DAILY_LIMITS = {Tier.FREE: 20, Tier.PLUS: 200, Tier.PLATINUM: None}


class ChatLimitError(RateLimitError):
    code = "chat_limit_reached"


async def get_usage(db: AsyncSession, *, user: User, now: datetime) -> ChatUsageRead:
    window = await _get_current_window(db, user=user, now=now)
    limit = DAILY_LIMITS[user.tier]
    remaining = None if limit is None else max(0, limit - await _count_messages(db, window, now))
    resets_at = window.ends_at.astimezone(ZoneInfo(user.time_zone))
    return ChatUsageRead(limit=limit, remaining=remaining, resets_at=resets_at)


async def require_quota(db: AsyncSession, *, user: User, now: datetime) -> None:
    """Raise `ChatLimitError` unless one more message fits. The caller holds the user's row lock."""
    window = await _get_current_window(db, user=user, now=now)
    limit = DAILY_LIMITS[user.tier]
    if limit is not None and await _count_messages(db, window, now) >= limit:
        raise ChatLimitError(f"tier={user.tier} reached its daily {limit=}", limit=limit)
    await db.merge(window)


async def _get_current_window(db: AsyncSession, *, user: User, now: datetime) -> QuotaWindow:
    """Return the stored window if it is still open, or else an unsaved new one."""
    previous = await db.get(QuotaWindow, user.id, populate_existing=True)
    if previous and now < previous.ends_at:
        return previous
    ends_at = _get_next_midnight(now, user.time_zone)
    # After a change of time zone, the window lasts at least as long as it would have without it.
    if previous and ends_at < _get_next_midnight(previous.ends_at, previous.time_zone):
        ends_at = _get_next_midnight(ends_at, user.time_zone)
    return QuotaWindow(user_id=user.id, starts_at=now, ends_at=ends_at, time_zone=user.time_zone)


def _get_next_midnight(moment: datetime, time_zone: str) -> datetime:
    zone = ZoneInfo(time_zone)
    return datetime.combine(moment.astimezone(zone).date() + timedelta(days=1), time.min, zone)


async def _count_messages(db: AsyncSession, window: QuotaWindow, now: datetime) -> int:
    is_reserved = (Message.status == MessageStatus.SENDING) & (
        Message.created_at > now - RESERVATION_LIFETIME
    )
    query = select(func.count()).where(
        Message.user_id == window.user_id,
        Message.role == MessageRole.USER,
        Message.created_at >= window.starts_at,
        (Message.status == MessageStatus.SENT) | is_reserved,
    )
    return (await db.execute(query)).scalar_one()
