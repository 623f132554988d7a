"""The only code that changes a balance or a companion's stage."""

from bisect import bisect_right
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.stars.models import Companion, StarEvent, StarEventKind
from roamlark.users.service import lock_user

POINTS_BY_KIND = {StarEventKind.VISIT: 10, StarEventKind.RECEIPT: 20, StarEventKind.REFERRAL: 50}
STAGE_THRESHOLDS = [0, 100, 300, 700, 1500]


def get_stage(balance: int) -> int:
    return bisect_right(STAGE_THRESHOLDS, balance)


async def award_stars(
    db: AsyncSession,
    runtime: Runtime,
    *,
    user_id: UUID,
    kind: StarEventKind,
    ref_id: str,
    place_id: str | None = None,
    referred_user_id: UUID | None = None,
) -> None:
    """Add one event and its points. A repeated `kind` and `ref_id` changes nothing."""
    # The lock also makes a user's event ids increase in commit order, which paging relies on.
    user = await lock_user(db, user_id=user_id)
    points = await db.scalar(
        insert(StarEvent)
        .values(
            user_id=user_id,
            kind=kind,
            points=POINTS_BY_KIND[kind],
            ref_id=ref_id,
            place_id=place_id,
            referred_user_id=referred_user_id,
            created_at=runtime.clock.now(),
        )
        .on_conflict_do_nothing()
        .returning(StarEvent.points)
    )
    if points is None:
        return

    previous_stage = get_stage(user.star_balance)
    user.star_balance += points
    stage = get_stage(user.star_balance)
    if stage != previous_stage:
        await db.execute(update(Companion).filter_by(user_id=user_id).values(stage=stage))
    await db.flush()
    notify_after_commit(db, runtime, user_ids=[user_id], topics=[Topic.STARS, Topic.PROFILE])
