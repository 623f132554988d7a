"""The only code that changes a balance or a companion's stage."""

from bisect import bisect_right
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.stars.models import Companion, StarEvent, StarEventKind
from roamlark.users.models import User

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
    points = POINTS_BY_KIND[kind]
    event_id = await db.scalar(
        insert(StarEvent)
        .values(
            user_id=user_id,
            kind=kind,
            points=points,
            ref_id=ref_id,
            place_id=place_id,
            referred_user_id=referred_user_id,
            created_at=runtime.clock.now(),
        )
        .on_conflict_do_nothing()
        .returning(StarEvent.id)
    )
    if event_id is None:
        return

    balances = await db.scalars(
        update(User)
        .filter_by(id=user_id)
        .values(star_balance=User.star_balance + points)
        .returning(User.star_balance)
    )
    balance = balances.one()
    stage = get_stage(balance)
    if stage != get_stage(balance - points):
        await db.execute(update(Companion).filter_by(user_id=user_id).values(stage=stage))
    notify_after_commit(db, runtime, user_ids=[user_id], topics=[Topic.STARS, Topic.PROFILE])
