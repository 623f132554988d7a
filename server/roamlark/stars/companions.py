from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.stars.models import Companion
from roamlark.stars.schemas import CompanionUpdate


async def update_companion(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, changes: CompanionUpdate
) -> Companion:
    """Apply `changes`. `celebrated_stage` never decreases and never exceeds `stage`."""
    companion = await db.get_one(Companion, user_id, with_for_update=True)
    if changes.name is not None:
        companion.name = changes.name
    if changes.celebrated_stage is not None:
        reached_stage = min(changes.celebrated_stage, companion.stage)
        companion.celebrated_stage = max(companion.celebrated_stage, reached_stage)
    await db.flush()
    notify_after_commit(db, runtime, user_ids=[user_id], topics=[Topic.STARS])
    return companion
