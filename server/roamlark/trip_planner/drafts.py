"""What a user's tap does with a draft: Save to Plans and Apply."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import ConflictError, NotFoundError
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.plans.errors import PlanNotFoundError
from roamlark.plans.models import MAX_TITLE_LENGTH, Plan
from roamlark.plans.queries import lock_owned_plan
from roamlark.plans.service import create_plan, replace_itinerary
from roamlark.trip_planner.errors import PlanChangedError
from roamlark.trip_planner.itinerary import Itinerary
from roamlark.trip_planner.models import TripDraft
from roamlark.trip_planner.plan_writing import PlanRewriter, build_new_plan_days
from roamlark.users.models import User


async def get_draft(
    db: AsyncSession, *, draft_id: UUID, user_id: UUID, with_lock: bool = False
) -> TripDraft:
    statement = select(TripDraft).filter_by(id=draft_id, user_id=user_id)
    if with_lock:
        statement = statement.with_for_update()
    draft = await db.scalar(statement.execution_options(populate_existing=True))
    if draft is None:
        raise NotFoundError(f"draft_id={draft_id} does not belong to the user")
    return draft


async def save_draft(db: AsyncSession, runtime: Runtime, *, draft_id: UUID, user: User) -> None:
    """Create the draft's Plan. A repeated call changes nothing."""
    draft = await get_draft(db, draft_id=draft_id, user_id=user.id, with_lock=True)
    if draft.is_proposal:
        raise ConflictError(f"draft_id={draft_id} is a proposal, which is applied, not saved")
    if draft.plan_id:
        return
    plan = await create_plan(
        db,
        runtime,
        plan_id=uuid4(),
        owner=user,
        title=draft.itinerary.title[:MAX_TITLE_LENGTH],
        start_date=draft.itinerary.days[0].date,
        days=build_new_plan_days(draft.itinerary),
    )
    draft.plan_id = plan.id
    await _accept_draft(db, runtime, draft)


async def apply_proposal(
    db: AsyncSession, runtime: Runtime, *, draft_id: UUID, user_id: UUID
) -> None:
    """Make the proposed change to its Plan. A repeated call changes nothing."""
    draft = await get_draft(db, draft_id=draft_id, user_id=user_id, with_lock=True)
    if draft.plan_version is None or draft.base_itinerary is None:
        raise ConflictError(f"draft_id={draft_id} is a new trip, which is saved, not applied")
    if draft.accepted_at:
        return
    if draft.plan_id is None:
        raise PlanNotFoundError(f"the Plan of draft_id={draft_id} was deleted")
    plan = await lock_owned_plan(db, plan_id=draft.plan_id, owner_id=user_id)
    await rewrite_plan(
        db,
        runtime,
        plan=plan,
        expected_version=draft.plan_version,
        base=draft.base_itinerary,
        itinerary=draft.itinerary,
    )
    await _accept_draft(db, runtime, draft)


async def rewrite_plan(
    db: AsyncSession,
    runtime: Runtime,
    *,
    plan: Plan,
    expected_version: int,
    base: Itinerary,
    itinerary: Itinerary,
) -> Plan:
    """Change the locked `plan` from `base`, as read at `expected_version`, to `itinerary`."""
    if plan.version != expected_version:
        raise PlanChangedError(f"plan.version={plan.version} differs from {expected_version=}")
    plan.title = itinerary.title[:MAX_TITLE_LENGTH]
    days = PlanRewriter(plan, base).build_days(itinerary)
    return await replace_itinerary(
        db, runtime, plan=plan, start_date=itinerary.days[0].date, days=days
    )


async def _accept_draft(db: AsyncSession, runtime: Runtime, draft: TripDraft) -> None:
    draft.accepted_at = runtime.clock.now()
    await db.flush()
    notify_after_commit(db, runtime, user_ids=[draft.user_id], topics=[Topic.CHAT])
