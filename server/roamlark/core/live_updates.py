"""Tells users' open apps which queries to refetch."""

from collections.abc import Iterable
from enum import StrEnum
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.database import run_after_commit
from roamlark.core.runtime import Runtime


class Topic(StrEnum):
    """Each value is the first element of the query keys that the app invalidates."""

    PROFILE = "profile"
    CONSENTS = "consents"
    CHAT = "chat"
    PLANS = "plans"
    TODAY = "today"
    RIDES = "rides"
    STARS = "stars"
    ESIMS = "esims"
    GAMES = "games"


def get_user_channel(user_id: UUID) -> str:
    return f"user:{user_id}"


def notify_after_commit(
    db: AsyncSession, runtime: Runtime, *, user_ids: Iterable[UUID], topics: list[Topic]
) -> None:
    pairs = [(get_user_channel(user_id), topic) for user_id in set(user_ids) for topic in topics]
    run_after_commit(db, partial(runtime.bus.publish_batch, pairs))
