from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import NotFoundError
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.core.short_codes import generate_short_code
from roamlark.users.models import AuthMethod, User
from roamlark.users.schemas import ProfileUpdate

REFERRAL_CODE_LENGTH = 8


async def create_user(
    db: AsyncSession, *, auth_method: AuthMethod, contact: str | None, now: datetime
) -> User:
    user = User(
        auth_method=auth_method,
        contact=contact,
        referral_code=generate_short_code(REFERRAL_CODE_LENGTH),
        created_at=now,
    )
    db.add(user)
    await db.flush()
    return user


async def lock_user(db: AsyncSession, *, user_id: UUID) -> User:
    """Return the user's current row, locked until the transaction ends.

    The lock mode is FOR NO KEY UPDATE, so inserts that reference the user do not wait for it.
    """
    user = await db.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise NotFoundError(f"user_id={user_id} is erased")
    return user


async def update_profile(
    db: AsyncSession, runtime: Runtime, *, user: User, changes: ProfileUpdate
) -> None:
    for field_name, value in changes.model_dump(exclude_none=True).items():
        setattr(user, field_name, value)
    await db.flush()
    notify_after_commit(db, runtime, user_ids=[user.id], topics=[Topic.PROFILE])
