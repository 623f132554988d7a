from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.stars.models import Companion
from roamlark.stars.schemas import CelebrationRead, CompanionRead


async def rename_companion(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, name: str
) -> Companion:
    companion = await db.get_one(Companion, user_id)
    companion.name = name
    await db.flush()
    notify_after_commit(db, runtime, user_ids=[user_id], topics=[Topic.STARS])
    return companion


async def claim_celebration(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, stage: int
) -> CelebrationRead:
    """Grant the celebration of a reached `stage` to the first of the user's devices that asks."""
    companion = await db.get_one(Companion, user_id, with_for_update=True)
    is_granted = companion.celebrated_stage < stage <= companion.stage
    if is_granted:
        companion.celebrated_stage = stage
        await db.flush()
        notify_after_commit(db, runtime, user_ids=[user_id], topics=[Topic.STARS])
    return CelebrationRead(is_granted=is_granted, companion=CompanionRead.model_validate(companion))
